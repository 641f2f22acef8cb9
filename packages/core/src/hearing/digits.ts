import { afterLeadIns, type Grammar, withLeadIns } from './grammar.ts';
import { SMALL_NUMBERS } from './letters.ts';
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
const WORDS = [...DIGITS.keys(), ...REPEATS.keys()];
const WORD_STARTS = new Set([
  '',
  ...WORDS.flatMap((word) => [...word].map((_, at) => word.slice(0, at + 1))),
]);
const DIGIT = new RegExp(`(${[...REPEATS.keys()].join('|')})?(${[...DIGITS.keys()].join('|')})`, 'y');

/** The digits with which the letters start, and the letters that follow them. */
function read(letters: string): { digits: string; rest: string } {
  const said = letters.replace(/^plus/, '');
  let digits = said === letters ? '' : '+';
  let length = 0;
  // The search asks this thousands of times a clip, and `matchAll` would copy the pattern each time.
  for (let match = DIGIT.exec(said); match; match = DIGIT.exec(said)) {
    const [whole, repeat = '', digit = ''] = match;
    digits += (DIGITS.get(digit) ?? '').repeat(REPEATS.get(repeat) ?? 1);
    length += whole.length;
  }
  return { digits, rest: said.slice(length) };
}

function numberIn(letters: string): string | undefined {
  const { digits, rest } = read(letters);
  return rest === '' && /\d/.test(digits) && digits.length <= MAX_DIGITS ? digits : undefined;
}

/** Whether more letters could make a digit of these. The "o" of "one" has by then been read as a nought. */
const mayBecomeDigit = (rest: string, letters: string) =>
  WORD_STARTS.has(rest.replace(/^(double|triple)/, '')) || (rest === 'n' && letters.endsWith('on'));

/** Digits as figures or as words, with "plus", "oh", "double" and "triple". */
export const digitGrammar: Grammar = withLeadIns(LEAD_INS, {
  begins(letters) {
    const { digits, rest } = read(letters);
    return 'plus'.startsWith(letters) || (digits.length <= MAX_DIGITS && mayBecomeDigit(rest, letters));
  },
  accepts: (letters) => numberIn(letters) !== undefined,
});

export const digitsOf = (letters: string) => afterLeadIns(LEAD_INS, letters).map(numberIn).find(Boolean);
