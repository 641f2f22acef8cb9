import type { Sql } from '../../db/tables.ts';

/** When the first account was made. Until then there is nothing to lose. */
export async function inUseSince(sql: Sql): Promise<number | undefined> {
  const first = sql.selectFrom('accounts').select('createdAt').orderBy('createdAt').limit(1);
  return (await first.executeTakeFirst())?.createdAt;
}

export async function anyEmergencySince(sql: Sql, since: number): Promise<boolean> {
  const running = sql.selectFrom('emergencies').select('id').where('status', '=', 'running');
  return (await running.where('startedAt', '>', since).limit(1).execute()).length > 0;
}
