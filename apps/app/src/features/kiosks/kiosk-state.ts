import { isSilent, type Kiosk } from '@visitor-sign/core/kiosks';

export const STATE_TONES = { unpaired: 'neutral', online: 'good', offline: 'caution' } as const;

export const lastSeenAt = (kiosk: Kiosk): string | null => kiosk.lastSeenAt ?? kiosk.pairedAt;

export function kioskState(kiosk: Kiosk, now: number): keyof typeof STATE_TONES {
  const seen = kiosk.pairedAt && lastSeenAt(kiosk);
  if (!seen) return 'unpaired';
  return isSilent(Date.parse(seen), now) ? 'offline' : 'online';
}
