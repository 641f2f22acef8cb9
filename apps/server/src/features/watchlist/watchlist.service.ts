import { toIso } from '@visitor-sign/core/time';
import { type WatchEntry, watchEntryInput } from '@visitor-sign/core/watchlist';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { notFound, parse } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { requireUsers } from '../users/index.ts';
import { deleteWatchEntry, findWatchEntries, saveWatchEntry } from './watchlist.repository.ts';

function announce(ctx: Context, tx: Transaction, accountId: string): void {
  tx.afterCommit(() => {
    ctx.bus.changed(accountId, 'watch-entries');
    ctx.bus.refreshKiosks(accountId, 'watchlist');
  });
}

export async function requireEntry(sql: Sql, accountId: string, id: string): Promise<WatchEntry> {
  const [entry] = await findWatchEntries(sql, accountId, [id]);
  if (!entry) throw notFound('watchlist entry');
  return entry;
}

/** Creates an entry, or with an id changes one. */
export async function saveEntry(
  ctx: Context,
  caller: StaffCaller,
  changes: object,
  id?: string,
): Promise<WatchEntry> {
  const { accountId } = caller;
  const { hashKey } = (await configurationOf(ctx, caller)).account;
  return ctx.db.write(async (tx) => {
    const before = id
      ? await requireEntry(tx.sql, accountId, id)
      : { id: newId(), accountId, createdAt: toIso(ctx.now()) };
    const entry = { ...before, ...parse(watchEntryInput, { ...before, ...changes }) };
    await requireUsers(tx.sql, accountId, entry.notifyUserIds, 'notifyUserIds');
    await saveWatchEntry(tx.sql, entry, hashKey);
    announce(ctx, tx, accountId);
    return entry;
  });
}

export function removeEntry(ctx: Context, { accountId }: StaffCaller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await requireEntry(tx.sql, accountId, id);
    await deleteWatchEntry(tx.sql, id);
    announce(ctx, tx, accountId);
  });
}
