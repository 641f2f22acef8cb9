import type { ImportProgress } from '@visitor-sign/core/imports';
import { LRUCache } from 'lru-cache';
import { hasDuty } from '../../cluster/duty.ts';
import { topic } from '../../cluster/topic.ts';
import { type Context, perServer } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { conflict } from '../../http/errors.ts';

const LISTS = {
  staff: { resource: 'users', batchSize: 50 },
  watchlist: { resource: 'watch-entries', batchSize: 25 },
};
export type List = keyof typeof LISTS;

export interface Saver {
  /** Queues a step. Each batch is a commit of its own, so that sign-ins get their turn in between. */
  add<T>(items: readonly T[], save: (tx: Transaction, batch: T[]) => Promise<unknown>): void;
}

const runningOf = perServer(() => new Map<string, ImportProgress>());

/** What other processes have said of theirs. One that dies says no more, so it is soon forgotten. */
const elsewhereOf = perServer(() => new LRUCache<string, ImportProgress>({ max: 1000, ttl: 30_000 }));

export const progressTopic = topic<[key: string, progress: ImportProgress | null]>(
  'import',
  (ctx, [key, progress]) => elsewhereOf(ctx).set(key, progress ?? undefined),
);

const keyOf = (accountId: string, list: List) => `import ${accountId} ${list}`;

const busy = () =>
  conflict('import_running', 'Another import or sync is changing this list. Try again in a moment.');

export function progressOf(ctx: Context, accountId: string, list: List): ImportProgress {
  const key = keyOf(accountId, list);
  return runningOf(ctx).get(key) ?? elsewhereOf(ctx).get(key) ?? { done: 0, total: 0 };
}

export const isBusy = (ctx: Context, accountId: string, list: List) =>
  [runningOf(ctx), elsewhereOf(ctx)].some((imports) => imports.has(keyOf(accountId, list)));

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
  const key = keyOf(accountId, list);
  if (runningOf(ctx).has(key)) throw busy();
  const { resource, batchSize } = LISTS[list];
  const progress = { done: 0, total: 0 };
  const batches: { size: number; job(tx: Transaction): Promise<unknown> }[] = [];
  runningOf(ctx).set(key, progress);
  if (!(await hasDuty(ctx, key))) {
    runningOf(ctx).delete(key);
    throw busy();
  }
  progressTopic.tell(ctx, [key, progress]);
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
      progressTopic.tell(ctx, [key, progress]);
    }
    return result;
  } finally {
    runningOf(ctx).delete(key);
    ctx.db.peers?.release(key);
    progressTopic.tell(ctx, [key, null]);
    if (progress.done > 0) {
      ctx.bus.changed(accountId, resource);
      ctx.bus.refreshKiosks(accountId, list);
    }
  }
}
