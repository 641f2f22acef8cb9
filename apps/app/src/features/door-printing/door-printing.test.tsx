import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fact } from '@visitor-sign/core/kiosks';
import { printerSettings } from '@visitor-sign/core/printers';
import * as Burnt from 'burnt';
import { HttpResponse, http } from 'msw';
import { stopDevice, useDevice } from '@/features/device';
import { KioskScreen } from '@/features/kiosk';
import { useQueue } from '@/features/queue';
import { labelFaces } from '@/platform/label-faces';
import { ownPrinting } from '@/platform/own-printing';
import { deviceStorage, FakeSocket, renderUi, SERVER, server } from '@/testing';
import { deviceFiles } from '@/testing/native/files';
import { loadSkia } from '@/testing/native/skia';
import { devicePrinters } from '@/testing/native/tcp';
import { sampleForm } from '../../../../../packages/core/src/testing/sample-forms';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);
jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, useLocalSearchParams: () => ({}) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (uri) => ({ downloadAsync: async () => ({ uri }) }) },
}));
// Jest makes every bundled file the same number, so the faces in use are named by their paths.
jest.mock('@/platform/label-faces', () => {
  const { fontModule } = require('@visitor-sign/core/fonts');
  const faces = ['latin-regular', 'latin-bold', 'arabic-bold'];
  return {
    labelFaces: Object.fromEntries(
      faces.map((face) => [face, require.resolve(fontModule(...face.split('-')))]),
    ),
  };
});

const form = sampleForm({
  name: 'Guest',
  host: 'off',
  email: 'off',
  phone: 'off',
  company: 'off',
  badge: true,
  gateSlip: 'signOut',
});
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const until = (check) => waitFor(check, { timeout: 20_000 });

let jobs: Buffer[];
let facts: any[];
const host = 'badges.test:9100';
const told = () =>
  facts.map(({ kind, report }) => (report ? `${report.label} ${report.fault ?? report.status}` : kind));

function serverUp() {
  const config = {
    kiosk: { id: 'k', label: 'Lobby', unattended: true },
    account: { name: 'Northwind' },
    building: { id: 'hq', name: 'Head Office', country: 'GB', offsets: [], exitDiagramUrl: null },
    entryPoint: { id: 'north', name: 'North Door', ...printerSettings.parse({ printerHost: host }) },
    branding: { logoUrl: null, backgroundUrl: null, welcomeText: null, translations: {} },
    forms: [form],
    expressButtons: [],
    hashKey: 'key',
  };
  server.use(
    http.get(`${SERVER}/device/config`, () => HttpResponse.json(config)),
    http.get(`${SERVER}/device/:part`, () => HttpResponse.json({ items: [], hashes: [] })),
    http.post(`${SERVER}/device/sync`, async ({ request }) => {
      const sent = (await request.json()).facts.map((one) => fact.parse(one));
      facts.push(...sent);
      const results = sent.map(({ id }) => ({ id, status: 'applied', presence: [] }));
      return HttpResponse.json({ serverTime: Date.now(), results });
    }),
  );
}

async function startKiosk() {
  serverUp();
  deviceStorage.secrets.set('kiosk-credential', JSON.stringify({ token: 't', accountId: 'a', kioskId: 'k' }));
  await renderUi(<KioskScreen />);
  await until(() => expect(useDevice.getState().lastSync).not.toBeNull());
}

async function signIn(name) {
  await press('Guest');
  await type(/^Full name/, name);
  await press('Sign in');
  await screen.findByText(/You.re signed in/);
}

beforeAll(loadSkia);
beforeEach(() => {
  [jobs, facts] = [[], []];
  for (const path of Object.values(labelFaces))
    deviceFiles.set(String(path), new Uint8Array(readFileSync(path)));
  devicePrinters.set(host, jobs);
});
afterEach(() => {
  stopDevice();
  useDevice.setState(useDevice.getInitialState());
});

test('a tablet’s Skia draws the same job as the server’s', async () => {
  const picture = resolve(__dirname, '../../../assets/icon.png');
  const visit = {
    id: 'v1',
    name: 'Zoë ليلى Featherstonehaugh-Ravensworth',
    company: 'Kestrel',
    hostName: 'Hana',
    inAt: 0,
  };
  const words = { accountName: 'Northwind', visit, type: form.type };
  const brother = { model: 'ql-820nwb', roll: '62' };
  const onServer = `
    import { readFileSync } from 'node:fs';
    import { createRenderer } from '@visitor-sign/core/badges';
    import { paperOf } from '@visitor-sign/core/printers';
    import { encodeJob, labelOf } from '@visitor-sign/core/printing';
    import { canvasKitEngine } from './src/adapters/canvaskit.ts';
    const [words, picture, printer] = JSON.parse(process.argv[1]);
    const bytes = readFileSync(picture);
    const label = labelOf('badge', { ...words, photo: bytes, logo: { key: 'logo', bytes }, offsetAt: () => 0 });
    process.stdout.write(encodeJob(await createRenderer(await canvasKitEngine())(label, paperOf(printer)), printer));`;
  const theirs = execFileSync(
    process.execPath,
    ['--input-type=module', '-e', onServer, JSON.stringify([words, picture, brother])],
    {
      cwd: resolve(__dirname, '../../../../server'),
    },
  );

  const bytes = new Uint8Array(readFileSync(picture));
  const ours = await ownPrinting.draw(
    'badge',
    { ...words, photo: bytes, logo: { key: 'logo', bytes }, offsetAt: () => 0 },
    brother,
  );
  expect(theirs.length).toBeGreaterThan(90_000);
  expect(theirs.equals(Buffer.from(ours))).toBe(true);
});

test('with no server a tablet prints the badge and the exit slip, and says so ahead of each fact', async () => {
  await startKiosk();
  server.use(http.all(`${SERVER}/*`, () => HttpResponse.error()));
  await signIn('Ana Costa');
  await until(() => expect(jobs).toHaveLength(1));
  await until(async () => {
    if (screen.queryByRole('button', { name: 'Done' })) await press('Done');
    screen.getByRole('button', { name: 'Guest' });
  });
  await press('Sign out');
  await type(/^Your name/, 'ana costa');
  await press(/^Ana C\./);
  await until(() => expect(useQueue.getState().entries).toHaveLength(6));
  await until(() => expect(jobs.map((job) => job.at(-1))).toEqual([0x1a, 0x1a]));
  expect(useDevice.getState().exitSlips).toEqual([]);

  serverUp();
  await act(() => FakeSocket.latest.accept());
  await until(() => expect(useQueue.getState().entries).toEqual([]));
  expect(told()).toEqual([
    'badge sending',
    'signIn',
    'badge sent',
    'signOutSlip sending',
    'signOut',
    'signOutSlip sent',
  ]);
});

test('with the printer off Done shows, the toast follows, and the server hears why', async () => {
  devicePrinters.clear();
  await startKiosk();
  await signIn('Ana Costa');
  await until(() => expect(told()).toEqual(['badge sending', 'signIn', 'badge unreachable']));
  expect(Burnt.toast).toHaveBeenCalledWith(
    expect.objectContaining({ title: expect.stringMatching(/^Badge not printed/) }),
  );
});

test('a tablet relays a job that the server offers at its own entry point', async () => {
  const outcomes = [];
  await startKiosk();
  server.use(
    http.post(`${SERVER}/device/print-jobs/:id/take`, ({ params }) =>
      HttpResponse.json({
        printer: { host, model: 'ql-810w', roll: '62' },
        bytes: btoa(params.id),
        picture: null,
      }),
    ),
    http.post(`${SERVER}/device/print-jobs/:id/outcome`, async ({ request }) => {
      outcomes.push(await request.json());
      return new HttpResponse(null, { status: 204 });
    }),
  );
  await act(() => FakeSocket.latest.accept());
  for (const entryPointId of ['south', 'north'])
    await act(() =>
      FakeSocket.latest.emit({
        type: 'print',
        job: { id: `job-${entryPointId}`, status: 'offered', entryPointId },
      }),
    );
  await until(() => expect(outcomes).toEqual([{ status: 'sent', fault: null }]));
  await until(() => expect(jobs.map(String)).toEqual(['job-north']));
});
