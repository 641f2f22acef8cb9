import { type PersonRow, problemOf, type Rows } from './table.ts';

const ROWS_NAMED = 5;

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Rows for one person count once if they agree. If they do not, nobody can tell which is right, so none counts. */
export function withoutRepeats<Row extends Omit<PersonRow, 'cells'>>(
  read: Rows<Row>,
  keyOf: (row: Row) => string,
): Rows<Row> {
  const rows: Row[] = [];
  const problems = [...read.problems];
  const contentOf = (row: Row) => JSON.stringify({ ...row, row: 0 });
  for (const group of groupBy(read.rows, keyOf).values()) {
    const [first, ...others] = group;
    if (!first) continue;
    const shared = first.email ? `the e-mail address ${first.email}` : 'one name and no e-mail address';
    if (others.every((other) => contentOf(other) === contentOf(first))) {
      rows.push(first);
      for (const other of others)
        problems.push(problemOf(other, `Repeats row ${first.row}, with ${shared}.`));
      continue;
    }
    const numbers = group.slice(0, ROWS_NAMED).map(({ row }) => row);
    const last = group.length > ROWS_NAMED ? 'others' : numbers.pop();
    const message = `Rows ${numbers.join(', ')} and ${last} have ${shared}. Correct or remove all but one.`;
    for (const row of group) problems.push(problemOf(row, message));
  }
  return { rows, problems };
}
