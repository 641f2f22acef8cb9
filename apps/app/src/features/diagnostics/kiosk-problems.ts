import type { Kiosk } from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';

/** A kiosk syncs every minute, so this is three missed in a row. */
const SILENT_AFTER = 3 * MINUTE;
const SKEW_WORTH_FIXING = 2 * MINUTE;

export type KioskProblem = 'silent' | 'backlog' | 'parked' | 'skewed' | 'volatile' | 'noCopy';

export function kioskProblems(
  { lastSeenAt, pairedAt, clockSkewMs, device }: Kiosk,
  now: number,
): KioskProblem[] {
  const heard = lastSeenAt ?? pairedAt;
  const checks: [KioskProblem, boolean][] = [
    ['silent', heard !== null && now - Date.parse(heard) > SILENT_AFTER],
    ['backlog', Boolean(device.queueLength)],
    ['parked', Boolean(device.parked)],
    ['skewed', Math.abs(clockSkewMs ?? 0) >= SKEW_WORTH_FIXING],
    ['volatile', device.storagePersisted === false],
    ['noCopy', device.startsOffline === false],
  ];
  return checks.filter(([, found]) => found).map(([problem]) => problem);
}
