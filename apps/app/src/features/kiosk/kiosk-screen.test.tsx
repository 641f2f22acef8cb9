import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fact } from '@visitor-sign/core/kiosks';
import { passHash, pinHash } from '@visitor-sign/core/users';
import { router } from 'expo-router';
import { HttpResponse, http } from 'msw';
import { setServerAddress } from '@/api';
import { stopDevice, useDevice } from '@/features/device';
import { deliver, retryParked, useQueue } from '@/features/queue';
import { kioskMode } from '@/platform/kiosk-mode';
import { openQueueStorage } from '@/platform/queue-storage';
import { deviceCamera, deviceStorage, FakeSocket, renderUi, SERVER, server } from '@/testing';
import { deviceLock } from '@/testing/native/kiosk-lock';
import { sampleForm } from '../../../../../packages/core/src/testing/sample-forms';
import { KioskScreen } from '.';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);
jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useLocalSearchParams: () => ({}) }));

const credential = { token: 'kiosk-token', accountId: 'a', kioskId: 'k' };
const form = sampleForm({ name: 'Guest', host: 'off', email: 'off', phone: 'off', company: 'off' });
const config = {
  kiosk: { id: 'k', label: 'Lobby', unattended: true },
  account: { name: 'Northwind' },
  building: { id: 'hq', name: 'Head Office', country: 'GB', offsets: [], exitDiagramUrl: null },
  entryPoint: { name: 'North Door' },
  branding: { logoUrl: null, backgroundUrl: null, welcomeText: null, translations: {} },
  forms: [form],
  expressButtons: [{ id: 'parcel', label: 'Delivery', translations: {} }],
  hashKey: 'key',
};
const staff = [
  { id: 'olive', name: 'Olive Okafor', canUnlock: true, pinHash: pinHash('key', 'olive', '2468') },
  {
    id: 'ines',
    name: 'Inés Muñoz',
    pinHash: pinHash('key', 'ines', '9753'),
    passHash: passHash('key', 's3'),
  },
];

let received: any[];
let judge: (sent: any) => object;

function serverUp() {
  const answers = {
    config,
    staff: { items: staff },
    watchlist: { hashes: [] },
    presence: { items: [] },
    invitations: { items: [] },
  };
  server.use(
    http.get(`${SERVER}/setup/state`, () => HttpResponse.json({ needed: false })),
    http.post(`${SERVER}/pair`, () => HttpResponse.json(credential)),
    http.get(`${SERVER}/device/:part`, ({ params }) => HttpResponse.json(answers[params.part])),
    http.post(`${SERVER}/device/sync`, async ({ request }) => {
      const facts = (await request.json()).facts.map((sent) => fact.parse(sent));
      received.push(...facts);
      const results = facts.map((sent) => ({ id: sent.id, ...judge(sent) }));
      return HttpResponse.json({ serverTime: Date.now(), results });
    }),
  );
}
const serverDown = () => server.use(http.all('*', () => HttpResponse.error()));
const accept = () => ({ status: 'applied', presence: [] });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = (text) => screen.findByText(text, {}, { timeout: 10_000 });
const until = (check) => waitFor(check, { timeout: 10_000 });

async function boot() {
  await renderUi(<KioskScreen />);
}

async function restart() {
  await screen.unmount();
  stopDevice();
  useDevice.setState(useDevice.getInitialState());
  await boot();
  await sees('Welcome');
}

async function startPaired() {
  deviceStorage.secrets.set('kiosk-credential', JSON.stringify(credential));
  await boot();
  await sees('Welcome');
  await until(() => expect(useDevice.getState()).toMatchObject({ staff, lastSync: expect.anything() }));
}

async function signIn(name) {
  await press('Guest');
  await type(/^Full name/, name);
  await press('Sign in');
}

async function unlock(pin) {
  await type(/^PIN/, pin);
  await press('Unlock');
}

beforeEach(() => {
  received = [];
  judge = accept;
  serverUp();
});

afterEach(async () => {
  stopDevice();
  useDevice.setState(useDevice.getInitialState());
  // The queue has no way to drop a write, so what a test left in it is delivered.
  deviceStorage.full = false;
  await retryParked();
  const post = async (_, { facts }) => ({
    serverTime: 0,
    results: facts.map(({ id }) => ({ id, ...accept() })),
  });
  const stop = deliver({ post }, { buildingId: 'hq', report: () => ({}), keep: async () => {}, onLink() {} });
  await until(() => expect(useQueue.getState().entries).toEqual([]));
  stop();
});

test('a new tablet asks for its server, checks it, and pairs', async () => {
  setServerAddress('');
  await boot();
  await type(/^Server address/, 'http://127.0.0.1:4001');
  await press('Continue');
  await sees(/No Visitor Sign server answered.*needs an https:\/\/ address/);
  await type(/^Server address/, `${SERVER}/admin`);
  await press('Continue');
  await type(/^Pairing code/, 'K7QM-4WXR');
  await press('Pair');
  await sees('Guest');
  expect([...deviceStorage.secrets]).toEqual([['kiosk-credential', JSON.stringify(credential)]]);
  expect(kioskMode.isOn()).toBe(true);
});

test('scanning the console’s code gives a new tablet both its server and its pairing', async () => {
  setServerAddress('');
  deviceCamera.code = `${SERVER}/kiosk?code=K7QM-4WXR`;
  await boot();
  await press('Scan the code');
  await sees('Welcome');
  expect(FakeSocket.latest.url).toBe('ws://127.0.0.1:4000/live');
});

test('with no server it starts cold, signs in and out, and sends both in order later', async () => {
  await startPaired();
  serverDown();
  await restart();
  await signIn('Ana Costa');
  await sees(/nobody has been told yet/);
  await restart();
  await press('Sign out');
  await type(/^Your name/, 'ana');
  await press('Ana C.');
  await sees('You’re signed out');

  serverUp();
  await act(async () => FakeSocket.latest.accept());
  await until(() => expect(useQueue.getState().entries).toEqual([]));
  const [first, second] = received;
  expect(first).toMatchObject({ kind: 'signIn', arrival: { person: { name: 'Ana Costa' } } });
  expect(second).toMatchObject({ kind: 'signOut', visitId: first.id, seq: first.seq + 1 });
  expect(await openQueueStorage('queue').entriesAfter(0)).toEqual([]);
});

test('with no server staff take a roll call of those signed in since, through a restart, and send it later', async () => {
  const building = { ...config.building, emergencyTemplates: [] };
  const people = [{ id: 'v0', kind: 'visitor', name: 'Ben Okoro', inAt: 1 }];
  const list = { building, asOf: Date.now(), people, open: [], silentKiosks: [] };
  server.use(
    http.get(`${SERVER}/device/config`, () => HttpResponse.json({ ...config, building })),
    http.get(`${SERVER}/device/roll-calls`, () => HttpResponse.json({ items: [list] })),
  );
  await startPaired();
  await until(() => expect(useDevice.getState().rollCall.lists).toHaveLength(1));
  serverDown();
  await signIn('Ana Costa');
  await press('Done');
  await press('Staff menu');
  await unlock('2468');
  await press('Start an emergency');
  await press('Start emergency');
  await fireEvent.press(await sees('Ana Costa'));
  await sees('1 of 2 safe');

  await screen.unmount();
  stopDevice();
  useDevice.setState(useDevice.getInitialState());
  await boot();
  await press('Staff: roll call');
  await unlock('2468');
  await sees('1 of 2 safe');

  serverUp();
  await act(() => FakeSocket.latest.accept());
  await until(() =>
    expect(received.map(({ kind }) => kind)).toEqual(['signIn', 'emergencyStart', 'rollCallMark']),
  );
});

test('a full disk says so in place of Done, and keeps what was typed', async () => {
  await startPaired();
  deviceStorage.full = true;
  await press('Ring and leave your name');
  await type(/^Your name/, 'Kit');
  await press('Delivery');
  await sees(/storage is full/);
  deviceStorage.full = false;
  await press('Delivery');
  await sees('Thank you');
  await until(() =>
    expect(received).toMatchObject([{ arrival: { expressButtonId: 'parcel', name: 'Kit' } }]),
  );
});

test('Done follows the server: held after all, and then denied', async () => {
  await startPaired();
  await signIn('Sam Reed');
  await sees('You’re signed in, Sam');
  await until(() => expect(useQueue.getState().entries).toEqual([]));
  const tell = (status) =>
    act(async () =>
      FakeSocket.latest.emit({
        type: 'presence',
        presence: { visitId: received[0].id, aliasOf: null, status },
      }),
    );
  await tell('held');
  await sees('Please wait for reception');
  expect(screen.queryByText(/Back to the start|Sam/)).toBeNull();
  await tell('denied');
  await sees('We can’t sign you in');
});

test('Done returns to Welcome after ten seconds, unless it is held on screen', async () => {
  await startPaired();
  serverDown();
  jest.useFakeTimers();
  try {
    const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
    await press('Delivery');
    await sees('Thank you');
    await wait(9000);
    expect(screen.getByText('Back to the start in 1 s')).toBeOnTheScreen();
    await wait(1000);
    await press('Delivery');
    await press('Keep this on screen');
    await wait(60_000);
    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  } finally {
    jest.useRealTimers();
  }
});

test('an employee’s pass signs them in, then out, with no network', async () => {
  await startPaired();
  serverDown();
  deviceCamera.code = 'vs:pass:s3';
  for (const outcome of ['You’re signed in, Inés', 'You’re signed out']) {
    await press('I’m an employee');
    await press('Scan your pass');
    await sees(outcome);
    await press('Done');
  }
  expect(useQueue.getState().entries.map(({ kind }) => kind)).toEqual(['signIn', 'signOut']);
});

test('five wrong PINs lock the staff menu, through a restart, and an employee’s PIN is a wrong one', async () => {
  await startPaired();
  await press('Staff menu');
  for (const pin of ['9753', '0000', '1111', '2222', '3333']) await unlock(pin);
  await restart();
  await press('Staff menu');
  await unlock('2468');
  expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  expect(screen.queryByText('Leave kiosk mode')).toBeNull();
});

test('staff see a refused write, send it again, and leave kiosk mode, which frees a managed tablet', async () => {
  deviceLock.managed = true;
  judge = () => ({ status: 'refused', code: 'invalid', message: 'No such button' });
  await startPaired();
  await press('Delivery');
  await press('Done');
  await press('Staff menu');
  await unlock('2468');
  await sees(/No such button/);
  await press('Unpair');
  await sees(/Not unpaired/);
  judge = accept;
  await press('Send again');
  await until(() => expect(useQueue.getState().entries).toEqual([]));
  expect(deviceLock.state).toBe('locked');
  await press('Leave kiosk mode');
  expect(deviceLock.state).toBe('open');
  expect([kioskMode.isOn(), router.replace.mock.calls]).toEqual([false, [['/']]]);
});

test('a revoked tablet forgets all but its unsent visits', async () => {
  await startPaired();
  serverDown();
  await signIn('Ana Costa');
  await sees('You’re signed in, Ana');
  await act(async () => FakeSocket.latest.drop(4401));
  await sees(/1 unsent record is kept/);
  expect([...deviceStorage.values.keys()].filter((key) => key.startsWith('cache/'))).toEqual([]);
  expect([...deviceStorage.secrets.values()].join()).not.toContain(credential.token);
});
