import { SPEECH_LANGUAGE } from '@visitor-sign/core/speech';
import { chime } from './chime';
import { CUE, type Words } from './sound-types';

/** A browser that will not speak may never say so. */
const START_MS = 2000;
const VOICES_MS = 300;

const synthesis: SpeechSynthesis | undefined = globalThis.speechSynthesis;
let player: HTMLAudioElement | undefined;
/** Chromium lists no voices until a moment after it is first asked. */
const voicesListed = new Promise((resolve) =>
  setTimeout(resolve, synthesis?.getVoices().length ? 0 : VOICES_MS),
);

/** The others send the text to their maker. With none, the captions stand alone. */
function localVoice(): SpeechSynthesisVoice | undefined {
  const local = synthesis
    ?.getVoices()
    .filter(({ localService, lang }) => localService && lang.startsWith(SPEECH_LANGUAGE));
  return (
    local?.find((voice) => voice.default) ??
    local?.find(({ lang }) => lang === navigator.language) ??
    local?.[0]
  );
}

export async function say({ text }: Words, signal: AbortSignal): Promise<void> {
  await voicesListed;
  const voice = localVoice();
  if (!synthesis || !voice || signal.aborted) return;
  synthesis.cancel();
  await new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(unstarted);
      resolve();
    };
    const stop = () => {
      synthesis.cancel();
      end();
    };
    const unstarted = setTimeout(stop, START_MS);
    const utterance = new SpeechSynthesisUtterance(text);
    Object.assign(utterance, { voice, lang: voice.lang, onend: end, onerror: end });
    utterance.onstart = () => clearTimeout(unstarted);
    signal.addEventListener('abort', stop);
    synthesis.speak(utterance);
  });
}

export async function playCue(): Promise<void> {
  player ??= new Audio(URL.createObjectURL(new Blob([chime(CUE)], { type: 'audio/wav' })));
  player.currentTime = 0;
  await player.play();
}
