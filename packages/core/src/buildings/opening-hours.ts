import { localTime, type OffsetAt } from '../time/index.ts';
import type { OpeningSpan } from './buildings.schema.ts';

export function isOpen(hours: readonly OpeningSpan[], offsetAt: OffsetAt, now: number): boolean {
  const clock = localTime(offsetAt, now);
  const [today, time] = [clock.day(), clock.format('HH:mm')];
  return hours.some(({ day, from, to }) =>
    from < to
      ? day === today && from <= time && time < to
      : (day === today && from <= time) || ((day + 1) % 7 === today && time < to),
  );
}
