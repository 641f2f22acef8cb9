import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_PAGE_SIZE } from '@visitor-sign/core/common';
import {
  type ImportReport,
  planWatchlist,
  reportOf,
  type Watched,
  type WatchImportQuery,
} from '@visitor-sign/core/imports';
import { toIso } from '@visitor-sign/core/time';
import type { WatchEntry } from '@visitor-sign/core/watchlist';
import { newId, type Sql } from '../../db/tables.ts';
import type { Call } from '../../http/route.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { pageWatchEntries, saveWatchEntry } from '../watchlist/index.ts';
import { readUploaded } from './reading.service.ts';
import { changeInBulk } from './saving.service.ts';

async function listEntries(sql: Sql, accountId: string): Promise<WatchEntry[]> {
  const entries: WatchEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageWatchEntries(sql, accountId, { limit: MAX_PAGE_SIZE, cursor });
    entries.push(...page.items);
    cursor = page.next ?? undefined;
    await nextTurn();
  } while (cursor);
  return entries;
}

const show = ({ name, email, kind, note }: Watched) => ({
  name,
  kind: kind === 'vip' ? 'VIP' : 'Blocked',
  email,
  note,
});

export async function importWatchlist(
  call: Call<StaffCaller, unknown, WatchImportQuery, unknown>,
): Promise<ImportReport> {
  const { ctx, caller } = call;
  const { accountId } = caller;
  const { dryRun, kind } = call.query;
  const { hashKey } = (await configurationOf(ctx, caller)).account;
  const file = await readUploaded(call, { list: 'watchlist', ...call.query });

  return changeInBulk(ctx, { accountId, list: 'watchlist', dryRun }, async (saver) => {
    const plan = planWatchlist(file, await listEntries(ctx.db.read, accountId), kind);
    const fresh = { accountId, notifyUserIds: [], createdAt: toIso(ctx.now()) };
    saver.add([...plan.updates.map(({ after }) => after), ...plan.adds], async (tx, batch) => {
      for (const entry of batch) await saveWatchEntry(tx.sql, { id: newId(), ...fresh, ...entry }, hashKey);
    });
    return { dryRun, source: file.source, ...reportOf(plan, show) };
  });
}
