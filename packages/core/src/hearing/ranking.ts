import type { Readings } from './grammar.ts';
import type { Phrase, PhraseBook } from './phrase-book.ts';

/** A value, and how badly it fits the clip. 0 is the very thing that the model would write by itself. */
export interface Candidate {
  value: string;
  misfit: number;
  partial: boolean;
}

export const W = { gap: 0.5, cap: 16, sound: 2, alt: 0.3, partial: 2, limit: 5, n: 3 };

export const bestLogProbability = ({ free, allowed }: Readings) =>
  Math.max(free[0]?.logProbability ?? -Infinity, allowed[0]?.logProbability ?? -Infinity);

/**
 * The book's values, best first. Two things count: how likely the model finds a phrase as it is spelt, and how
 * near it sounds to what the model heard freely. The first holds up in noise. The second finds the names that
 * the model cannot spell.
 */
export function rank(book: PhraseBook, readings: Readings): Candidate[] {
  const best = bestLogProbability(readings);
  const gaps = new Map<Phrase, number>();
  for (const { letters, logProbability } of readings.allowed)
    for (const phrase of book.said(letters)) if (!gaps.has(phrase)) gaps.set(phrase, best - logProbability);

  const distances = new Map<Phrase, number>();
  for (const { letters, logProbability } of readings.free.slice(0, W.n))
    for (const [phrase, distance] of book.near(letters, W.limit)) {
      const cost = distance + W.alt * (best - logProbability);
      distances.set(phrase, Math.min(cost, distances.get(phrase) ?? W.limit));
    }

  const candidates = new Map<string, Candidate>();
  for (const phrase of new Set([...gaps.keys(), ...distances.keys()])) {
    const { value, partial = false } = phrase;
    const misfit =
      W.gap * Math.min(gaps.get(phrase) ?? W.cap, W.cap) +
      W.sound * (distances.get(phrase) ?? W.limit) +
      (partial ? W.partial : 0);
    if (misfit < (candidates.get(value)?.misfit ?? Infinity))
      candidates.set(value, { value, misfit, partial });
  }
  return [...candidates.values()].sort((a, b) => a.misfit - b.misfit);
}
