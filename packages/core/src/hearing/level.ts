import { SPEECH_SAMPLE_RATE } from '../speech/index.ts';

const FRAME = SPEECH_SAMPLE_RATE / 50;
const PADDING = SPEECH_SAMPLE_RATE * 0.25;
const QUIETEST_SPEECH = 0.001;
/** Speech rises and falls. A fan or a hum does not. */
const LEAST_CONTRAST = 2;
const LEAST_LOUD_FRAMES = 4;
const PEAK = 0.6;

/** Each frame's level between about 250 and 1,200 Hz, where speech stands highest above rumble and hiss. */
function levelsOf(samples: Float32Array): number[] {
  let [voice, rumble] = [0, 0];
  return Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) => {
    let energy = 0;
    for (const sample of samples.subarray(frame * FRAME, (frame + 1) * FRAME)) {
      voice += 0.38 * (sample - voice);
      rumble += 0.09 * (voice - rumble);
      energy += (voice - rumble) ** 2;
    }
    return Math.sqrt(energy / FRAME);
  });
}

/** The part of a clip that holds speech, at a set level. Null if none does: the model finds words in silence. */
export function speechIn(samples: Float32Array): Float32Array | null {
  const levels = levelsOf(samples);
  const sorted = levels.toSorted((a, b) => a - b);
  const floor = sorted[Math.floor(sorted.length / 10)] ?? 0;
  const loud = sorted.at(-LEAST_LOUD_FRAMES) ?? 0;
  if (loud < Math.max(QUIETEST_SPEECH, floor * LEAST_CONTRAST)) return null;

  const isSound = (level: number) => level >= Math.max(floor * 1.4, loud / 100);
  const start = levels.findIndex(isSound) * FRAME - PADDING;
  const end = (levels.findLastIndex(isSound) + 1) * FRAME + PADDING;
  const speech = new Float32Array(end - start).map((_, at) => samples[start + at] ?? 0);
  const peak = speech.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return speech.map((sample) => (sample * PEAK) / peak);
}
