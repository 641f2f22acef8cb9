import { foldName } from '../names/index.ts';

const SIGNS: Record<string, string> = { '@': 'at', '&': 'and', '+': 'plus', _: 'underscore', '.': 'dot' };

/**
 * What is compared of a text: its Latin letters and digits. The model's spacing, capitals and punctuation
 * are guesses, above all in a name. Only in an address is a full stop something that was said.
 */
export function lettersOf(text: string, dots = false): string {
  const spoken = text.replace(dots ? /[@&+_.]/g : /[@&+]/g, (sign) => SIGNS[sign] ?? '');
  return foldName(spoken).replace(/[^a-z0-9]/g, '');
}

/** Words as the model would write them if they were said by themselves. */
export const asSentence = (text: string) =>
  text
    .toLowerCase()
    .replace(/[.?!]|^\W+|\W+$/g, '')
    .replace(/^.|\bi\b/g, (letter) => letter.toUpperCase());

export const startsOf = (letters: string) => [...letters].map((_, at) => letters.slice(0, at + 1));

export const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Numbers below a hundred as words, and longer ones digit by digit. */
export function spellNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => {
    const number = Number(digits);
    if (digits.length > 2) return [...digits].map((digit) => SMALL_NUMBERS[Number(digit)]).join('');
    const units = number % 10 === 0 ? '' : SMALL_NUMBERS[number % 10];
    return SMALL_NUMBERS[number] ?? `${TENS[Math.floor(number / 10) - 2]}${units}`;
  });
}
