import type { Script } from './grammar.ts';
import { lettersOf } from './letters.ts';
import { type PhraseBook, phraseBook } from './phrase-book.ts';
import { commandTexts, listed, POLITE } from './phrases.ts';

export interface Host {
  id: string;
  name: string;
}

const TITLES = listed('Mr., Mister, Mrs., Ms., Miss, Dr., Doctor');
const TITLE_LETTERS = new Set(TITLES.map((title) => lettersOf(title)));
const LEAD_INS = [
  ...listed(`I'm here to see, I am here to see, Here to see, To see, I'm here for, I'm seeing, I'm visiting,
    I am visiting, I'm meeting, I am meeting, I'm here to meet, I have a meeting with, I'd like to see,
    I have an appointment with, My host is, It's, With`),
  ...TITLES.flatMap((title) => [title, `I'm here to see ${title}`]),
];
const WORD = /[\p{L}\p{M}\p{N}'’]+/gu;
/** As in McKay and O'Neill. */
const INNER_CAPITAL = /^[A-Z]['a-z]+[A-Z][a-z]+$/;

const written = (word: string) =>
  INNER_CAPITAL.test(word) ? word : lettersOf(word).replace(/^./, (initial) => initial.toUpperCase());

/** Whole, without its middle names, and by its first or last word alone. */
function waysToSay({ id, name }: Host) {
  const words = (name.match(WORD) ?? [])
    .map(written)
    .filter((word, index) => word && !(index === 0 && TITLE_LETTERS.has(lettersOf(word))));
  const [given = '', family = ''] = [words[0], words.at(-1)];
  const whole = [words.join(' '), ...(words.length > 2 ? [`${given} ${family}`] : [])];
  return [
    ...whole.map((text) => ({ text, value: id, partial: false })),
    ...(words.length > 1 ? [given, family] : []).map((text) => ({ text, value: id, partial: true })),
  ];
}

export function hostBook(hosts: Host[]): { book: PhraseBook; script: Script } {
  const ways = hosts.flatMap(waysToSay).filter(({ text }) => text);
  const phrases = ways.map(({ text, value, partial }) => ({ letters: lettersOf(text), value, partial }));
  const texts = (partial: boolean) => [
    ...new Set(ways.filter((way) => way.partial === partial).map(({ text }) => text)),
  ];
  return {
    book: phraseBook(
      phrases,
      LEAD_INS.map((text) => lettersOf(text)),
      POLITE,
    ),
    script: { leadIns: LEAD_INS, commands: commandTexts(), answers: texts(false), parts: texts(true) },
  };
}
