import type { Building } from '@visitor-sign/core/buildings';
import { DAY, HOUR, localDay, localTime, MINUTE, type OffsetAt, tableOffsets } from '@visitor-sign/core/time';
import { useEffect, useState } from 'react';
import { translator } from '@/i18n';
import { strings } from './strings';

const t = translator(strings, 'en');
const TICK_MS = 30_000;

/** Whose clock a time is read on. Without a building it is the device's. */
export type Clock = Pick<Building, 'offsets'> | null | undefined;

export const offsetsOf = (clock: Clock): OffsetAt =>
  clock ? tableOffsets(clock.offsets) : (instant) => -new Date(instant).getTimezoneOffset();

const format = (iso: string, clock: Clock, pattern: string) =>
  localTime(offsetsOf(clock), Date.parse(iso)).format(pattern);

export const formatTime = (iso: string, clock?: Clock): string => format(iso, clock, 'HH:mm');

export const formatDateTime = (iso: string, clock?: Clock): string => format(iso, clock, 'D MMM YYYY, HH:mm');

/** A calendar day, given as `YYYY-MM-DD`. */
export const formatDay = (day: string): string =>
  localTime(() => 0, Date.parse(day)).format('ddd D MMM YYYY');

/** The time alone if it is today on that clock, else with its day. */
export function formatRecent(iso: string, now: number, clock?: Clock): string {
  const offsets = offsetsOf(clock);
  const today = localDay(offsets, Date.parse(iso)) === localDay(offsets, now);
  return today ? formatTime(iso, clock) : format(iso, clock, 'D MMM, HH:mm');
}

export function formatAgo(iso: string, now: number): string {
  const passed = now - Date.parse(iso);
  if (passed < MINUTE) return t('justNow');
  if (passed < HOUR) return t('minutesAgo', { count: Math.floor(passed / MINUTE) });
  if (passed < DAY) return t('hoursAgo', { count: Math.floor(passed / HOUR) });
  return t('daysAgo', { count: Math.floor(passed / DAY) });
}

export function formatDuration(ms: number): string {
  const length = Math.max(0, ms);
  const minutes = Math.floor((length % HOUR) / MINUTE);
  const hours = Math.floor((length % DAY) / HOUR);
  if (length < HOUR) return t('minutes', { minutes });
  return length < DAY ? t('hours', { hours, minutes }) : t('days', { days: Math.floor(length / DAY), hours });
}

export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
