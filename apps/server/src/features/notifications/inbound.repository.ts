import type { Sql } from '../../db/tables.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    /** The ids of texts that Twilio has delivered. Its signature holds no time, so a repeat looks new. */
    inbound_receipts: { id: string; at: number };
  }
}

export async function hasReceipt(sql: Sql, id: string): Promise<boolean> {
  return (await sql.selectFrom('inbound_receipts').select('id').where('id', '=', id).execute()).length > 0;
}

export async function deleteReceipts(sql: Sql, before: number): Promise<void> {
  await sql.deleteFrom('inbound_receipts').where('at', '<', before).execute();
}

export async function insertReceipt(sql: Sql, id: string, at: number): Promise<void> {
  await sql
    .insertInto('inbound_receipts')
    .values({ id, at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
