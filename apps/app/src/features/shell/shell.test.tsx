import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from '@visitor-sign/core/users';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { HttpResponse, http } from 'msw';
import { ConsolePage, useAccountQuery } from '@/features/console';
import { ProfileScreen } from '@/features/profile';
import { startSession } from '@/features/session';
import { RootLayout } from '@/features/start';
import { FakeSocket, SERVER, server } from '@/testing';
import { ACCOUNT, meAs } from '@/testing/console';
import { Text } from '@/ui';
import { ConsoleLayout } from '.';

/** Stands for any page of reception's, so that no real page's routes need answering here. */
function DeskPage() {
  return (
    <ConsolePage title="Desk" least="reception">
      <DeskNews />
    </ConsolePage>
  );
}

const DeskNews = () => <Text>{useAccountQuery<{ news: string }>('buildings', 'page').data?.news}</Text>;

/** Any route not named here fails as if the server were down, which the shell must stand. */
async function open(role: Role) {
  const asked: string[] = [];
  server.use(
    http.get(`${SERVER}/me`, () => HttpResponse.json(meAs(role))),
    http.get(`${SERVER}/me/pass`, () => HttpResponse.json({ code: 'pass' })),
    http.get(`${ACCOUNT}/page`, () => HttpResponse.json({ news: 'All quiet' })),
  );
  server.events.removeAllListeners();
  server.events.on('request:start', ({ request }) => asked.push(request.url));
  await startSession({ token: role, accountId: 'acc' });
  const context = getMockContext({
    _layout: RootLayout,
    'admin/_layout': ConsoleLayout,
    'admin/desk': DeskPage,
    'admin/profile': ProfileScreen,
  });
  await render(<ExpoRoot context={context} location="/admin/desk" />);
  return asked;
}

test('an employee is refused a page for reception, which asks the server for nothing, and can reach their pass', async () => {
  const asked = await open('employee');
  await screen.findByText('Not permitted');
  expect(asked.filter((url) => url.startsWith(ACCOUNT))).toEqual([]);
  await fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
  expect(screen.getAllByRole('link')).toHaveLength(3);
  await fireEvent.press(screen.getByRole('link', { name: /^My profile/ }));
  await screen.findByLabelText('QR pass of Robin Reyes');
});

test('the shell says whether it is live, and leads back to the form when the socket refuses the session', async () => {
  await open('reception');
  await screen.findByText('All quiet');
  await act(() => FakeSocket.latest.accept());
  await screen.findByText('Live');
  await act(() => FakeSocket.latest.drop(4401));
  await screen.findByText(/Your session has ended/);
});
