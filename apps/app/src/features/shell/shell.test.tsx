import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from '@visitor-sign/core/users';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { HttpResponse, http } from 'msw';
import { DiagnosticsScreen } from '@/features/diagnostics';
import { ProfileScreen } from '@/features/profile';
import { startSession } from '@/features/session';
import { RootLayout } from '@/features/start';
import { FakeSocket, SERVER, server } from '@/testing';
import { ACCOUNT, meAs } from '@/testing/console';
import { ConsoleLayout } from '.';

async function open(role: Role) {
  const asked: string[] = [];
  server.use(
    http.get(`${SERVER}/me`, () => HttpResponse.json(meAs(role))),
    http.get(`${SERVER}/me/pass`, () => HttpResponse.json({ code: 'pass' })),
    http.get(`${ACCOUNT}/messaging`, () =>
      HttpResponse.json({ email: 'outbox', sms: 'outbox', queued: 0, waiting: 0, failed: 0 }),
    ),
    http.get(`${ACCOUNT}/server`, ({ request }) => {
      asked.push(request.url);
      return HttpResponse.json({ version: '0.1.0', database: 'sqlite', now: Date.now() });
    }),
    // A user's own alert settings, which every role may read on their profile.
    http.get(`${ACCOUNT}/users/me/alerts`, () =>
      HttpResponse.json({ channels: ['email'], reachableBy: ['email'], departures: true, deputy: null }),
    ),
    http.get(`${ACCOUNT}/alert-rules`, () => HttpResponse.json({ answerWithinMinutes: 5 })),
    http.get(`${ACCOUNT}/*`, ({ request }) => {
      asked.push(request.url);
      return HttpResponse.json({ items: [], next: null });
    }),
  );
  await startSession({ token: role, accountId: 'acc' });
  const context = getMockContext({
    _layout: RootLayout,
    'admin/_layout': ConsoleLayout,
    'admin/diagnostics': DiagnosticsScreen,
    'admin/profile': ProfileScreen,
  });
  await render(<ExpoRoot context={context} location="/admin/diagnostics" />);
  return asked;
}

test('an employee is refused a page for reception, which asks the server for nothing, and can reach their pass', async () => {
  const asked = await open('employee');
  await screen.findByText('Not permitted');
  await fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
  expect(screen.getAllByRole('link')).toHaveLength(3);
  await fireEvent.press(screen.getByRole('link', { name: /^My profile/ }));
  await screen.findByLabelText('QR pass of Robin Reyes');
  expect(asked).toEqual([]);
});

test('the shell says whether it is live, and leads back to the form when the socket refuses the session', async () => {
  await open('reception');
  await screen.findByText(/Nobody receives e-mail yet/);
  await act(() => FakeSocket.latest.accept());
  await screen.findByText('Live');
  await act(() => FakeSocket.latest.drop(4401));
  await screen.findByText(/Your session has ended/);
});
