import type { EmergencyQuery, EmergencyStatus, LogEntry, Mark } from '@visitor-sign/core/emergency';
import { sql as raw } from 'kysely';
import { fetchPage } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import type { Bit, Sql } from '../../db/tables.ts';

export interface EmergencyRow {
  /** That of the first of its starts to reach the server. */
  id: string;
  accountId: string;
  buildingId: string;
  status: EmergencyStatus;
  message: string;
  drill: Bit;
  evacuate: Bit;
  startedBy: string | null;
  startedByName: string | null;
  startedAt: number;
  alarmedAt: number | null;
  endedAt: number | null;
  endedByName: string | null;
  /** That of its latest log entry. */
  serial: number;
}

declare module '../../db/tables.ts' {
  interface Tables {
    emergencies: EmergencyRow;
    emergency_log: { id: string; emergencyId: string; personId: string | null; entry: string };
  }
}

const emergencies = (sql: Sql) => sql.selectFrom('emergencies').selectAll('emergencies');

/** A literal, so that the partial index applies. */
export const listRunning = (sql: Sql) =>
  emergencies(sql)
    .where('status', '=', raw.lit('running' as const))
    .execute();

/** The building's emergencies that are not over, or ended at `since` or later. Every sign-in asks. */
export const listSince = prepared((sql, { buildingId, since }: { buildingId: string; since: number }) =>
  emergencies(sql)
    .where('buildingId', '=', buildingId)
    .where((eb) => eb.or([eb('status', '!=', 'ended'), eb('endedAt', '>=', since)])),
);

export const listOpen = (sql: Sql, buildingId: string) =>
  listSince(sql, { buildingId, since: Number.MAX_SAFE_INTEGER });

export async function findRunning(sql: Sql, buildingId: string): Promise<EmergencyRow | undefined> {
  return (await listOpen(sql, buildingId)).find(({ status }) => status === 'running');
}

/** The emergency whose log holds this entry. An emergency's own id is that of an entry. */
export function findByEntry(sql: Sql, entryId: string): Promise<EmergencyRow | undefined> {
  return emergencies(sql)
    .innerJoin('emergency_log', 'emergency_log.emergencyId', 'emergencies.id')
    .where('emergency_log.id', '=', entryId)
    .executeTakeFirst();
}

export function pageEmergencies(sql: Sql, accountId: string, buildingIds: string[], query: EmergencyQuery) {
  let found = emergencies(sql).where('accountId', '=', accountId);
  if (buildingIds.length > 0) found = found.where('buildingId', 'in', buildingIds);
  if (query.buildingId) found = found.where('buildingId', '=', query.buildingId);
  if (query.status) found = found.where('status', '=', query.status);
  return fetchPage(
    found,
    { by: { startedAt: 'number', id: 'string' }, direction: 'desc' },
    query,
    (row) => row,
  );
}

export async function insertEmergency(sql: Sql, row: EmergencyRow): Promise<EmergencyRow> {
  await sql.insertInto('emergencies').values(row).execute();
  return row;
}

export function updateEmergency(sql: Sql, id: string, changes: Partial<EmergencyRow>): Promise<EmergencyRow> {
  return sql
    .updateTable('emergencies')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives the entry its serial number. */
export async function appendEntry<Entry extends LogEntry>(sql: Sql, emergencyId: string, unnumbered: Entry) {
  const { serial } = await sql
    .updateTable('emergencies')
    .set((eb) => ({ serial: eb('serial', '+', 1) }))
    .where('id', '=', emergencyId)
    .returning('serial')
    .executeTakeFirstOrThrow();
  const entry: Entry = { ...unnumbered, serial };
  const personId = entry.kind === 'mark' ? entry.personId : null;
  await sql
    .insertInto('emergency_log')
    .values({ id: entry.id, emergencyId, personId, entry: JSON.stringify(entry) })
    .execute();
  return entry;
}

const entries = (sql: Sql, emergencyId: string) =>
  sql.selectFrom('emergency_log').select('entry').where('emergencyId', '=', emergencyId);

export async function listLog(sql: Sql, emergencyId: string): Promise<LogEntry[]> {
  const log = (await entries(sql, emergencyId).execute()).map(({ entry }): LogEntry => JSON.parse(entry));
  return log.sort((a, b) => a.serial - b.serial);
}

export async function listMarks(sql: Sql, emergencyId: string, personIds: string[]): Promise<Mark[]> {
  const rows = await entries(sql, emergencyId).where('personId', 'in', personIds).execute();
  return rows.map(({ entry }) => JSON.parse(entry));
}
