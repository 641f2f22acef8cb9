import { inChunks } from '../../db/chunks.ts';
import { prepared } from '../../db/prepared.ts';
import { newId, type Sql } from '../../db/tables.ts';

/** What an erasure has yet to do outside the database's rows. It is stored, so that a crash forgets none. */
export interface Chore {
  id: string;
  /** `restored` is for erasing again what a restore has brought back. */
  kind: 'file' | 'log' | 'rebuild' | 'restored';
  /** Under the data folder. */
  path: string | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    /** Keyed digests, from which no name can be read. */
    erased_keys: { accountId: string; key: string; at: number };
    erasure_chores: Chore;
  }
}

export async function addFileChores(sql: Sql, paths: string[]): Promise<void> {
  await inChunks(paths, (some) =>
    sql
      .insertInto('erasure_chores')
      .values(some.map((path) => ({ id: newId(), kind: 'file', path })))
      .execute(),
  );
}

/** Under a new id, so that a scrub which began before this write does not tick it off. */
export async function renewScrubChores(sql: Sql): Promise<void> {
  const kinds = ['log', 'rebuild'] as const;
  await sql.deleteFrom('erasure_chores').where('kind', 'in', kinds).execute();
  await sql
    .insertInto('erasure_chores')
    .values(kinds.map((kind) => ({ id: newId(), kind, path: null })))
    .execute();
}

export const listChores = (sql: Sql, kind: Chore['kind'], limit = 1) =>
  sql.selectFrom('erasure_chores').selectAll().where('kind', '=', kind).limit(limit).execute();

export async function deleteChores(sql: Sql, chores: Chore[]): Promise<void> {
  await sql
    .deleteFrom('erasure_chores')
    .where(
      'id',
      'in',
      chores.map(({ id }) => id),
    )
    .execute();
}

export async function addErasedKeys(sql: Sql, accountId: string, keys: string[], at: number): Promise<void> {
  await inChunks([...new Set(keys)], (some) =>
    sql
      .insertInto('erased_keys')
      .values(some.map((key) => ({ accountId, key, at })))
      .onConflict((conflict) => conflict.columns(['accountId', 'key']).doUpdateSet({ at }))
      .execute(),
  );
}

export const listErasedKeys = (sql: Sql) => sql.selectFrom('erased_keys').select(['key', 'at']).execute();

const erasedAfter = (sql: Sql, { accountId, at }: { accountId: string; at: number }) =>
  sql
    .selectFrom('erased_keys')
    .select('key')
    .where('accountId', '=', accountId)
    .where('at', '>', at)
    .limit(1);

export const findAnyErasedAfter = prepared(erasedAfter);

export const findErasedAfter = (sql: Sql, accountId: string, at: number, keys: string[]) =>
  inChunks(keys, (some) => erasedAfter(sql, { accountId, at }).where('key', 'in', some).execute());

export async function deleteErasedKeys(sql: Sql, accountId: string, before: number): Promise<void> {
  await sql.deleteFrom('erased_keys').where('accountId', '=', accountId).where('at', '<', before).execute();
}

export async function anySignInSince(sql: Sql, since: number): Promise<boolean> {
  const recent = sql
    .selectFrom('visits')
    .select('id')
    .where('accountId', 'in', sql.selectFrom('accounts').select('id'))
    .where('inAt', '>', since);
  return (await recent.limit(1).execute()).length > 0;
}
