import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { encodeClip, SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import { synthesise, type Voice } from '../../apps/server/src/testing/voices.ts';

const LEAD_IN_SECONDS = 0.5;
const TAIL_SECONDS = 2;

export const microphoneFlags = (file: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${file}%noloop`,
];

function wav(speech: Float32Array): Buffer {
  const padded = new Float32Array(speech.length + (LEAD_IN_SECONDS + TAIL_SECONDS) * SPEECH_SAMPLE_RATE);
  padded.set(speech, LEAD_IN_SECONDS * SPEECH_SAMPLE_RATE);
  const sound = Buffer.from(encodeClip(padded), 'base64');
  const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const format = longs(16, 0x1_0001, SPEECH_SAMPLE_RATE, SPEECH_SAMPLE_RATE * 2, 0x10_0002);
  const parts = ['RIFF', longs(36 + sound.length), 'WAVEfmt ', format, 'data', longs(sound.length), sound];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

const isClip = (message: { url(): string }) => message.url().endsWith('/device/speech');
const isPreparing = (message: { url(): string }) => message.url().endsWith('/device/speech/prepare');

/**
 * Speaks to a page of a Chromium that has `microphoneFlags(file)`. Chromium reads the file anew each time that
 * the microphone opens, so the page's call is held back until the next answer is in it.
 */
export async function speakTo(page: Page, file: string) {
  let ready = Promise.withResolvers<void>();
  await page.exposeFunction('answerIsReady', () => ready.promise);
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (wanted) => {
      if (wanted?.audio) await Reflect.get(globalThis, 'answerIsReady')();
      return open(wanted);
    };
  });
  const loaded = Promise.withResolvers<void>();
  page.on('response', (response) => isPreparing(response) && loaded.resolve());
  page.on('request', (request) => {
    if (isClip(request)) ready = Promise.withResolvers();
  });

  /** Ends when the page has sent what it heard. */
  return async function say(words: string, voice: Voice = 'slt'): Promise<void> {
    await writeFile(file, wav(await synthesise(words, voice)));
    // On a busy machine, loading the model takes longer than the page waits for an answer.
    await loaded.promise;
    const sent = page.waitForRequest(isClip, { timeout: 60_000 });
    ready.resolve();
    await sent;
  };
}
