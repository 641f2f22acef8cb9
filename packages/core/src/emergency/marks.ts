import type { HeadCount } from './emergency.schema.ts';
import type { Safety } from './facts.schema.ts';
import type { ListedPerson, LogEntry, Mark } from './roll-call.schema.ts';

/** Of marks made in ignorance of each other, the most worrying stands. */
const WORRY: Record<Safety, number> = { left: 0, safe: 1, missing: 2, needsHelp: 3 };

export const isAccountedFor = (state: Safety) => state === 'safe' || state === 'left';

export interface Standing {
  state: Safety;
  /** The mark that decides it. */
  mark: Mark | undefined;
  /** The marks that none overrules, which the next one must name. */
  heads: Mark[];
  /** Every text that they sent, oldest first. */
  replies: Mark[];
  /** A reply waits for a warden to read it. */
  attention: boolean;
}

const UNMARKED: Standing = { state: 'missing', mark: undefined, heads: [], replies: [], attention: false };

export const inTimeOrder = (a: LogEntry, b: LogEntry) => a.at - b.at || (a.id < b.id ? -1 : 1);

/**
 * Where one person stands. A mark overrules only the marks that its maker had seen, so neither clocks nor
 * the order of delivery decide anything, and a "safe" can never bury what came after it.
 */
export function mergeMarks(marks: readonly Mark[]): Standing {
  if (marks.length === 0) return UNMARKED;
  const all = [...new Map(marks.map((mark) => [mark.id, mark])).values()].sort(inTimeOrder);
  const replaced = new Set(all.flatMap(({ replaces }) => replaces));
  const heads = all.filter(({ id }) => !replaced.has(id));
  let mark: Mark | undefined;
  for (const head of heads)
    if (head.state && (!mark?.state || WORRY[head.state] > WORRY[mark.state])) mark = head;
  return {
    state: mark?.state ?? 'missing',
    mark,
    heads,
    replies: all.filter(({ text }) => text !== undefined),
    attention: heads.some(({ attention }) => attention),
  };
}

export interface RollCallRow extends Standing {
  person: ListedPerson;
}

/** One row for each person, with the marks made under any of their ids. */
export function rowsOf(people: readonly ListedPerson[], log: readonly LogEntry[]): RollCallRow[] {
  const ids = new Set(people.map(({ id }) => id));
  const rowIds = new Map<string, string>();
  for (const { id, aliasOf } of people) if (aliasOf && ids.has(aliasOf)) rowIds.set(id, aliasOf);

  const marks = new Map<string, Mark[]>();
  for (const entry of log) {
    if (entry.kind !== 'mark') continue;
    const rowId = rowIds.get(entry.personId) ?? entry.personId;
    marks.set(rowId, [...(marks.get(rowId) ?? []), entry]);
  }
  return people
    .filter(({ id }) => !rowIds.has(id))
    .map((person) => ({ person, ...mergeMarks(marks.get(person.id) ?? []) }));
}

export function countHeads(rows: readonly { state: Safety }[]): HeadCount {
  const safe = rows.filter(({ state }) => isAccountedFor(state)).length;
  const needsHelp = rows.filter(({ state }) => state === 'needsHelp').length;
  return { safe, missing: rows.length - safe, needsHelp };
}
