import { addDays, DAY } from '../time/index.ts';

/** Calendar days, both included. */
export interface Period {
  from: string;
  to: string;
}

export const PRESETS = [
  'today',
  'yesterday',
  'last7',
  'last30',
  'thisMonth',
  'lastMonth',
  'last90',
  'thisYear',
  'last365',
] as const;
export type Preset = (typeof PRESETS)[number];

export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

export const lengthOf = ({ from, to }: Period): number => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export function presetPeriod(preset: Preset, today: string): Period {
  const last = (days: number) => ({ from: addDays(today, 1 - days), to: today });
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  const periods: Record<Preset, Period> = {
    today: last(1),
    yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
    last7: last(7),
    last30: last(30),
    thisMonth: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    last90: last(90),
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
    last365: last(365),
  };
  return periods[preset];
}

/** As many days, ending the day before. */
export function previousPeriod(period: Period): Period {
  return { from: addDays(period.from, -lengthOf(period)), to: addDays(period.from, -1) };
}
