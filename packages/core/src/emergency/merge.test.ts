import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { effectiveEnd, mergeStarts } from './course.ts';
import { isAccountedFor, mergeMarks } from './marks.ts';

const SEED = { seed: 2027, numRuns: 500 };
const entry = (id, more) => ({ id, serial: 0, at: 0, device: 'a', seq: 0, byName: null, ...more });

/** Marks in the order in which they were made, each knowing any of the earlier ones, and with any clock. */
const history = fc
  .array(
    fc.record({
      state: fc.constantFrom('safe', 'left', 'missing', 'needsHelp', null),
      at: fc.integer(),
      saw: fc.array(fc.boolean(), { minLength: 8, maxLength: 8 }),
    }),
    { maxLength: 8 },
  )
  .map((made) =>
    made.map(({ state, at, saw }, index) => {
      const replaces = saw.slice(0, index).flatMap((seen, earlier) => (seen ? `m${earlier}` : []));
      return entry(`m${index}`, { kind: 'mark', personId: 'ana', via: 'staff', state, at, replaces });
    }),
  );

test('the order and repetition of delivery change nothing', () => {
  const delivery = history.chain((marks) =>
    fc.tuple(fc.constant(marks), fc.shuffledSubarray([...marks, ...marks], { minLength: marks.length * 2 })),
  );
  fc.assert(
    fc.property(delivery, ([made, delivered]) => assert.deepEqual(mergeMarks(delivered), mergeMarks(made))),
    SEED,
  );
});

test('an older safe never overrides a later call for help or undo, whatever the clocks say', () => {
  fc.assert(
    fc.property(history, (marks) => {
      const { state } = mergeMarks(marks);
      const last = marks.at(-1)?.state;
      if (last === 'needsHelp') assert.equal(state, 'needsHelp');
      if (last === 'missing') assert.ok(!isAccountedFor(state));
      if (isAccountedFor(state)) assert.ok(marks.some((mark) => mark.state === state));
    }),
    SEED,
  );
});

test('a mark that has seen all the others stands', () => {
  fc.assert(
    fc.property(history, (marks) => {
      const replaces = mergeMarks(marks).heads.map(({ id }) => id);
      const safe = entry('last', { kind: 'mark', state: 'safe', at: -1e12, replaces });
      assert.equal(mergeMarks([safe, ...marks]).state, 'safe');
    }),
    SEED,
  );
});

test('a real start outranks a drill, and an end meant for the drill does not end it', () => {
  const drill = entry('drill', { kind: 'start', serial: 1, at: 1, drill: true, message: 'Practice' });
  const real = entry('real', { kind: 'start', serial: 2, at: 2, device: 'b', drill: false, message: 'Fire' });
  const end = entry('end', { kind: 'end', serial: 3, seq: 1, offline: false, seen: 1, drill: true });
  const merged = mergeStarts([real, drill]);
  assert.deepEqual([merged.drill, merged.message, merged.first.id], [false, 'Fire', 'drill']);
  assert.equal(effectiveEnd([drill, end]), end);
  assert.equal(effectiveEnd([drill, real, end]), undefined);
});
