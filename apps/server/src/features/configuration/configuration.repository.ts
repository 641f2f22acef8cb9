import type { Form } from '@visitor-sign/core/forms';
import { prepared } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';

/** Configuration is small and always read whole, so every kind shares one table and one query. */
export interface ConfigRow {
  id: string;
  accountId: string;
  kind: string;
  data: string;
  version: number;
  createdAt: number;
  archivedAt: number | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    config_records: ConfigRow;
    forms: { version: string; accountId: string; data: string };
  }
}

const selectAccount = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('accounts').selectAll().where('id', '=', id),
);

export async function findAccount(sql: Sql, id: string) {
  const [account] = await selectAccount(sql, { id });
  if (!account) throw new Error(`There is no account ${id}`);
  return account;
}

export async function raiseConfigVersion(sql: Sql, accountId: string): Promise<void> {
  await sql
    .updateTable('accounts')
    .set((eb) => ({ configVersion: eb('configVersion', '+', 1) }))
    .where('id', '=', accountId)
    .execute();
}

export function listConfigRows(sql: Sql, accountId: string): Promise<ConfigRow[]> {
  return sql
    .selectFrom('config_records')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('id')
    .execute();
}

/** Saving the same data again leaves the version as it is. */
export async function saveConfigRow(sql: Sql, row: Omit<ConfigRow, 'version' | 'archivedAt'>): Promise<void> {
  await sql
    .insertInto('config_records')
    .values({ ...row, version: 1 })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ data: row.data, version: eb('config_records.version', '+', 1) }))
        .where('config_records.data', '!=', row.data),
    )
    .execute();
}

export async function archiveConfigRows(sql: Sql, ids: string[], archivedAt: number): Promise<void> {
  await sql.updateTable('config_records').set({ archivedAt }).where('id', 'in', ids).execute();
}

export async function keepForm(sql: Sql, form: Form): Promise<void> {
  await sql
    .insertInto('forms')
    .values({ version: form.version, accountId: form.type.accountId, data: JSON.stringify(form) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findKeptForm(sql: Sql, accountId: string, version: string): Promise<Form | undefined> {
  const row = await sql
    .selectFrom('forms')
    .select('data')
    .where('version', '=', version)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return row && JSON.parse(row.data);
}
