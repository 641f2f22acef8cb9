import type { Breadth, Reading } from '@visitor-sign/core/hearing';
import { END_TOKEN, type Outlook } from './adapters/moonshine.ts';
import { eitherOf, FIRST_STEP, type Search, type Step } from './search.ts';
import type { Vocabulary } from './vocabulary.ts';

interface Ranked extends Reading {
  bonus: number;
}

interface Path extends Ranked, Step {
  /** How many tokens in a row have added no letter. */
  pauses: number;
}

const MAX_PAUSES = 2;
/** A comma or a space that costs more than this only makes a worse twin of its path. */
const UNLIKELY_PAUSE = 5;
/** A path is dropped when it reaches letters that fewer tokens reached, and with this much more likelihood. */
const OVERTAKEN = 1;

const promiseOf = ({ logProbability, bonus }: Ranked) => logProbability + bonus;
const byPromise = (a: Ranked, b: Ranked) => promiseOf(b) - promiseOf(a);

/** Readings that differ only in spacing, capitals or punctuation are one, and as likely as all of them together. */
function merge<T extends Reading>(readings: Map<string, T>, reading: T): void {
  const twin = readings.get(reading.letters);
  const likelier = twin && twin.logProbability > reading.logProbability ? twin : reading;
  const logProbability = eitherOf(twin?.logProbability ?? -Infinity, reading.logProbability);
  readings.set(reading.letters, { ...likelier, logProbability });
}

function likeliestTokens(tokens: number[], outlook: Outlook, count: number) {
  const best: { token: number; score: number }[] = [];
  let floor = -Infinity;
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] ?? 0;
    const score = outlook[token] ?? floor;
    if (score <= floor) continue;
    best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { token, score });
    if (best.length > count) floor = best.pop()?.score ?? floor;
  }
  return best;
}

/** A beam search, which follows the likeliest few readings that its grammar allows, in any tokens. */
export class Beam implements Search {
  paths: Path[] = [{ ...FIRST_STEP, text: '', letters: '', logProbability: 0, bonus: 0, pauses: 0 }];
  readonly #ended = new Map<string, Ranked>();
  readonly #reached = new Map<string, number>();
  readonly #breadth: Breadth;
  readonly #vocabulary: Vocabulary;

  constructor(breadth: Breadth, vocabulary: Vocabulary) {
    this.#breadth = breadth;
    this.#vocabulary = vocabulary;
  }

  get readings(): Reading[] {
    return [...this.#ended.values()].sort(byPromise);
  }

  advance(outlooks: Outlook[], hopeless = -Infinity): void {
    const { width, margin } = this.#breadth;
    const next = new Map<string, Path>();
    for (const path of this.paths) {
      const outlook = outlooks[path.row];
      if (!outlook) continue;
      this.#end(path, outlook);
      for (const longer of this.#extensions(path, outlook)) merge(next, longer);
    }
    const floor = Math.max(...[...this.#ended.values(), ...next.values()].map(promiseOf)) - margin;
    this.paths = [...next.values()]
      .filter((path) => path.logProbability > hopeless && promiseOf(path) > floor)
      .sort(byPromise)
      .slice(0, width);
    for (const { letters, logProbability } of this.paths)
      if (!this.#reached.has(letters)) this.#reached.set(letters, logProbability);
  }

  #end({ text, letters, logProbability, bonus }: Path, outlook: Outlook): void {
    // The model is too ready to say that a short clip holds no words.
    if (!letters || this.#breadth.grammar?.accepts(letters) === false) return;
    merge(this.#ended, { text, letters, bonus, logProbability: logProbability + (outlook[END_TOKEN] ?? 0) });
  }

  #extensions(path: Path, outlook: Outlook): Path[] {
    const { width, grammar, bonusOf } = this.#breadth;
    const vocabulary = this.#vocabulary;
    return likeliestTokens(vocabulary.after(path.letters, grammar), outlook, 2 * width)
      .map(({ token, score }) => {
        const letters = path.letters + vocabulary.lettersOf(token);
        return {
          parent: path.row,
          token,
          row: 0,
          text: path.text + vocabulary.textOf(token),
          letters,
          bonus: bonusOf(letters),
          logProbability: path.logProbability + score,
          pauses: vocabulary.lettersOf(token) ? 0 : path.pauses + 1,
        };
      })
      .filter(({ letters, logProbability, pauses }) =>
        pauses > 0
          ? letters && pauses <= MAX_PAUSES && logProbability > path.logProbability - UNLIKELY_PAUSE
          : logProbability > (this.#reached.get(letters) ?? -Infinity) - OVERTAKEN,
      );
  }
}
