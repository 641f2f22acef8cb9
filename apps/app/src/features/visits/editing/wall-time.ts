import {
  addDays,
  instantOf,
  localDay,
  localTime,
  type OffsetAt,
  readTimeOfDay,
  toIso,
} from '@visitor-sign/core/time';

const DAYS_AROUND = 14;

/** A moment as it is picked and typed, on a building's clock. */
export interface WallTime {
  day: string;
  time: string;
}

export function toWallTime(iso: string, offsets: OffsetAt): WallTime {
  const instant = Date.parse(iso);
  return { day: localDay(offsets, instant), time: localTime(offsets, instant).format('HH:mm') };
}

/**
 * Null if the time cannot be read. What still shows `original` gives it back exactly: its seconds, and
 * which of the two it is in the hour that the clocks repeat.
 */
export function fromWallTime(wall: WallTime, offsets: OffsetAt, original: string): string | null {
  const time = readTimeOfDay(wall.time);
  if (time === null) return null;
  const shown = toWallTime(original, offsets);
  return shown.day === wall.day && shown.time === time ? original : toIso(instantOf(offsets, wall.day, time));
}

/** The days that a correction may pick, latest first and none after today. */
export function daysAround(day: string, today: string): string[] {
  return Array.from({ length: 2 * DAYS_AROUND + 1 }, (_, index) => addDays(day, DAYS_AROUND - index)).filter(
    (candidate) => candidate <= today || candidate === day,
  );
}
