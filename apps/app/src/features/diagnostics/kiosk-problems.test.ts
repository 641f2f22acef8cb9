import type { Kiosk } from '@visitor-sign/core/kiosks';
import { kioskProblems } from './kiosk-problems';

const now = Date.parse('2027-01-12T09:00:00Z');
const healthy = {
  pairedAt: '2027-01-01T09:00:00Z',
  lastSeenAt: '2027-01-12T08:58:30Z',
  clockSkewMs: 900,
  device: { queueLength: 0 },
};

test.each([
  [{}, []],
  [{ lastSeenAt: '2027-01-12T08:56:00Z' }, ['silent']],
  [{ lastSeenAt: null }, ['silent']],
  [{ clockSkewMs: -600_000 }, ['skewed']],
  [{ device: { queueLength: 2, parked: 1, storagePersisted: false } }, ['backlog', 'parked', 'volatile']],
  [{ device: { camera: 'denied', appVersion: '1.0.0' } }, ['cameraDenied', 'otherVersion']],
  [{ device: { camera: 'ready', appVersion: '1.1.0' } }, []],
])('a kiosk with %j has the problems %j', (change, problems) => {
  expect(kioskProblems({ ...healthy, ...change } as Kiosk, now, '1.1.0')).toEqual(problems);
});
