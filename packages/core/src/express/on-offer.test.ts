import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expressOnOffer } from './index.ts';

test('express buttons follow the setting, and opening hours by the building’s own clock', () => {
  const building = {
    openingHours: [{ day: 1, from: '08:00', to: '18:00' }],
    offsets: [{ from: 0, minutes: -480 }],
  };
  const offered = (unattended) =>
    ['2027-01-12T01:59Z', '2027-01-12T02:00Z'].map((time) =>
      expressOnOffer({ kiosk: { unattended }, building }, Date.parse(time)),
    );
  assert.deepEqual([true, false, 'outsideHours'].map(offered), [
    [true, true],
    [false, false],
    [false, true],
  ]);
});
