import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  instantOf,
  isTimeZone,
  localDay,
  localTime,
  nextTimeOfDay,
  offsetTable,
  tableOffsets,
  toIso,
  zoneOffsets,
} from './index.ts';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const [FROM, TO] = [Date.parse('2026-01-01'), Date.parse('2029-01-01')];
const anInstant = fc.integer({ min: FROM, max: TO });

test("local time is the building's, whatever the machine's zone", () => {
  const time = localTime(zoneOffsets('America/Los_Angeles'), Date.parse('2027-01-12T02:30Z'));
  assert.equal(time.format('D MMMM HH:mm'), '11 January 18:30');
});

test('a time that the clock shows twice is the first, and one that it skips is moved on', () => {
  const berlin = zoneOffsets('Europe/Berlin');
  assert.equal(toIso(instantOf(berlin, '2027-10-31', '02:30')), '2027-10-31T00:30:00.000Z');
  assert.equal(toIso(instantOf(berlin, '2027-03-28', '02:30')), '2027-03-28T01:30:00.000Z');
  assert.equal(
    instantOf(berlin, '2027-10-31', '03:30') - instantOf(berlin, '2027-10-31', '01:30'),
    3 * 3_600_000,
  );
});

test('the next midnight is the first instant of another day', () => {
  for (const zone of ZONES) {
    const offsets = zoneOffsets(zone);
    const aroundChanges = offsetTable(offsets, FROM, TO).flatMap(({ from }) => [
      [from - 7_200_000],
      [from + 7_200_000],
    ]);
    const holds = (instant) => {
      const midnight = nextTimeOfDay(offsets, instant, '00:00');
      const today = localDay(offsets, instant);
      return localDay(offsets, midnight - 1) === today && localDay(offsets, midnight) > today;
    };
    fc.assert(fc.property(anInstant, holds), { seed: 2, examples: aroundChanges });
  }
});

test("a device's table gives the same offsets as the zone", () => {
  for (const zone of ZONES) {
    const table = offsetTable(zoneOffsets(zone), FROM, TO);
    const examples = table.slice(1).flatMap(({ from }) => [[from - 1], [from]]);
    fc.assert(
      fc.property(anInstant, (instant) => tableOffsets(table)(instant) === zoneOffsets(zone)(instant)),
      { seed: 3, examples },
    );
  }
});

test('only a named zone is a time zone', () => {
  assert.deepEqual(['Europe/London', 'UTC', 'London', '+01:00', ''].map(isTimeZone), [
    true,
    true,
    false,
    false,
    false,
  ]);
});
