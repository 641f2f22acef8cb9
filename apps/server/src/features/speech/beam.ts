import type { Breadth, Grammar, Progress, Reading } from '@visitor-sign/core/hearing';
import { END_TOKEN, type Row, START_TOKEN } from './adapters/moonshine.ts';
import type { Vocabulary } from './vocabulary.ts';

type BeamShape = Breadth & { grammar?: Grammar };

interface Ranked extends Reading {
  tokens: number;
  progress: Progress;
}

/** A reading so far. `row` is its place in the decoder's batch, once it has been given one. */
export interface Path extends Ranked, Row {
  row: number;
  /** How many tokens in a row have added no letter. */
  pauses: number;
}

/** The log-probability of each token that could come next in a row. */
type Outlook = Float32Array;

const MAX_LEAD_INS = 3;
const MAX_FIRST_TOKENS = 80;
const MAX_PAUSES = 2;
/** A comma or a space that costs more than this only makes a worse twin of its path. */
const UNLIKELY_PAUSE = 5;
/** A path is dropped when it reaches letters that fewer tokens reached, and with this much more likelihood. */
const OVERTAKEN = 1;

const promiseOf = ({ logProbability, progress }: Ranked) => logProbability + progress.bonus;
const byPromise = (a: Ranked, b: Ranked) => promiseOf(b) - promiseOf(a);
const eitherOf = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

/** Readings that differ only in spacing, capitals or punctuation are one, and as likely as all of them together. */
function merge<T extends Reading>(readings: Map<string, T>, key: string, reading: T): void {
  const twin = readings.get(key);
  const likelier = twin && twin.logProbability > reading.logProbability ? twin : reading;
  const logProbability = eitherOf(twin?.logProbability ?? -Infinity, reading.logProbability);
  readings.set(key, { ...likelier, logProbability });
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

/** A beam search, which follows the likeliest few readings that its grammar allows. */
export class Beam {
  paths: Path[];
  readonly #ended = new Map<string, Ranked>();
  readonly #reached = new Map<string, number>();
  readonly #shape: BeamShape;
  readonly #vocabulary: Vocabulary;

  constructor(shape: BeamShape, vocabulary: Vocabulary) {
    this.#shape = shape;
    this.#vocabulary = vocabulary;
    const start = { text: '', letters: '', logProbability: 0, tokens: 0, progress: shape.progressOf('') };
    this.paths = [{ ...start, parent: 0, token: START_TOKEN, row: 0, pauses: 0 }];
  }

  /** Best first. */
  get readings(): Reading[] {
    return [...this.#ended.values()].sort(byPromise);
  }

  /** Moves each path on by one token, and gives up those that are less likely than `hopeless`. */
  advance(outlooks: Outlook[], hopeless = -Infinity): void {
    const { width, margin, grammar } = this.#shape;
    const next = new Map<string, Path>();
    for (const path of this.paths) {
      const outlook = outlooks[path.row];
      if (!outlook) continue;
      const tokens = this.#vocabulary.after(path.letters, grammar);
      this.#end(path, outlook, path.progress.complete ? [END_TOKEN, ...tokens] : [END_TOKEN]);
      if (path.progress.complete) continue;
      for (const longer of this.#extensions(path, outlook, tokens))
        merge(next, longer.progress.place, longer);
    }
    const floor = Math.max(...[...this.#ended.values(), ...next.values()].map(promiseOf)) - margin;
    let leadIns = 0;
    this.paths = [...next.values()]
      .filter((path) => path.logProbability > hopeless && promiseOf(path) > floor)
      .sort(byPromise)
      .filter(({ progress }) => !progress.leadingIn || ++leadIns <= MAX_LEAD_INS)
      .slice(0, width);
    for (const { letters, logProbability } of this.paths)
      if (!this.#reached.has(letters)) this.#reached.set(letters, logProbability);
  }

  #end({ text, letters, logProbability, tokens, progress }: Path, outlook: Outlook, endings: number[]): void {
    // The model is too ready to say that a short clip holds no words.
    if (!letters || this.#shape.grammar?.accepts(letters) === false) return;
    const ending = endings.map((token) => outlook[token] ?? 0).reduce(eitherOf);
    merge(this.#ended, letters, { text, letters, tokens, progress, logProbability: logProbability + ending });
  }

  #extensions(path: Path, outlook: Outlook, tokens: number[]): Path[] {
    const { width, progressOf } = this.#shape;
    const vocabulary = this.#vocabulary;
    // Hundreds of answers can start after a lead-in.
    const count = path.progress.leadingIn ? MAX_FIRST_TOKENS : 2 * width;
    return likeliestTokens(tokens, outlook, count)
      .map(({ token, score }) => {
        const letters = path.letters + vocabulary.lettersOf(token);
        const progress = progressOf(letters);
        return {
          parent: path.row,
          token,
          row: 0,
          text: path.text + vocabulary.textOf(token),
          letters,
          progress,
          tokens: progress.leadingIn ? 0 : path.tokens + Number(letters !== path.letters),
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
