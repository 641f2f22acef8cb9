import { loudness, newRecording, type Recording, record, utteranceOf } from '@visitor-sign/core/voice';
import { CUE, type OpenMicrophone, type Words } from '@/platform/sound-types';
import { playCue, say } from '@/platform/speaker';

/** An open microphone gives samples even in a silent room. */
const DEAD_AFTER_MS = 5000;
const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs `work` with a signal that aborts when it ends, or when `outer` does. */
function within<T>(
  outer: AbortSignal | undefined,
  work: (end: (value?: T) => void, signal: AbortSignal) => void,
) {
  return new Promise<T | undefined>((resolve) => {
    const inner = new AbortController();
    const end = (value?: T) => {
      resolve(value);
      inner.abort();
    };
    if (outer?.aborted) return end();
    outer?.addEventListener('abort', () => end());
    work(end, inner.signal);
  });
}

/** Never fails and never hangs, since the captions say it all anyway. */
export function speakUp(words: Words, signal?: AbortSignal): Promise<void> {
  return within<undefined>(signal, (end, speaking) => {
    const limit = setTimeout(end, 4000 + 150 * words.text.length);
    speaking.addEventListener('abort', () => clearTimeout(limit));
    say(words, speaking).then(
      () => end(),
      () => end(),
    );
  });
}

/** Waits until it has rung out, or the microphone would take it for an answer. */
export async function cue(): Promise<void> {
  playCue().catch(() => {});
  await wait(CUE.seconds * 1000);
}

type Caught = Float32Array | 'silence' | 'denied' | 'noMicrophone';

/** Keeps the microphone open for one answer. Gives nothing if `signal` aborts first. */
export function catchAnswer(
  open: OpenMicrophone,
  pauseMs: number,
  onLevel: (level: number) => void,
  signal: AbortSignal,
) {
  return within<Caught>(signal, (end, listening) => {
    let recording: Recording | undefined;
    let dead: ReturnType<typeof setTimeout> | undefined;
    const watch = () => {
      clearTimeout(dead);
      if (!listening.aborted) dead = setTimeout(() => end('noMicrophone'), DEAD_AFTER_MS);
    };
    listening.addEventListener('abort', watch);
    const onSound = (samples: Float32Array, rate: number) => {
      watch();
      recording = record(recording?.rate === rate ? recording : newRecording(rate), samples);
      onLevel(loudness(recording));
      const utterance = utteranceOf(recording, pauseMs);
      if (utterance.kind === 'ended') end(utterance.clip);
      if (utterance.kind === 'silence') end('silence');
    };
    open(onSound, listening).then(
      (state) => (state === 'denied' ? end(state) : watch()),
      () => end('noMicrophone'),
    );
  });
}
