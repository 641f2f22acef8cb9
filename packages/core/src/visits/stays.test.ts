import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR } from '../time/index.ts';
import { settleStays } from './stays.ts';

const signIn = (id, hour, dueHour = null) => ({ id, at: hour * HOUR, dueOutAt: dueHour && dueHour * HOUR });
const signOut = (visitId, hour) => ({ visitId, at: hour * HOUR, by: 'kiosk' });
const summary = (signIns, signOuts, nowHour) =>
  settleStays(signIns, signOuts, nowHour * HOUR).map(
    ({ signInIds, out }) => `${signInIds.join('+')} ${out ? `${out.by} ${out.at / HOUR}` : 'open'}`,
  );

test('a second sign-in joins the open stay, and a sign-out between them parts them', () => {
  const signIns = [signIn('b', 13), signIn('a', 9)];
  assert.deepEqual(summary(signIns, [], 14), ['a+b open']);
  assert.deepEqual(summary(signIns, [signOut('a', 12)], 14), ['a kiosk 12', 'b open']);
});

test("a sign-out whose clock is behind its sign-in's still closes it", () => {
  assert.deepEqual(summary([signIn('a', 9)], [signOut('a', 8)], 10), ['a kiosk 9']);
});

test("yesterday's stay closes by itself before today's begins", () => {
  assert.deepEqual(summary([signIn('a', 9, 24), signIn('b', 33, 48)], [], 34), ['a auto 24', 'b open']);
});

test('a real sign-out soon after an automatic one replaces it, and a much later one does not', () => {
  assert.deepEqual(summary([signIn('a', 22, 24)], [signOut('a', 25)], 80), ['a kiosk 25']);
  assert.deepEqual(summary([signIn('a', 22, 24)], [signOut('a', 70)], 80), ['a auto 24']);
});

test('nothing closes by itself past the time up to which that is allowed', () => {
  assert.deepEqual(summary([signIn('a', 22, 24), signIn('b', 25, 48)], [], 23), ['a+b open']);
});

test('stays never overlap, hold each sign-in once, and do not depend on the order of the facts', () => {
  const hour = fc.integer({ min: 1, max: 40 });
  const facts = fc.record({
    ins: fc.array(fc.tuple(hour, fc.option(hour)), { maxLength: 8 }),
    outs: fc.array(fc.tuple(fc.nat(7), hour), { maxLength: 8 }),
  });
  const holds = ({ ins, outs }) => {
    const signIns = ins.map(([at, stay], index) => signIn(`v${index}`, at, stay && at + stay));
    const signOuts = outs.map(([index, at]) => signOut(`v${index}`, at));
    const stays = settleStays(signIns, signOuts, 40 * HOUR);
    assert.deepEqual(settleStays(signIns.toReversed(), signOuts.toReversed(), 40 * HOUR), stays);
    assert.deepEqual(
      stays.flatMap((stay) => stay.signInIds).sort(),
      signIns.map(({ id }) => id),
    );
    const starts = stays.map((stay) => signIns.find(({ id }) => id === stay.signInIds[0]).at);
    stays.forEach(({ out }, index) => {
      assert.ok(out ? out.at >= starts[index] : index === stays.length - 1);
      if (out && index + 1 < stays.length) assert.ok(out.at <= starts[index + 1]);
    });
  };
  fc.assert(fc.property(facts, holds), { seed: 4, numRuns: 2000 });
});
