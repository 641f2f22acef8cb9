import type { PageQuery } from '@visitor-sign/core/common';
import { toIso } from '@visitor-sign/core/time';
import { type WatchEntry, watchHash, watchKeys } from '@visitor-sign/core/watchlist';
import { inChunks } from '../../db/chunks.ts';
import { matchesSearch, searchText } from '../../db/name-search.ts';
import { fetchPage } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import type { Sql } from '../../db/tables.ts';

type WatchRow = Omit<WatchEntry, 'notifyUserIds' | 'createdAt'> & {
  search: string;
  notifyUserIds: string;
  createdAt: number;
};

declare module '../../db/tables.ts' {
  interface Tables {
    watch_entries: WatchRow;
    /** Every key by which an entry can match, so that a check is one indexed look-up however long the list. */
    watch_keys: { accountId: string; key: string; hash: string; entryId: string };
  }
}

function toEntry({ search: _, ...row }: WatchRow): WatchEntry {
  return { ...row, notifyUserIds: JSON.parse(row.notifyUserIds), createdAt: toIso(row.createdAt) };
}

const entriesOf = (sql: Sql, accountId: string) =>
  sql.selectFrom('watch_entries').selectAll().where('accountId', '=', accountId);

export async function findWatchEntries(sql: Sql, accountId: string, ids: string[]): Promise<WatchEntry[]> {
  return ids.length === 0
    ? []
    : (await entriesOf(sql, accountId).where('id', 'in', ids).execute()).map(toEntry);
}

export function pageWatchEntries(sql: Sql, accountId: string, query: PageQuery & { q?: string }) {
  const entries = query.q
    ? entriesOf(sql, accountId).where(matchesSearch(query.q))
    : entriesOf(sql, accountId);
  return fetchPage(entries, { by: { search: 'string', id: 'string' }, direction: 'asc' }, query, toEntry);
}

type Visitor = { name: string; email: string | null };

const hitsOf = (sql: Sql, { accountId, keys }: { accountId: string; keys: string[] }) =>
  sql
    .selectFrom('watch_keys')
    .select(['key', 'entryId'])
    .where('accountId', '=', accountId)
    .where('key', 'in', keys);

const selectHits = prepared(hitsOf, ({ keys }) => keys.length);

/** `matchWatchlist` for each of a list, without a query for each. */
export async function matchEach(sql: Sql, accountId: string, visitors: Visitor[]): Promise<WatchEntry[][]> {
  const keysOfEach = visitors.map(watchKeys);
  const hits = await inChunks([...new Set(keysOfEach.flat())], (keys) =>
    hitsOf(sql, { accountId, keys }).execute(),
  );
  const byEntry = Map.groupBy(hits, ({ entryId }) => entryId);
  const entries = await inChunks([...byEntry.keys()], (ids) => findWatchEntries(sql, accountId, ids));
  return keysOfEach.map((keys) =>
    entries.filter(({ id }) => byEntry.get(id)?.some(({ key }) => keys.includes(key))),
  );
}

export async function matchWatchlist(sql: Sql, accountId: string, visitor: Visitor): Promise<WatchEntry[]> {
  const keys = watchKeys(visitor);
  const hits = keys.length === 0 ? [] : await selectHits(sql, { accountId, keys });
  return findWatchEntries(
    sql,
    accountId,
    hits.map(({ entryId }) => entryId),
  );
}

export async function listBlockedHashes(sql: Sql, accountId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('watch_keys')
    .innerJoin('watch_entries', 'watch_entries.id', 'entryId')
    .select('hash')
    .where('watch_keys.accountId', '=', accountId)
    .where('kind', '=', 'blocked')
    // In any other order, neighbours would give away which hashes belong to one person.
    .orderBy('hash')
    .execute();
  return rows.map(({ hash }) => hash);
}

export async function deleteWatchEntry(sql: Sql, id: string): Promise<void> {
  await sql.deleteFrom('watch_entries').where('id', '=', id).execute();
}

export async function saveWatchEntry(sql: Sql, entry: WatchEntry, hashKey: string): Promise<void> {
  const { id, accountId } = entry;
  await deleteWatchEntry(sql, id);
  await sql
    .insertInto('watch_entries')
    .values({
      ...entry,
      search: searchText(entry.name, entry.email),
      notifyUserIds: JSON.stringify(entry.notifyUserIds),
      createdAt: Date.parse(entry.createdAt),
    })
    .execute();
  const keys = watchKeys(entry).map((key) => ({
    accountId,
    key,
    hash: watchHash(hashKey, key),
    entryId: id,
  }));
  if (keys.length > 0) await sql.insertInto('watch_keys').values(keys).execute();
}
