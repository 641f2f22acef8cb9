import type { TrustKey } from '../trust-lists/index.ts';

export type PassKind = 'vaccination' | 'test' | 'recovery' | 'other' | 'unreadable';

/** A pass as it is held for the moment of judging. It never leaves this folder. */
export interface Pass {
  kind: Exclude<PassKind, 'unreadable'>;
  /** The day as written, with no shift of time zone. */
  lastDose: string | null;
  /** The holder's name in each spelling that the pass gives. */
  names: string[];
  /** One of the console's own codes. */
  sample?: boolean;
  isSignedBy(keys: readonly TrustKey[]): boolean;
}

function dayOf(written: unknown): string[] {
  const day = typeof written === 'string' ? written.slice(0, 10) : '';
  const time = /^\d{4}-\d\d-\d\d$/.test(day) ? Date.parse(`${day}T00:00:00Z`) : Number.NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(day) ? [day] : [];
}

export const latestDay = (dates: unknown[]): string | null => dates.flatMap(dayOf).sort().pop() ?? null;

/** The parts that are text, as one name, or no name if there are none. */
export function nameOf(...parts: unknown[]): string[] {
  const name = parts.filter((part) => typeof part === 'string').join(' ');
  return name.trim() ? [name.replace(/\s+/g, ' ').trim()] : [];
}
