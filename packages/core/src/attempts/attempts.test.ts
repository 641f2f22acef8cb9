import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterLookup, afterSignOut, afterWrongTry, lockedFor, NO_LOOKUPS } from './index.ts';

test('the fifth wrong PIN locks for 30 s, and each further one doubles that up to 15 minutes', () => {
  let tries: any;
  const locks = Array.from({ length: 11 }, () => {
    tries = afterWrongTry(tries, 0);
    return lockedFor(tries, 0) / 1000;
  });
  assert.deepEqual(locks, [0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);
  assert.equal(lockedFor(tries, 900_000), 0);
  assert.equal(afterWrongTry(tries, 86_400_000).count, 1);
});

test('a clock that is set back does not lengthen a lock', () => {
  assert.equal(lockedFor({ count: 5, lastAt: 86_400_000 }, 0), 0);
});

test('typing and correcting one name is one look-up', () => {
  const typed = ['a', 'an', 'ana', 'ana c', 'ana', '', 'ana', 'ana co'];
  assert.equal(typed.reduce((state, query) => afterLookup(state, query, 0), NO_LOOKUPS).times.length, 1);
});

test('trying an eleventh beginning within a minute is refused', () => {
  const tried = [...'abcdefghij'].reduce(
    (state, letter) => afterLookup(afterLookup(state, 'an', 0), `an${letter}`, 0),
    NO_LOOKUPS,
  );
  assert.equal(afterLookup(tried, 'ank', 59_000), null);
  assert.ok(afterLookup(tried, 'ank', 60_000));
});

test('a crowd that finds its names is never slowed', () => {
  let state = NO_LOOKUPS;
  for (let n = 0; n < 50; n++) state = afterSignOut(afterLookup(state, `guest ${n}`, 0));
  assert.deepEqual(state, NO_LOOKUPS);
});
