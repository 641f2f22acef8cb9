import { foldName, nameWords } from './fold.ts';

export type NameSearch<T> = (query: string, limit: number) => T[];

/**
 * Folds every name once, so that a keystroke only compares. Names with a word that starts with each
 * word of the query come first, then names that hold the query's words anywhere.
 */
export function indexByName<T extends { name: string }>(items: readonly T[]): NameSearch<T> {
  const entries = items.map((item) => {
    const folded = foldName(item.name);
    return { item, spaced: ` ${folded}`, joined: folded.replace(/ /g, '') };
  });
  return (query, limit) => {
    const words = nameWords(query);
    if (words.length === 0) return [];
    const starts = words.map((word) => ` ${word}`);
    const best: T[] = [];
    const others: T[] = [];
    for (const { item, spaced, joined } of entries) {
      if (!words.every((word) => joined.includes(word))) continue;
      if (starts.every((start) => spaced.includes(start))) best.push(item);
      else if (others.length < limit) others.push(item);
      if (best.length === limit) break;
    }
    return [...best, ...others].slice(0, limit);
  };
}
