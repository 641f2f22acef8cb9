import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { encodeClip, MAX_CLIP_SECONDS, SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import { clientOf, eventually } from '../../testing/server.ts';
import { addSite, testSite } from '../../testing/site.ts';
import { tracesIn } from '../../testing/traces.ts';
import { synthesise } from '../../testing/voices.ts';
import { modelFiles } from './model-files.ts';
import { MAX_QUEUED, Recogniser } from './recogniser.ts';
import { CLIPS_PER_KIOSK, recogniserOf } from './speech.service.ts';

const skip = !process.env.CI && spawnSync('flite', ['-lv']).error && 'flite is not installed';
const silence = (seconds) => encodeClip(new Float32Array(seconds * SPEECH_SAMPLE_RATE));
const YES_NO = { field: { kind: 'yesNo' }, audio: silence(1) };

async function siteWithModelFiles(t, content?: string) {
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-model-'));
  t.after(() => rm(folder, { recursive: true }));
  if (content) for (const file of Object.values(modelFiles(folder))) await writeFile(file, content);
  const site = await testSite(t, { env: { VISITOR_SIGN_SPEECH_MODEL: folder } });
  return { ...site, kiosk: await site.pairKiosk() };
}

test('with the real model', { skip }, async (t) => {
  const logged = [];
  t.mock.method(process.stderr, 'write', (text) => logged.push(String(text)) > 0);
  const site = await testSite(t, { env: { VISITOR_SIGN_LOG: 'debug' } });
  const { api, server } = site;
  const kiosk = await site.pairKiosk();
  const clips = [];
  async function say(text, field) {
    const audio = encodeClip(await synthesise(text, 'rms'));
    clips.push(audio);
    return kiosk.post('/device/speech', { field, audio });
  }
  const hire = (name, more = {}) =>
    api.post('users', { name, email: `${name.replace(' ', '.')}@example.com`, ...more });
  const proposal = (value) => ({ kind: 'proposal', value });

  await t.test('kiosks are told of it, and it is not loaded until one asks', async () => {
    assert.equal(
      (await kiosk.get('/device/config')).speech,
      true,
      'The model is missing: `npm test` fetches it',
    );
    assert.equal(recogniserOf(server.ctx).isLoaded, false);
    await kiosk.post('/device/speech/prepare');
    assert.equal(recogniserOf(server.ctx).isLoaded, true);
  });

  await t.test(
    'a host is heard from being added until being archived, and namesakes are both shown',
    async () => {
      const ask = () => say("I'm here to see Marcus Whitfield", { kind: 'host' });
      const marcus = await hire('Marcus Whitfield');
      assert.deepEqual(await ask(), proposal(marcus.id));
      await api.delete(`users/${marcus.id}`);
      assert.deepEqual(await ask(), { kind: 'nothing' });

      const { id } = await hire("Deborah O'Brien");
      for (const part of ['Deborah', "Mrs O'Brien, please"])
        assert.deepEqual(await say(part, { kind: 'host' }), { kind: 'choices', values: [id] });

      const hannah = await hire('Hannah Li');
      const { kind, values } = await say('Hannah Lee', { kind: 'host' });
      assert.deepEqual([kind, values.toSorted()], ['choices', [hannah.id, site.host.id].toSorted()]);
    },
  );

  await t.test("another building's or account's staff are never heard", async () => {
    const annex = await api.post('buildings', { name: 'Annex', timezone: 'Europe/London' });
    await hire('Rebecca Thornton', { buildingIds: [annex.id] });
    const other = await addSite(server, { email: 'other@example.com' });
    const theirs = await other.api.post('users', { name: 'Rebecca Thornton', email: 'rt@example.com' });
    const clip = { field: { kind: 'host' }, audio: encodeClip(await synthesise('Rebecca Thornton', 'rms')) };
    assert.deepEqual(await (await other.pairKiosk()).post('/device/speech', clip), proposal(theirs.id));
    assert.deepEqual(await kiosk.post('/device/speech', clip), { kind: 'nothing' });
  });

  await t.test(
    'each kind of field is answered, and a command or silence is told from an answer',
    async () => {
      const options = { kind: 'options', options: ['Meeting', 'Job interview', 'Delivery'] };
      assert.deepEqual(await say('A delivery', options), proposal('Delivery'));
      assert.deepEqual(await say('Go back', options), { kind: 'command', command: 'back' });
      assert.deepEqual(await say("Yes, that's right", { kind: 'yesNo' }), proposal('yes'));
      assert.deepEqual(
        await say('zero seven seven zero zero, nine one two, four five six', { kind: 'phone' }),
        proposal('07700912456'),
      );
      assert.deepEqual(
        await say('victor dot stone at outlook dot com', { kind: 'email', name: 'Victor Stone' }),
        proposal('victor.stone@outlook.com'),
      );
      assert.deepEqual(
        await say('My name is Victor Stone', { kind: 'text', of: 'name' }),
        proposal('Victor Stone'),
      );
      assert.deepEqual(await kiosk.post('/device/speech', YES_NO), { kind: 'nothing' });
    },
  );

  await t.test('neither the sound nor the words reach the data folder or the log', async () => {
    await kiosk.refused(400, 'POST', '/device/speech', { field: { kind: 'tune' }, audio: clips[0] });
    await api.refused(403, 'POST', '/device/speech', { field: { kind: 'host' }, audio: clips[0] });
    const middles = clips.map((audio) => audio.slice(24_000, 24_064));
    const terms = [...middles, 'Victor Stone', 'victor.stone', '07700912456'];
    const bytes = middles.map((middle) => Buffer.from(middle, 'base64'));
    assert.deepEqual(await tracesIn(server.dataFolder, [...terms, ...bytes]), []);
    assert.ok(logged.some((line) => line.includes('/device/speech')));
    assert.deepEqual(
      terms.filter((term) => logged.some((line) => line.includes(term))),
      [],
    );
  });
});

test('the queue is bounded, and an idle model is let go', { skip }, async (t) => {
  const { server, api, building } = await testSite(t);
  const recogniser = new Recogniser(server.ctx, 1);
  const order = { ...YES_NO, accountId: api.accountId, buildingId: building.id, country: 'GB' };
  const queued = Array.from({ length: MAX_QUEUED }, () => recogniser.recognise(order));
  await assert.rejects(recogniser.recognise(order), { status: 503, message: /Too many people are speaking/ });
  for (const result of await Promise.all(queued)) assert.deepEqual(result, { kind: 'nothing' });
  await eventually(() => !recogniser.isLoaded);
});

test('without the model, voice is off and visitors still sign in', async (t) => {
  const { kiosk, arrival } = await siteWithModelFiles(t);
  assert.equal((await kiosk.get('/device/config')).speech, false);
  assert.equal((await kiosk.refused(503, 'POST', '/device/speech', YES_NO)).code, 'speech_unavailable');
  assert.equal((await kiosk.signIn(arrival('Ada Stone'))).status, 'signedIn');
});

test('a damaged model is refused with its cause, each time, and does not stop the server', async (t) => {
  const { kiosk, arrival } = await siteWithModelFiles(t, 'not a model');
  for (const path of ['/device/speech/prepare', '/device/speech'])
    assert.match((await kiosk.refused(503, 'POST', path, YES_NO)).message, /cannot be loaded/);
  assert.equal((await kiosk.signIn(arrival('Ada Stone'))).status, 'signedIn');
});

test('only a kiosk may send clips, where voice is on, and within the limits of length and rate', async (t) => {
  const { server, api, kiosk, building } = await siteWithModelFiles(t);
  await clientOf(server).refused(401, 'POST', '/device/speech', YES_NO);
  await api.refused(403, 'POST', '/device/speech/prepare');
  const send = (status, audio) => kiosk.refused(status, 'POST', '/device/speech', { ...YES_NO, audio });
  assert.match((await send(400, silence(MAX_CLIP_SECONDS + 1))).message, /at most 12 seconds/);
  assert.match((await send(400, 'not base64!')).message, /base64/);

  await api.patch(`buildings/${building.id}`, { voiceSignIn: false });
  for (let clip = 0; clip < CLIPS_PER_KIOSK.tries; clip++)
    assert.equal((await send(409, '')).code, 'speech_off');
  await send(429, '');
});
