import { afterLeadIns, type Grammar, withLeadIns } from './grammar.ts';
import { SMALL_NUMBERS, startsOf } from './letters.ts';
import { spelt } from './phrases.ts';

const MAX_DIGITS = 16;
const LEAD_INS = ['', ...spelt("it's, it is, my number is, my phone number is, the number is")];
const DIGITS = new Map([
  ...SMALL_NUMBERS.slice(0, 10).flatMap((word, digit): [string, string][] => [
    [word, `${digit}`],
    [`${digit}`, `${digit}`],
  ]),
  ['oh', '0'],
  ['o', '0'],
]);
const REPEATS = new Map([
  ['double', 2],
  ['triple', 3],
]);
const oneOf = (words: Iterable<string>) => `(${[...words].join('|')})`;
const DIGIT = `${oneOf(REPEATS.keys())}?${oneOf(DIGITS.keys())}`;
const WORD_STARTS = new Set([...DIGITS.keys(), ...REPEATS.keys()].flatMap(startsOf));
const NUMBER = new RegExp(`^(plus)?(${DIGIT})+$`);
const NUMBER_START = new RegExp(
  `^(plus)?(${DIGIT}){0,${MAX_DIGITS}}${oneOf(REPEATS.keys())}?${oneOf(WORD_STARTS)}?$`,
);
const EACH_DIGIT = new RegExp(DIGIT, 'g');

function numberIn(letters: string): string | undefined {
  if (!NUMBER.test(letters)) return undefined;
  const digits = letters
    .replace('plus', '+')
    .replace(EACH_DIGIT, (_, repeat, digit) => (DIGITS.get(digit) ?? '').repeat(REPEATS.get(repeat) ?? 1));
  return digits.length <= MAX_DIGITS ? digits : undefined;
}

/** Digits as figures or as words, with "plus", "oh", "double" and "triple". */
export const digitGrammar: Grammar = withLeadIns(LEAD_INS, {
  begins: (letters) => NUMBER_START.test(letters) || 'plus'.startsWith(letters),
  accepts: (letters) => numberIn(letters) !== undefined,
});

export const digitsOf = (letters: string) => afterLeadIns(LEAD_INS, letters).map(numberIn).find(Boolean);
