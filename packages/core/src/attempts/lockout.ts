import { HOUR, MINUTE } from '../time/index.ts';

const FREE_TRIES = 5;
const FIRST_LOCK = 30_000;
const LONGEST_LOCK = 15 * MINUTE;
const FORGIVEN_AFTER = 12 * HOUR;

export interface WrongTries {
  count: number;
  lastAt: number;
}

export function afterWrongTry(tries: WrongTries | undefined, now: number): WrongTries {
  return { count: tries && now - tries.lastAt < FORGIVEN_AFTER ? tries.count + 1 : 1, lastAt: now };
}

/** How long until a PIN may be tried again. A clock that was set back does not lengthen the lock. */
export function lockedFor(tries: WrongTries | undefined, now: number): number {
  if (!tries || tries.count < FREE_TRIES) return 0;
  const lock = Math.min(LONGEST_LOCK, FIRST_LOCK * 2 ** (tries.count - FREE_TRIES));
  return Math.max(0, lock - Math.abs(now - tries.lastAt));
}
