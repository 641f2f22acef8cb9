import { HOUR } from '@visitor-sign/core/time';
import type { Sql } from '../db/tables.ts';

/** A backup this fresh is a move to another machine or database, and its queue is still to be sent. */
const A_MOVE_WITHIN = HOUR;

const HELD_BACK = 'Held back after a restore from a backup, since it may have been sent already.';

export interface Aftermath {
  heldMessages: number;
  runningEmergencies: number;
}

/** A message that fell due after an older backup was made has most likely gone out, so it waits for Retry. */
export async function settleRestored(db: Sql, madeAt: number, now: number): Promise<Aftermath> {
  const running = await db.selectFrom('emergencies').select('id').where('status', '=', 'running').execute();
  const aftermath = { heldMessages: 0, runningEmergencies: running.length };
  if (now - madeAt <= A_MOVE_WITHIN) return aftermath;
  const { numUpdatedRows } = await db
    .updateTable('notifications')
    .set({ status: 'failed', error: HELD_BACK, leasedUntil: 0, updatedAt: now })
    .where('status', '=', 'queued')
    .where('dueAt', '<=', now)
    .executeTakeFirstOrThrow();
  return { ...aftermath, heldMessages: Number(numUpdatedRows) };
}
