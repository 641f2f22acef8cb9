import type { Expectation, Readings } from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import type { Row, SpeechModel } from './adapters/moonshine.ts';
import { Beam } from './beam.ts';
import { vocabularyOf } from './vocabulary.ts';

/** An allowed reading this far below the best free one is given up. */
const HOPELESS = 28;
/** The model can repeat itself for ever. */
const MAX_TOKENS_A_SECOND = 9;
/** A rare name takes a few more tokens than the everyday words that it is mistaken for. */
const STEPS_AFTER_FREE = 5;

/** Gives each path its row in one batch, which costs far less than a step for each. */
function batchOf(beams: Beam[]): Row[] {
  const rows: Row[] = [];
  for (const path of beams.flatMap((beam) => beam.paths)) {
    const shared = rows.findIndex(({ parent, token }) => parent === path.parent && token === path.token);
    path.row = shared < 0 ? rows.push(path) - 1 : shared;
  }
  return rows;
}

/** Reads a clip twice over: freely, and held to what is expected. The gap tells how well an answer fits. */
export function createTranscriber(model: SpeechModel) {
  const [plain, dotted] = [vocabularyOf(model.vocabulary, false), vocabularyOf(model.vocabulary, true)];

  return async (speech: Float32Array, { grammar, dots, search }: Expectation): Promise<Readings> => {
    const vocabulary = dots ? dotted : plain;
    const free = new Beam(search.free, vocabulary);
    const allowed = new Beam({ ...search.allowed, grammar }, vocabulary);
    const decode = await model.listen(speech);

    for (let left = 3 + (speech.length / SPEECH_SAMPLE_RATE) * MAX_TOKENS_A_SECOND; left > 0; left--) {
      const rows = batchOf([free, allowed]);
      if (rows.length === 0) break;
      const outlooks = await decode(rows);
      free.advance(outlooks);
      if (free.paths.length === 0) left = Math.min(left, STEPS_AFTER_FREE);
      const bestFree = Math.max(...[...free.paths, ...free.readings].map((path) => path.logProbability));
      allowed.advance(outlooks, bestFree - HOPELESS);
    }
    return { free: free.readings, allowed: allowed.readings };
  };
}
