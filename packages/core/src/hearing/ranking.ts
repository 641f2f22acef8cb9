import type { Readings } from './grammar.ts';
import type { Phrase, PhraseBook } from './phrase-book.ts';

/** A value, and how badly it fits the clip. 0 is the very thing that the model would write by itself. */
export interface Candidate {
  value: string;
  misfit: number;
  partial: boolean;
}

// Fitted to the benchmark's tuning set. A gap is a log-probability below the best reading's.
const PER_GAP = 0.3;
const WIDEST_GAP = 24;
/** For a phrase that the search did not reach. */
const UNREACHED = 9;
const FREE_READINGS = 4;

/** How a book weighs a phrase's gap, given the tokens that spelt it, and its distance in sound. */
export interface Weights {
  perGap(tokens?: number): number;
  perSound(letters: number): number;
  furthestSound: number;
}

const EVEN: Weights = { perGap: () => PER_GAP, perSound: () => 1.3, furthestSound: 7 };

/** It costs the model little to stop early, so a part of an answer counts only when it fits well. */
const asPartial = (misfit: number) => 1 + 2.2 * misfit;

export const bestLogProbability = ({ free, allowed }: Readings) =>
  Math.max(...[...free.slice(0, 1), ...allowed].map(({ logProbability }) => logProbability));

/**
 * The book's values, best first. Two things count: how likely the model finds a phrase as it is spelt, and how
 * near it sounds to what the model heard freely. The first holds up in noise. The second finds the names that
 * the model cannot spell. Values that fit worse than `worstFit` may be left out.
 */
export function rank(book: PhraseBook, readings: Readings, weights = EVEN, worstFit = Infinity): Candidate[] {
  const { perGap, perSound, furthestSound } = weights;
  const best = bestLogProbability(readings);
  const gaps = new Map<Phrase, number>();
  for (const { letters, logProbability, tokens } of readings.allowed) {
    const cost = perGap(tokens) * Math.min(best - logProbability, WIDEST_GAP);
    for (const phrase of book.said(letters)) gaps.set(phrase, Math.min(cost, gaps.get(phrase) ?? cost));
  }

  function limitOf(phrase: Phrase): number {
    if (gaps.has(phrase)) return furthestSound;
    if (phrase.partial && asPartial(UNREACHED) > worstFit) return -1;
    return Math.min(furthestSound, (worstFit - UNREACHED) / perSound(phrase.letters.length));
  }
  const distances = new Map<Phrase, number>();
  for (const { letters, logProbability } of readings.free.slice(0, FREE_READINGS))
    for (const [phrase, distance] of book.near(letters, limitOf)) {
      const cost = distance + PER_GAP * Math.abs(best - logProbability);
      distances.set(phrase, Math.min(cost, distances.get(phrase) ?? furthestSound));
    }

  const candidates = new Map<string, Candidate>();
  for (const phrase of new Set([...gaps.keys(), ...distances.keys()])) {
    const { value, partial = false } = phrase;
    const sound = perSound(phrase.letters.length) * (distances.get(phrase) ?? furthestSound);
    const whole = (gaps.get(phrase) ?? UNREACHED) + sound;
    const misfit = partial ? asPartial(whole) : whole;
    if (misfit < (candidates.get(value)?.misfit ?? Infinity))
      candidates.set(value, { value, misfit, partial });
  }
  return [...candidates.values()].sort((a, b) => a.misfit - b.misfit);
}
