import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays } from '../time/index.ts';
import { axisTicks, changeOf, columnsOf } from './chart.ts';

test('columns fit their room, and hold every day and every visit once', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 1830 }), fc.integer({ min: 6, max: 100 }), (length, room) => {
      const days = Array.from({ length }, (_, n) => ({
        day: addDays('2026-03-04', n),
        visits: 2,
        previous: 1,
      }));
      const { columns } = columnsOf(days, room);
      assert.ok(columns.length <= room);
      assert.equal(
        columns.reduce((sum, { visits }) => sum + visits, 0),
        2 * length,
      );
      for (const [n, { from }] of columns.entries())
        assert.equal(from, n ? addDays(columns[n - 1].to, 1) : '2026-03-04');
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('an axis has round, whole steps that reach the highest value', () => {
  assert.deepEqual(axisTicks(0), [0, 1]);
  assert.deepEqual(axisTicks(7), [0, 2, 4, 6, 8]);
  assert.deepEqual(axisTicks(2740), [0, 1000, 2000, 3000]);
});

test('nothing is compared with zero', () => {
  assert.deepEqual([changeOf(15, 10), changeOf(5, 0), changeOf(null, 3)], [50, null, null]);
});
