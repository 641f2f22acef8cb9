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
}

/** The likeliest readings of a clip, best first: of any words at all, and of those that a grammar allows. */
export interface Readings {
  free: Reading[];
  allowed: Reading[];
}

/** How widely readings are searched for. */
export interface Breadth {
  /** How many are followed at once. */
  width: number;
  /** How far behind the best, in log-probability, one is still followed. */
  margin: number;
  /** Added for each letter when they are compared. Without it, those that have said least crowd out the rest. */
  letterBonus?: number;
}

export const anyOf = (...grammars: Grammar[]): Grammar => ({
  begins: (letters) => grammars.some((grammar) => grammar.begins(letters)),
  accepts: (letters) => grammars.some((grammar) => grammar.accepts(letters)),
});

/** What is left of the letters after each lead-in with which they start. */
export const afterLeadIns = (leadIns: string[], letters: string) =>
  leadIns.filter((leadIn) => letters.startsWith(leadIn)).map((leadIn) => letters.slice(leadIn.length));

export const withLeadIns = (leadIns: string[], answers: Grammar): Grammar => ({
  begins: (letters) =>
    leadIns.some((leadIn) =>
      letters.startsWith(leadIn) ? answers.begins(letters.slice(leadIn.length)) : leadIn.startsWith(letters),
    ),
  accepts: (letters) => afterLeadIns(leadIns, letters).some(answers.accepts),
});
