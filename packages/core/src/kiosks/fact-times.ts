import { MINUTE } from '../time/index.ts';
import { type DoorTime, SKEW_TOLERANCE, withSkew } from './door-time.ts';
import type { FactOrigin, Uptime } from './origin.schema.ts';

/** A clock that is left alone drifts by less than this between two contacts. */
const DRIFT = 5 * MINUTE;

export interface Stamped {
  kind?: string;
  at: number;
  origin?: FactOrigin;
}

/** What the server knows as a request arrives. */
export interface Receipt {
  now: number;
  /** Server time minus device time. */
  skew: number;
  uptime?: Uptime;
  /** No fact in the request can be older. */
  notBefore: number;
}

/** Null where nothing that is known gives a time at which the fact can have happened. */
function likelyTime(
  { kind, at, origin }: Stamped,
  { now, skew, uptime }: Receipt,
  notBefore: number,
): number | null {
  const earliest = Math.max(notBefore, origin?.lastSync?.at ?? notBefore) - DRIFT;
  const fits = (time: number) => time >= earliest && time <= now + SKEW_TOLERANCE;
  const bySkewNow = withSkew(at, skew);
  const bySkewThen = withSkew(at, origin?.lastSync?.skew ?? skew);
  const byUptime = uptime && uptime.run === origin?.uptime.run ? now - (uptime.ms - origin.uptime.ms) : null;
  // Before its first contact, nothing shows whether the clock has kept its pace.
  if (byUptime !== null && !origin?.lastSync) return byUptime;

  // Sleep makes the uptime's answer too late and never too early, so a steady clock may be earlier than it.
  const steady = Math.abs(bySkewNow - bySkewThen) <= DRIFT && bySkewNow <= (byUptime ?? now) + DRIFT;
  // A slow request makes the new skew too large, and a slow answer the old one too small. A sign-out takes
  // the smaller, so that however it is retried it cannot pass the sign-in that followed it.
  if (steady && fits(bySkewNow)) return kind === 'signOut' ? Math.min(bySkewNow, bySkewThen) : bySkewNow;
  if (byUptime !== null) return byUptime;
  const possible = [bySkewNow, bySkewThen].filter(fits);
  return possible.length > 0 ? Math.max(...possible) : null;
}

/**
 * When one device's facts really happened, given in the order in which it recorded them. Where its clock
 * leaves a choice, the later time is taken: too early a sign-in would be signed out automatically while the
 * person is still inside.
 */
export function factTimes(facts: readonly Stamped[], receipt: Receipt): DoorTime[] {
  let earliest = receipt.notBefore;
  const likely = facts.map((fact) => {
    const time = likelyTime(fact, receipt, earliest);
    earliest = Math.max(earliest, time ?? earliest);
    return { deviceAt: fact.at, time };
  });

  let latest = receipt.now;
  const bounded = likely
    .reverse()
    .map(({ deviceAt, time }) => {
      latest = Math.min(time ?? latest, receipt.now);
      return { deviceAt, time: latest };
    })
    .reverse();

  let next = receipt.notBefore;
  return bounded.map(({ deviceAt, time }) => {
    const at = Math.max(time, next);
    next = at + 1;
    return { at, corrected: Math.abs(at - deviceAt) > SKEW_TOLERANCE };
  });
}
