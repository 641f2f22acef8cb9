import type { Presence } from '../kiosks/index.ts';
import { foldName, nameWords, sameName, shortName } from '../names/index.ts';

const MIN_LETTERS = 3;
const MAX_SHOWN = 3;

export interface Leaver {
  visitId: string;
  /** A first name and an initial. */
  label: string;
  /** Given only where it is the one way to tell two people of the same name apart. */
  inAt: string | null;
}

export interface LeaverMatches {
  leavers: Leaver[];
  /** Whether typing more could bring up a name that is not shown. */
  needsMore: boolean;
}

/** Each typed word starts a word of its own in the name, or all of them together start the name. */
function startsName(typed: string[], words: string[]): boolean {
  const unused = [...words];
  const eachStartsOne = [...typed]
    .sort((a, b) => b.length - a.length)
    .every((start) => {
      const index = unused.findIndex((word) => word.startsWith(start));
      return index >= 0 && unused.splice(index, 1);
    });
  return eachStartsOne || words.join('').startsWith(typed.join(''));
}

/** Makes the search of the sign-out screen, which finds a person and never lists who is inside. */
export function indexLeavers(inside: readonly Presence[]): (query: string) => LeaverMatches {
  const people = inside.flatMap(({ visitId, name, inAt }) => {
    if (!name) return [];
    const words = nameWords(name);
    return [{ visitId, name, inAt, words, letters: words.join('').length, label: shortName(name) }];
  });

  return (query) => {
    const typed = nameWords(query);
    const letters = typed.join('').length;
    // A name with no letter or digit in it folds to nothing, and is found as it was typed.
    const whole = people
      .filter((one) => one.letters === letters)
      .filter(({ name }) => (letters > 0 ? sameName(name, query) : name.trim() === query.trim()))
      .sort((a, b) => Date.parse(a.inAt) - Date.parse(b.inAt));
    const exact = whole.map(({ visitId, label, inAt }) => ({
      visitId,
      label,
      inAt: whole.length > 1 ? inAt : null,
    }));
    if (letters < MIN_LETTERS) return { leavers: exact, needsMore: exact.length === 0 };

    const partial = people.filter((one) => !whole.includes(one) && startsName(typed, one.words));
    if (whole.length + partial.length > MAX_SHOWN) return { leavers: exact, needsMore: partial.length > 0 };
    const labels = [...whole, ...partial].map(({ label }) => foldName(label));
    const distinct = partial
      .filter(({ label }) => labels.filter((other) => other === foldName(label)).length === 1)
      .map(({ visitId, label }) => ({ visitId, label, inAt: null }));
    return { leavers: [...exact, ...distinct], needsMore: distinct.length < partial.length };
  };
}
