import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AT_ONCE, createTurnstile, TICK_MS } from './turnstile.ts';

test('a few kiosks pass at once, and a crowd in order, more slowly while the server is busy', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let load = 1;
  const enter = createTurnstile(() => load);
  const passed = [];
  const leave = Array.from({ length: AT_ONCE + 10 }, (_, number) => enter(() => passed.push(number)));
  assert.equal(passed.length, AT_ONCE);

  leave[AT_ONCE]();
  t.mock.timers.tick(TICK_MS);
  assert.deepEqual(passed.slice(AT_ONCE), [AT_ONCE + 1]);

  load = 0;
  t.mock.timers.tick(TICK_MS);
  assert.deepEqual(passed, [...leave.keys()].toSpliced(AT_ONCE, 1));
  assert.equal(
    enter(() => {}),
    undefined,
  );
});
