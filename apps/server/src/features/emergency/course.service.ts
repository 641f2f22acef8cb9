import { effectiveEnd, mergeStarts } from '@visitor-sign/core/emergency';
import { bit } from '../../db/tables.ts';
import type { VisitWrite } from '../visits/index.ts';
import { contact, giveAllClear, raiseAlarm, tellStaff } from './contacts.service.ts';
import { type EmergencyRow, listLog, updateEmergency } from './emergencies.repository.ts';
import { insertPeople, type PersonRow, setSafetyStatus } from './people.repository.ts';
import { findEveryone, safetyStatusOf } from './people.service.ts';
import { publishChange } from './publish.service.ts';

async function showOnVisits({ tx }: VisitWrite, emergency: EmergencyRow, rows: PersonRow[]): Promise<void> {
  const statusOf = ({ state }: PersonRow) =>
    emergency.status === 'running' ? safetyStatusOf(state) : 'none';
  for (const [status, group] of Map.groupBy(rows, statusOf))
    await setSafetyStatus(
      tx.sql,
      emergency.accountId,
      group.map(({ id }) => id),
      status,
    );
}

async function act(write: VisitWrite, before: EmergencyRow, after: EmergencyRow): Promise<void> {
  const { earlier, added } = await findEveryone(write, after);
  const everyone = [...earlier, ...added];
  const wasRunning = before.status === 'running';
  if (wasRunning || after.status === 'running') await showOnVisits(write, after, everyone);

  if (after.status === 'running') {
    if (wasRunning && before.drill === after.drill) await contact(write, after, added);
    else await raiseAlarm(write, after, everyone, wasRunning);
  } else if (wasRunning) {
    await giveAllClear(write, after, everyone);
  } else if (after.status === 'unconfirmed' && before.status === 'ended') {
    await tellStaff(write, after);
  }
  // Last, so that the rows already say who was contacted, and are written once.
  await insertPeople(write.tx.sql, added);
}

/**
 * Works out from its log whether an emergency is over, and does what follows from a change. One that is not
 * over and not yet running asks staff, unless `alarm` allows it to run.
 */
export async function settle(write: VisitWrite, before: EmergencyRow, alarm = false): Promise<EmergencyRow> {
  const { ctx, tx } = write;
  const log = await listLog(tx.sql, before.id);
  const starts = mergeStarts(log);
  if (!starts) return before;
  const end = effectiveEnd(log);
  const status = end ? 'ended' : alarm || before.status === 'running' ? 'running' : 'unconfirmed';
  // An all-clear that was given stays the end of the list, whatever turns up afterwards.
  const cleared = before.status !== 'running' && before.alarmedAt !== null;
  const ending = {
    endedAt: end ? Math.max(end.at, starts.first.at) : null,
    endedByName: end?.byName ?? null,
  };
  const after = await updateEmergency(tx.sql, before.id, {
    status,
    message: starts.message,
    drill: bit(starts.drill),
    evacuate: bit(starts.evacuate),
    startedAt: starts.first.at,
    startedByName: starts.first.byName,
    alarmedAt: before.alarmedAt ?? (status === 'running' ? ctx.now() : null),
    ...(!cleared && ending),
  });
  const fields = ['status', 'drill', 'startedAt', 'endedAt'] as const;
  if (fields.every((field) => before[field] === after[field])) return after;
  await act(write, before, after);
  publishChange(write, after.accountId, { buildingId: after.buildingId, reload: true });
  return after;
}
