import { HOUR } from '@visitor-sign/core/time';
import type { Sql } from '../db/tables.ts';
import { carryErasures, type Erasures } from './erasures.ts';
import { carryRevocations, type Revocations, signEveryoneOut } from './revocations.ts';

/** A backup this fresh is a move to another machine or database: its queue is still to be sent, and its logins hold. */
const A_MOVE_WITHIN = HOUR;

const HELD_BACK = 'Held back after a restore from a backup, since it may have been sent already.';

export interface Aftermath {
  heldMessages: number;
  runningEmergencies: number;
  /** Users, keys and kiosks whose access stays as the replaced data had it. */
  keptRevocations: number;
  /** Whether the server has later erasures to do again when it starts. */
  erasesAgain: boolean;
  accounts: { id: string; revocationsKept: boolean; erasuresKept: boolean }[];
  signedOut: boolean;
}

/** A message that fell due after an older backup was made has most likely gone out, so it waits for Retry. */
async function holdMessages(db: Sql, now: number): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('notifications')
    .set({ status: 'failed', error: HELD_BACK, leasedUntil: 0, updatedAt: now })
    .where('status', '=', 'queued')
    .where('dueAt', '<=', now)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function settleRestored(
  db: Sql,
  madeAt: number,
  now: number,
  { revocations, erasures }: { revocations?: Revocations; erasures?: Erasures },
): Promise<Aftermath> {
  const isMove = now - madeAt <= A_MOVE_WITHIN;
  const running = await db.selectFrom('emergencies').select('id').where('status', '=', 'running').execute();
  const accounts = (await db.selectFrom('accounts').select('id').execute()).map(({ id }) => ({
    id,
    revocationsKept: revocations?.accountIds.includes(id) ?? false,
    erasuresKept: erasures?.accountIds.includes(id) ?? false,
  }));
  const inDoubt = isMove ? [] : accounts.filter(({ revocationsKept }) => !revocationsKept);
  for (const { id } of inDoubt) await signEveryoneOut(db, id);
  return {
    heldMessages: isMove ? 0 : await holdMessages(db, now),
    runningEmergencies: running.length,
    keptRevocations: revocations ? await carryRevocations(db, revocations) : 0,
    erasesAgain: erasures
      ? await carryErasures(
          db,
          erasures,
          accounts.map(({ id }) => id),
        )
      : false,
    accounts,
    signedOut: inDoubt.length > 0,
  };
}
