/** What may be said, as `lettersOf` spells it. */
export interface Grammar {
  /** Whether something allowed begins with these letters. */
  begins(letters: string): boolean;
  accepts(letters: string): boolean;
}

/** One way in which the model would write a clip down. */
export interface Reading {
  text: string;
  letters: string;
  logProbability: number;
  /** How many tokens spell its letters, after any lead-in. */
  tokens?: number;
}

/** The likeliest readings of a clip, best first: of any words at all, and of those that a grammar allows. */
export interface Readings {
  free: Reading[];
  allowed: Reading[];
}

/** How far some letters have come into an answer. */
export interface Progress {
  /** Readings at the same place can go on in the same ways, so only one of them is followed. */
  place: string;
  /** Added when readings are compared. Without it, those that have said least crowd out the rest. */
  bonus: number;
  /** The answer itself has not begun. */
  leadingIn?: boolean;
  /** It is whole, and whatever may follow changes nothing. */
  complete?: boolean;
}

/** How widely readings are searched for. */
export interface Breadth {
  /** How many are followed at once. */
  width: number;
  /** How far behind the best, in log-probability, one is still followed. */
  margin: number;
  progressOf(letters: string): Progress;
}

export const byLetter =
  (bonus: number) =>
  (letters: string): Progress => ({ place: letters, bonus: bonus * letters.length });

export const anyOf = (...grammars: Grammar[]): Grammar => ({
  begins: (letters) => grammars.some((grammar) => grammar.begins(letters)),
  accepts: (letters) => grammars.some((grammar) => grammar.accepts(letters)),
});

/** What is left of the letters after each lead-in with which they start. */
export const afterLeadIns = (leadIns: string[], letters: string) =>
  leadIns.filter((leadIn) => letters.startsWith(leadIn)).map((leadIn) => letters.slice(leadIn.length));

export const withLeadIns = (leadIns: string[], answers: Grammar): Grammar => ({
  begins: (letters) =>
    leadIns.some((leadIn) => {
      // This is asked thousands of times a step, and most lead-ins differ at once.
      if (leadIn && letters && leadIn.charCodeAt(0) !== letters.charCodeAt(0)) return false;
      return letters.startsWith(leadIn)
        ? answers.begins(letters.slice(leadIn.length))
        : leadIn.startsWith(letters);
    }),
  accepts: (letters) => afterLeadIns(leadIns, letters).some(answers.accepts),
});
