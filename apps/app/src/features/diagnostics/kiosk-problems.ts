import { isClockWrong } from '@visitor-sign/core/diagnostics';
import type { Kiosk } from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';

/** A kiosk syncs every minute, so this is three missed in a row. */
const SILENT_AFTER = 3 * MINUTE;

export type KioskProblem =
  | 'silent'
  | 'backlog'
  | 'parked'
  | 'skewed'
  | 'volatile'
  | 'noCopy'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'otherVersion';

export function kioskProblems(
  { lastSeenAt, pairedAt, clockSkewMs, device }: Kiosk,
  now: number,
  serverVersion?: string,
): KioskProblem[] {
  const heard = lastSeenAt ?? pairedAt;
  const checks: [KioskProblem, boolean][] = [
    ['silent', heard !== null && now - Date.parse(heard) > SILENT_AFTER],
    ['backlog', Boolean(device.queueLength)],
    ['parked', Boolean(device.parked)],
    ['skewed', isClockWrong(clockSkewMs ?? 0)],
    ['volatile', device.storagePersisted === false],
    ['noCopy', device.startsOffline === false],
    ['cameraDenied', device.camera === 'denied'],
    ['cameraUnavailable', device.camera === 'unavailable'],
    ['otherVersion', Boolean(serverVersion && device.appVersion && device.appVersion !== serverVersion)],
  ];
  return checks.filter(([, found]) => found).map(([problem]) => problem);
}
