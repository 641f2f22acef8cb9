import { doorLink, posterLink, writeDoorCode } from '@visitor-sign/core/phone';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { requireBuilding, staff } from '../access/index.ts';
import { configurationOf, entryPoints, resourceRoutes } from '../configuration/index.ts';
import { doorKey, posters } from './door.service.ts';

export const posterRoutes = [
  ...resourceRoutes({
    kind: posters,
    buildingOf: ({ entryPointId }, config) => config.find(entryPoints, entryPointId)?.buildingId,
    async afterSave({ config }, { entryPointId }) {
      config.referenced(entryPoints, entryPointId, 'entryPointId');
    },
  }),
  route({
    method: 'GET',
    path: '/accounts/:accountId/posters/:id/link',
    summary: "Fetch the address in a poster's QR code. It works until the poster is archived.",
    access: staff('admin'),
    response: posterLink,
    async handle({ ctx, caller, params: { id } }) {
      const config = await configurationOf(ctx, caller);
      const entryPoint = config.find(entryPoints, config.active(posters, id)?.entryPointId);
      if (!entryPoint) throw notFound('poster');
      requireBuilding(caller, entryPoint.buildingId);
      const code = writeDoorCode(doorKey(ctx, id), { source: 'poster', id, turn: 0 });
      return { url: doorLink(ctx.publicUrl, code) };
    },
  }),
];
