import type {
  Notification,
  NotificationChannel,
  NotificationQuery,
  NotificationStatus,
} from '@visitor-sign/core/notifications';
import { toIso } from '@visitor-sign/core/time';
import { sql as raw } from 'kysely';
import { fetchPage } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';

/** A message to be sent. Its text is written when it is sent, so none is stored. */
export interface NotificationRow {
  id: string;
  accountId: string;
  visitId: string | null;
  userId: string | null;
  kind: string;
  channel: NotificationChannel;
  recipient: string;
  /** JSON for the kind's composer. */
  payload: string;
  /** Names messages that may be moved or withdrawn together while they are queued. */
  topic: string | null;
  /** Lower goes first. */
  priority: number;
  status: NotificationStatus;
  attempts: number;
  dueAt: number;
  /** While a worker is sending it, no other may. */
  leasedUntil: number;
  outboxFile: string | null;
  error: string | null;
  createdAt: number;
  updatedAt: number;
}

declare module '../../db/tables.ts' {
  interface Tables {
    notifications: NotificationRow;
  }
}

export function toNotification(row: NotificationRow): Notification {
  const { id, accountId, visitId, kind, channel, status, attempts, error } = row;
  const times = { createdAt: toIso(row.createdAt), updatedAt: toIso(row.updatedAt) };
  return { id, accountId, visitId, kind, channel, to: row.recipient, status, attempts, error, ...times };
}

/** A literal, so that the partial index applies. */
const QUEUED = raw.lit('queued' as const);

export const insertNotification = prepared((sql, row: NotificationRow) =>
  sql.insertInto('notifications').values(row),
);

export function listDue(
  sql: Sql,
  channel: NotificationChannel,
  now: number,
  limit: number,
): Promise<NotificationRow[]> {
  return sql
    .selectFrom('notifications')
    .selectAll()
    .where('status', '=', QUEUED)
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .where('leasedUntil', '<=', now)
    .orderBy('priority')
    .orderBy('dueAt')
    .limit(limit)
    .execute();
}

export async function updateNotifications(
  sql: Sql,
  ids: string[],
  changes: Partial<NotificationRow>,
): Promise<void> {
  if (ids.length > 0) await sql.updateTable('notifications').set(changes).where('id', 'in', ids).execute();
}

export async function releaseLeases(sql: Sql, channel: NotificationChannel): Promise<void> {
  await sql
    .updateTable('notifications')
    .set({ leasedUntil: 0 })
    .where('status', '=', QUEUED)
    .where('channel', '=', channel)
    .where('leasedUntil', '>', 0)
    .execute();
}

/** Moves a topic's messages that nobody has tried to send yet, and gives whom they are for. */
export function rescheduleTopic(sql: Sql, topic: string, dueAt: number) {
  return sql
    .updateTable('notifications')
    .set({ dueAt })
    .where('topic', '=', topic)
    .where('status', '=', 'queued')
    .where('leasedUntil', '=', 0)
    .returning(['userId', 'channel'])
    .execute();
}

export async function listAccountIds(sql: Sql): Promise<string[]> {
  return (await sql.selectFrom('accounts').select('id').execute()).map(({ id }) => id);
}

export function listWaiting(sql: Sql, accountId: string, after: string, limit: number) {
  return sql
    .selectFrom('notifications')
    .select(['id', 'outboxFile'])
    .where('accountId', '=', accountId)
    .where('status', '=', 'waiting')
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** An account's messages, without those about visits to other buildings than `buildingIds`, if any are given. */
function visibleTo(sql: Sql, accountId: string, buildingIds: readonly string[]) {
  const all = sql.selectFrom('notifications').where('accountId', '=', accountId);
  if (buildingIds.length === 0) return all;
  return all.where((eb) =>
    eb.exists(
      eb
        .selectFrom('visits')
        .select('visits.id')
        .whereRef('visits.id', '=', 'notifications.visitId')
        .where('buildingId', 'in', buildingIds),
    ),
  );
}

export function findNotification(sql: Sql, accountId: string, buildingIds: readonly string[], id: string) {
  return visibleTo(sql, accountId, buildingIds).selectAll().where('id', '=', id).executeTakeFirst();
}

export function pageNotifications(
  sql: Sql,
  accountId: string,
  buildingIds: readonly string[],
  query: NotificationQuery,
) {
  let found = visibleTo(sql, accountId, buildingIds).selectAll();
  if (query.status) found = found.where('status', '=', query.status);
  if (query.visitId) found = found.where('visitId', '=', query.visitId);
  return fetchPage(found, { by: { id: 'string' }, direction: 'desc' }, query, toNotification);
}

export async function countUnsent(sql: Sql, accountId: string, buildingIds: readonly string[]) {
  const rows = await visibleTo(sql, accountId, buildingIds)
    .select(['status', (eb) => eb.fn.countAll<number>().as('count')])
    .where('status', 'in', ['queued', 'waiting', 'failed'])
    .groupBy('status')
    .execute();
  const count = (status: NotificationStatus) => rows.find((row) => row.status === status)?.count ?? 0;
  return { queued: count('queued'), waiting: count('waiting'), failed: count('failed') };
}
