import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CommitOrder, PATIENCE_MS } from './commit-order.ts';
import { createJoiner, toParts } from './parcels.ts';

function follow() {
  const heard = [];
  const order = new CommitOrder(
    (news) => heard.push(news),
    () => heard.push('gap'),
  );
  return { heard, order };
}

test('news is passed on in the order of its commits, however it arrives', () => {
  const commits = Array.from({ length: 20 }, (_, index) => index + 1);
  fc.assert(
    fc.property(fc.shuffledSubarray(commits, { minLength: 20 }), (arrivals) => {
      const { heard, order } = follow();
      for (const commit of arrivals) order.add(commit, commit);
      assert.deepEqual(heard, commits);
    }),
    { seed: 1 },
  );
});

test('news that never comes is a gap, and is dropped if it comes after all', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { heard, order } = follow();
  order.add(1, 1);
  order.add(3, 3);
  t.mock.timers.tick(PATIENCE_MS);
  order.add(2, 2);
  order.add(4, 4);
  order.expect(4);
  t.mock.timers.tick(PATIENCE_MS);
  assert.deepEqual(heard, [1, 'gap', 4]);
  order.expect(5);
  t.mock.timers.tick(PATIENCE_MS);
  assert.deepEqual(heard, [1, 'gap', 4, 'gap']);
});

test('a database that comes back at an earlier commit is followed from there', () => {
  const { heard, order } = follow();
  order.startAfter(9);
  order.add(11, 'undone');
  order.forget();
  order.add(6, 6);
  order.startAfter(5);
  assert.deepEqual(heard, ['gap', 'gap', 'gap', 6]);
});

test('any text travels in distinct parts that each fit a notification', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(3000), (piece, times) => {
      const text = piece.repeat(times);
      const parts = toParts('a', text);
      assert.ok(parts.every((part) => Buffer.byteLength(part) < 7900));
      assert.equal(new Set(parts).size, parts.length);
      assert.deepEqual(parts.map(createJoiner('b')), [...parts.slice(1).fill(undefined), text]);
    }),
    { seed: 1 },
  );
});
