import { logDay, type Period } from '@visitor-sign/core/log';
import { formatCalendarDay } from '@/features/calendar';

export const isDay = (text: string): boolean => logDay.safeParse(text).success;

/** As short as it can be said: `4 – 10 Jan 2027`. */
export function describePeriod({ from, to }: Period): string {
  const last = formatCalendarDay(to, 'D MMM YYYY');
  if (from === to) return last;
  const shares = (length: number) => from.slice(0, length) === to.slice(0, length);
  return `${formatCalendarDay(from, shares(7) ? 'D' : shares(4) ? 'D MMM' : 'D MMM YYYY')} – ${last}`;
}
