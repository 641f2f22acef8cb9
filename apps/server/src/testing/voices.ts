import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import { resample } from '@visitor-sign/core/voice';

/** An American woman, an American man and a Scottish man from flite, and espeak-ng's American formant voice. */
export const VOICES = ['slt', 'rms', 'awb', 'espeak'] as const;
export type Voice = (typeof VOICES)[number];

const WAV_HEADER_BYTES = 44;

/** The text as a synthetic voice says it, at the recogniser's sample rate. A pace above 1 is quicker. */
export async function synthesise(text: string, voice: Voice = 'slt', pace = 1): Promise<Float32Array> {
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-voice-'));
  const file = join(folder, 'speech.wav');
  const run = promisify(execFile);
  try {
    if (voice === 'espeak')
      await run('espeak-ng', ['-v', 'en-us', '-s', `${Math.round(160 * pace)}`, '-w', file, text]);
    else
      await run('flite', ['-voice', voice, '--setf', `duration_stretch=${1 / pace}`, '-t', text, '-o', file]);
    const wav = await readFile(file);
    const samples = new Float32Array((wav.length - WAV_HEADER_BYTES) >> 1).map(
      (_, index) => wav.readInt16LE(WAV_HEADER_BYTES + index * 2) / 32_768,
    );
    return resample(samples, wav.readUInt32LE(24), SPEECH_SAMPLE_RATE);
  } finally {
    await rm(folder, { recursive: true });
  }
}
