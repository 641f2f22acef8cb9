import {
  clipOf,
  covers,
  loudness,
  newRecording,
  type Recording,
  record,
  type Span,
  utteranceOf,
} from '@visitor-sign/core/voice';
import { CUE, type OpenMicrophone, type Words } from '@/platform/sound-types';
import { playCue, say } from '@/platform/speaker';

/** An open microphone gives samples even in a silent room. */
const DEAD_AFTER_MS = 5000;
/** Someone who pauses often must not use up the kiosk's requests, or the server's time. */
const MAX_EARLY_CLIPS = 2;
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

type Sent<T> = { span: Span; reply: Promise<T> };

interface Listener<T> {
  pauseMs: number;
  onLevel(level: number): void;
  send(clip: Float32Array): Promise<T>;
}

/**
 * Keeps the microphone open for one answer, and gives nothing if `signal` aborts first. The clip is sent while
 * the pause that ends it is still running, and again if more is said.
 */
export function catchAnswer<T>(
  open: OpenMicrophone,
  { pauseMs, onLevel, send }: Listener<T>,
  signal: AbortSignal,
) {
  return within<Sent<T> | 'silence' | 'denied' | 'noMicrophone'>(signal, (end, listening) => {
    let recording: Recording | undefined;
    let dead: ReturnType<typeof setTimeout> | undefined;
    const watch = () => {
      clearTimeout(dead);
      if (!listening.aborted) dead = setTimeout(() => end('noMicrophone'), DEAD_AFTER_MS);
    };
    listening.addEventListener('abort', watch);
    const sent: Sent<T>[] = [];
    const sendOnce = (recorded: Recording, span: Span) => {
      const last = sent.at(-1);
      if (!last || !covers(last.span, span)) sent.push({ span, reply: send(clipOf(recorded, span)) });
      return sent.at(-1);
    };
    const onSound = (samples: Float32Array, rate: number) => {
      watch();
      recording = record(recording?.rate === rate ? recording : newRecording(rate), samples);
      onLevel(loudness(recording));
      const utterance = utteranceOf(recording, pauseMs);
      if (utterance.kind === 'silence') end('silence');
      if (utterance.kind === 'ended') end(sendOnce(recording, utterance.span));
      if (utterance.kind === 'pausing' && sent.length < MAX_EARLY_CLIPS) sendOnce(recording, utterance.span);
    };
    open(onSound, listening).then(
      (state) => (state === 'denied' ? end(state) : watch()),
      () => end('noMicrophone'),
    );
  });
}
