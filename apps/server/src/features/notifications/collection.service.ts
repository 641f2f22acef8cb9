import { rm } from 'node:fs/promises';
import { movedTo } from '../../adapters/sms-outbox.ts';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { listAccountIds } from '../access/index.ts';
import { announceChange } from './announce.service.ts';
import { afterFailure, RECALL_JOB, recordProgress } from './attempts.service.ts';
import { type NotificationRow, updateNotifications } from './notifications.repository.ts';
import { listRecalled, listWaiting } from './queue.repository.ts';

/** An outbox that nothing collects can grow long, so each run looks at the next stretch of it. */
const STRETCH = 500;
const positionsOf = perServer(() => new Map<string, string>());

const MODEM_FAILURE = new Error("The modem could not send it. Gammu's log has the reason.");

/** Records what became of a file that has left the outbox, and removes the copy that Gammu keeps. */
async function settle(ctx: Context, row: NotificationRow, outboxFile: string): Promise<void> {
  const { outbox } = ctx.messenger;
  const { attempts, dueAt } = row;
  const failed = row.channel === 'sms' && (await outbox.has(movedTo('error', outboxFile)));
  const sent = { status: 'sent', attempts, dueAt, outboxFile: null, error: null } as const;
  await recordProgress(ctx, row, failed ? afterFailure(ctx, row, attempts, MODEM_FAILURE) : sent);
  if (row.channel === 'sms') await outbox.remove(movedTo(failed ? 'error' : 'sent', outboxFile));
}

async function noteCollected(ctx: Context, accountId: string): Promise<void> {
  const positions = positionsOf(ctx);
  const waiting = await listWaiting(ctx.db.read, accountId, positions.get(accountId) ?? '', STRETCH);
  positions.set(accountId, waiting[STRETCH - 1]?.id ?? '');
  const gone: [NotificationRow, string][] = [];
  for (const row of waiting)
    if (row.outboxFile && !(await ctx.messenger.outbox.has(row.outboxFile))) gone.push([row, row.outboxFile]);
  await Promise.all(gone.map(([row, outboxFile]) => settle(ctx, row, outboxFile)));
}

/** A message in the outbox folder counts as sent only once something has taken its file, and not failed. */
export const collectionJob: Job = {
  name: 'note-collected',
  everyMs: 5000,
  async run(ctx) {
    for (const accountId of await listAccountIds(ctx.db.read)) await noteCollected(ctx, accountId);
    return false;
  },
};

/** Whether it was taken back before it could be sent. */
async function recall({ messenger: { outbox } }: Context, outboxFile: string): Promise<boolean> {
  try {
    await rm(outbox.path(outboxFile));
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    const failed = await outbox.has(movedTo('error', outboxFile));
    await outbox.remove(movedTo(failed ? 'error' : 'sent', outboxFile));
    return failed;
  }
}

/** Removes the files of withdrawn messages. One that was collected first turns out to have been sent. */
export const recallJob: Job = {
  name: RECALL_JOB,
  everyMs: 5000,
  async run(ctx) {
    const rows = await listRecalled(ctx.db.read, STRETCH);
    if (rows.length === 0) return false;
    const recalled = await Promise.all(rows.map(({ outboxFile }) => recall(ctx, outboxFile ?? '')));
    const ids = rows.map(({ id }) => id);
    await ctx.db.write(async ({ sql }) => {
      await updateNotifications(sql, ids, { outboxFile: null });
      await updateNotifications(
        sql,
        ids.filter((_, index) => !recalled[index]),
        { status: 'sent' },
      );
    });
    for (const { accountId } of rows) announceChange(ctx, accountId);
    return true;
  },
};
