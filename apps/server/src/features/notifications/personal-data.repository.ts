import { sql as raw } from 'kysely';
import { inChunks } from '../../db/chunks.ts';
import type { Sql } from '../../db/tables.ts';

const messages = (sql: Sql) => sql.selectFrom('notifications').selectAll();

export const listOfVisits = (sql: Sql, visitIds: string[]) =>
  inChunks(visitIds, (ids) => messages(sql).where('visitId', 'in', ids).execute());

export const listMessagesAbout = (sql: Sql, topic: string, personKeys: string[]) =>
  inChunks(personKeys, (keys) =>
    messages(sql).where('topic', '=', topic).where('personKey', 'in', keys).execute(),
  );

export function listSummaries(sql: Sql, accountId: string, from: number, to: number) {
  return (
    messages(sql)
      // A literal, so that the partial index applies.
      .where('kind', '=', raw.lit('digest'))
      .where('accountId', '=', accountId)
      .where('createdAt', '>=', from)
      .where('createdAt', '<=', to)
      .execute()
  );
}

/** One that is being sent stays, emptied and withdrawn, so that a file which it still writes is taken back. */
export async function deleteMessages(sql: Sql, messageIds: string[]): Promise<void> {
  await inChunks(messageIds, async (ids) => {
    await sql.deleteFrom('notifications').where('id', 'in', ids).where('leasedUntil', '=', 0).execute();
    return sql
      .updateTable('notifications')
      .set({ status: 'withdrawn', recipient: '', topic: null, personKey: null, error: null })
      .where('id', 'in', ids)
      .execute();
  });
}
