import { foldName, nameWords, sameName } from '../names/index.ts';

/** Words that strangers share. */
const PARTICLES = new Set(
  'al bin binti da de del der di dos du el ibn la le van von den dr mr mrs ms'.split(' '),
);
const SCRIPTS = [
  /[a-z]/,
  /[\u0370-\u03ff]/,
  /[\u0400-\u052f]/,
  /[\u0590-\u05ff]/,
  /[\u0600-\u06ff]/,
  /[\u0900-\u097f]/,
  /[\u0e00-\u0e7f]/,
  /[\u10a0-\u10ff]/,
  /[\u4e00-\u9fff]/,
  /[\uac00-\ud7af]/,
];
/** Spellings between which systems of transliteration differ. */
const SOUNDS: [RegExp, string][] = [
  [/([aou])e/g, '$1'],
  [/ou|oo/g, 'u'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/t?s?ch|sh|zh/g, 's'],
  [/kh/g, 'h'],
  [/([tdgb])h/g, '$1'],
  [/[cq]/g, 'k'],
  [/z/g, 's'],
  [/w/g, 'v'],
  [/[jy]|ee/g, 'i'],
  [/(.)\1+/g, '$1'],
];
const MAX_WORDS = 12;
const TELLING_LETTERS = 3;

const soundOf = (word: string) => SOUNDS.reduce((sound, [from, to]) => sound.replace(from, to), word);
const skeletonOf = (sound: string) => sound.replace(/^[aeiou]+/, '*').replace(/[aeiou]/g, '');
const shortens = (short: string, long: string) => short.length >= TELLING_LETTERS && long.startsWith(short);

function isAlike(typed: string, written: string): boolean {
  const [a, b] = [soundOf(typed), soundOf(written)];
  if (a === b || shortens(typed, written) || shortens(written, typed)) return true;
  return skeletonOf(a).length >= TELLING_LETTERS && skeletonOf(a) === skeletonOf(b);
}

function wordsOf(name: string): string[] {
  const words = nameWords(name).slice(0, MAX_WORDS);
  const telling = words.filter((word) => !PARTICLES.has(word));
  return telling.length >= 2 ? telling : words;
}

/** Two words must agree, so that a shared family name is not enough. One of them may be a typed initial. */
function agrees(typedName: string, writtenName: string): boolean {
  const [typed, left] = [wordsOf(typedName), wordsOf(writtenName)];
  const needed = Math.min(2, typed.length, left.length);
  let agreed = 0;
  for (const word of typed) {
    const at = left.findIndex((other) => isAlike(word, other));
    if (at >= 0) agreed += left.splice(at, 1).length;
  }
  const initial = agreed > 0 && left.some((other) => other[0] === typed[0]);
  return agreed + Number(initial) >= needed || sameName(typedName, writtenName);
}

const scriptOf = (name: string) => SCRIPTS.findIndex((script) => script.test(foldName(name)));

/** Whether a pass is plainly another person's. Names in different scripts cannot be told apart, so it is not. */
export function isSomeoneElse(typed: string, namesOnPass: readonly string[]): boolean {
  const comparable = namesOnPass.filter((name) => scriptOf(name) === scriptOf(typed));
  return comparable.length > 0 && !comparable.some((name) => agrees(typed, name));
}
