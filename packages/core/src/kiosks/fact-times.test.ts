import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../time/index.ts';
import { factTimes } from './index.ts';

const CONTACT = Date.parse('2027-01-11T09:00:00Z');
const [DOOR, NOW] = [CONTACT + DAY, CONTACT + DAY + HOUR];

const stamp = (at, skew = 0) => ({
  at,
  origin: {
    kioskId: 'k',
    lastSync: skew === null ? null : { at: CONTACT, skew },
    uptime: { run: 'first', ms: 0 },
  },
});
const receipt = (skew, uptime) => ({ now: NOW, skew, uptime, notBefore: CONTACT - DAY });
const SAME_RUN = { run: 'first', ms: HOUR };
const RESTARTED = { run: 'second', ms: 1000 };

for (const [story, fact, skew, uptime, expected] of [
  ['was always right', stamp(DOOR), 900, SAME_RUN, DOOR],
  ['was right, in a tablet that slept', stamp(DOOR), 0, { run: 'first', ms: MINUTE }, DOOR],
  ['was always a day slow', stamp(DOOR - DAY, DAY), DAY, RESTARTED, DOOR],
  ['said 1970 until the network returned', stamp(5000), 0, SAME_RUN, DOOR],
  ['was half an hour fast for a while', stamp(DOOR + 30 * MINUTE), 0, SAME_RUN, DOOR],
  ['was put forward before its first contact', stamp(DOOR, null), -9 * HOUR, SAME_RUN, DOOR],
  ['was right, and says 1970 after a flat battery', stamp(DOOR), NOW, RESTARTED, DOOR],
  ['said 1970, and is right after a restart', stamp(5000), 0, RESTARTED, NOW],
] as const)
  test(`the door time from a clock that ${story}`, () => {
    assert.deepEqual(factTimes([fact], receipt(skew, uptime)), [
      { at: expected, corrected: expected !== fact.at },
    ]);
  });

test('a time that cannot be told takes none from the facts after it', () => {
  const times = factTimes([stamp(5000), stamp(DOOR)], receipt(0, RESTARTED));
  assert.deepEqual(times, [
    { at: DOOR, corrected: true },
    { at: DOOR + 1, corrected: false },
  ]);
});

test('a fact that seems a little older than the one before it follows that one, and is not moved to now', () => {
  const [time] = factTimes([stamp(DOOR)], { ...receipt(0, RESTARTED), notBefore: DOOR + 80_000 });
  assert.equal(time.at, DOOR + 80_000);
});

test('a sign-out sent in a slow request stays before the next sign-in, sent in a quick one', () => {
  const [out] = factTimes([{ ...stamp(DOOR - DAY, DAY), kind: 'signOut' }], receipt(DAY + 40_000, RESTARTED));
  const [back] = factTimes([stamp(DOOR - DAY + 1000, DAY)], receipt(DAY, RESTARTED));
  assert.ok(out.at < back.at);
});

test('whatever the clock did, facts keep their order, after the last contact and not in the future', () => {
  const error = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -20_000 * DAY, max: 20_000 * DAY }),
    fc.integer({ min: -DAY, max: DAY }),
  );
  fc.assert(
    fc.property(fc.array(error), error, fc.constantFrom(SAME_RUN, RESTARTED), (errors, skew, uptime) => {
      const times = factTimes(
        errors.map((one) => stamp(DOOR + one)),
        receipt(skew, uptime),
      );
      times.forEach(({ at }, index) => {
        assert.ok(at > (times[index - 1]?.at ?? CONTACT - 5 * MINUTE - 1) && at <= NOW + index);
      });
    }),
    { seed: 6 },
  );
});
