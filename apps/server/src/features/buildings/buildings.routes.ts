import { conflict } from '../../http/errors.ts';
import {
  buildings,
  entryPoints,
  refuseIfUsed,
  resourceRoutes,
  visitorTypes,
} from '../configuration/index.ts';
import { listKiosks } from '../kiosks/index.ts';
import { checkPrinters, warmUp } from '../printing/index.ts';
import { archiveVisitorTypes } from '../visitor-types/index.ts';
import { listOnSite } from '../visits/index.ts';

const asNames = (kiosks: { label: string }[]) => kiosks.map(({ label }) => ({ name: label }));

export const buildingRoutes = resourceRoutes({
  kind: buildings,
  buildingOf: (building) => building.id,
  async beforeArchive(editor, { id, accountId }) {
    const inBuilding = ({ buildingId }: { buildingId: string }) => buildingId === id;
    if ((await listOnSite(editor.tx.sql, accountId, id)).length > 0)
      throw conflict('in_use', 'People are still signed in to this building');
    refuseIfUsed(
      'building',
      'kiosks',
      asNames((await listKiosks(editor.tx.sql, accountId)).filter(inBuilding)),
    );
    await archiveVisitorTypes(editor, editor.config.all(visitorTypes).filter(inBuilding));
    await editor.archive(entryPoints, editor.config.all(entryPoints).filter(inBuilding));
  },
});

export const entryPointRoutes = resourceRoutes({
  kind: entryPoints,
  buildingOf: (entryPoint) => entryPoint.buildingId,
  async afterSave({ ctx, config }, entryPoint) {
    config.referenced(buildings, entryPoint.buildingId, 'buildingId');
    checkPrinters(ctx, entryPoint);
    warmUp(ctx, config, entryPoint.id);
  },
  async beforeArchive({ tx }, { id, accountId }) {
    const kiosks = await listKiosks(tx.sql, accountId);
    refuseIfUsed('entry point', 'kiosks', asNames(kiosks.filter((kiosk) => kiosk.entryPointId === id)));
  },
});
