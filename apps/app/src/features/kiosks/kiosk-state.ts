import type { Kiosk } from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';

/** A kiosk reports every minute, so this is two missed reports and some slack. */
const SILENCE_MS = 3 * MINUTE;

export const STATE_TONES = { unpaired: 'neutral', online: 'good', offline: 'caution' } as const;

export const lastSeenAt = (kiosk: Kiosk): string | null => kiosk.lastSeenAt ?? kiosk.pairedAt;

export function kioskState(kiosk: Kiosk, now: number): keyof typeof STATE_TONES {
  const seen = kiosk.pairedAt && lastSeenAt(kiosk);
  if (!seen) return 'unpaired';
  return now - Date.parse(seen) < SILENCE_MS ? 'online' : 'offline';
}
