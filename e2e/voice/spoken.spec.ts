import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Agreement } from '@visitor-sign/core/agreements';
import { chromiumOptions } from '../../scripts/harness/chromium.ts';
import { microphoneFlags, speakTo } from '../../scripts/harness/microphone.ts';
import { findProgram } from '../../scripts/lib/programs.ts';
import { requireSpeechModel } from '../../scripts/lib/speech-model.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';

const file = join(tmpdir(), `visitor-sign-microphone-${process.pid}.wav`);
const SPEAK = 'Speak instead of typing';

test.skip(!findProgram('flite'), 'flite is not installed');
test.beforeAll(requireSpeechModel);
test.use({ launchOptions: chromiumOptions(...microphoneFlags(file)) });
test.afterAll(() => rmSync(file, { force: true }));

/** A headless browser has no voices. These two note what they are given, and by whom. */
async function giveVoices(page: Page) {
  const said = await page.evaluateHandle(() => {
    const said: string[] = [];
    const voices = [
      { name: 'cloud', lang: 'en-GB', localService: false, default: true },
      { name: 'local', lang: 'en-US', localService: true, default: false },
    ];
    const speak = (utterance) => {
      said.push(`${utterance.voice.name}: ${utterance.text}`);
      utterance.onend();
    };
    Object.assign(speechSynthesis, { getVoices: () => voices, speak });
    Object.assign(globalThis, {
      SpeechSynthesisUtterance: class {
        constructor(text: string) {
          Object.assign(this, { text });
        }
      },
    });
    return said;
  });
  return () => said.jsonValue();
}

// The fixtures also fail it if any request leaves the origin.
test('a visitor speaks a whole sign-in, and the real model hears it', async ({ site, openKiosk }) => {
  test.slow();
  const { api, building } = site;
  await api.post('visitor-types', { buildingId: building.id, name: 'Contractor' });
  const host = await api.post<{ id: string }>('users', { name: 'Robert Taylor', department: 'Finance' });
  const nda = await api.post<Agreement>('agreements', {
    title: 'Confidentiality',
    body: 'Keep it to yourself.',
  });
  const options = ['Meeting', 'Interview', 'Training'];
  const [purpose] = await configure(
    site,
    [{ label: 'Purpose of visit', kind: 'radio', options, required: true }],
    {
      company: 'optional',
      email: 'off',
      phone: 'off',
      host: 'required',
      agreementIds: [nda.id],
    },
  );
  const page = await openKiosk({ permissions: ['microphone'] });
  const visitor = visitorAt(page);
  const said = await giveVoices(page);
  const speak = await speakTo(page, file);
  const say = async (words: string, then: string) => {
    await speak(words, 'rms');
    await expect(page.getByText(then, { exact: true }), `after “${words}”`).toBeVisible();
  };

  await visitor.tap(SPEAK);
  await visitor.inspect('What brings you here?', 'voice-type');
  await say('Contractor', 'I heard');
  await say('No', 'Guest');
  await say('Guest', 'I heard');
  await say('Yes', 'What’s your full name?');
  await say('My name is Mary Johnson', 'Mary Johnson');
  await visitor.inspect('What’s your full name?', 'voice-heard');
  await say('Yes', 'Which company are you from?');
  await say('Skip', 'Who are you visiting?');
  await say('Go back', 'Which company are you from?');
  await speak('Repeat that', 'rms');
  await expect
    .poll(async () => (await said()).filter((line) => line.includes('Which company')))
    .toHaveLength(3);
  await say('Skip', 'Who are you visiting?');
  await say("I'm here to see Robert Taylor", 'Finance');
  await visitor.tap('Yes');
  await say('Interview', 'I heard');
  await say('Yes', 'Is everything right?');
  await visitor.inspect('Is everything right?', 'voice-review');
  await say('Yes', 'Please read this, and tick the box if you agree.');
  await visitor.tick('I agree');
  await visitor.tap('Sign in');
  await visitor.leave();

  const [visit] = await visitsOf(site, 1);
  expect(visit).toMatchObject({
    channel: 'voice',
    visitorTypeId: site.visitorType.id,
    person: { name: 'Mary Johnson', company: null },
    hostUserId: host.id,
    answers: { [`${purpose}`]: 'Interview' },
    agreementVersions: { [nda.id]: 1 },
  });
  const words = await said();
  expect(words.filter((line) => !line.startsWith('local: '))).toEqual([]);
  expect(words).toContain('local: Mary Johnson. Is that right?');
  expect(words.at(-1)).toBe('local: Thank you. You are signed in.');
});

test('whatever stops the voice leads to the keyboard, with everything kept', async ({
  site,
  server,
  openKiosk,
}) => {
  test.slow();
  await configure(site, [], { company: 'optional', email: 'off', phone: 'off' });
  const page = await openKiosk({ permissions: [] });
  const visitor = visitorAt(page);
  await page.clock.install();

  await test.step('another language', async () => {
    await page.getByRole('radio', { name: 'Deutsch' }).tap();
    await visitor.tap('Sprechen statt tippen');
    await expect(page.getByText('Die Spracheingabe gibt es nur auf Englisch.')).toBeVisible();
    await visitor.tap('Abbrechen');
  });
  await test.step('a refused microphone', async () => {
    await visitor.tap(SPEAK);
    await expect(page.getByText('The microphone is blocked')).toBeVisible();
    await visitor.inspect('Your details', 'voice-denied');
  });

  await page.context().grantPermissions(['microphone']);
  const say = await speakTo(page, file);
  await test.step('two misses', async () => {
    await visitor.tap('Try voice again');
    for (const _ of [1, 2]) {
      await say('My name is Mary Johnson', 'rms');
      await visitor.tap('No');
    }
    await expect(visitor.box('Name')).toHaveValue(/^Mary/);
    await visitor.inspect('What’s your full name?', 'voice-typing');
    await visitor.box('Name').fill('Mairi Jonsson');
    await visitor.tap('Next');
    await expect(visitor.heading('Which company are you from?')).toBeVisible();
  });
  await test.step('a server that has gone', async () => {
    await server.stop();
    await say('Northern Electric', 'rms');
    await expect(page.getByText('Voice needs a connection')).toBeVisible();
    await expect(visitor.box('Full name')).toHaveValue('Mairi Jonsson');
  });
  await test.step('a visitor who has gone', async () => {
    await server.start();
    await visitor.tap('Try voice again');
    await expect(visitor.heading('Which company are you from?')).toBeVisible();
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.clock.fastForward(20_000);
    await expect(visitor.button(SPEAK)).toBeVisible();
  });
  await test.step('an admin who turns it off', async () => {
    await site.api.patch(`buildings/${site.building.id}`, { voiceSignIn: false });
    await expect(visitor.button(SPEAK)).toBeHidden();
  });
});
