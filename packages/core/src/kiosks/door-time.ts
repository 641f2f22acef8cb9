import { MINUTE } from '../time/index.ts';

/** A slow link looks like a skew of some seconds, and correcting for that would make a right time wrong. */
const SKEW_TOLERANCE = MINUTE;

export interface DoorTimeBounds {
  /** Server time minus device time, measured as the fact arrived. */
  skew: number;
  /** The device's previous fact, or its pairing. */
  notBefore: number;
  now: number;
}

/** When a fact really happened, given what the device's clock said. */
export function doorTime(deviceAt: number, { skew, notBefore, now }: DoorTimeBounds) {
  const shifted = Math.abs(skew) > SKEW_TOLERANCE ? deviceAt + skew : deviceAt;
  const at = Math.max(notBefore, Math.min(shifted, now));
  return { at, corrected: Math.abs(at - deviceAt) > SKEW_TOLERANCE };
}
