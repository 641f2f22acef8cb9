import { MAX_CLIP_SECONDS, SPEECH_SAMPLE_RATE } from '../speech/index.ts';
import { resample } from './resample.ts';

const FRAME_MS = 20;
const frames = (ms: number) => Math.round(ms / FRAME_MS);

/** How long a visitor has to begin. */
export const PATIENCE_MS = 8000;
const PADDING = frames(300);
const LONGEST = frames(MAX_CLIP_SECONDS * 1000);
/** A tap on the glass is shorter than this, and a syllable is longer. */
const SHORTEST_SOUND = frames(80);
/** The room's noise is judged over this much of the latest sound, so a microphone may start with silence. */
const NOISE_WINDOW = frames(1500);
const ABOVE_NOISE = 2.2;
/** Voices this much weaker than the visitor's are other people's. */
const BELOW_PEAK = 0.05;
/** Low, since iOS records without gain control. */
const FAINTEST = 0.002;

/** What the microphone has given since it was opened for one answer. */
export interface Recording {
  rate: number;
  chunks: readonly Float32Array[];
  /** One for each whole frame. */
  levels: readonly number[];
  /** The samples that make no whole frame yet. */
  rest: Float32Array;
}

/** Frames of a recording, never more than the recogniser accepts. */
export interface Span {
  from: number;
  to: number;
}

export type Utterance =
  | { kind: 'waiting' | 'speaking' | 'silence' }
  /** When `pausing`, half of the quiet that ends an answer has passed, and recognition is worth starting. */
  | { kind: 'pausing' | 'ended'; span: Span };

export const newRecording = (rate: number): Recording => ({
  rate,
  chunks: [],
  levels: [],
  rest: new Float32Array(),
});

const frameSize = (rate: number) => Math.floor((rate * FRAME_MS) / 1000);

function joined(chunks: readonly Float32Array[]): Float32Array {
  const all = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    all.set(chunk, at);
    at += chunk.length;
  }
  return all;
}

/** About the mean, which takes out a cheap microphone's offset and the slowest rumble. */
function levelOf(frame: Float32Array): number {
  let sum = 0;
  let squares = 0;
  for (const sample of frame) {
    sum += sample;
    squares += sample * sample;
  }
  return Math.sqrt(Math.max(0, squares / frame.length - (sum / frame.length) ** 2));
}

export function record({ rate, chunks, levels, rest }: Recording, chunk: Float32Array): Recording {
  const size = frameSize(rate);
  const fresh = joined([rest, chunk]);
  const whole = Math.floor(fresh.length / size);
  const added = Array.from({ length: whole }, (_, at) => levelOf(fresh.subarray(at * size, (at + 1) * size)));
  return { rate, chunks: [...chunks, chunk], levels: [...levels, ...added], rest: fresh.slice(whole * size) };
}

function spokenSpan(levels: readonly number[]): Span | null {
  const latest = levels.slice(-NOISE_WINDOW).sort((a, b) => a - b);
  const noise = latest[Math.floor(latest.length / 10)] ?? 0;
  const peak = Math.max(0, ...levels.map((_, at) => Math.min(...levels.slice(at, at + SHORTEST_SOUND))));
  const threshold = Math.max(FAINTEST, noise * ABOVE_NOISE, peak * BELOW_PEAK);
  let [start, end, run] = [-1, -1, 0];
  levels.forEach((level, at) => {
    run = level > threshold ? run + 1 : 0;
    if (run < SHORTEST_SOUND) return;
    if (start < 0) start = at + 1 - run;
    end = at + 1;
  });
  return start < 0 ? null : { from: start, to: end };
}

/** Whether the visitor has spoken, and then been quiet for `pauseMs`. */
export function utteranceOf({ levels }: Recording, pauseMs: number): Utterance {
  const spoken = spokenSpan(levels);
  if (!spoken) return { kind: levels.length < frames(PATIENCE_MS) ? 'waiting' : 'silence' };
  const from = Math.max(0, spoken.from - PADDING);
  const span = { from, to: Math.min(spoken.to + PADDING, from + LONGEST) };
  const quiet = levels.length - spoken.to;
  if (quiet >= frames(pauseMs) || levels.length - from >= LONGEST) return { kind: 'ended', span };
  return quiet >= frames(pauseMs / 2) ? { kind: 'pausing', span } : { kind: 'speaking' };
}

/** Whether nothing was said outside the earlier span. Its edges drift a little as the room's noise is learnt. */
export const covers = (earlier: Span, { from, to }: Span) =>
  from >= earlier.from - SHORTEST_SOUND && to <= earlier.to + SHORTEST_SOUND;

/** At the recogniser's rate. */
export function clipOf({ rate, chunks }: Recording, { from, to }: Span): Float32Array {
  const samples = joined(chunks).subarray(from * frameSize(rate), to * frameSize(rate));
  return resample(samples, rate, SPEECH_SAMPLE_RATE);
}

/** From 0 to 1, for a meter: 60 dB below full scale up to 15. */
export function loudness({ levels }: Recording): number {
  const decibels = 20 * Math.log10(Math.max(1e-6, ...levels.slice(-SHORTEST_SOUND)));
  return Math.min(1, Math.max(0, (decibels + 60) / 45));
}
