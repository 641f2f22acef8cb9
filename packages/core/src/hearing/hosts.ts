import type { Breadth, Progress } from './grammar.ts';
import type { PhraseBook } from './phrase-book.ts';
import type { Weights } from './ranking.ts';

/** Each token of a rare name costs something however clearly it is said, and a short name is near to anything. */
export const NAME_WEIGHTS: Weights = {
  perGap: (tokens = 4) => 1.8 / (2 + tokens),
  perSound: (letters) => 14 / (3 + letters),
  furthestSound: 9,
};

// Fitted to the benchmark's tuning set, as the weights are.
const SEARCH = { width: 20, margin: 15, perLetter: 1.9, perShare: 0.7, unsaid: 5, perLeadInLetter: 0.9 };

/**
 * In noise the model finds any everyday word likelier than the start of the right name. So a name's letters earn
 * more than a lead-in's, a start that many names share earns more, and thanks after a whole name are not followed.
 */
export function searchForName(book: PhraseBook): Breadth {
  const { width, margin, perLetter, perShare, unsaid, perLeadInLetter } = SEARCH;
  function progressOf(letters: string): Progress {
    const begun = book.begun(letters);
    const leadIn = perLeadInLetter * (letters.length - (begun?.start.length ?? 0));
    if (!begun) return { place: ` ${letters}`, bonus: leadIn + unsaid, leadingIn: true };
    const { start, phrases, complete } = begun;
    return {
      place: start,
      bonus: leadIn + perLetter * start.length + perShare * Math.log(phrases),
      complete,
    };
  }
  return { width, margin, progressOf };
}
