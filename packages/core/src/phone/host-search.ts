import { foldName, nameWords, sameName } from '../names/index.ts';

/** In Chinese, Japanese and Korean, two characters are most of a name. */
const ENOUGH = /[^ ]{3}|[^ ]{2} [^ ]|[\u2e80-\u{3ffff}]{2}/u;

/** Whether a stranger has typed enough of a name to be shown who has it. */
export const isEnoughOfName = (query: string): boolean => ENOUGH.test(foldName(query));

/** Only the beginnings of words count, so that a few common letters do not bring up half of the staff. */
export function isAskedFor(name: string, query: string): boolean {
  if (sameName(name, query)) return true;
  const words = nameWords(name);
  return (
    isEnoughOfName(query) && nameWords(query).every((typed) => words.some((word) => word.startsWith(typed)))
  );
}
