import { screen, userEvent } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { PeopleScreen } from '.';

const ana = {
  ...{ id: 'ana', accountId: 'acc', name: 'Ana Costa', email: 'ana@example.org', phone: null, company: null },
  ...{ remembered: true, erasureAskedAt: null, createdAt: '2027-01-04T09:00:00.000Z' },
};
const page = (items) => HttpResponse.json({ items, next: null });

beforeEach(() =>
  server.use(
    http.get(`${ACCOUNT}/buildings`, () => page([])),
    http.get(`${ACCOUNT}/people`, () => page([ana])),
    http.get(`${ACCOUNT}/people/ana`, () => HttpResponse.json(ana)),
    http.get(`${ACCOUNT}/people/ana/visits`, () => page([])),
    http.get(`${ACCOUNT}/people/ana/summary`, () =>
      HttpResponse.json({ visits: 3, hindrance: 'onSite', watchEntries: [], lookalikes: [] }),
    ),
  ),
);

test('an erasure says what it waits for, and a failed one stays on show', async () => {
  await renderInConsole(<PeopleScreen />, { url: '/?id=ana' });
  await screen.findByText(/Nobody else has this name/);
  await userEvent.press(screen.getByRole('button', { name: 'Erase' }));
  expect(await screen.findByText(/they stay on the fire list/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Erase when they have left' }));
  expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
});

test('reception sees a person’s visits, and cannot erase or export them', async () => {
  await renderInConsole(<PeopleScreen />, { role: 'reception', url: '/?id=ana' });
  expect(await screen.findByText('No visits are recorded.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Erase|Export/ })).toBeNull();
});
