import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRIORITY, Rush } from './priority.model.ts';

/** The times at which a lane that always has room starts messages, while one is queued every `gap` ms. */
function starts(priority, gap, until) {
  const rush = new Rush();
  const times = [];
  for (let now = 0; now < until; now += 10) {
    for (let at = now; at < now + 10; at++) if (at % gap === 0) rush.noteQueued(now);
    // Twenty sign-ins share a commit, or each has its own.
    if (now % (gap === 1 ? 20 : gap) !== 0 || rush.holdsBack(priority, now)) continue;
    rush.noteStarted(now);
    times.push(now);
  }
  return { rush, times };
}

test('in a rush, ordinary messages start twice a second, and at once when it is over', () => {
  const { rush, times } = starts(PRIORITY.usual, 1, 1200);
  assert.deepEqual(times, [0, 500, 1000]);
  assert.equal(rush.holdsBack(PRIORITY.usual, 1200), true);
  assert.equal(rush.holdsBack(PRIORITY.usual, 1240), false);
});

test('neither an urgent message in a rush, nor any at 50 a second, is held back', () => {
  for (const priority of [PRIORITY.emergency, PRIORITY.emergencyRepeat, PRIORITY.urgent])
    assert.equal(starts(priority, 1, 1000).times.length, 50);
  assert.equal(starts(PRIORITY.usual, 20, 1000).times.length, 50);
});
