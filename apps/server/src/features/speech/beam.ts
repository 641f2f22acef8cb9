import type { Grammar, Reading } from '@visitor-sign/core/hearing';
import { END_TOKEN, type Row } from './adapters/moonshine.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface BeamShape {
  width: number;
  /** How far below the best whole reading, in log-probability, another is still of interest. */
  margin: number;
  grammar?: Grammar;
}

/** A reading so far. `row` is its place in the decoder's batch, once it has been given one. */
export interface Path extends Reading, Row {
  row: number;
  /** How many tokens in a row have added no letter. */
  idle: number;
}

/** The model's scores for a row's next token. Less `scale`, they are log-probabilities. */
export interface Outlook {
  logits: Float32Array;
  scale: number;
}

const MAX_IDLE_TOKENS = 2;

const eitherOf = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));
const likeliestFirst = (a: Reading, b: Reading) => b.logProbability - a.logProbability;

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
  paths: Path[];
  readonly #ended = new Map<string, Reading>();
  readonly #shape: BeamShape;
  readonly #vocabulary: Vocabulary;

  constructor(shape: BeamShape, vocabulary: Vocabulary, start: Row) {
    this.#shape = shape;
    this.#vocabulary = vocabulary;
    this.paths = [{ ...start, row: 0, text: '', letters: '', logProbability: 0, idle: 0 }];
  }

  get readings(): Reading[] {
    return [...this.#ended.values()].sort(likeliestFirst);
  }

  /** Moves each path on by one token, and gives up those that are less likely than `hopeless`. */
  advance(outlooks: Outlook[], hopeless = -Infinity): void {
    const { width, margin, grammar } = this.#shape;
    const next = new Map<string, Path>();
    for (const path of this.paths) {
      const outlook = outlooks[path.row];
      if (!outlook) continue;
      const { text, letters } = path;
      const logProbability = path.logProbability + (outlook.logits[END_TOKEN] ?? -Infinity) - outlook.scale;
      // The model is too ready to say that a short clip holds no words.
      if (letters && (grammar?.accepts(letters) ?? true))
        merge(this.#ended, { text, letters, logProbability });
      for (const longer of this.#extensions(path, outlook)) merge(next, longer);
    }
    const floor = Math.max(hopeless, (this.readings[0]?.logProbability ?? -Infinity) - margin);
    this.paths = [...next.values()]
      .filter((path) => path.logProbability > floor)
      .sort(likeliestFirst)
      .slice(0, width);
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
        idle: vocabulary.lettersOf(token) ? 0 : path.idle + 1,
      }))
      .filter(({ idle }) => idle <= MAX_IDLE_TOKENS);
  }
}
