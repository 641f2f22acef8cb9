/** Accents, Hebrew points and Arabic vowel signs. Indic and Thai marks are letters of the name, and stay. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]|\u0640/g;
const SILENT = /['`´‘’‛′ʻʼʹ\p{Cf}]/gu;
const BEYOND_ASCII = /[^ -~]/;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Beyond this many words, trying every order costs more than it finds. */
const MAX_PERMUTED_WORDS = 4;

const inPlainLetters = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(UNPLAIN, (letter) => PLAIN[letter] ?? letter);

/** A name's words without case, accents or apostrophes, one space apart. */
export function foldName(name: string): string {
  const spoken = name.replace(SILENT, '');
  return (BEYOND_ASCII.test(spoken) ? inPlainLetters(spoken) : spoken.toLowerCase())
    .replace(SEPARATORS, ' ')
    .trim();
}

export function nameWords(name: string): string[] {
  const folded = foldName(name);
  return folded ? folded.split(' ') : [];
}

function everyOrder(words: string[]): string[] {
  if (words.length < 2) return words;
  return words.flatMap((first, index) =>
    everyOrder(words.filter((_, other) => other !== index)).map((rest) => first + rest),
  );
}

/** Two names are the same when they share a key, whatever their spacing and word order. */
export function nameKeys(name: string): string[] {
  const words = nameWords(name);
  const keys =
    words.length <= MAX_PERMUTED_WORDS ? everyOrder(words) : [words.join(''), [...words].sort().join('')];
  return [...new Set(keys)];
}

export function sameName(a: string, b: string): boolean {
  const keys = nameKeys(a);
  return nameKeys(b).some((key) => keys.includes(key));
}
