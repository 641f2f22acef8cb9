import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { RestoreNotice } from './restore-notice';

beforeEach(() => {
  let restored: object | null = { madeAt: '2027-01-11T02:00:00.000Z', revocationsKept: false };
  server.use(
    http.get(`${ACCOUNT}/restore-notice`, () => HttpResponse.json({ restored })),
    http.delete(`${ACCOUNT}/restore-notice`, () => {
      restored = null;
      return new HttpResponse(null, { status: 204 });
    }),
  );
});

test('reception is told that the list may lack people, and cannot take the notice away', async () => {
  await renderInConsole(<RestoreNotice />, { role: 'reception' });
  expect(await screen.findByText(/missing from this list/)).toBeTruthy();
  expect(screen.queryByText('All checked')).toBeNull();
});

test('an admin is told what to remove again, and takes the notice away', async () => {
  await renderInConsole(<RestoreNotice />, { role: 'admin' });
  expect(await screen.findByText(/work again/)).toBeTruthy();
  await fireEvent.press(screen.getByText('All checked'));
  await waitFor(() => expect(screen.queryByText(/missing from this list/)).toBeNull());
});
