import type { Sql } from '../../db/tables.ts';
import type { NotificationRow } from './notifications.repository.ts';

const UNSENT = ['queued', 'waiting'] as const;

/** Changes a topic's messages that nobody is trying to send, and gives whom they are for. */
export function amendTopic(
  sql: Sql,
  topic: string,
  changes: Partial<Pick<NotificationRow, 'dueAt' | 'payload'>>,
) {
  return sql
    .updateTable('notifications')
    .set(changes)
    .where('topic', '=', topic)
    .where('status', '=', 'queued')
    .where('leasedUntil', '=', 0)
    .returning(['userId', 'channel', 'lane'])
    .execute();
}

export function listTopic(sql: Sql, topic: string, personKey?: string): Promise<NotificationRow[]> {
  const rows = sql.selectFrom('notifications').selectAll().where('topic', '=', topic);
  return (personKey ? rows.where('personKey', '=', personKey) : rows).execute();
}

export function listUnsent(sql: Sql, topic: string) {
  return sql
    .selectFrom('notifications')
    .select(['channel', 'recipient', 'personKey'])
    .where('topic', '=', topic)
    .where('status', 'in', UNSENT)
    .execute();
}

export function withdrawTopic(sql: Sql, topic: string, updatedAt: number, personKeys?: readonly string[]) {
  const unsent = sql
    .updateTable('notifications')
    .set({ status: 'withdrawn', updatedAt })
    .where('topic', '=', topic)
    .where('status', 'in', UNSENT);
  return (personKeys ? unsent.where('personKey', 'in', personKeys) : unsent).returning('accountId').execute();
}
