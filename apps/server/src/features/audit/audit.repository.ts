import type { AuditEntry, AuditQuery } from '@visitor-sign/core/audit';
import { toIso } from '@visitor-sign/core/time';
import { matchesSearch } from '../../db/name-search.ts';
import { fetchPage } from '../../db/paging.ts';
import type { Sql } from '../../db/tables.ts';

type AuditRow = Omit<AuditEntry, 'at' | 'fields'> & {
  accountId: string;
  at: number;
  fields: string;
  search: string;
};

declare module '../../db/tables.ts' {
  interface Tables {
    audit_entries: AuditRow;
  }
}

/** All that an entry can gain later is its target. */
export async function saveEntry(sql: Sql, row: AuditRow): Promise<void> {
  const { targetId, targetName, search } = row;
  await sql
    .insertInto('audit_entries')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ targetId, targetName, search }))
    .execute();
}

/** Looks only in tables that hold no visitor, so a visitor's name cannot reach the log. */
export async function findTargetName(sql: Sql, accountId: string, id: string): Promise<string | null> {
  const within = (table: 'users' | 'kiosks' | 'api_keys' | 'config_records') =>
    sql.selectFrom(table).where('id', '=', id).where('accountId', '=', accountId).selectAll();
  for (const table of ['config_records', 'users', 'kiosks', 'api_keys'] as const) {
    const row = await within(table).executeTakeFirst();
    if (!row) continue;
    const { name, label, title } = table === 'config_records' ? JSON.parse(row.data) : row;
    return name ?? label ?? title ?? null;
  }
  return null;
}

function toEntry({ accountId: _account, search: _search, at, fields, ...row }: AuditRow): AuditEntry {
  return { ...row, at: toIso(at), fields: JSON.parse(fields) };
}

export function pageEntries(sql: Sql, accountId: string, query: AuditQuery) {
  let entries = sql.selectFrom('audit_entries').selectAll().where('accountId', '=', accountId);
  for (const column of ['category', 'actorId', 'targetId'] as const) {
    const value = query[column];
    if (value) entries = entries.where(column, '=', value);
  }
  if (query.q) entries = entries.where(matchesSearch(query.q));
  if (query.since) entries = entries.where('at', '>=', Date.parse(query.since));
  if (query.until) entries = entries.where('at', '<', Date.parse(query.until));
  return fetchPage(entries, { by: { at: 'number', id: 'string' }, direction: 'desc' }, query, toEntry);
}
