import { SPEECH_SAMPLE_RATE } from '../speech/index.ts';
import { denoise } from './denoise.ts';
import { hasPitch, isUnchanged } from './pitch.ts';

const FRAME = SPEECH_SAMPLE_RATE / 50;
const PADDING = SPEECH_SAMPLE_RATE * 0.25;
const QUIETEST_SPEECH = 0.001;
/** Speech rises and falls. A fan or a hum does not. */
const LEAST_CONTRAST = 2;
const LEAST_LOUD_FRAMES = 4;
/** 30 dB. */
const QUIET_ROOM_CONTRAST = 32;
const LEAST_VOICED_FRAMES = 2;
const LEAST_BUZZ_FRAMES = 7;
/** How far into a sound it is compared with its middle. */
const BUZZ_PLACES = [0.1, 0.9, 0.3, 0.7];
const PEAK = 0.9;
/** Lifts the consonants over the vowels. The model hears names better so. */
const EMPHASIS = 0.7;

/** Each frame's level between about 250 and 1,200 Hz, where speech stands highest above rumble and hiss. */
function levelsOf(samples: Float32Array): number[] {
  let [voice, rumble] = [0, 0];
  return Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) => {
    let energy = 0;
    for (let at = frame * FRAME; at < (frame + 1) * FRAME; at++) {
      voice += 0.38 * ((samples[at] ?? 0) - voice);
      rumble += 0.09 * (voice - rumble);
      energy += (voice - rumble) ** 2;
    }
    return Math.sqrt(energy / FRAME);
  });
}

function rangeOf(levels: number[]) {
  const sorted = [...levels].sort((a, b) => a - b);
  return { floor: sorted[Math.floor(sorted.length / 10)] ?? 0, loud: sorted.at(-LEAST_LOUD_FRAMES) ?? 0 };
}

function trimmed(samples: Float32Array): Float32Array {
  const levels = levelsOf(samples);
  const { floor, loud } = rangeOf(levels);
  const isSound = (level: number) => level >= Math.min(loud, Math.max(floor * 4, loud / 60));
  const start = levels.findIndex(isSound) * FRAME - PADDING;
  const end = (levels.map(isSound).lastIndexOf(true) + 1) * FRAME + PADDING;
  return new Float32Array(end - start).map((_, at) => samples[start + at] ?? 0);
}

/** A clap, a rustle or a buzzer rises and falls too, and the model takes it for a yes. */
function isVoice(samples: Float32Array): boolean {
  const levels = levelsOf(samples);
  const { loud } = rangeOf(levels);
  const isAbove = (least: number, frame: number) => (levels[frame] ?? 0) >= least;
  const frames = [...levels.keys()];
  let voiced = 0;
  const hasVowel = frames.some(
    (frame) =>
      isAbove(loud / 2, frame) && hasPitch(samples, frame * FRAME) && ++voiced >= LEAST_VOICED_FRAMES,
  );
  // Clear of where the sound starts and stops, and of its echo.
  const within = frames.filter((frame) => [-1, 0, 1, 2, 3].every((next) => isAbove(loud / 3, frame + next)));
  const placeAt = (share: number) => (within[Math.floor(share * within.length)] ?? 0) * FRAME;
  const isBuzz =
    within.length >= LEAST_BUZZ_FRAMES &&
    BUZZ_PLACES.every((share) => isUnchanged(samples, placeAt(0.5), placeAt(share), 3 * FRAME));
  return hasVowel && !isBuzz;
}

export function isRoomQuiet(samples: Float32Array): boolean {
  const { floor, loud } = rangeOf(levelsOf(samples));
  return loud > floor * QUIET_ROOM_CONTRAST;
}

/** The speech in a clip, made ready for the model. Null if there is none: the model finds words in silence. */
export function speechIn(samples: Float32Array): Float32Array | null {
  const { floor, loud } = rangeOf(levelsOf(samples));
  if (loud < Math.max(QUIETEST_SPEECH, floor * LEAST_CONTRAST)) return null;
  const sound = trimmed(denoise(samples));
  if (!isVoice(sound)) return null;
  const speech = sound.map((sample, at, all) => sample - EMPHASIS * (all[at - 1] ?? 0));
  const peak = speech.reduce((most, sample) => Math.max(most, Math.abs(sample)), QUIETEST_SPEECH);
  return speech.map((sample) => (sample * PEAK) / peak);
}
