import { asSentence, type Reading } from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import type { SpeechModel } from './adapters/moonshine.ts';
import { batchOf, FIRST_STEP } from './search.ts';

const CONTENDERS = 10;
const PER_LETTER = 0.4;
const HISS = new Float32Array(SPEECH_SAMPLE_RATE / 2).map((_, at) => 0.08 * Math.sin(at * at));

/**
 * What each token of each text costs the model while it hears only a hiss, as a negative log-probability. This is
 * its bias towards everyday words, which the answers to a question do not share.
 */
export async function raritiesOf(model: SpeechModel, texts: number[][]): Promise<number[][]> {
  const decode = await model.listen(HISS);
  const all = texts.map((tokens) => ({ ...FIRST_STEP, tokens, rarities: [] as number[] }));
  for (let at = 0, paths = all; paths.length > 0; at++) {
    const outlooks = await decode(batchOf(paths));
    for (const path of paths) {
      path.parent = path.row;
      path.token = path.tokens[at] ?? 0;
      path.rarities.push(-(outlooks[path.row]?.[path.token] ?? 0));
    }
    paths = paths.filter(({ tokens }) => tokens.length > at + 1);
  }
  return all.map(({ rarities }) => rarities);
}

/** The readings that are in the running, each with its rarity. */
export async function contendersOf(model: SpeechModel, readings: Reading[]): Promise<Reading[]> {
  const promiseOf = ({ logProbability, letters }: Reading) => logProbability + PER_LETTER * letters.length;
  const contenders = readings
    .toSorted((a, b) => promiseOf(b) - promiseOf(a))
    .filter(({ letters }, at, all) => all.findIndex((other) => other.letters === letters) === at)
    .slice(0, CONTENDERS);
  // An odd capital or a full stop would make a reading seem rarer than its words are.
  const rarities = await raritiesOf(
    model,
    contenders.map(({ text }) => model.tokensOf(asSentence(text))),
  );
  return contenders.map((reading, at) => ({ ...reading, rarity: rarities[at]?.reduce((a, b) => a + b) }));
}
