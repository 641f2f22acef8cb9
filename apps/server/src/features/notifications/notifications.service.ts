import type { Notification, NotificationChannel } from '@visitor-sign/core/notifications';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { newId } from '../../db/tables.ts';
import { conflict, notFound } from '../../http/errors.ts';
import { buildingLimit, type StaffCaller } from '../access/index.ts';
import { deliveryJobName } from './delivery.service.ts';
import * as repository from './notifications.repository.ts';

export const PRIORITY = { urgent: 10, usual: 20 } as const;

export interface Outgoing {
  accountId: string;
  /** Picks the composer that writes it. */
  kind: string;
  visitId?: string;
  payload?: object;
  topic?: string;
  priority?: number;
  dueAt?: number;
}

export interface Addressee {
  channel: NotificationChannel;
  recipient: string;
  userId: string | null;
}

function wakeWorkers(ctx: Context, tx: Transaction, queued: { channel: NotificationChannel }[]): void {
  tx.afterCommit(() => {
    for (const { channel } of queued) ctx.jobs.wake(deliveryJobName(channel));
  });
}

/** Queues messages inside the write that causes them, so that the two commit together. */
export async function queueMessages(
  ctx: Context,
  tx: Transaction,
  outgoing: Outgoing,
  addressees: Addressee[],
): Promise<void> {
  const now = ctx.now();
  const rows = addressees.map(
    ({ channel, recipient, userId }): repository.NotificationRow => ({
      id: newId(),
      accountId: outgoing.accountId,
      visitId: outgoing.visitId ?? null,
      userId,
      kind: outgoing.kind,
      channel,
      recipient,
      payload: JSON.stringify(outgoing.payload ?? {}),
      topic: outgoing.topic ?? null,
      priority: outgoing.priority ?? PRIORITY.usual,
      status: 'queued',
      attempts: 0,
      dueAt: outgoing.dueAt ?? now,
      leasedUntil: 0,
      outboxFile: null,
      error: null,
      createdAt: now,
      updatedAt: now,
    }),
  );
  for (const row of rows) await repository.insertNotification(tx.sql, row);
  wakeWorkers(ctx, tx, rows);
}

/** Every way in which these users can be reached. */
export function addressesOf(
  users: { id: string; email: string | null; phone: string | null }[],
): Addressee[] {
  return users.flatMap(({ id: userId, email, phone }) => [
    ...(email ? [{ channel: 'email', recipient: email, userId } as const] : []),
    ...(phone ? [{ channel: 'sms', recipient: phone, userId } as const] : []),
  ]);
}

/** Moves a topic's unsent messages to another time, and gives the users whom they are for. */
export async function rescheduleMessages(ctx: Context, tx: Transaction, topic: string, dueAt: number) {
  const moved = await repository.rescheduleTopic(tx.sql, topic, dueAt);
  wakeWorkers(ctx, tx, moved);
  return moved.map(({ userId }) => userId);
}

/** Gives a failed message its three attempts again. */
export function retryNotification(ctx: Context, caller: StaffCaller, id: string): Promise<Notification> {
  return ctx.db.write(async (tx) => {
    const row = await repository.findNotification(tx.sql, caller.accountId, buildingLimit(caller), id);
    if (!row) throw notFound('notification');
    if (row.status !== 'failed') throw conflict('wrong_status', 'Only a failed message can be sent again');
    const changes = { status: 'queued', attempts: 0, dueAt: ctx.now(), updatedAt: ctx.now() } as const;
    await repository.updateNotifications(tx.sql, [id], changes);
    wakeWorkers(ctx, tx, [row]);
    tx.afterCommit(() => ctx.bus.changed(caller.accountId, 'notifications'));
    return repository.toNotification({ ...row, ...changes });
  });
}
