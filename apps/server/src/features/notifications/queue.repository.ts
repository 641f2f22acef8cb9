import type { NotificationChannel } from '@visitor-sign/core/notifications';
import { sql as raw } from 'kysely';
import { prepared, preparedInsert } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';
import type { NotificationRow } from './notifications.repository.ts';

export interface LaneId {
  channel: NotificationChannel;
  lane: string;
}

/** Literals, so that the partial indexes apply. */
const QUEUED = raw.lit('queued' as const);
const WITHDRAWN = raw.lit('withdrawn' as const);

export const insertNotifications = preparedInsert('notifications');

export const listDueLanes = prepared((sql, { now }: { now: number }) =>
  sql
    .selectFrom('notifications')
    .select(['channel', 'lane'])
    .distinct()
    .where('status', '=', QUEUED)
    .where('dueAt', '<=', now),
);

const HEAD_LENGTH = 40;

/** The next messages of a lane, passing over those for the `slow` recipients. */
export const listHead = prepared(
  (sql, { channel, lane, now, slow }: LaneId & { now: number; slow: string[] }) =>
    sql
      .selectFrom('notifications')
      .select(['id', 'accountId', 'recipient', 'priority'])
      .where('status', '=', QUEUED)
      .where('channel', '=', channel)
      .where('lane', '=', lane)
      .where('dueAt', '<=', now)
      .where('leasedUntil', '<=', now)
      .$if(slow.length > 0, (query) => query.where('recipient', 'not in', slow))
      .orderBy('priority')
      .orderBy('dueAt')
      .orderBy('id')
      .limit(raw.lit(HEAD_LENGTH)),
  ({ slow }) => slow.length,
);

/** Gives those that no other process has taken, and nothing has moved, since they were listed. */
export const leaseMessages = prepared(
  (sql, { ids, now, leasedUntil }: { ids: string[]; now: number; leasedUntil: number }) =>
    sql
      .updateTable('notifications')
      .set({ leasedUntil })
      .where('id', 'in', ids)
      .where('status', '=', QUEUED)
      .where('dueAt', '<=', now)
      .where('leasedUntil', '<=', now)
      .returningAll(),
  ({ ids }) => ids.length,
);

export async function releaseLeases(sql: Sql, { channel, lane }: LaneId): Promise<void> {
  await sql
    .updateTable('notifications')
    .set({ leasedUntil: 0 })
    .where('status', '=', QUEUED)
    .where('channel', '=', channel)
    .where('lane', '=', lane)
    .where('leasedUntil', '>', 0)
    .execute();
}

export type Progress = Pick<NotificationRow, 'status' | 'attempts' | 'dueAt' | 'outboxFile' | 'error'>;

/** Gives no row if the message no longer has the status `was`. */
export const saveProgress = prepared(
  (sql, { id, was, ...changes }: Progress & { id: string; was: Progress['status']; updatedAt: number }) =>
    sql
      .updateTable('notifications')
      .set({ ...changes, leasedUntil: 0 })
      .where('id', '=', id)
      .where('status', '=', was)
      .returning('id'),
);

export function listWaiting(sql: Sql, accountId: string, after: string, limit: number) {
  return sql
    .selectFrom('notifications')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('status', '=', 'waiting')
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Withdrawn messages whose outbox files have yet to be removed. */
export function listRecalled(sql: Sql, limit: number) {
  return sql
    .selectFrom('notifications')
    .selectAll()
    .where('status', '=', WITHDRAWN)
    .where('outboxFile', 'is not', null)
    .limit(limit)
    .execute();
}
