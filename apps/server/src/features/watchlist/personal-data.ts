import type { WatchEntry } from '@visitor-sign/core/watchlist';
import type { Sql } from '../../db/tables.ts';
import type { PersonalData, Subject } from '../people/index.ts';
import { matchWatchlist } from './watchlist.repository.ts';

export async function entriesMatching(
  sql: Sql,
  { accountId, names, emails }: Subject,
): Promise<WatchEntry[]> {
  const guises = [
    ...names.map((name) => ({ name, email: null })),
    ...emails.map((email) => ({ name: '', email })),
  ];
  const entries = new Map<string, WatchEntry>();
  for (const guise of guises)
    for (const entry of await matchWatchlist(sql, accountId, guise)) entries.set(entry.id, entry);
  return [...entries.values()];
}

/** There is no `erase`: asking to be forgotten must not be a way past the door. */
export const personalData: PersonalData = {
  gather: async ({ ctx }, subject) => ({
    watchlist: (await entriesMatching(ctx.db.read, subject)).map(
      ({ name, email, kind, note, createdAt }) => ({
        name,
        email,
        kind,
        note,
        createdAt,
      }),
    ),
  }),
};
