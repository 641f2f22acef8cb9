import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetPeriod, previousPeriod } from './periods.ts';

test('presets end today, or are a whole day or month before it', () => {
  assert.deepEqual(presetPeriod('last7', '2027-01-03'), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(presetPeriod('yesterday', '2027-01-01'), { from: '2026-12-31', to: '2026-12-31' });
  assert.deepEqual(presetPeriod('lastMonth', '2028-03-31'), { from: '2028-02-01', to: '2028-02-29' });
});

test('the previous period is as long, and ends the day before', () => {
  assert.deepEqual(previousPeriod({ from: '2027-03-01', to: '2027-03-03' }), {
    from: '2027-02-26',
    to: '2027-02-28',
  });
});
