import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeClip, MAX_CLIP_SECONDS, SPEECH_SAMPLE_RATE, speechResult } from '@visitor-sign/core/speech';
import * as fc from 'fast-check';
import { testSite } from '../../testing/site.ts';
import { recogniserOf } from './speech.service.ts';

const HISS = fc.sample(fc.boolean(), { seed: 9, numRuns: 10_007 });
const clip = (seconds, sampleAt) =>
  encodeClip(new Float32Array(seconds * SPEECH_SAMPLE_RATE).map((_, at) => sampleAt(at)));
const noise = (at) => (HISS[at % HISS.length] ? 1 : -1);
const inBursts = (at, phase) => (at % 4000 > 700 && at % 4000 < 3000 ? 2 * (phase % 1) - 1 : 0);
/** Its pitch and its level rise and fall as those of speech do, so it reaches the model. */
const buzzes = (at) => inBursts(at, at / 100 + 8 * Math.sin(at / 3000));

const WITHOUT_SPEECH = {
  empty: '',
  'padding alone': '==',
  'half a sample': 'AA==',
  'a sample and a half': 'f/9/',
  'cut-off base64': 'f/9/f',
  'the longest silence': clip(MAX_CLIP_SECONDS, () => 0),
  'full-scale noise': clip(2, noise),
  'a clap': clip(1, (at) => (at > 4000 && at < 6000 ? noise(at) : 0)),
  'bursts of noise': clip(3, (at) => (at % 4000 < 2000 ? noise(at) : 0)),
  'a buzzer': clip(2, (at) => inBursts(at, at / 100)),
  'stuck at full scale': clip(2, () => -1),
};
const SHORTEST = clip(0.15, buzzes);

const ODD_FIELDS = [
  { kind: 'options', options: [' ', '?!', '王伟', '🙂', '\0', '(', '__proto__'] },
  { kind: 'options', options: ['Same', 'Same', 'same.', '007', '9'.repeat(200)] },
  { kind: 'options', options: Array.from({ length: 500 }, (_, at) => `${at} ${'word '.repeat(39)}`) },
  { kind: 'email', name: '', company: '' },
  { kind: 'email', name: '王 伟', company: 'Ltd' },
  { kind: 'email', name: 'a '.repeat(100), company: '@.+&_'.repeat(40) },
  { kind: 'host' },
  { kind: 'phone' },
  { kind: 'text', of: 'company' },
];

test('odd clips and odd questions get an answer, and the recogniser lives on', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  async function hear(field, audio) {
    const result = speechResult.parse(await kiosk.post('/device/speech', { field, audio }));
    assert.equal(recogniserOf(site.server.ctx).isLoaded, true);
    return result;
  }

  for (const [name, audio] of Object.entries(WITHOUT_SPEECH))
    assert.deepEqual(await hear({ kind: 'text' }, audio), { kind: 'nothing' }, name);
  for (const audio of [SHORTEST, `${SHORTEST.slice(0, -4)}AAA=`, clip(MAX_CLIP_SECONDS, buzzes)])
    await hear({ kind: 'yesNo' }, audio);
  for (const field of ODD_FIELDS) {
    const { value, values = value === undefined ? [] : [value] } = await hear(field, SHORTEST);
    if (field.options) assert.ok(values.every((option) => field.options.includes(option)));
  }
  for (const field of [{ kind: 'options', options: [] }, { kind: 'email' }, null])
    assert.match((await kiosk.refused(400, 'POST', '/device/speech', { field, audio: '' })).message, /field/);
});
