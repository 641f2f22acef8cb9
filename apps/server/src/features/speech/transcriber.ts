import type { Expectation, HostExpectation, Listening, Readings } from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import type { SpeechModel } from './adapters/moonshine.ts';
import { Beam } from './beam.ts';
import { contendersOf } from './rarities.ts';
import { ScriptSearch } from './script-search.ts';
import { measureTree, treeOf } from './script-tree.ts';
import { batchOf, type Search } from './search.ts';
import { vocabularyOf } from './vocabulary.ts';

/** An allowed reading this far below the best free one is given up. */
const HOPELESS = 28;
/** The model can repeat itself for ever. */
const MAX_TOKENS_A_SECOND = 9;
/** A rare name takes a few more tokens than the everyday words that it is mistaken for. */
const STEPS_AFTER_FREE = 5;

/** Reads clips at one question. */
export interface Reader extends Pick<Listening, 'judge'> {
  read(speech: Float32Array): Promise<Readings>;
}

/** Reads a clip twice over: freely, and held to what is expected. The gap tells how well an answer fits. */
export function createTranscriber(model: SpeechModel) {
  const [plain, dotted] = [vocabularyOf(model.vocabulary, false), vocabularyOf(model.vocabulary, true)];

  async function read(speech: Float32Array, free: Beam, allowed: Search[]): Promise<Readings> {
    const decode = await model.listen(speech);
    for (let left = 3 + (speech.length / SPEECH_SAMPLE_RATE) * MAX_TOKENS_A_SECOND; left > 0; left--) {
      const rows = batchOf([free, ...allowed].flatMap((search: Search) => search.paths));
      if (rows.length === 0) break;
      const outlooks = await decode(rows);
      free.advance(outlooks);
      if (free.paths.length === 0) left = Math.min(left, STEPS_AFTER_FREE);
      const bestFree = Math.max(...[...free.paths, ...free.readings].map((path) => path.logProbability));
      for (const search of allowed) search.advance(outlooks, bestFree - HOPELESS);
    }
    return { free: free.readings, allowed: allowed.flatMap((search) => search.readings) };
  }

  return {
    forAnswer({ judge, dots, free, allowed, script }: Expectation): Reader {
      const vocabulary = dots ? dotted : plain;
      return {
        judge,
        async read(speech) {
          const [freely, inAnyTokens] = [new Beam(free, vocabulary), new Beam(allowed, vocabulary)];
          if (!script) return read(speech, freely, [inAnyTokens]);
          const asWritten = new ScriptSearch(treeOf(model, script), model.vocabulary);
          const readings = await read(speech, freely, [inAnyTokens, asWritten]);
          return { ...readings, allowed: await contendersOf(model, readings.allowed) };
        },
      };
    },
    async forHost({ judge, free, script }: HostExpectation): Promise<Reader> {
      const tree = treeOf(model, script);
      await measureTree(model, tree);
      return {
        judge,
        read: (speech) => read(speech, new Beam(free, plain), [new ScriptSearch(tree, model.vocabulary)]),
      };
    },
  };
}
