import { SPEECH_SAMPLE_RATE } from '../speech/index.ts';

const WINDOW = SPEECH_SAMPLE_RATE * 0.03;
/** A voice's period, from 400 Hz down to 64 Hz. */
const [SHORTEST, LONGEST] = [SPEECH_SAMPLE_RATE / 400, SPEECH_SAMPLE_RATE / 64];
/** That of the mains, which many buzzers follow. */
const LONGEST_BUZZ = SPEECH_SAMPLE_RATE / 50;
const LIKENESS = { vowel: 0.5, machine: 0.92 };

/** From -1 to 1, which is for the very same waves from both places on. */
function likeness(samples: Float32Array, first: number, second: number, length: number): number {
  let [product, energy] = [0, Number.MIN_VALUE];
  for (let at = 0; at < length; at++) {
    const a = samples[first + at] ?? 0;
    const b = samples[second + at] ?? 0;
    product += 2 * a * b;
    energy += a * a + b * b;
  }
  return product / energy;
}

/** Whether the sound from `start` on repeats itself as a vowel does. */
export function hasPitch(samples: Float32Array, start: number): boolean {
  let hasDiffered = false;
  for (let period = 2; period <= LONGEST; period += 2) {
    const alike = likeness(samples, start, start + period, WINDOW);
    // A rumble is like itself a moment later too, without having changed in between.
    hasDiffered ||= alike < 0;
    if (hasDiffered && period >= SHORTEST && alike >= LIKENESS.vowel) return true;
  }
  return false;
}

/** Whether the waves at two places are the same. A voice never holds its pitch and its vowel so still. */
export function isUnchanged(samples: Float32Array, first: number, second: number, length: number): boolean {
  for (let shift = -LONGEST_BUZZ / 2; shift < LONGEST_BUZZ / 2; shift++)
    if (likeness(samples, first, second + shift, length) >= LIKENESS.machine) return true;
  return false;
}
