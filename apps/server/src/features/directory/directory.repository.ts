import type { Sql } from '../../db/tables.ts';

export interface DirectoryRow {
  accountId: string;
  settings: string;
  /** Sealed. */
  password: string;
  verifiedAt: number | null;
  everyHours: number | null;
  nextSyncAt: number | null;
  lastRun: string | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    directories: DirectoryRow;
  }
}

export function findDirectory(sql: Sql, accountId: string): Promise<DirectoryRow | undefined> {
  return sql.selectFrom('directories').selectAll().where('accountId', '=', accountId).executeTakeFirst();
}

export function listDueDirectories(sql: Sql, now: number): Promise<DirectoryRow[]> {
  return sql
    .selectFrom('directories')
    .selectAll()
    .where('nextSyncAt', '<=', now)
    .orderBy('nextSyncAt')
    .execute();
}

export async function saveConnection(
  sql: Sql,
  connection: Pick<DirectoryRow, 'accountId' | 'settings' | 'password'>,
) {
  await sql
    .insertInto('directories')
    .values(connection)
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ ...connection, verifiedAt: null }))
    .execute();
}

/** Changes nothing if the connection has been edited since `row` was read. */
export async function updateDirectory(sql: Sql, row: DirectoryRow, changes: Partial<DirectoryRow>) {
  await sql
    .updateTable('directories')
    .set(changes)
    .where('accountId', '=', row.accountId)
    .where('settings', '=', row.settings)
    .where('password', '=', row.password)
    .execute();
}

export async function deleteDirectory(sql: Sql, accountId: string): Promise<void> {
  await sql.deleteFrom('directories').where('accountId', '=', accountId).execute();
}
