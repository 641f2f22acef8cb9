import { foldName, nameWords } from './fold.ts';

export type NameSearch<T> = (query: string, limit: number) => T[];

/** One bit for each letter in the text. Letters may share a bit, so this can only rule a name out. */
function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) bits |= 1 << (text.charCodeAt(at) % 30);
  return bits;
}

/**
 * Folds every name once, so that a keystroke only compares. The very name comes first, then names that hold each
 * word of the query whole, then names with a word that starts with each, then names that hold the words anywhere.
 */
export function indexByName<T extends { name: string }>(items: readonly T[]): NameSearch<T> {
  const entries = items.map((item) => {
    const folded = foldName(item.name);
    const joined = folded.replace(/ /g, '');
    return { item, spaced: ` ${folded} `, joined, letters: letterBits(joined) };
  });
  return (query, limit) => {
    const words = nameWords(query);
    if (words.length === 0) return [];
    const starts = words.map((word) => ` ${word}`);
    const wholes = starts.map((start) => `${start} `);
    const [exact, whole, started, others]: [T[], T[], T[], T[]] = [[], [], [], []];
    const queryLength = words.join('').length;
    const needed = letterBits(words.join(''));
    for (const { item, spaced, joined, letters } of entries) {
      if ((letters & needed) !== needed || !words.every((word) => joined.includes(word))) continue;
      let rank = others;
      if (joined.length === queryLength) rank = exact;
      else if (wholes.every((word) => spaced.includes(word))) rank = whole;
      else if (starts.every((start) => spaced.includes(start))) rank = started;
      if (rank.length < limit) rank.push(item);
    }
    return [...exact, ...whole, ...started, ...others].slice(0, limit);
  };
}
