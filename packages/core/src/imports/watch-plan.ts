import { nameWords } from '../names/index.ts';
import type { WatchEntry } from '../watchlist/index.ts';
import { quote } from './cells.ts';
import type { Plan } from './changes.ts';
import { groupBy, withoutRepeats } from './repeats.ts';
import { IDENTITY_COLUMNS, type PersonRow, problemOf, type Rows } from './table.ts';

export const WATCH_COLUMNS = [...IDENTITY_COLUMNS, 'kind', 'note'] as const;

export type Watched = Pick<WatchEntry, 'name' | 'email' | 'kind' | 'note'>;
export type WatchRow = Omit<Watched, 'kind'> & { row: number; kind: Watched['kind'] | null };

const BLOCKED = /^(block(ed)?(list)?|blacklist(ed)?|ban(ned)?|barred|den(y|ied))$/;

const nameKey = ({ name }: { name: string }) => nameWords(name).sort().join(' ');

/** One address may be listed under several names, and one name under several addresses. */
export function readWatched(table: Rows<PersonRow>): Rows<WatchRow> {
  const problems = [...table.problems];
  const rows: WatchRow[] = [];
  for (const person of table.rows) {
    const { row, name, email, cells } = person;
    const text = cells.kind ?? '';
    const word = nameWords(text).join('');
    const kind = (BLOCKED.test(word) && 'blocked') || (word === 'vip' && 'vip') || null;
    if (!nameKey(person)) problems.push(problemOf(person, 'Has no name.'));
    else if (text && !kind) problems.push(problemOf(person, `${quote(text)} is neither Blocked nor VIP.`));
    else rows.push({ row, name, email, kind, note: cells.note || null });
  }
  return withoutRepeats({ rows, problems }, (row) => `${nameKey(row)} ${row.email}`);
}

/** A listed name or address is never replaced, since whoever has it would no longer be noticed. */
export function planWatchlist<Entry extends Watched>(
  read: Rows<WatchRow>,
  entries: readonly Entry[],
  usualKind: Watched['kind'],
): Plan<Watched, Entry> {
  const plan: Plan<Watched, Entry> = { adds: [], updates: [], unchanged: 0, problems: read.problems };
  const byIdentity = groupBy(entries, (entry) => `${nameKey(entry)} ${entry.email}`);
  for (const { name, email, kind, note } of read.rows) {
    const before = byIdentity.get(`${nameKey({ name })} ${email}`)?.[0];
    const after = before && { ...before, kind: kind ?? before.kind, note: note ?? before.note };
    if (!before || !after) plan.adds.push({ name, email, kind: kind ?? usualKind, note });
    else if (after.kind === before.kind && after.note === before.note) plan.unchanged++;
    else plan.updates.push({ before, after });
  }
  return plan;
}
