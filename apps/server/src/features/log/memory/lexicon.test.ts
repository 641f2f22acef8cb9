import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Lexicon } from './lexicon.ts';

const text = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom('a', 'b', 'ж', '玲', '𠀋'), minLength, maxLength });

test('each text keeps one number as the lexicon grows, and a word finds exactly those that hold it', async () => {
  const batches = fc.array(fc.array(text(0, 6), { maxLength: 200, size: 'max' }), { maxLength: 4 });
  await fc.assert(
    fc.property(batches, text(1, 2), (added, word) => {
      const lexicon = new Lexicon();
      const find = lexicon.finder(word);
      const places = new Map();
      for (const batch of added) {
        for (const one of batch) {
          if (!places.has(one)) places.set(one, places.size);
          assert.equal(lexicon.placeOf(one), places.get(one));
        }
        const marks = find();
        for (const [one, place] of places) assert.equal(marks[place] === 1, one.includes(word));
      }
    }),
    { seed: 1 },
  );
});
