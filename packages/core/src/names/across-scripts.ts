import { nameWords } from './fold.ts';

export const ARABIC = /[\u0621-\u06d3]/;

/** Letters that the two scripts use for one sound, or for sounds that spellings of a name mix up. */
const SOUNDS: [sound: string, letters: RegExp][] = [
  ['S', /t?ch|sh|تش|[شچ]|c(?=[eiy])|[szسصزظ]/g],
  ['F', /ph|[fvفڤ]/g],
  ['K', /[ckqgjكقخجغگک]/g],
  ['B', /[bpبپ]/g],
  ['T', /[tتطث]/g],
  ['D', /[dدضذ]/g],
  ['L', /[lل]/g],
  ['M', /[mم]/g],
  ['N', /[nن]/g],
  ['R', /[rر]/g],
];

/** Arabic leaves most vowels and doubled letters unwritten, so only the order of consonants can be compared. */
const consonantsOf = (word: string) =>
  SOUNDS.reduce((text, [sound, letters]) => text.replace(letters, sound), word.replace(/x/g, 'ks'))
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1+/g, '$1');

/** Finds names by their sound, for a visitor who cannot type the script that they are listed in. */
export function indexBySound<T extends { name: string }>(items: readonly T[]) {
  const entries = items.map((item) => ({ item, words: nameWords(item.name).map(consonantsOf) }));
  return (query: string, limit: number): T[] => {
    const typed = nameWords(query).map(consonantsOf).filter(Boolean);
    // One consonant fits a tenth of all staff.
    if (typed.join('').length < 2) return [];
    const started = entries.filter(({ words }) =>
      typed.every((part) => words.some((word) => word.startsWith(part))),
    );
    const whole = started.filter(({ words }) => typed.every((part) => words.includes(part)));
    return [...new Set([...whole, ...started])].slice(0, limit).map(({ item }) => item);
  };
}
