import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { encodeClip, speechRequest } from '../speech/index.ts';
import {
  clipOf,
  covers,
  loudness,
  newRecording,
  PATIENCE_MS,
  record,
  resample,
  utteranceOf,
} from './index.ts';

const rates = fc.constantFrom(16_000, 22_050, 44_100, 48_000);
const quick = { seed: 9, numRuns: 30 };
const rms = (samples) => Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);
const tone = (hertz, rate, seconds = 0.1) =>
  new Float32Array(rate * seconds).map((_, at) => 0.5 * Math.sin((2 * Math.PI * hertz * at) / rate));

test('resampling keeps the pitch, phase and level of anything in the band of speech', () => {
  fc.assert(
    fc.property(rates, fc.integer({ min: 80, max: 5000 }), (rate, hertz) => {
      const [got, wanted] = [resample(tone(hertz, rate), rate, 16_000), tone(hertz, 16_000)];
      assert.equal(got.length, wanted.length);
      assert.ok(rms(got.map((sample, at) => sample - wanted[at]).subarray(20, -20)) < 0.01);
    }),
    quick,
  );
});

test('resampling drops what the lower rate cannot carry, by 40 dB', () => {
  fc.assert(
    fc.property(fc.constantFrom(44_100, 48_000), fc.integer({ min: 9000, max: 20_000 }), (rate, hertz) => {
      assert.ok(rms(resample(tone(hertz, rate), rate, 16_000).subarray(20, -20)) < 0.0035);
    }),
    quick,
  );
});

test('a headset at 8 kHz is brought up to the rate of the recogniser', () => {
  const wanted = tone(440, 16_000);
  const error = resample(tone(440, 8000), 8000, 16_000).map((sample, at) => sample - wanted[at]);
  assert.ok(rms(error.subarray(20, -20)) < 0.01);
});

/** Stretches of `[seconds, level of the voice]`, in syllables, over a room's noise. */
function sound(rate, noise, ...stretches) {
  let seed = 1;
  const random = () => {
    seed = (seed * 16_807) % 2_147_483_647;
    return seed / 2 ** 30 - 1;
  };
  return Float32Array.from(
    stretches.flatMap(([seconds, level]) =>
      Array.from({ length: Math.round(seconds * rate) }, (_, at) => {
        const voiced = (at / rate) % 0.25 < 0.2 ? level * Math.sin((2 * Math.PI * 180 * at) / rate) : 0;
        return voiced + (level === null ? 0 : noise * random());
      }),
    ),
  );
}

function listen(samples, rate, { size = 2048, pauseMs = 600 } = {}) {
  let recording = newRecording(rate);
  let pause: any;
  for (let at = 0; at < samples.length; at += size) {
    recording = record(recording, samples.subarray(at, at + size));
    assert.ok(loudness(recording) >= 0 && loudness(recording) <= 1);
    const utterance = utteranceOf(recording, pauseMs);
    const now = { ...utterance, at: (at + size) / rate };
    if (now.kind === 'pausing') pause ??= now;
    if (now.kind === 'ended') return { ...now, pause, clip: clipOf(recording, now.span) };
    if (now.kind === 'silence') return now;
  }
  return { kind: 'open' };
}

test('an answer ends one pause after its last sound and is kept whole, at any rate, level and buffer size', () => {
  const quarters = (min, max) => fc.integer({ min, max }).map((count) => count / 4);
  const level = fc.constantFrom(0.01, 0.1, 0.8);
  const size = fc.integer({ min: 500, max: 1600 });
  fc.assert(
    fc.property(
      rates,
      quarters(2, 6),
      quarters(1, 8),
      level,
      fc.boolean(),
      size,
      (rate, before, spoken, level, noisy, size) => {
        const samples = sound(rate, noisy ? level / 3 : 0, [before, 0], [spoken, level], [1, 0]);
        const { kind, at, clip, span, pause } = listen(samples, rate, { size });
        assert.equal(kind, 'ended');
        assert.ok(Math.abs(at - (before + spoken + 0.6)) < 0.1, `ended at ${at}`);
        assert.ok(Math.abs(clip.length / 16_000 - (spoken + 0.55)) < 0.06);
        assert.ok(Math.abs(at - pause.at - 0.3) <= 0.1 + 1e-9 && covers(pause.span, span));
      },
    ),
    quick,
  );
});

test('a shorter pause does not end an answer, and what came before it is not the whole', () => {
  const samples = sound(16_000, 0.001, [0.5, 0], [1, 0.2], [0.9, 0], [1, 0.2], [2, 0]);
  const { clip, span, pause } = listen(samples, 16_000, { pauseMs: 1200 });
  assert.ok(clip.length > 2.9 * 16_000);
  assert.equal(covers(pause.span, span), false);
});

test('steady noise is no answer, nor is its start after a dead microphone, nor a tap on the glass', () => {
  for (const samples of [
    sound(16_000, 0.05, [9, 0]),
    sound(16_000, 0.05, [0.3, null], [9, 0]),
    sound(16_000, 0.001, [1, 0], [0.03, 0.9], [8, 0]),
  ]) {
    const { kind, at } = listen(samples, 16_000);
    assert.deepEqual([kind, Math.round(at)], ['silence', PATIENCE_MS / 1000]);
  }
});

test('distant talk does not hold an answer open', () => {
  assert.ok(listen(sound(16_000, 0.001, [0.5, 0], [1, 0.5], [5, 0.015]), 16_000).at < 2.3);
});

test('someone who never stops is cut off at a length that the server takes', () => {
  const { clip } = listen(sound(16_000, 0.001, [1, 0], [14, 0.3]), 16_000, { size: 8000 });
  assert.equal(clip.length, 12 * 16_000);
  speechRequest.parse({ field: { kind: 'text' }, audio: encodeClip(clip) });
});
