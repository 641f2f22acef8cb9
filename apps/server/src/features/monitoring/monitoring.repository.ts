import { sql as raw } from 'kysely';
import type { Sql } from '../../db/tables.ts';

/** Of every account. Each query is served by an index, or reads a small table. */
export async function readCounts(sql: Sql, now: number) {
  const accounts = sql.selectFrom('accounts').select('id');
  const count = sql.fn.countAll<number>().as('count');
  const messages = await sql
    .selectFrom('notifications')
    .select(['status', 'channel', count, (eb) => eb.fn.min<number>('dueAt').as('oldestDueAt')])
    .where('accountId', 'in', accounts)
    .where('status', 'in', ['queued', 'waiting', 'failed'])
    .where((eb) => eb.or([eb('dueAt', '<=', now), eb('attempts', '>', 0)]))
    .groupBy(['status', 'channel'])
    .execute();
  const kiosks = await sql
    .selectFrom('kiosks')
    .select(['lastSeenAt', 'device'])
    .where('revokedAt', 'is', null)
    .where('pairedAt', 'is not', null)
    .execute();
  const emergencies = await sql
    .selectFrom('emergencies')
    .select(count)
    .where('status', '=', raw.lit('running' as const))
    .executeTakeFirstOrThrow();
  return { messages, kiosks, emergencies: emergencies.count };
}
