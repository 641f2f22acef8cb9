import { inChunks } from '../../db/chunks.ts';
import type { Sql } from '../../db/tables.ts';

export async function listEndedBefore(sql: Sql, accountId: string, day: string, limit: number) {
  const ended = sql.selectFrom('invitations').select('id').where('accountId', '=', accountId);
  return (await ended.where('validTo', '<', day).limit(limit).execute()).map(({ id }) => id);
}

export async function deleteInvitations(sql: Sql, ids: string[]): Promise<void> {
  await inChunks(ids, (some) => sql.deleteFrom('invitations').where('id', 'in', some).execute());
}
