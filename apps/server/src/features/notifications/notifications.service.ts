import type { Notification } from '@visitor-sign/core/notifications';
import type { Context } from '../../context.ts';
import { conflict, notFound } from '../../http/errors.ts';
import { buildingLimit, type Caller, type StaffCaller } from '../access/index.ts';
import { announceChange } from './announce.service.ts';
import * as repository from './notifications.repository.ts';
import { wakeLanes } from './queue.service.ts';

export async function readNotification(ctx: Context, caller: StaffCaller, id: string): Promise<Notification> {
  const row = await repository.findNotification(ctx.db.read, caller.accountId, buildingLimit(caller), id);
  if (!row) throw notFound('notification');
  return repository.toNotification(row);
}

/** Gives a failed message its three attempts again. */
export function retryNotification(ctx: Context, caller: Caller, id: string): Promise<Notification> {
  const buildingIds = caller.kind === 'kiosk' ? [caller.buildingId] : buildingLimit(caller);
  return ctx.db.write(async (tx) => {
    const row = await repository.findNotification(tx.sql, caller.accountId, buildingIds, id);
    if (!row) throw notFound('notification');
    if (row.status !== 'failed') throw conflict('wrong_status', 'Only a failed message can be sent again');
    const changes = { status: 'queued', attempts: 0, dueAt: ctx.now(), updatedAt: ctx.now() } as const;
    await repository.updateNotifications(tx.sql, [id], changes);
    wakeLanes(ctx, tx, [row]);
    tx.afterCommit(() => ctx.bus.changed(caller.accountId, 'notifications'));
    return repository.toNotification({ ...row, ...changes });
  });
}

/** A push is sent only once a device of its user says so. */
export function confirmPush(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    const row = await repository.findNotificationById(tx.sql, id);
    if (row?.channel !== 'push' || row.userId !== caller.id) throw notFound('notification');
    const attempts = Math.max(row.attempts, 1);
    await repository.updateNotifications(tx.sql, [id], {
      status: 'sent',
      attempts,
      error: null,
      updatedAt: ctx.now(),
    });
    tx.afterCommit(() => announceChange(ctx, row.accountId));
  });
}
