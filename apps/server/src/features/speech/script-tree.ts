import type { Script } from '@visitor-sign/core/hearing';
import type { SpeechModel } from './adapters/moonshine.ts';
import { raritiesOf } from './rarities.ts';

/** The start of some texts, in the tokens with which the model would write them. */
export interface Branch {
  token: number;
  /** The token's own, after those before it. */
  rarity: number;
  /** How many texts start so. A part of a name is seldom said alone, and counts for little. */
  texts: number;
  /** What follows the text that ends here, if one does. */
  followedBy?: 'answer' | 'nothing';
  next: Map<number, Branch>;
}

export interface ScriptTree {
  /** Lead-ins and commands. */
  openings: Branch;
  answers: Branch;
  /** The tokens that can follow a whole answer. */
  endings: number[];
  /** The branches along each text, those that most need their rarity first. */
  texts: Branch[][];
}

/** A few seconds' work. The tokens of any more texts get the mean rarity. */
const MAX_MEASURED = 1200;
const MEAN_RARITY = { first: 14, later: 5.5 };
/** Each text takes a row of every step, and a row's output is 128 KB. */
const AT_ONCE = 100;
const PART_WEIGHT = 0.03;
const ENDING = /^([.,?!]| (please|thanks?))$/i;

const newBranch = (token = 0, rarity = 0): Branch => ({ token, rarity, texts: 0, next: new Map() });

function plant(root: Branch, tokens: number[], followedBy: Branch['followedBy'], weight = 1): Branch[] {
  let parent = root;
  const branches = tokens.map((token, at) => {
    const branch =
      parent.next.get(token) ?? newBranch(token, at === 0 ? MEAN_RARITY.first : MEAN_RARITY.later);
    parent.next.set(token, branch);
    branch.texts += weight;
    parent = branch;
    return branch;
  });
  parent.followedBy = followedBy;
  return branches;
}

export function treeOf(
  model: SpeechModel,
  { leadIns = [], commands = [], parts = [], answers }: Script,
): ScriptTree {
  const roots = { openings: newBranch(), answers: newBranch() };
  return {
    ...roots,
    endings: [...model.vocabulary.keys()].filter((token) => ENDING.test(model.vocabulary[token] ?? '')),
    texts: [
      ...leadIns.map((text) => plant(roots.openings, model.tokensOf(text), 'answer')),
      ...commands.map((text) => plant(roots.openings, model.tokensOf(text), 'nothing')),
      ...parts.map((text) => plant(roots.answers, model.tokensOf(text), 'nothing', PART_WEIGHT)),
      ...answers.map((text) => plant(roots.answers, model.tokensOf(text), 'nothing')),
    ],
  };
}

/** Puts the true rarities in place of the mean ones. */
export async function measureTree(model: SpeechModel, tree: ScriptTree): Promise<void> {
  // Texts that start alike share rows.
  const measured = tree.texts.slice(0, MAX_MEASURED).sort(([a], [b]) => (a?.token ?? 0) - (b?.token ?? 0));
  for (let at = 0; at < measured.length; at += AT_ONCE) {
    const texts = measured.slice(at, at + AT_ONCE);
    const tokens = texts.map((branches) => branches.map(({ token }) => token));
    const rarities = (await raritiesOf(model, tokens)).flat();
    for (const [index, branch] of texts.flat().entries()) branch.rarity = rarities[index] ?? branch.rarity;
  }
}
