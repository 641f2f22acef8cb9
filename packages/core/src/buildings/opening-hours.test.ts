import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOpen } from './opening-hours.ts';

test("opening hours go by the building's clock, and may run past midnight", () => {
  const hours = [
    { day: 1, from: '08:00', to: '18:00' },
    { day: 6, from: '22:00', to: '02:00' },
  ];
  const cases = {
    '11T06:59': false,
    '11T07:00': true,
    '11T17:00': false,
    '12T09:00': false,
    '16T22:00': true,
    '17T00:59': true,
    '17T01:00': false,
  };
  for (const [time, open] of Object.entries(cases))
    assert.equal(
      isOpen(hours, () => 60, Date.parse(`2027-01-${time}Z`)),
      open,
      time,
    );
});
