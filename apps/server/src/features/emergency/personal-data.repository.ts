import type { LogEntry } from '@visitor-sign/core/emergency';
import { inChunks } from '../../db/chunks.ts';
import type { Sql } from '../../db/tables.ts';

const listed = (sql: Sql) =>
  sql
    .selectFrom('emergency_people as listed')
    .innerJoin('emergencies', 'emergencies.id', 'listed.emergencyId')
    .selectAll('listed')
    .select(['buildingId', 'status', 'startedAt', 'drill']);

export const listRowsOfVisits = (sql: Sql, visitIds: string[]) =>
  inChunks(visitIds, (ids) => listed(sql).where('listed.id', 'in', ids).execute());

export type ListedRow = Awaited<ReturnType<typeof listRowsOfVisits>>[number];

/** Those whom a warden added by hand, and who still have a name. */
const added = (sql: Sql, accountId: string) =>
  listed(sql)
    .where('accountId', '=', accountId)
    .whereRef('listed.subjectId', '=', 'listed.id')
    .where('person', 'like', '%"kind":"added"%');

export const listAdded = (sql: Sql, accountId: string) => added(sql, accountId).execute();

export const listAddedBefore = (sql: Sql, accountId: string, before: number, limit: number) =>
  added(sql, accountId).where('status', '=', 'ended').where('endedAt', '<', before).limit(limit).execute();

/** A person's marks, and for one who was added, the entry that added them. */
export async function listEntriesOf(sql: Sql, { emergencyId, id }: ListedRow): Promise<LogEntry[]> {
  const log = sql.selectFrom('emergency_log').select('entry').where('emergencyId', '=', emergencyId);
  const rows = await log
    .where('personId', '=', id)
    .unionAll(log.where('id', '=', id))
    .execute();
  return rows.map(({ entry }) => JSON.parse(entry));
}

export async function replaceEntry(sql: Sql, entry: LogEntry): Promise<void> {
  await sql
    .updateTable('emergency_log')
    .set({ entry: JSON.stringify(entry) })
    .where('id', '=', entry.id)
    .execute();
}
