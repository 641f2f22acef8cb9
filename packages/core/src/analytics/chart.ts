import type { Period } from '../log/index.ts';
import type { Analytics, Counts } from './analytics.schema.ts';

export type Step = 'day' | 'week' | 'month' | 'year';

const STARTS: Record<Step, (day: string) => boolean> = {
  day: () => true,
  week: (day) => new Date(day).getUTCDay() === 1,
  month: (day) => day.endsWith('-01'),
  year: (day) => day.endsWith('-01-01'),
};

function gather(days: Analytics['days'], step: Step): (Period & Counts)[] {
  const columns: (Period & Counts)[] = [];
  for (const { day, visits, previous } of days) {
    const last = columns[columns.length - 1];
    if (!last || STARTS[step](day)) columns.push({ from: day, to: day, visits, previous });
    else Object.assign(last, { to: day, visits: last.visits + visits, previous: last.previous + previous });
  }
  return columns;
}

/** The days in the finest step that gives no more columns than there is room for. */
export function columnsOf(
  days: Analytics['days'],
  room: number,
): { step: Step; columns: (Period & Counts)[] } {
  const step = (['day', 'week', 'month'] as const).find((one) => gather(days, one).length <= room) ?? 'year';
  return { step, columns: gather(days, step) };
}

/** Round, whole and evenly spaced values from zero, of which the last is at least `most`. */
export function axisTicks(most: number): number[] {
  const least = Math.max(1, most / 4);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(most / step)) + 1 }, (_, index) => index * step);
}

/** In whole per cent. Null where there is nothing to compare with. */
export function changeOf(now: number | null, before: number | null): number | null {
  return now === null || !before ? null : Math.round(((now - before) / before) * 100);
}
