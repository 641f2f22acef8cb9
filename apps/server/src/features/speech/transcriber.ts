import type { Expectation, Readings } from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import type { Row, SpeechModel } from './adapters/moonshine.ts';
import { Beam, type Outlook } from './beam.ts';
import { vocabularyOf } from './vocabulary.ts';

/** A token this far below the likeliest adds nothing to the sum of their probabilities. */
const NEGLIGIBLE = -11;
/** An allowed reading this far below the best free one is given up. */
const HOPELESS = 24;
/** The model can repeat itself for ever. */
const MAX_TOKENS_A_SECOND = 9;
/** A rare name takes a few more tokens than the everyday words that it is mistaken for. */
const STEPS_AFTER_FREE = 5;

function outlookOf(logits: Float32Array): Outlook {
  let top = -Infinity;
  for (let token = 0; token < logits.length; token++) top = Math.max(top, logits[token] ?? top);
  let total = 0;
  for (let token = 0; token < logits.length; token++) {
    const below = (logits[token] ?? top) - top;
    if (below > NEGLIGIBLE) total += Math.exp(below);
  }
  return { logits, scale: top + Math.log(total) };
}

/** Gives each path its row in one batch, which costs little more than one path alone. */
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
      const outlooks = (await decode(rows)).map(outlookOf);
      free.advance(outlooks);
      if (free.paths.length === 0) left = Math.min(left, STEPS_AFTER_FREE);
      const bestFree = Math.max(...[...free.paths, ...free.readings].map((path) => path.logProbability));
      allowed.advance(outlooks, bestFree - HOPELESS);
    }
    return { free: free.readings, allowed: allowed.readings };
  };
}
