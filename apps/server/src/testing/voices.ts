import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';

/** An American woman, an American man and a Scottish man from flite, and espeak-ng's American formant voice. */
export const VOICES = ['slt', 'rms', 'awb', 'espeak'] as const;
export type Voice = (typeof VOICES)[number];

const WAV_HEADER_BYTES = 44;
const SINC_REACH = 16;

/** A windowed sinc, so that espeak-ng's highest frequencies do not fold back as noise. */
function downsample(samples: Float32Array, rate: number): Float32Array {
  const step = rate / SPEECH_SAMPLE_RATE;
  return new Float32Array(Math.floor(samples.length / step)).map((_, index) => {
    const centre = index * step;
    let sum = 0;
    for (let at = Math.ceil(centre - SINC_REACH); at <= centre + SINC_REACH; at++) {
      const angle = (Math.PI * (at - centre)) / step;
      const window = 0.5 + 0.5 * Math.cos((Math.PI * (at - centre)) / SINC_REACH);
      sum += (samples[at] ?? 0) * window * (angle === 0 ? 1 : Math.sin(angle) / angle);
    }
    return sum / step;
  });
}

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
    const rate = wav.readUInt32LE(24);
    return rate === SPEECH_SAMPLE_RATE ? samples : downsample(samples, rate);
  } finally {
    await rm(folder, { recursive: true });
  }
}
