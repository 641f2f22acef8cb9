import { inChunks } from '../db/chunks.ts';
import type { Sql } from '../db/tables.ts';

/** What the data about to be replaced has erased since a time, or is waiting to. None of it is a name. */
export async function readErasures(db: Sql, since: number) {
  const accounts = await db.selectFrom('accounts').select('id').execute();
  const keys = await db.selectFrom('erased_keys').selectAll().where('at', '>=', since).execute();
  const waiting = await db
    .selectFrom('people')
    .select(['id', 'erasureAskedAt'])
    .where('erasureAskedAt', 'is not', null)
    .execute();
  const calledOff = await db
    .selectFrom('audit_entries')
    .select('targetId as id')
    .where('action', '=', 'people.erasure.remove')
    .where('at', '>=', since)
    .execute();
  return { accountIds: accounts.map(({ id }) => id), keys, waiting, calledOff };
}

export type Erasures = Awaited<ReturnType<typeof readErasures>>;

/** Leaves them for the server to do again when it starts. Gives whether there are any. */
export async function carryErasures(db: Sql, erasures: Erasures, accountIds: string[]): Promise<boolean> {
  const ask = (id: string | null, erasureAskedAt: number | null) =>
    db.updateTable('people').set({ erasureAskedAt }).where('id', '=', id).execute();
  for (const { id } of erasures.calledOff) await ask(id, null);
  for (const { id, erasureAskedAt } of erasures.waiting) await ask(id, erasureAskedAt);

  const keys = erasures.keys.filter(({ accountId }) => accountIds.includes(accountId));
  if (keys.length === 0) return false;
  await inChunks(keys, (some) =>
    db
      .insertInto('erased_keys')
      .values(some)
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'key']).doUpdateSet((eb) => ({ at: eb.ref('excluded.at') })),
      )
      .execute(),
  );
  await db
    .insertInto('erasure_chores')
    .values({ id: 'restored', kind: 'restored', path: null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}
