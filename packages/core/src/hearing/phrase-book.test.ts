import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { digitGrammar, digitsOf } from './digits.ts';
import { lettersOf, SMALL_NUMBERS } from './letters.ts';
import { phraseBook } from './phrase-book.ts';
import { align, soundOf, startAlignment } from './sounds.ts';

const SEEDED = { seed: 1 };
const letters = (alphabet, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength });
// So few letters that phrases, lead-ins and closings often start and end alike.
const short = letters('ab', 1, 3);
const bookOf = (phrases, leadIns = [], closings = []) =>
  phraseBook(
    phrases.map((phrase) => ({ letters: phrase, value: phrase })),
    leadIns,
    closings,
  );

test('a phrase book allows exactly what a list of all its sentences would', () => {
  const few = fc.array(short, { maxLength: 2 });
  fc.assert(
    fc.property(
      fc.array(short, { maxLength: 5 }),
      few,
      few,
      letters('ab', 0, 6),
      (phrases, leadIns, closings, said) => {
        fc.pre(phrases.length > 0);
        const sentences = phrases.flatMap((phrase) =>
          ['', ...leadIns].flatMap((before) =>
            ['', ...closings].map((after) => [before + phrase + after, phrase]),
          ),
        );
        const meant = sentences.filter(([sentence]) => sentence === said).map(([, phrase]) => phrase);
        const book = bookOf(phrases, leadIns, closings);
        assert.equal(
          book.begins(said),
          sentences.some(([sentence]) => sentence.startsWith(said)),
        );
        assert.equal(book.accepts(said), meant.length > 0);
        assert.deepEqual(new Set(book.said(said).map(({ value }) => value)), new Set(meant));
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

test("a phrase's distance in sound does not depend on its neighbours in the book", () => {
  const word = letters('acehst', 1, 7);
  fc.assert(
    fc.property(
      fc.uniqueArray(word, { maxLength: 12 }),
      word,
      fc.integer({ min: 0, max: 5 }),
      (phrases, heard, limit) => {
        const found = (book) =>
          [...book.near(heard, limit)].map(([{ value }, distance]) => [value, distance]);
        const alone = phrases.flatMap((phrase) => found(bookOf([phrase], ['its'], ['thanks'])));
        assert.deepEqual(new Map(found(bookOf(phrases, ['its'], ['thanks']))), new Map(alone));
      },
    ),
    SEEDED,
  );
});

test('the distance between sounds is the same both ways, and nought only between equal ones', () => {
  const between = (a, b) => align(a, startAlignment(a), b).at(-1);
  const sound = letters('aeoptkmnrhsz', 0, 8);
  fc.assert(
    fc.property(sound, sound, (a, b) => {
      assert.ok(Math.abs(between(a, b) - between(b, a)) < 1e-4);
      assert.equal(between(a, b) === 0, a === b);
      assert.equal(between(a, a), 0);
    }),
    SEEDED,
  );
});

test('spellings of one sound are the same sound', () => {
  for (const [a, b] of [
    ['Lee', 'Li'],
    ['Sophia', 'Sofia'],
    ['Chris', 'Kris'],
    ['Number 2', 'number two'],
  ])
    assert.equal(soundOf(lettersOf(a)), soundOf(lettersOf(b)));
});

test('any number is allowed letter by letter, and read back, as figures or words in any mixture', () => {
  const digit = fc.tuple(fc.nat(9), fc.boolean(), fc.constantFrom(1, 1, 2, 3));
  fc.assert(
    fc.property(fc.array(digit, { minLength: 1, maxLength: 5 }), fc.constantFrom('', '+'), (digits, plus) => {
      const words = digits.map(
        ([value, asWord, times]) =>
          `${['', 'double', 'triple'][times - 1]} ${asWord ? SMALL_NUMBERS[value] : value}`,
      );
      const said = lettersOf(`My number is ${plus}${words.join(', ')}.`);
      for (let length = 0; length <= said.length; length++)
        assert.ok(digitGrammar.begins(said.slice(0, length)));
      assert.ok(digitGrammar.accepts(said));
      assert.equal(
        digitsOf(said),
        plus + digits.map(([value, , times]) => `${value}`.repeat(times)).join(''),
      );
    }),
    SEEDED,
  );
  assert.equal(digitsOf(lettersOf('oh one, O, 2')), '0102');
  for (const other of ['seventy', 'plus', 'double', '1'.repeat(17)])
    assert.equal(digitGrammar.accepts(other), false);
});
