import { MINUTE } from '../time/index.ts';

/** A slow link looks like a skew of some seconds, and correcting for that would make a right time wrong. */
export const SKEW_TOLERANCE = MINUTE;

export const withSkew = (deviceAt: number, skew: number): number =>
  Math.abs(skew) > SKEW_TOLERANCE ? deviceAt + skew : deviceAt;

export interface DoorTime {
  at: number;
  /** Whether that is not what the device's clock said. */
  corrected: boolean;
}

export interface DoorTimeBounds {
  /** Server time minus device time, measured as the fact arrived. */
  skew: number;
  notBefore: number;
  now: number;
}

/** When a fact really happened, given what the device's clock said. */
export function doorTime(deviceAt: number, { skew, notBefore, now }: DoorTimeBounds): DoorTime {
  const at = Math.max(notBefore, Math.min(withSkew(deviceAt, skew), now));
  return { at, corrected: Math.abs(at - deviceAt) > SKEW_TOLERANCE };
}
