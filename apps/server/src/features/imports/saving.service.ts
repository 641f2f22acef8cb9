import type { ImportProgress } from '@visitor-sign/core/imports';
import { type Context, perServer } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { conflict } from '../../http/errors.ts';

const LISTS = {
  staff: { resource: 'users', batchSize: 200 },
  watchlist: { resource: 'watch-entries', batchSize: 25 },
};
export type List = keyof typeof LISTS;

export interface Saver {
  /** Queues a step. Each batch is a commit of its own, so that sign-ins get their turn in between. */
  add<T>(items: readonly T[], save: (tx: Transaction, batch: T[]) => Promise<unknown>): void;
}

const runningOf = perServer(() => new Map<string, ImportProgress>());

export function progressOf(ctx: Context, accountId: string, list: List): ImportProgress {
  return runningOf(ctx).get(`${accountId} ${list}`) ?? { done: 0, total: 0 };
}

export const isBusy = (ctx: Context, accountId: string, list: List) =>
  runningOf(ctx).has(`${accountId} ${list}`);

/**
 * Lets one import or sync at a time plan changes to a list, then saves them. Consoles and kiosks are told once,
 * at the end. If it is cut short, what was saved stays, and running it again does the rest.
 */
export async function changeInBulk<Result>(
  ctx: Context,
  { accountId, list, dryRun }: { accountId: string; list: List; dryRun: boolean },
  plan: (saver: Saver) => Promise<Result>,
): Promise<Result> {
  if (dryRun) return plan({ add() {} });
  if (isBusy(ctx, accountId, list))
    throw conflict('import_running', 'Another import or sync is changing this list. Try again in a moment.');
  const { resource, batchSize } = LISTS[list];
  const progress = { done: 0, total: 0 };
  const batches: { size: number; job(tx: Transaction): Promise<unknown> }[] = [];
  runningOf(ctx).set(`${accountId} ${list}`, progress);
  try {
    const result = await plan({
      add(items, save) {
        progress.total += items.length;
        for (let from = 0; from < items.length; from += batchSize) {
          const batch = items.slice(from, from + batchSize);
          batches.push({ size: batch.length, job: (tx) => save(tx, batch) });
        }
      },
    });
    for (const { size, job } of batches) {
      await ctx.db.write(job);
      progress.done += size;
    }
    return result;
  } finally {
    runningOf(ctx).delete(`${accountId} ${list}`);
    if (progress.done > 0) {
      ctx.bus.changed(accountId, resource);
      ctx.bus.refreshKiosks(accountId, list);
    }
  }
}
