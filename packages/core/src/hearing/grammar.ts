/** What may be said, as `lettersOf` spells it. */
export interface Grammar {
  /** Whether something allowed begins with these letters. */
  begins(letters: string): boolean;
  accepts(letters: string): boolean;
}

/** What may be said, as the model would write it. */
export interface Script {
  answers: string[];
  /** Such as given and family names alone. */
  parts?: string[];
  leadIns?: string[];
  commands?: string[];
}

/** One way in which the model would write a clip down. */
export interface Reading {
  text: string;
  letters: string;
  logProbability: number;
  /** What it costs the model without the sound, as a negative log-probability. */
  rarity?: number;
  /** The log-probability that nothing more was said, which is part of the whole. */
  ending?: number;
}

/** The likeliest readings of a clip: of any words at all, best first, and of those that a grammar allows. */
export interface Readings {
  free: Reading[];
  allowed: Reading[];
}

/** How widely readings are searched for. */
export interface Breadth {
  /** Without one, any words will do. */
  grammar?: Grammar;
  /** How many are followed at once. */
  width: number;
  /** How far behind the best, in log-probability, one is still followed. */
  margin: number;
  /** Added when readings are compared. Without it, those that have said least crowd out the rest. */
  bonusOf(letters: string): number;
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
    leadIns.some((leadIn) => {
      // This is asked thousands of times a step, and most lead-ins differ at once.
      if (leadIn && letters && leadIn.charCodeAt(0) !== letters.charCodeAt(0)) return false;
      return letters.startsWith(leadIn)
        ? answers.begins(letters.slice(leadIn.length))
        : leadIn.startsWith(letters);
    }),
  accepts: (letters) => afterLeadIns(leadIns, letters).some(answers.accepts),
});
