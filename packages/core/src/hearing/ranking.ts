import type { Reading, Readings } from './grammar.ts';
import type { Phrase, PhraseBook } from './phrase-book.ts';

/** A value, and how badly it fits the clip. Of two, the one with 1 less is about three times as likely. */
export interface Candidate {
  value: string;
  misfit: number;
  partial: boolean;
}

/** What adds to a misfit. */
export interface Weights {
  /** `gap` is how far the reading's log-probability is below the best one's. */
  ofReading(reading: Reading, gap: number): number;
  /** For each unit of distance between a phrase of so many letters and what was heard freely. */
  perSound(letters: number): number;
  /** In place of a reading, for a phrase that the search did not reach. */
  unreached: { base: number; perSound: number };
  furthestSound: number;
}

// All are fitted to the benchmark's tuning set.
const PER_GAP = 0.3;
const SELDOM_SAID = 2.2;
/** Hannah Lee and Hana Li cannot be told apart, whichever the model writes. */
const TWINS = { within: 0.35, behind: 0.5 };
const FREE_READINGS = 4;

export const PLAIN: Weights = {
  ofReading: (_, gap) => PER_GAP * gap,
  perSound: () => 1.3,
  unreached: { base: 9, perSound: 0 },
  furthestSound: 7,
};

/**
 * A rare word costs the model something however clearly it is said, so most of that is given back. A reading
 * that stops while the model hears more is of something else. A short phrase is near in sound to anything.
 */
const byRarity = (perRarity: number, perLetter: number): Weights => ({
  ofReading: ({ letters, rarity = 0, ending = 0 }, gap) =>
    0.45 * gap - perRarity * rarity + perLetter * letters.length + 2.5 * Math.min(-ending, 1.5),
  perSound: (letters) => 7 / (3 + letters),
  unreached: { base: 2.5, perSound: 1 },
  furthestSound: 9,
});

export const NAMES = byRarity(0.33, 0.3);
export const WORDS = byRarity(0.3, 0.21);

const handicapOf = ({ partial, unusual }: Phrase) => (partial || unusual ? SELDOM_SAID : 0);

const keepLeast = <Key>(costs: Map<Key, number>, key: Key, cost: number) =>
  costs.set(key, Math.min(cost, costs.get(key) ?? cost));

export const bestLogProbability = ({ free, allowed }: Readings) =>
  Math.max(...[...free.slice(0, 1), ...allowed].map(({ logProbability }) => logProbability));

/**
 * The book's values, best first. Two things count: how likely the model finds a phrase as it is spelt, and how
 * near it sounds to what the model heard freely. The first holds up in noise. The second finds the names that
 * the model cannot spell. Values that fit worse than `worstFit` may be left out.
 */
export function rank(book: PhraseBook, readings: Readings, weights: Weights, worstFit: number): Candidate[] {
  const { ofReading, perSound, unreached, furthestSound } = weights;
  const best = bestLogProbability(readings);
  const spelt = new Map<Phrase, number>();
  for (const reading of readings.allowed) {
    const cost = ofReading(reading, best - reading.logProbability);
    for (const phrase of book.said(reading.letters)) keepLeast(spelt, phrase, cost);
  }
  const [likeliest] = [...spelt].sort(([, a], [, b]) => a - b);
  if (likeliest)
    for (const [twin] of book.near(likeliest[0].letters, TWINS.within))
      keepLeast(spelt, twin, likeliest[1] + TWINS.behind);

  function limitOf(phrase: Phrase): number {
    if (spelt.has(phrase)) return furthestSound;
    const room = worstFit - unreached.base - handicapOf(phrase);
    return Math.min(furthestSound, room / (perSound(phrase.letters.length) + unreached.perSound));
  }
  const distances = new Map<Phrase, number>();
  for (const { letters, logProbability } of readings.free.slice(0, FREE_READINGS))
    for (const [phrase, distance] of book.near(letters, limitOf))
      keepLeast(distances, phrase, distance + PER_GAP * Math.abs(best - logProbability));

  const candidates = new Map<string, Candidate>();
  for (const phrase of new Set([...spelt.keys(), ...distances.keys()])) {
    const { value, letters, partial = false } = phrase;
    const distance = Math.min(distances.get(phrase) ?? Infinity, furthestSound);
    const spelling = Math.min(spelt.get(phrase) ?? Infinity, unreached.base + unreached.perSound * distance);
    const misfit = spelling + perSound(letters.length) * distance + handicapOf(phrase);
    if (misfit < (candidates.get(value)?.misfit ?? Infinity))
      candidates.set(value, { value, misfit, partial });
  }
  return [...candidates.values()].sort((a, b) => a.misfit - b.misfit);
}
