import { isClockWrong } from '@visitor-sign/core/diagnostics';
import { isSilent, type Kiosk } from '@visitor-sign/core/kiosks';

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
    ['silent', heard !== null && isSilent(Date.parse(heard), now)],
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
