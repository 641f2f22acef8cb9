import { isOpen, type OpeningSpan } from '../buildings/index.ts';
import { MINUTE, type OffsetAt } from '../time/index.ts';

/** Whether a kiosk shows as offline. It syncs every minute, so this is three missed in a row. */
export const isSilent = (lastSeenAt: number, now: number): boolean => now - lastSeenAt > 3 * MINUTE;

/** Long enough for a restart or a router's hiccup to pass unremarked. */
export const QUIET_AFTER = 15 * MINUTE;

/**
 * Whether a kiosk's silence is worth a message now. A tablet may be switched off while the building is shut,
 * and gets the same grace after it opens. A building without opening hours counts as always open.
 */
export function isSilenceNews(
  lastSeenAt: number,
  hours: readonly OpeningSpan[],
  offsetAt: OffsetAt,
  now: number,
): boolean {
  const since = now - QUIET_AFTER;
  return (
    lastSeenAt <= since && (hours.length === 0 || [since, now].every((at) => isOpen(hours, offsetAt, at)))
  );
}
