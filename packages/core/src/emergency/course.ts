import { HOUR, MINUTE } from '../time/index.ts';
import type { Alarm } from './facts.schema.ts';
import { inTimeOrder } from './marks.ts';
import type { EmergencyStatus, LogEntry, LogEntryOf } from './roll-call.schema.ts';

/** A start that reaches the server later than this asks staff before it alarms anyone. */
const LATE_START = HOUR;

type Start = LogEntryOf<'start'>;
type End = LogEntryOf<'end'>;

/** What several starts amount to: the earliest one's time, and the words of the earliest real one. */
export function mergeStarts(log: readonly LogEntry[]): (Alarm & { first: Start }) | undefined {
  const starts = log.filter((entry) => entry.kind === 'start').sort(inTimeOrder);
  const [first] = starts;
  if (!first) return undefined;
  const { message, drill, evacuate } = starts.find((start) => !start.drill) ?? first;
  return { message, drill, evacuate, first };
}

/** The devices whose last word was to end it. */
function devicesDone(log: readonly LogEntry[]): Set<string | null> {
  const last = new Map<string | null, LogEntry>();
  for (const entry of log) if (entry.seq >= (last.get(entry.device)?.seq ?? 0)) last.set(entry.device, entry);
  return new Set([...last.values()].filter(({ kind }) => kind === 'end').map(({ device }) => device));
}

function standsInTheWay(entry: LogEntry, end: End): boolean {
  if (entry.kind === 'start') return end.offline || entry.serial > end.serial;
  if (!end.offline || entry.serial <= end.seen || entry.kind === 'end') return false;
  return entry.device !== null || (entry.kind === 'mark' && entry.state === 'needsHelp');
}

/**
 * The end that counts, if any does. One made offline waits for every other device that started the emergency
 * or did anything in it that the ender had not seen. One meant for a drill never ends a real emergency.
 */
export function effectiveEnd(log: readonly LogEntry[]): End | undefined {
  const ends = log.filter((entry) => entry.kind === 'end').sort(inTimeOrder);
  if (ends.length === 0) return undefined;
  const done = devicesDone(log);
  const holds = (end: End) => log.every((entry) => done.has(entry.device) || !standsInTheWay(entry, end));
  const overrules = (end: End) => !end.drill || log.every((entry) => entry.kind !== 'start' || entry.drill);
  const valid = ends.filter((end) => holds(end) && overrules(end));
  return valid.find(({ offline }) => !offline) ?? valid[valid.length - 1];
}

export interface Known {
  status: EmergencyStatus;
  drill: boolean;
  startedAt: number;
  endedAt: number | null;
}

export interface NewStart {
  drill: boolean;
  at: number;
  /** Set if the device has ended it already. */
  endedAt: number | null;
}

/** Whether a start may alarm people as it arrives. */
export const isTimely = (start: NewStart, now: number) =>
  start.endedAt === null && now - start.at <= LATE_START;

/**
 * Whether a start belongs to an emergency that the building already has. Marks from an earlier incident must
 * never count in a later one, and a real start must never be lost in a drill that it cannot make real.
 */
export function joins(start: NewStart, known: Known, now: number): boolean {
  const timely = isTimely(start, now);
  if (known.status === 'running' && timely) return true;
  if (known.status === 'unconfirmed' && timely) return false;
  if (known.drill && !start.drill) return false;
  // A clock that is a little slow must not put a new alarm inside the one that has just ended.
  const beganInTime = known.endedAt === null || start.at + (timely ? MINUTE : 0) < known.endedAt;
  const lastedUntilThen = start.endedAt === null || start.endedAt > known.startedAt;
  const apart =
    known.status === 'unconfirmed' ? Math.abs(known.startedAt - start.at) : known.startedAt - start.at;
  return beganInTime && lastedUntilThen && apart <= LATE_START;
}
