import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY, MINUTE, type OffsetAt } from './offsets.ts';

dayjs.extend(utc);

const wallClock = (offsetAt: OffsetAt, instant: number) => instant + offsetAt(instant) * MINUTE;

/** What a clock on the wall shows at an instant. For reading and formatting only. */
export function localTime(offsetAt: OffsetAt, instant: number): Dayjs {
  return dayjs.utc(wallClock(offsetAt, instant));
}

/** The calendar day at an instant, as `YYYY-MM-DD`. */
export function localDay(offsetAt: OffsetAt, instant: number): string {
  return new Date(wallClock(offsetAt, instant)).toISOString().slice(0, 10);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

/**
 * When a wall clock shows `time` on `day`. Of a time shown twice this is the first; a time that the
 * clock skips counts as if it had not changed yet.
 */
export function instantOf(offsetAt: OffsetAt, day: string, time = '00:00'): number {
  const shown = Date.parse(`${day}T${time}:00Z`);
  const before = shown - offsetAt(shown - DAY) * MINUTE;
  const after = shown - offsetAt(shown + DAY) * MINUTE;
  return wallClock(offsetAt, before) !== shown && wallClock(offsetAt, after) === shown ? after : before;
}

/** The first instant after `instant` at which a wall clock shows `time`. */
export function nextTimeOfDay(offsetAt: OffsetAt, instant: number, time: string): number {
  const day = localDay(offsetAt, instant);
  const today = instantOf(offsetAt, day, time);
  return today > instant ? today : instantOf(offsetAt, addDays(day, 1), time);
}

export const toIso = (instant: number): string => new Date(instant).toISOString();
