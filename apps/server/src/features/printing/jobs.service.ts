import type { EntryPoint } from '@visitor-sign/core/buildings';
import type { Printer } from '@visitor-sign/core/printers';
import { failure, type Outcome } from '@visitor-sign/core/printing';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import { type Context, perServer } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { newId } from '../../db/tables.ts';
import type { Job } from '../../jobs/scheduler.ts';
import {
  deleteJobsBefore,
  type JobRow,
  listAbandoned,
  moveJob,
  toJob,
  UNDER_WAY,
} from './jobs.repository.ts';

/** Longer than a job can wait for its turn and then take. */
const ABANDONED_AFTER = 4 * MINUTE;
const KEPT_FOR = 30 * DAY;

export function newJob(
  ctx: Context,
  { id, accountId, buildingId }: Pick<EntryPoint, 'id' | 'accountId' | 'buildingId'>,
  {
    printer,
    ...job
  }: Pick<JobRow, 'kind' | 'visitId'> &
    Partial<Pick<JobRow, 'status' | 'fault' | 'kioskId'>> & { printer?: Printer },
): JobRow {
  return {
    id: newId(),
    accountId,
    buildingId,
    entryPointId: id,
    printer: printer ? JSON.stringify(printer) : null,
    status: 'sending',
    fault: null,
    kioskId: null,
    updatedAt: ctx.now(),
    ...job,
  };
}

/** Tells the building's kiosks, and reception of what its list shows. */
export function announce({ bus }: Context, tx: Transaction, job: JobRow | undefined): void {
  if (!job) return;
  const { accountId, buildingId, status } = job;
  tx.afterCommit(() => {
    if (status === 'offered' || status === 'manual' || status === 'failed')
      bus.publish(accountId, { to: 'kiosks', buildingId }, { type: 'print', job: toJob(job) });
    if (job.visitId && status !== 'offered')
      bus.publish(
        accountId,
        { to: 'staff', least: 'reception', buildingId },
        { type: 'changed', resource: 'print-jobs' },
      );
  });
}

export async function settleJob(
  ctx: Context,
  tx: Transaction,
  job: JobRow,
  outcome: Outcome,
  from = UNDER_WAY,
) {
  const settled = await moveJob(tx.sql, job.id, from, { ...outcome, updatedAt: ctx.now() });
  announce(ctx, tx, settled);
  return settled;
}

const sweepOf = perServer((ctx) => ({ startedAt: ctx.now(), tidiedAt: ctx.now() }));

/** A job that a crash cut short is never sent again by itself, since it may have printed. */
export const sweepJobs: Job = {
  name: 'print-jobs',
  everyMs: MINUTE,
  async run(ctx) {
    const [now, sweep] = [ctx.now(), sweepOf(ctx)];
    // With SQLite there is no other process whose jobs they could be.
    const before = Math.max(now - ABANDONED_AFTER, ctx.db.engine === 'sqlite' ? sweep.startedAt : 0);
    for (const job of await listAbandoned(ctx.db.read, before))
      await ctx.db.write((tx) => settleJob(ctx, tx, job, failure('interrupted')));
    if (now - sweep.tidiedAt > HOUR) {
      sweep.tidiedAt = now;
      await ctx.db.write(({ sql }) => deleteJobsBefore(sql, now - KEPT_FOR));
    }
    return false;
  },
};
