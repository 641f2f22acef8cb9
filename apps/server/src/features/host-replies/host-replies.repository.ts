import type { Sql } from '../../db/tables.ts';
import { ANSWERABLE_KINDS } from '../alerts/index.ts';

/** The latest text that asked this number to fetch someone who is still on site. */
export function findLatestAsking(sql: Sql, phone: string, accountId: string | null, since: number) {
  const onSite = sql
    .selectFrom('visits')
    .select('id')
    .where('accountId', 'in', accountId ? [accountId] : sql.selectFrom('accounts').select('id'))
    .where('outAt', 'is', null)
    .where('inAt', '>', since);
  return sql
    .selectFrom('notifications')
    .selectAll()
    .where('visitId', 'in', onSite)
    .where('channel', '=', 'sms')
    .where('recipient', '=', phone)
    .where('kind', 'in', ANSWERABLE_KINDS)
    .where('status', 'in', ['sent', 'waiting'])
    .orderBy('dueAt', 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();
}
