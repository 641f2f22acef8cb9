import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { listAccountIds, listWaiting, updateNotifications } from './notifications.repository.ts';

/** An outbox that nothing collects can grow long, so each run looks at the next stretch of it. */
const STRETCH = 500;
const positionsOf = perServer(() => new Map<string, string>());

async function noteCollected(ctx: Context, accountId: string): Promise<void> {
  const positions = positionsOf(ctx);
  const waiting = await listWaiting(ctx.db.read, accountId, positions.get(accountId) ?? '', STRETCH);
  positions.set(accountId, waiting[STRETCH - 1]?.id ?? '');
  const collected: string[] = [];
  for (const { id, outboxFile } of waiting)
    if (outboxFile && !(await ctx.messenger.outbox.has(outboxFile))) collected.push(id);
  if (collected.length === 0) return;
  await ctx.db.write(({ sql }) =>
    updateNotifications(sql, collected, { status: 'sent', updatedAt: ctx.now() }),
  );
  ctx.bus.changed(accountId, 'notifications');
}

/** A message in the outbox folder counts as sent only once something has taken its file. */
export const collectionJob: Job = {
  name: 'note-collected',
  everyMs: 5000,
  async run(ctx) {
    for (const accountId of await listAccountIds(ctx.db.read)) await noteCollected(ctx, accountId);
    return false;
  },
};
