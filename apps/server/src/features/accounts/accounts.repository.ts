import type { Sql } from '../../db/tables.ts';
import type { AccountRow } from '../access/index.ts';

export async function hasAnyAccount(sql: Sql): Promise<boolean> {
  return (await sql.selectFrom('accounts').select('id').limit(1).execute()).length > 0;
}

export async function insertAccount(sql: Sql, account: AccountRow): Promise<void> {
  await sql.insertInto('accounts').values(account).execute();
}

export async function renameAccount(sql: Sql, id: string, name: string): Promise<void> {
  await sql.updateTable('accounts').set({ name }).where('id', '=', id).execute();
}
