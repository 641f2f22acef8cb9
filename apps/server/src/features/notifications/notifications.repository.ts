import type {
  Notification,
  NotificationChannel,
  NotificationQuery,
  NotificationStatus,
} from '@visitor-sign/core/notifications';
import { toIso } from '@visitor-sign/core/time';
import { fetchPage } from '../../db/paging.ts';
import type { Bit, Sql } from '../../db/tables.ts';

/** A message to be sent. Its text is written when it is sent, so none is stored. */
export interface NotificationRow {
  id: string;
  accountId: string;
  visitId: string | null;
  buildingId: string | null;
  userId: string | null;
  kind: string;
  channel: NotificationChannel;
  recipient: string;
  /** Messages of one channel and lane wait for each other, and for no others. */
  lane: string;
  /** JSON for the kind's composer. */
  payload: string;
  /** Names messages that may be moved or withdrawn together while they are queued. */
  topic: string | null;
  personKey: string | null;
  /** Whether it is tried until it is sent or withdrawn, and not just three times. */
  persistent: Bit;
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

export function findNotificationById(sql: Sql, id: string): Promise<NotificationRow | undefined> {
  return sql.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listOfVisit(sql: Sql, visitId: string): Promise<NotificationRow[]> {
  return sql.selectFrom('notifications').selectAll().where('visitId', '=', visitId).execute();
}

export async function updateNotifications(
  sql: Sql,
  ids: string[],
  changes: Partial<NotificationRow>,
): Promise<void> {
  if (ids.length > 0) await sql.updateTable('notifications').set(changes).where('id', 'in', ids).execute();
}

/** An account's messages, without those about visits to other buildings than `buildingIds`, if any are given. */
function visibleTo(sql: Sql, accountId: string, buildingIds: readonly string[]) {
  const all = sql.selectFrom('notifications').where('accountId', '=', accountId);
  if (buildingIds.length === 0) return all;
  return all.where((eb) =>
    eb.or([
      eb('buildingId', 'in', buildingIds),
      eb.exists(
        eb
          .selectFrom('visits')
          .select('visits.id')
          .whereRef('visits.id', '=', 'notifications.visitId')
          .where('visits.buildingId', 'in', buildingIds),
      ),
    ]),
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

/** A message that is planned for later, such as a follow-up, is not behind and is not counted. */
export async function countUnsent(sql: Sql, accountId: string, buildingIds: readonly string[], now: number) {
  const rows = await visibleTo(sql, accountId, buildingIds)
    .select(['status', (eb) => eb.fn.countAll<number>().as('count')])
    .where('status', 'in', ['queued', 'waiting', 'failed'])
    .where((eb) => eb.or([eb('dueAt', '<=', now), eb('attempts', '>', 0)]))
    .groupBy('status')
    .execute();
  const count = (status: NotificationStatus) => rows.find((row) => row.status === status)?.count ?? 0;
  return { queued: count('queued'), waiting: count('waiting'), failed: count('failed') };
}
