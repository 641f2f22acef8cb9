import { type Change, type ChangeReport, type Column, MAX_LISTED, type Problem } from './imports.schema.ts';

export interface Update<T> {
  before: T;
  after: T;
}

/** What an import would do. It has no way to say that someone is removed. */
export interface Plan<New, Stored> {
  adds: New[];
  updates: Update<Stored>[];
  unchanged: number;
  problems: Problem[];
}

/** A record as a report shows it. */
export type Shown = { name: string } & Partial<Record<Exclude<Column, 'name'>, string | null>>;

export function sample<T, Item>(all: readonly T[], itemOf: (one: T) => Item) {
  return { count: all.length, items: all.slice(0, MAX_LISTED).map(itemOf) };
}

export function sampleProblems(problems: readonly Problem[]) {
  const inOrder = [...problems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return sample(inOrder, (problem) => problem);
}

export function listed({ name, ...rest }: Shown, changes: Change[] = []) {
  return { name, details: Object.values(rest).flatMap((value) => value || []), changes };
}

function changesBetween(before: Shown, after: Shown): Change[] {
  return (Object.keys(after) as Column[])
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}

export function reportOf<T>(plan: Plan<T, T>, show: (record: T) => Shown): ChangeReport {
  return {
    added: sample(plan.adds, (record) => listed(show(record))),
    changed: sample(plan.updates, ({ before, after }) =>
      listed(show(after), changesBetween(show(before), show(after))),
    ),
    unchanged: plan.unchanged,
    problems: sampleProblems(plan.problems),
  };
}
