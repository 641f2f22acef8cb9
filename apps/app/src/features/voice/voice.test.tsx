import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { speechRequest } from '@visitor-sign/core/speech';
import { HttpResponse, http } from 'msw';
import { Platform } from 'react-native';
import { useDevice } from '@/features/device';
import { renderUi, SERVER, server } from '@/testing';
import { deviceAudio } from '@/testing/native/audio';
import { sampleForm, screeningFields } from '../../../../../packages/core/src/testing/sample-forms';
import { VoiceSignIn } from '.';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const RATE = 48_000;
const PATIENT = { timeout: 10_000 };
const hana = { id: 'hana', name: 'Hana Lee' };
const sees = (text) => screen.findByText(text, {}, PATIENT);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const said = () => deviceAudio.said.map(({ text }) => text).join('\n');
let clips: any[];

async function start(type = {}) {
  clips = [];
  useDevice.setState({ staff: [hana] });
  server.use(http.post(`${SERVER}/device/speech/prepare`, () => new HttpResponse(null, { status: 204 })));
  const ports = {
    searchHosts: () => [hana],
    submit: jest.fn(async () => undefined),
    finish: jest.fn(),
    cancel: jest.fn(),
  };
  const form = sampleForm({ company: 'off', email: 'off', phone: 'off', host: 'required', ...type });
  await renderUi(<VoiceSignIn forms={[form]} country="GB" channel="kiosk" ports={ports} />, {
    density: 'visitor',
  });
  return ports;
}

/** Tenths of a second of sound, at another rate than the one asked for. */
const play = (tenths: number, level: number) =>
  act(() => {
    const samples = new Float32Array(RATE / 10).map((_, at) => level * Math.sin(at / 20));
    for (let tenth = 0; tenth < tenths; tenth++) deviceAudio.hear?.(samples, RATE);
  });

/** Half a second of sound between silences. */
async function speak(answer: string | Response) {
  server.use(
    http.post(`${SERVER}/device/speech`, async ({ request }) => {
      clips.push(speechRequest.parse(await request.json()));
      return typeof answer === 'string' ? HttpResponse.json({ kind: 'proposal', value: answer }) : answer;
    }),
  );
  await waitFor(() => expect(deviceAudio.hear).toBeDefined(), PATIENT);
  const sent = clips.length;
  await play(5, 0);
  await play(5, 0.2);
  await play(12, 0);
  await waitFor(() => expect(clips).toHaveLength(sent + 1), PATIENT);
}

test('a sign-in is asked aloud and spoken, and a check-only answer is only ever tapped', async () => {
  deviceAudio.voices = ['en-us-x-sfg-network', 'en-us-x-sfg-local'].map((identifier) => ({
    identifier,
    language: 'en-US',
  }));
  const ports = await start({ fields: [screeningFields[2]] });
  for (const answer of ['Ana Costa', 'yes', 'hana', 'yes']) await speak(answer);
  await sees('This answer stays private, so please tap it.');
  await press('No');
  await speak('yes');
  await waitFor(() => expect(ports.finish).toHaveBeenCalled(), PATIENT);

  expect(ports.submit.mock.calls[0][0].arrival).toMatchObject({
    channel: 'voice',
    person: { name: 'Ana Costa' },
    hostUserId: 'hana',
  });
  expect(clips.map(({ field }) => field.kind)).toEqual(['text', 'yesNo', 'host', 'yesNo', 'yesNo']);
  expect(atob(clips[0].audio).length / 2 / 16_000).toBeCloseTo(1.1);
  await waitFor(() =>
    expect(said()).toMatch(
      /full name\? Speak after the tone\.\nAna Costa\. Is that right\?\n[\s\S]*You are signed in\.$/,
    ),
  );
  const voice = Platform.OS === 'android' ? 'en-us-x-sfg-local' : undefined;
  for (const words of deviceAudio.said) expect(words).toMatchObject({ voice, audible: true });
  expect(deviceAudio.hear).toBeUndefined();
}, 60_000);

test('a clip is sent in a pause, twice at most, and only the reply to the whole answer counts', async () => {
  await start();
  const replies = ['Ana', 'Ana Maria', 'Ana Maria da Costa'];
  server.use(
    http.post(`${SERVER}/device/speech`, async ({ request }) =>
      HttpResponse.json({ kind: 'proposal', value: replies[clips.push(await request.json()) - 1] }),
    ),
  );
  await waitFor(() => expect(deviceAudio.hear).toBeDefined(), PATIENT);
  await play(5, 0);
  for (const sent of [1, 2, 2, 2]) {
    await play(3, 0.2);
    await play(4, 0);
    await waitFor(() => expect(clips).toHaveLength(sent), PATIENT);
  }
  expect(screen.queryByText('I heard')).toBeNull();
  await play(2, 0);
  await sees('Ana Maria da Costa');
  expect(atob(clips[2].audio).length / 2 / 16_000).toBeCloseTo(3);
}, 60_000);

test('a voice that may not be local is told no name, and a failing server leaves the form filled in', async () => {
  await start();
  await speak('Ana Costa');
  await speak(HttpResponse.json({ code: 'speech_unavailable', message: 'No model' }, { status: 503 }));
  await sees(/^Voice isn’t available just now/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Costa');
  expect(said().includes('Ana')).toBe(Platform.OS === 'ios');
}, 60_000);

test('with the microphone refused the visitor types, and the visit does not count as spoken', async () => {
  deviceAudio.allowed = false;
  const ports = await start({ host: 'off' });
  await sees(/The microphone is blocked/);
  await fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Costa');
  await press('Sign in');
  expect(ports.submit.mock.calls[0][0].arrival.channel).toBe('kiosk');
}, 60_000);

test('leaving the screen closes the microphone', async () => {
  await start();
  await waitFor(() => expect(deviceAudio.hear).toBeDefined(), PATIENT);
  await screen.unmount();
  expect(deviceAudio.hear).toBeUndefined();
}, 60_000);
