import { spellNumbers } from './letters.ts';

/** English spelling, roughly. Capitals stand for the sounds of "sh", "ch" and "th". */
const SPELLINGS: [RegExp, string][] = [
  [/t?ch(?=[rl])|ck|q|kh/g, 'k'],
  [/s?sh|sch|sz|[st]i(?=on)/g, 'S'],
  [/t?ch|cz/g, 'C'],
  [/th/g, 'T'],
  [/ph/g, 'f'],
  [/igh/g, 'i'],
  [/dg|g(?=e)/g, 'j'],
  [/c(?=[eiy])/g, 's'],
  [/c/g, 'k'],
  [/x/g, 'ks'],
  [/ee|ea|ie|ey|y/g, 'i'],
  [/oo|ou|ew/g, 'u'],
  [/ow|oa|aw|au/g, 'o'],
  [/(.)\1+/g, '$1'],
];

/** Letters as a rough pronunciation. Vowels stay, since they are most of what tells short names apart. */
export const soundOf = (letters: string) =>
  SPELLINGS.reduce((text, [spelling, sound]) => text.replace(spelling, sound), spellNumbers(letters));

/** What it costs to hear one sound of a group as another. Any other change costs 1. */
const ALIKE: [cost: number, ...groups: string[]][] = [
  [0.7, 'ptk', 'bdg', 'fTs', 'lrw', 'bvmw', 'ln', 'dTv', 'hfpk', 'ij', 'tCj', 'dj', 'sS', 'pb'],
  [0.4, 'aeiou', 'pb', 'td', 'kg', 'fv', 'mn', 'SCj', 'tT', 'vw', 'uw', 'gj', 'kC', 'bv'],
  [0.25, 'sz', 'ei', 'ou', 'ae', 'ao'],
];
const FAINT: [cost: number, sounds: string][] = [
  [0.6, 'rwtdl'],
  [0.45, 'aiou'],
  [0.3, 'eh'],
];

const CODES = 128;
const swapCosts = new Float32Array(CODES * CODES).fill(1);
const gapCosts = new Float32Array(CODES).fill(0.85);
for (const [cost, ...groups] of ALIKE)
  for (const group of groups)
    for (const a of group) for (const b of group) swapCosts[a.charCodeAt(0) * CODES + b.charCodeAt(0)] = cost;
for (let code = 0; code < CODES; code++) swapCosts[code * CODES + code] = 0;
for (const [cost, sounds] of FAINT) for (const sound of sounds) gapCosts[sound.charCodeAt(0)] = cost;

/** For each length of the start of what was heard, the cost of matching it to what has been expected so far. */
export type Alignment = Float32Array;

export function startAlignment(heard: string): Alignment {
  const costs = new Float32Array(heard.length + 1);
  for (let at = 0; at < heard.length; at++)
    costs[at + 1] = (costs[at] ?? 0) + (gapCosts[heard.charCodeAt(at)] ?? 1);
  return costs;
}

/** A weighted edit distance, carried on through more expected sounds. */
export function align(heard: string, before: Alignment, expected: string): Alignment {
  const costs = before.slice();
  for (let index = 0; index < expected.length; index++) {
    const sound = expected.charCodeAt(index);
    const missed = gapCosts[sound] ?? 1;
    let diagonal = costs[0] ?? 0;
    let left = diagonal + missed;
    costs[0] = left;
    for (let at = 0; at < heard.length; at++) {
      const code = heard.charCodeAt(at);
      const above = costs[at + 1] ?? 0;
      const swapped = diagonal + (swapCosts[sound * CODES + code] ?? 1);
      left = Math.min(swapped, above + missed, left + (gapCosts[code] ?? 1));
      costs[at + 1] = left;
      diagonal = above;
    }
  }
  return costs;
}
