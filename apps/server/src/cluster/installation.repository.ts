import type { Sql } from '../db/tables.ts';

declare module '../db/tables.ts' {
  interface Tables {
    installation: { id: number; secretDigest: string };
  }
}

/** Gives the digest that the first process left, which is this one if there was none. */
export async function keepFirstDigest(sql: Sql, secretDigest: string): Promise<string> {
  await sql
    .insertInto('installation')
    .values({ id: 1, secretDigest })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await sql.selectFrom('installation').select('secretDigest').executeTakeFirstOrThrow()).secretDigest;
}
