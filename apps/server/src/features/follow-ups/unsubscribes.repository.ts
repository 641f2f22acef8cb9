import type { Sql } from '../../db/tables.ts';

/** The address is a keyed digest, so that the wish outlives the erasure of the person. */
export interface Subscriber {
  accountId: string;
  address: string;
}

declare module '../../db/tables.ts' {
  interface Tables {
    unsubscribes: Subscriber;
  }
}

export async function isSubscribed(sql: Sql, { accountId, address }: Subscriber): Promise<boolean> {
  const rows = sql.selectFrom('unsubscribes').select('address').where('accountId', '=', accountId);
  return !(await rows.where('address', '=', address).executeTakeFirst());
}

export async function unsubscribe(sql: Sql, subscriber: Subscriber): Promise<void> {
  await sql
    .insertInto('unsubscribes')
    .values(subscriber)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function resubscribe(sql: Sql, { accountId, address }: Subscriber): Promise<void> {
  await sql
    .deleteFrom('unsubscribes')
    .where('accountId', '=', accountId)
    .where('address', '=', address)
    .execute();
}
