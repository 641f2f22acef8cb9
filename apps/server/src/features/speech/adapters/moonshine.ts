import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import tokenizer from 'llama-tokenizer-js';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { modelFiles } from '../model-files.ts';
import { withIntegerOutput } from './output-layer.ts';

/** A token that follows one of the rows of the step before. */
export interface Row {
  parent: number;
  token: number;
}

/** The log-probability of each token that could come next in a row. */
export type Outlook = Float32Array;

/** Writes a clip down in several ways at once, a token at each call. */
export type Decoder = (rows: Row[]) => Promise<Outlook[]>;

export interface SpeechModel {
  /** Each token's text. It is empty for one that stands for no text of its own. */
  vocabulary: string[];
  tokensOf(text: string): number[];
  listen(samples: Float32Array): Promise<Decoder>;
}

export const START_TOKEN = 1;
export const END_TOKEN = 2;
const EMPTY_CACHE = [0, 8, 1, 36];

const presentOf = (cache: string) => cache.replace('past_key_values', 'present');

function floatsOf(tensor: Tensor | undefined): Float32Array {
  if (!(tensor?.data instanceof Float32Array)) throw new Error('The speech model is not Moonshine tiny');
  return tensor.data;
}

/** What a layer remembers of each row's parent. */
function inherited(cache: Tensor, rows: Row[]): Tensor {
  const [count = 1, ...shape] = cache.dims;
  const size = cache.size / count;
  const [parents, data] = [floatsOf(cache), new Float32Array(size * rows.length)];
  rows.forEach(({ parent }, row) => {
    data.set(parents.subarray(parent * size, (parent + 1) * size), row * size);
  });
  return new Tensor(data, [rows.length, ...shape]);
}

/** Moonshine tiny on WebAssembly. The native runtime is a little quicker, but reports usage to its makers. */
export async function loadMoonshine(folder: string): Promise<SpeechModel> {
  // The matrices are too small for a third core to pay.
  env.wasm.numThreads = Math.min(2, availableParallelism());
  const files = modelFiles(folder);
  const decoder = await InferenceSession.create(withIntegerOutput(await readFile(files.decoder)));
  const encoder = await InferenceSession.create(await readFile(files.encoder));
  const caches = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));

  return {
    vocabulary: tokenizer.vocabById.map((piece) => (/^<.+>$/.test(piece) ? '' : piece.replaceAll('▁', ' '))),
    tokensOf: (text) => tokenizer.encode(text, false),
    async listen(samples) {
      const encoded = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
      const sound = new Tensor(floatsOf(encoded.last_hidden_state), encoded.last_hidden_state?.dims);
      const past = new Map<string, Tensor>();

      return async (rows) => {
        const started = past.size > 0;
        const feeds: Record<string, Tensor> = {
          input_ids: new Tensor(
            BigInt64Array.from(rows, ({ token }) => BigInt(token)),
            [rows.length, 1],
          ),
          encoder_hidden_states: sound,
          use_cache_branch: new Tensor('bool', [started]),
        };
        // What the layers make of the sound is worked out at the first step, and shared by all rows.
        const isOfSound = (name: string) => name.includes('encoder');
        for (const name of caches) {
          const cache = past.get(name) ?? new Tensor(new Float32Array(), EMPTY_CACHE);
          feeds[name] = started && !isOfSound(name) ? inherited(cache, rows) : cache;
        }
        const changing = caches.filter((name) => !(started && isOfSound(name)));
        const outputs = await decoder.run(feeds, ['logits', ...changing.map(presentOf)]);
        for (const name of changing) {
          const present = outputs[presentOf(name)];
          if (present) past.set(name, present);
        }
        const logits = floatsOf(outputs.logits);
        const size = logits.length / rows.length;
        return rows.map((_, row) => logits.subarray(row * size, (row + 1) * size));
      };
    },
  };
}
