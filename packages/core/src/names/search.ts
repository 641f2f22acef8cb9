import { ARABIC, indexBySound } from './across-scripts.ts';
import { foldName, nameWords } from './fold.ts';

export type NameSearch<T> = (query: string, limit: number) => T[];

/** One bit for each letter in the text. Letters may share a bit, so this can only rule a name out. */
function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) bits |= 1 << (text.charCodeAt(at) % 30);
  return bits;
}

type Entry<T> = { item: T; spaced: string; joined: string; letters: number };

function entryOf<T extends { name: string }>(item: T): Entry<T> {
  const folded = foldName(item.name);
  const joined = folded.replace(/ /g, '');
  return { item, spaced: ` ${folded} `, joined, letters: letterBits(joined) };
}

function holdsAll(text: string, parts: string[]): boolean {
  for (const part of parts) if (!text.includes(part)) return false;
  return true;
}

/**
 * Folds every name at the first search, so that later keystrokes only compare. The very name comes first, then
 * names that hold each word of the query whole, then names with a word that starts with each, then names that
 * hold the words anywhere. An Arabic query that finds nobody is tried by its sound.
 */
export function indexByName<T extends { name: string }>(items: readonly T[]): NameSearch<T> {
  let entries: Entry<T>[] | undefined;
  let bySound: NameSearch<T> | undefined;
  return (query, limit) => {
    const words = nameWords(query);
    if (words.length === 0) return [];
    entries ??= items.map(entryOf);
    const starts = words.map((word) => ` ${word}`);
    const wholes = starts.map((start) => `${start} `);
    const [exact, whole, started, others]: [T[], T[], T[], T[]] = [[], [], [], []];
    const queryLength = words.join('').length;
    const needed = letterBits(words.join(''));
    for (const { item, spaced, joined, letters } of entries) {
      if ((letters & needed) !== needed) continue;
      // A short query matches thousands, so a name is tested only for the ranks that could still be shown.
      const room = limit - whole.length;
      if (joined.length === queryLength) {
        if (holdsAll(joined, words)) exact.push(item);
      } else if (room <= 0) continue;
      else if (holdsAll(spaced, wholes)) whole.push(item);
      else if (room <= started.length) continue;
      else if (holdsAll(spaced, starts)) started.push(item);
      else if (room > started.length + others.length && holdsAll(joined, words)) others.push(item);
    }
    const found = [...exact, ...whole, ...started, ...others].slice(0, limit);
    if (found.length > 0 || !ARABIC.test(query)) return found;
    bySound ??= indexBySound(items);
    return bySound(query, limit);
  };
}
