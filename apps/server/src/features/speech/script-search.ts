import { lettersOf, type Reading } from '@visitor-sign/core/hearing';
import { END_TOKEN, type Outlook } from './adapters/moonshine.ts';
import type { Branch, ScriptTree } from './script-tree.ts';
import { eitherOf, FIRST_STEP, type Search, type Step } from './search.ts';

interface Path extends Step {
  branch: Branch;
  inAnswer: boolean;
  text: string;
  logProbability: number;
  rarity: number;
}

// Fitted to the benchmark's tuning set.
const WIDTH = { answers: 14, openings: 3 };
const MARGIN = 9;
const PER_RARITY = 0.75;
const PER_SHARE = 0.8;
/** A name is less of a surprise after a lead-in than where its rarity was measured, at the start. */
const EXPECTED = 8;

/**
 * In noise the model finds any everyday word likelier than the start of the right name. So a reading is given
 * back most of what it would have cost without the sound, and a start that many names share earns more.
 */
const promiseOf = ({ logProbability, rarity, branch }: Path) =>
  logProbability + PER_RARITY * rarity + PER_SHARE * Math.log(branch.texts);

/** A beam search through a script, in its own tokens only. Lead-ins and commands have places of their own in it. */
export class ScriptSearch implements Search {
  paths: Path[];
  readonly #ended: Reading[] = [];
  readonly #tree: ScriptTree;
  readonly #vocabulary: string[];
  #bestEnded = -Infinity;

  constructor(tree: ScriptTree, vocabulary: string[]) {
    this.#tree = tree;
    this.#vocabulary = vocabulary;
    const start = { ...FIRST_STEP, text: '', logProbability: 0, rarity: 0 };
    this.paths = [
      { ...start, branch: tree.openings, inAnswer: false },
      { ...start, branch: tree.answers, inAnswer: true },
    ];
  }

  get readings(): Reading[] {
    return this.#ended.toSorted((a, b) => b.logProbability - a.logProbability);
  }

  advance(outlooks: Outlook[], hopeless: number): void {
    // Whatever led in, paths on the same branch go on in the same ways.
    const next = new Map<Branch, Path>();
    for (const path of this.paths) {
      const outlook = outlooks[path.row];
      if (!outlook) continue;
      if (path.branch.followedBy === 'nothing') this.#end(path, outlook);
      for (const longer of this.#extensions(path, outlook)) {
        const twin = next.get(longer.branch);
        if (longer.logProbability > hopeless && !(twin && promiseOf(twin) > promiseOf(longer)))
          next.set(longer.branch, longer);
      }
    }
    const all = [...next.values()].sort((a, b) => promiseOf(b) - promiseOf(a));
    const floor = Math.max(this.#bestEnded, ...all.slice(0, 1).map(promiseOf)) - MARGIN;
    const hopeful = all.filter((path) => promiseOf(path) > floor);
    this.paths = [
      ...hopeful.filter(({ inAnswer }) => inAnswer).slice(0, WIDTH.answers),
      ...hopeful.filter(({ inAnswer }) => !inAnswer).slice(0, WIDTH.openings),
    ];
  }

  #end(path: Path, outlook: Outlook): void {
    const ending = [END_TOKEN, ...this.#tree.endings].map((token) => outlook[token] ?? 0).reduce(eitherOf);
    const { text, rarity, logProbability } = path;
    this.#ended.push({
      text,
      letters: lettersOf(text),
      rarity,
      logProbability: logProbability + ending,
      ending,
    });
    this.#bestEnded = Math.max(this.#bestEnded, promiseOf(path) + ending);
  }

  #extensions(path: Path, outlook: Outlook): Path[] {
    const along = ({ next }: Branch, inAnswer: boolean, rarity: number) =>
      [...next.values()].map((branch) => ({
        branch,
        inAnswer,
        parent: path.row,
        token: branch.token,
        row: 0,
        text: path.text + this.#vocabulary[branch.token],
        logProbability: path.logProbability + (outlook[branch.token] ?? 0),
        rarity: rarity + branch.rarity,
      }));
    const onward = along(path.branch, path.inAnswer, path.rarity);
    return path.branch.followedBy === 'answer'
      ? [...onward, ...along(this.#tree.answers, true, path.rarity - EXPECTED)]
      : onward;
  }
}
