import { type NotificationChannel, notificationChannel } from '@visitor-sign/core/notifications';
import { MINUTE } from '@visitor-sign/core/time';
import { PermanentFailure } from '../../adapters/delivery.ts';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { channels } from './channels.ts';
import {
  listDue,
  type NotificationRow,
  releaseLeases,
  updateNotifications,
} from './notifications.repository.ts';

/** The waits after the first and second attempts. The third is the last. */
const BACKOFF_MS = [5000, 20_000];
const BATCH = 12;
/** Longer than a batch takes when every message in it times out. */
const LEASE = 3 * MINUTE;

export const deliveryJobName = (channel: NotificationChannel) => `deliver-${channel}`;

async function attempt(ctx: Context, notification: NotificationRow): Promise<Partial<NotificationRow>> {
  try {
    const compose = ctx.features.find((feature) => feature.composers?.[notification.kind])?.composers?.[
      notification.kind
    ];
    if (!compose) throw new PermanentFailure(`Nothing writes messages of the kind ${notification.kind}`);
    const delivery = await channels[notification.channel](
      ctx,
      notification,
      await compose(ctx, notification),
    );
    return { ...delivery, error: null };
  } catch (failure) {
    const error = (failure instanceof Error ? failure.message : String(failure)).slice(0, 500);
    const wait = failure instanceof PermanentFailure ? undefined : BACKOFF_MS[notification.attempts];
    return wait === undefined ? { status: 'failed', error } : { dueAt: ctx.now() + wait, error };
  }
}

const recoveredChannels = perServer(() => new Set<NotificationChannel>());

/** On SQLite this is the only process, so a lease found at start-up was left by one that died. */
async function recover(ctx: Context, channel: NotificationChannel): Promise<void> {
  if (ctx.db.engine !== 'sqlite' || recoveredChannels(ctx).has(channel)) return;
  await ctx.db.write(({ sql }) => releaseLeases(sql, channel));
  recoveredChannels(ctx).add(channel);
}

async function deliverBatch(ctx: Context, channel: NotificationChannel): Promise<boolean> {
  await recover(ctx, channel);
  if ((await listDue(ctx.db.read, channel, ctx.now(), 1)).length === 0) return false;
  const batch = await ctx.db.write(async ({ sql }) => {
    const due = await listDue(sql, channel, ctx.now(), BATCH);
    await updateNotifications(
      sql,
      due.map(({ id }) => id),
      { leasedUntil: ctx.now() + LEASE },
    );
    return due;
  });
  await Promise.all(
    batch.map(async (notification) => {
      const outcome = await attempt(ctx, notification);
      const changes = {
        ...outcome,
        attempts: notification.attempts + 1,
        leasedUntil: 0,
        updatedAt: ctx.now(),
      };
      await ctx.db.write(({ sql }) => updateNotifications(sql, [notification.id], changes));
    }),
  );
  for (const accountId of new Set(batch.map((notification) => notification.accountId)))
    ctx.bus.changed(accountId, 'notifications');
  return batch.length === BATCH;
}

/** One worker for each channel, so that a slow one holds up no other. */
export const deliveryJobs: Job[] = notificationChannel.options.map((channel) => ({
  name: deliveryJobName(channel),
  everyMs: 1000,
  run: (ctx) => deliverBatch(ctx, channel),
}));
