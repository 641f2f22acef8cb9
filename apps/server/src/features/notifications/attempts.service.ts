import { MAX_ATTEMPTS, waitAfterAttempt } from '@visitor-sign/core/notifications';
import { DAY } from '@visitor-sign/core/time';
import { PermanentFailure, reasonOf, Throttled } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import { isOutage } from '../../db/outages.ts';
import type { Configuration } from '../configuration/index.ts';
import { announceChange } from './announce.service.ts';
import { channelOf, type Outcome } from './channel.model.ts';
import type { NotificationRow } from './notifications.repository.ts';
import { type Progress, saveProgress } from './queue.repository.ts';

export const RECALL_JOB = 'remove-withdrawn';

/** How long a device has to confirm the last offer of a push. */
const LAST_OFFER_MS = 5000;
/** After this, being told to wait counts as failing. */
const LONGEST_THROTTLING = DAY;
const OUTAGE_PAUSE_MS = 1000;

const unchanged = ({ attempts, dueAt, error }: NotificationRow): Progress => ({
  status: 'queued',
  attempts,
  dueAt,
  outboxFile: null,
  error,
});

/** Where a message stands once its attempt of this number has failed. */
export function afterFailure(
  ctx: Context,
  row: NotificationRow,
  attempts: number,
  failure: unknown,
): Progress {
  const persistent = row.persistent === 1;
  const wait = failure instanceof PermanentFailure ? null : waitAfterAttempt(attempts, persistent);
  const counted = persistent ? attempts : Math.min(attempts, MAX_ATTEMPTS);
  const failed = { ...unchanged(row), attempts: counted, error: reasonOf(failure) };
  return wait === null ? { ...failed, status: 'failed' } : { ...failed, dueAt: ctx.now() + wait };
}

function afterOutcome(ctx: Context, row: NotificationRow, outcome: Outcome): Progress {
  if (outcome.status === 'withdrawn') return { ...unchanged(row), ...outcome };
  const tried = { ...unchanged(row), attempts: row.attempts + 1, error: null };
  if (outcome.status !== 'offered') return { ...tried, ...outcome };
  const wait = waitAfterAttempt(tried.attempts, row.persistent === 1) ?? LAST_OFFER_MS;
  return { ...tried, dueAt: ctx.now() + wait };
}

/** Tries once, and says where the message then stands, and whether its lane must pause. */
export async function attempt(
  ctx: Context,
  config: Configuration,
  row: NotificationRow,
): Promise<{ progress: Progress; pauseMs?: number }> {
  try {
    return { progress: afterOutcome(ctx, row, await channelOf(ctx, row.channel).deliver(ctx, config, row)) };
  } catch (failure) {
    if (ctx.messenger.closing.aborted) return { progress: unchanged(row) };
    // Our own database or disk failed, which says nothing of the recipient.
    if (isOutage(failure)) return { progress: unchanged(row), pauseMs: OUTAGE_PAUSE_MS };
    if (failure instanceof Throttled && ctx.now() - row.dueAt < LONGEST_THROTTLING)
      return { progress: { ...unchanged(row), error: reasonOf(failure) }, pauseMs: failure.pauseMs };
    return { progress: afterFailure(ctx, row, row.attempts + 1, failure) };
  }
}

/** Stores it, unless the message was withdrawn or confirmed meanwhile. */
export async function recordProgress(ctx: Context, row: NotificationRow, progress: Progress): Promise<void> {
  const saved = await ctx.db.write(async (tx) => {
    const save = (was: Progress['status'], status: Progress['status']) =>
      saveProgress(tx.sql, { ...progress, status, id: row.id, was, updatedAt: ctx.now() });
    if ((await save(row.status, progress.status)).length > 0) return true;
    // It was withdrawn on its way. What has gone stays sent, and a file is taken back.
    if (progress.status === 'sent') await save('withdrawn', 'sent');
    if (progress.status === 'waiting') await save('withdrawn', 'withdrawn');
    tx.afterCommit(() => ctx.jobs.wake(RECALL_JOB));
    return false;
  });
  announceChange(ctx, row.accountId);
  if (saved && progress.status === 'failed')
    for (const feature of ctx.features) await feature.onMessageFailed?.(ctx, { ...row, ...progress });
}
