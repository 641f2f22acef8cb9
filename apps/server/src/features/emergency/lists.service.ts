import type { Building } from '@visitor-sign/core/buildings';
import type { BuildingList, RollCall, SilentKiosk } from '@visitor-sign/core/emergency';
import { MINUTE, toIso } from '@visitor-sign/core/time';
import { worksIn } from '@visitor-sign/core/users';
import { MAY_STILL_BE_INSIDE } from '@visitor-sign/core/visits';
import { restoreNoteOf } from '../../backup/restore-note.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';
import type { Caller, KioskCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { findVisit } from '../visits/index.ts';
import { type EmergencyRow, listLog, listOpen } from './emergencies.repository.ts';
import { personOf, pickListed } from './people.model.ts';
import { findPerson, listPeople } from './people.repository.ts';
import { tellDevices } from './publish.service.ts';
import { listPairedKiosks, listStays } from './stays.repository.ts';

/** One missed heartbeat is enough here, since such a tablet may hold people that no list shows. */
const OUT_OF_TOUCH = 1.5 * MINUTE;

export async function silentKiosksOf(ctx: Context, buildingId: string): Promise<SilentKiosk[]> {
  return (await listPairedKiosks(ctx.db.read, buildingId))
    .filter(({ lastSeenAt, pairedAt }) => ctx.now() - (lastSeenAt ?? pairedAt ?? 0) > OUT_OF_TOUCH)
    .map(({ id, label, lastSeenAt }) => ({
      id,
      label,
      lastSeenAt: lastSeenAt === null ? null : toIso(lastSeenAt),
    }));
}

export async function rollCallOf(sql: Sql, { id, status }: EmergencyRow): Promise<RollCall> {
  return { id, status, people: (await listPeople(sql, id)).map(personOf), log: await listLog(sql, id) };
}

async function listOf(ctx: Context, config: Configuration, building: Building): Promise<BuildingList> {
  const { read } = ctx.db;
  const { id, accountId, name, offsets, exitDiagramUrl, assemblyPoint, emergencyTemplates } = building;
  const asOf = ctx.now();
  const open = await listOpen(read, id);
  const running = open.some(({ status }) => status === 'running');
  const stays = running ? [] : await listStays(read, accountId, id, asOf - MAY_STILL_BE_INSIDE);
  return {
    building: { id, name, offsets, exitDiagramUrl, assemblyPoint, emergencyTemplates },
    asOf,
    people: pickListed(config, stays, asOf, null).map(({ person }) => person),
    open: await Promise.all(open.map((emergency) => rollCallOf(read, emergency))),
    silentKiosks: await silentKiosksOf(ctx, id),
  };
}

/** The lists of every building in which the caller may run a roll call. */
export async function listsFor(ctx: Context, caller: Caller): Promise<BuildingList[]> {
  const config = await configurationOf(ctx, caller);
  const own = config
    .all(buildings)
    .filter(({ id }) => (caller.kind === 'kiosk' ? id === caller.buildingId : worksIn(caller, id)));
  const lists = await Promise.all(own.map((building) => listOf(ctx, config, building)));
  // Nothing that is wrong with the note may keep a warden from the list.
  const note = await restoreNoteOf(ctx.settings.dataFolder, caller.accountId)
    .read()
    .catch(() => null);
  return note ? lists.map((list) => ({ ...list, restoredFrom: Date.parse(note.madeAt) })) : lists;
}

/** Has every device of the account fetch its lists again. */
export async function reloadLists(ctx: Context, caller: Caller): Promise<void> {
  for (const { id } of (await configurationOf(ctx, caller)).all(buildings))
    tellDevices(ctx, caller.accountId, { buildingId: id, reload: true });
}

/** A tablet sees photos only of the people on an open roll call of its building. */
export async function photoForKiosk(ctx: Context, kiosk: KioskCaller, visitId: string): Promise<Buffer> {
  const { read } = ctx.db;
  for (const { id } of await listOpen(read, kiosk.buildingId)) {
    const visit = (await findPerson(read, id, visitId)) && (await findVisit(read, kiosk.accountId, visitId));
    if (visit?.photoFile && visit.buildingId === kiosk.buildingId) return ctx.files.read(visit.photoFile);
  }
  throw notFound('photo on this roll call');
}
