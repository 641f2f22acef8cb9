import type { Page } from '@visitor-sign/core/common';
import {
  countHeads,
  type Emergency,
  type EmergencyAction,
  type EmergencyDetail,
  type EmergencyInput,
  type EmergencyQuery,
  idsOf,
  rowsOf,
  type Safety,
} from '@visitor-sign/core/emergency';
import { toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { conflict, notFound } from '../../http/errors.ts';
import { buildingLimit, requireBuilding, type StaffCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import type { StoredVisit } from '../visits/index.ts';
import { type EmergencyRow, findByEntry, findRunning, pageEmergencies } from './emergencies.repository.ts';
import { rollCallOf } from './lists.service.ts';
import { countStates, findPerson } from './people.repository.ts';
import { standingOf } from './people.service.ts';
import { applyStaffFact } from './sync.service.ts';

const isoOf = (at: number | null) => (at === null ? null : toIso(at));

async function toEmergency(ctx: Context, { serial: _, ...row }: EmergencyRow): Promise<Emergency> {
  return {
    ...row,
    drill: row.drill === 1,
    evacuate: row.evacuate === 1,
    startedAt: toIso(row.startedAt),
    alarmedAt: isoOf(row.alarmedAt),
    endedAt: isoOf(row.endedAt),
    counts: countHeads(await countStates(ctx.db.read, row.id)),
  };
}

async function readEmergency(ctx: Context, caller: StaffCaller, id: string): Promise<EmergencyRow> {
  const row = await findByEntry(ctx.db.read, id);
  if (row?.accountId !== caller.accountId) throw notFound('emergency');
  requireBuilding(caller, row.buildingId);
  return row;
}

async function act(
  ctx: Context,
  caller: StaffCaller,
  buildingId: string,
  action: EmergencyAction,
  id = newId(),
) {
  const config = await configurationOf(ctx, caller);
  const at = ctx.now();
  const fact = { ...action, id, seq: 0, at, buildingId };
  return toEmergency(ctx, await applyStaffFact(ctx, config, caller, fact, { device: 'api', at }));
}

export async function listEmergencies(
  ctx: Context,
  caller: StaffCaller,
  query: EmergencyQuery,
): Promise<Page<Emergency>> {
  if (query.buildingId) requireBuilding(caller, query.buildingId);
  const { items, next } = await pageEmergencies(ctx.db.read, caller.accountId, buildingLimit(caller), query);
  return { items: await Promise.all(items.map((row) => toEmergency(ctx, row))), next };
}

export async function describeEmergency(
  ctx: Context,
  caller: StaffCaller,
  id: string,
): Promise<EmergencyDetail> {
  const row = await readEmergency(ctx, caller, id);
  const { people, log } = await rollCallOf(ctx.db.read, row);
  const rows = rowsOf(people, log);
  const states = new Map(rows.map(({ person, state }) => [person.id, state]));
  const stateOf = ({ id, aliasOf }: (typeof people)[number]) =>
    states.get(id) ?? states.get(aliasOf ?? '') ?? 'missing';
  return {
    ...(await toEmergency(ctx, row)),
    people: people.map((one) => ({ ...one, state: stateOf(one) })),
    log,
  };
}

export async function startEmergency(
  ctx: Context,
  caller: StaffCaller,
  { id, buildingId, ...alarm }: EmergencyInput,
) {
  (await configurationOf(ctx, caller)).referenced(buildings, buildingId, 'buildingId');
  return act(ctx, caller, buildingId, { kind: 'emergencyStart', ...alarm }, id);
}

export async function markPerson(
  ctx: Context,
  caller: StaffCaller,
  id: string,
  { personId, state, replaces }: { personId: string; state: Safety; replaces?: string[] },
) {
  const { id: emergencyId, buildingId } = await readEmergency(ctx, caller, id);
  const row = await findPerson(ctx.db.read, emergencyId, personId);
  if (!row) throw notFound('person on this roll call');
  const seen = replaces ?? idsOf((await standingOf(ctx.db.read, row)).heads);
  return act(ctx, caller, buildingId, { kind: 'rollCallMark', emergencyId, personId, state, replaces: seen });
}

/** A visit's `safetyStatus` follows the roll call, so setting it makes a mark. */
export async function markVisit(
  ctx: Context,
  caller: StaffCaller,
  visit: StoredVisit,
  state: 'safe' | 'missing',
) {
  const running = await findRunning(ctx.db.read, visit.buildingId);
  if (!running) throw conflict('wrong_status', 'No emergency is running in this building');
  await markPerson(ctx, caller, running.id, { personId: visit.id, state });
}

export async function addPerson(
  ctx: Context,
  caller: StaffCaller,
  id: string,
  person: { name: string; phone: string | null },
) {
  const { id: emergencyId, buildingId } = await readEmergency(ctx, caller, id);
  return act(ctx, caller, buildingId, { kind: 'rollCallAdd', emergencyId, ...person });
}

export async function endEmergency(ctx: Context, caller: StaffCaller, id: string, confirmMissing: boolean) {
  const row = await readEmergency(ctx, caller, id);
  const emergency = await toEmergency(ctx, row);
  const { status, counts, drill } = emergency;
  if (status === 'ended') return emergency;
  if (status === 'running' && counts.missing > 0 && !confirmMissing)
    throw conflict(
      'people_missing',
      `Still missing: ${counts.missing}. To end it anyway, send confirmMissing: true.`,
    );
  const end = { kind: 'emergencyEnd', emergencyId: row.id, offline: false, seen: row.serial, drill } as const;
  return act(ctx, caller, row.buildingId, end);
}
