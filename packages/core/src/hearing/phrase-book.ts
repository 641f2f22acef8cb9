import { afterLeadIns, type Grammar, withLeadIns } from './grammar.ts';
import { startsOf } from './letters.ts';
import { type Alignment, align, soundOf, startAlignment } from './sounds.ts';

/** One way to say a value. */
export interface Phrase {
  letters: string;
  value: string;
  /** It is only a part of the answer, such as a given name. */
  partial?: boolean;
  /** It is whole, but few say it so. */
  unusual?: boolean;
}

export interface PhraseBook extends Grammar {
  /** The phrases that these letters say exactly. */
  said(letters: string): Phrase[];
  /** How far each phrase is in sound from these letters, leaving out those beyond their limit. */
  near(letters: string, limits: number | ((phrase: Phrase) => number)): Map<Phrase, number>;
}

/** What words that are not in the book cost before or after a phrase, however many they are. */
const OTHER_WORDS = 2.5;

/** The first place in a sorted list at which the letters could be. Such a list is a trie that takes no memory. */
function placeOf(sorted: Phrase[], letters: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle]?.letters ?? '') < letters) low = middle + 1;
    else high = middle;
  }
  return low;
}

const cheapest = (alignments: Alignment[]) =>
  alignments.reduce((a, b) => a.map((cost, at) => Math.min(cost, b[at] ?? cost, OTHER_WORDS)));

const reversed = (sounds: string) => [...sounds].reverse().join('');

function alignAny(heard: string, sounds: string[]): Alignment {
  const start = startAlignment(heard);
  return cheapest([start, ...sounds.map((sound) => align(heard, start, sound))]);
}

/** Any one of the phrases, perhaps after a lead-in and before a closing. */
export function phraseBook(phrases: Phrase[], openings: string[], endings: string[]): PhraseBook {
  const [leadIns, closings] = [
    ['', ...openings],
    ['', ...endings],
  ];
  const sorted = phrases
    .filter(({ letters }) => letters)
    .map((phrase) => ({ ...phrase, sound: soundOf(phrase.letters) }))
    .sort((a, b) => (a.letters < b.letters ? -1 : Number(a.letters > b.letters)));
  const leadInSounds = leadIns.map(soundOf);
  const closingSounds = closings.map(soundOf).map(reversed);
  const closingStarts = [...new Set(endings.flatMap(startsOf))];

  const firstFrom = (letters: string) => sorted[placeOf(sorted, letters)]?.letters;
  const without = (ends: string[], letters: string) =>
    ends.filter((end) => letters.endsWith(end)).map((end) => letters.slice(0, letters.length - end.length));
  const isPhrase = (letters: string) => firstFrom(letters) === letters;

  return {
    ...withLeadIns(leadIns, {
      begins: (letters) =>
        firstFrom(letters)?.startsWith(letters) || without(closingStarts, letters).some(isPhrase),
      accepts: (letters) => without(closings, letters).some(isPhrase),
    }),
    said: (letters) =>
      afterLeadIns(leadIns, letters)
        .flatMap((rest) => without(closings, rest))
        .flatMap((phrase) => sorted.slice(placeOf(sorted, phrase), placeOf(sorted, `${phrase} `))),
    near(letters, limits) {
      const heard = soundOf(letters);
      const closing = alignAny(reversed(heard), closingSounds).reverse();
      const found = new Map<Phrase, number>();
      // Neighbours in the list start alike, so each takes up the work of the last where they part.
      const path = [alignAny(heard, leadInSounds)];
      let last = '';
      for (const phrase of sorted) {
        const limit = typeof limits === 'number' ? limits : limits(phrase);
        if (limit < 0) continue;
        const { sound } = phrase;
        let shared = 0;
        while (shared < path.length - 1 && sound[shared] === last[shared]) shared++;
        path.length = shared + 1;
        last = sound;
        for (let costs = path[shared]; costs && leastOf(costs) <= limit; costs = path.at(-1)) {
          const next = sound[path.length - 1];
          if (next) path.push(align(heard, costs, next));
          else {
            const distance = leastOf(costs, closing);
            if (distance <= limit) found.set(phrase, distance);
            break;
          }
        }
      }
      return found;
    },
  };
}

function leastOf(costs: Alignment, added?: Alignment): number {
  let least = Number.POSITIVE_INFINITY;
  for (let at = 0; at < costs.length; at++) least = Math.min(least, (costs[at] ?? 0) + (added?.[at] ?? 0));
  return least;
}
