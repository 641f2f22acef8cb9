import { SPEECH_SAMPLE_RATE } from '../speech/index.ts';

const WINDOW = SPEECH_SAMPLE_RATE * 0.03;
/** A voice's period, from 400 Hz down to 64 Hz. */
const [SHORTEST, LONGEST] = [SPEECH_SAMPLE_RATE / 400, SPEECH_SAMPLE_RATE / 64];
const LEAST_LIKENESS = 0.5;

/** Whether the sound from `start` on repeats itself as a vowel does. */
export function hasPitch(samples: Float32Array, start: number): boolean {
  if (start + WINDOW + LONGEST > samples.length) return false;
  let hasDiffered = false;
  for (let period = 2; period <= LONGEST; period += 2) {
    let [product, energy] = [0, Number.MIN_VALUE];
    for (let at = start; at < start + WINDOW; at++) {
      const now = samples[at] ?? 0;
      const later = samples[at + period] ?? 0;
      product += 2 * now * later;
      energy += now * now + later * later;
    }
    // A rumble is like itself a moment later too, without having changed in between.
    hasDiffered ||= product < 0;
    if (hasDiffered && period >= SHORTEST && product / energy >= LEAST_LIKENESS) return true;
  }
  return false;
}
