import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { deviceStorage, server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { EmergencyScreen, EmergencyStrip } from './index';
import { wakeRollCalls } from './store';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const list = {
  building: {
    id: 'hq',
    name: 'Head office',
    offsets: [{ from: 0, minutes: 0 }],
    exitDiagramUrl: null,
    assemblyPoint: null,
    emergencyTemplates: [],
  },
  asOf: Date.now(),
  people: ['Ana Costa', 'Ben Okoro'].map((name, index) => ({
    id: `v${index}`,
    kind: 'visitor',
    name,
    inAt: 1,
  })),
  open: [],
  silentKiosks: [],
};

const takingFacts = (sent: any[]) =>
  http.post(`${ACCOUNT}/roll-calls/sync`, async ({ request }) => {
    const { facts } = (await request.json()) as any;
    sent.push(...facts);
    const results = facts.map(({ id }) => ({ id, status: 'applied', presence: [] }));
    return HttpResponse.json({ serverTime: Date.now(), results });
  });

const open = () =>
  renderInConsole(
    <>
      <EmergencyStrip />
      <EmergencyScreen />
    </>,
    { role: 'reception' },
  );

test("a warden's phone starts a roll call with no server, keeps it through a restart, and then sends it", async () => {
  server.use(http.get(`${ACCOUNT}/roll-calls`, () => HttpResponse.json({ items: [list] })));
  await open();
  await screen.findByText('2 people would be on the roll call.');
  server.resetHandlers();

  await fireEvent.press(screen.getByRole('button', { name: 'Start an emergency' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Start emergency' }));
  await screen.findByText('Nobody has been messaged. Raise the alarm.');
  await fireEvent.press(screen.getByText('Ana Costa'));
  await screen.findByText('1 of 2 safe');

  await screen.unmount();
  await open();
  await screen.findByText('1 of 2 safe');

  const sent: any[] = [];
  server.use(takingFacts(sent));
  wakeRollCalls();
  await waitFor(() => expect(sent.map(({ kind }) => kind)).toEqual(['emergencyStart', 'rollCallMark']));
  expect(sent[1]).toMatchObject({ emergencyId: sent[0].id, personId: 'v0', state: 'safe' });
  expect(screen.getByText('1 of 2 safe')).toBeTruthy();
});

test('a list that came from a backup says so, before and during the roll call', async () => {
  const restored = {
    ...list,
    building: { ...list.building, id: 'depot' },
    restoredFrom: Date.now() - 60_000,
  };
  server.use(http.get(`${ACCOUNT}/roll-calls`, () => HttpResponse.json({ items: [restored] })));
  await open();
  await screen.findByText(/Restored from the backup/);
  await fireEvent.press(screen.getByRole('button', { name: 'Start an emergency' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Start emergency' }));
  await screen.findByText('0 of 2 safe');
  expect(screen.getByText(/Restored from the backup/)).toBeTruthy();
});

test('with a full disk the start goes straight to the server, and says so if that fails too', async () => {
  const annex = { ...list, building: { ...list.building, id: 'annex' } };
  server.use(http.get(`${ACCOUNT}/roll-calls`, () => HttpResponse.json({ items: [annex] })));
  await open();
  await fireEvent.press(await screen.findByRole('button', { name: 'Start an emergency' }));
  deviceStorage.full = true;
  await fireEvent.press(screen.getByRole('button', { name: 'Start emergency' }));
  await screen.findByText(/Not saved/);

  const sent: any[] = [];
  server.use(takingFacts(sent));
  await fireEvent.press(screen.getByRole('button', { name: 'Start emergency' }));
  await waitFor(() => expect(sent).toMatchObject([{ kind: 'emergencyStart', buildingId: 'annex' }]));
});
