import type { Sql } from '../../db/tables.ts';

/** A row is needed only until the token would have expired anyway. */
export async function insertEndedSession(
  sql: Sql,
  id: string,
  expiresAt: number,
  now: number,
): Promise<void> {
  await sql.deleteFrom('ended_sessions').where('expiresAt', '<=', now).execute();
  await sql
    .insertInto('ended_sessions')
    .values({ id, expiresAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}
