import type { Breadth, Grammar, Reading } from '@visitor-sign/core/hearing';
import { END_TOKEN, type Row, START_TOKEN } from './adapters/moonshine.ts';
import type { Vocabulary } from './vocabulary.ts';

type BeamShape = Breadth & { grammar?: Grammar };

/** A reading so far. `row` is its place in the decoder's batch, once it has been given one. */
export interface Path extends Reading, Row {
  row: number;
  /** How many tokens in a row have added no letter. */
  pauses: number;
}

/** The model's scores for a row's next token. Less `scale`, they are log-probabilities. */
export interface Outlook {
  logits: Float32Array;
  scale: number;
}

const MAX_PAUSES = 2;
/** A comma or a space that costs more than this only makes a worse twin of its path. */
const UNLIKELY_PAUSE = 5;
/** A path is dropped when it reaches letters that fewer tokens reached, and with this much more likelihood. */
const OVERTAKEN = 1;

const eitherOf = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

/** Readings that differ only in spacing, capitals or punctuation are one, and as likely as all of them together. */
function merge<T extends Reading>(readings: Map<string, T>, reading: T): void {
  const twin = readings.get(reading.letters);
  const likelier = twin && twin.logProbability > reading.logProbability ? twin : reading;
  const logProbability = eitherOf(twin?.logProbability ?? -Infinity, reading.logProbability);
  readings.set(reading.letters, { ...likelier, logProbability });
}

function likeliestTokens(tokens: number[], logits: Float32Array, count: number) {
  const best: { token: number; logit: number }[] = [];
  let floor = -Infinity;
  for (const token of tokens) {
    const logit = logits[token] ?? floor;
    if (logit <= floor) continue;
    best.splice(best.findLastIndex((other) => other.logit >= logit) + 1, 0, { token, logit });
    if (best.length > count) floor = best.pop()?.logit ?? floor;
  }
  return best;
}

/** A beam search, which follows the likeliest few readings that its grammar allows. */
export class Beam {
  paths: Path[] = [
    { parent: 0, token: START_TOKEN, row: 0, text: '', letters: '', logProbability: 0, pauses: 0 },
  ];
  readonly #ended = new Map<string, Reading>();
  readonly #reached = new Map<string, number>();
  readonly #shape: BeamShape;
  readonly #vocabulary: Vocabulary;

  constructor(shape: BeamShape, vocabulary: Vocabulary) {
    this.#shape = shape;
    this.#vocabulary = vocabulary;
  }

  readonly #promise = ({ logProbability, letters }: Reading) =>
    logProbability + (this.#shape.letterBonus ?? 0) * letters.length;

  /** Best first. */
  get readings(): Reading[] {
    return [...this.#ended.values()].sort((a, b) => this.#promise(b) - this.#promise(a));
  }

  /** Moves each path on by one token, and gives up those that are less likely than `hopeless`. */
  advance(outlooks: Outlook[], hopeless = -Infinity): void {
    const { width, margin } = this.#shape;
    const next = new Map<string, Path>();
    for (const path of this.paths) {
      const outlook = outlooks[path.row];
      if (!outlook) continue;
      this.#end(path, outlook);
      for (const longer of this.#extensions(path, outlook)) merge(next, longer);
    }
    const promise = this.#promise;
    const floor = Math.max(...[...this.#ended.values(), ...next.values()].map(promise)) - margin;
    this.paths = [...next.values()]
      .filter((path) => path.logProbability > hopeless && promise(path) > floor)
      .sort((a, b) => promise(b) - promise(a))
      .slice(0, width);
    for (const { letters, logProbability } of this.paths)
      if (!this.#reached.has(letters)) this.#reached.set(letters, logProbability);
  }

  #end({ text, letters, logProbability }: Path, { logits, scale }: Outlook): void {
    // The model is too ready to say that a short clip holds no words.
    if (!letters || this.#shape.grammar?.accepts(letters) === false) return;
    merge(this.#ended, { text, letters, logProbability: logProbability + (logits[END_TOKEN] ?? 0) - scale });
  }

  #extensions(path: Path, { logits, scale }: Outlook): Path[] {
    const { width, grammar } = this.#shape;
    const vocabulary = this.#vocabulary;
    return likeliestTokens(vocabulary.after(path.letters, grammar), logits, 2 * width)
      .map(({ token, logit }) => ({
        parent: path.row,
        token,
        row: 0,
        text: path.text + vocabulary.textOf(token),
        letters: path.letters + vocabulary.lettersOf(token),
        logProbability: path.logProbability + logit - scale,
        pauses: vocabulary.lettersOf(token) ? 0 : path.pauses + 1,
      }))
      .filter(({ letters, logProbability, pauses }) =>
        pauses > 0
          ? letters && pauses <= MAX_PAUSES && logProbability > path.logProbability - UNLIKELY_PAUSE
          : logProbability > (this.#reached.get(letters) ?? -Infinity) - OVERTAKEN,
      );
  }
}
