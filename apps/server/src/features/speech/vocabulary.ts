import { type Grammar, lettersOf } from '@visitor-sign/core/hearing';

/** The tokens that spell some letters, and below them those that spell more. */
interface Branch {
  tokens: number[];
  longer: Map<string, Branch>;
}

export interface Vocabulary {
  textOf(token: number): string;
  lettersOf(token: number): string;
  /** The tokens with which these letters can go on, and still be allowed. Pauses are among them. */
  after(letters: string, grammar?: Grammar): number[];
}

const PAUSE = /^ ?[ .,?!'-]$/;

/** Any tokens may spell an answer: the model seldom cuts a rare name up as its tokenizer would. */
export function vocabularyOf(texts: string[], dots: boolean): Vocabulary {
  const letters = texts.map((text) => lettersOf(text, dots));
  const usable = [...texts.keys()].filter((token) => letters[token] || PAUSE.test(texts[token] ?? ''));
  const root: Branch = { tokens: [], longer: new Map() };
  for (const token of usable) {
    let branch = root;
    for (const letter of letters[token] ?? '') {
      const next = branch.longer.get(letter) ?? { tokens: [], longer: new Map() };
      branch.longer.set(letter, next);
      branch = next;
    }
    branch.tokens.push(token);
  }

  function gather(branch: Branch, soFar: string, grammar: Grammar, found: number[]): number[] {
    for (const token of branch.tokens) found.push(token);
    for (const [letter, next] of branch.longer)
      if (grammar.begins(soFar + letter)) gather(next, soFar + letter, grammar, found);
    return found;
  }

  return {
    textOf: (token) => texts[token] ?? '',
    lettersOf: (token) => letters[token] ?? '',
    after: (soFar, grammar) => (grammar ? gather(root, soFar, grammar, []) : usable),
  };
}
