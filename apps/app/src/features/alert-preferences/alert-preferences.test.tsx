import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { HttpResponse, http } from 'msw';
import { createClient } from '@/api';
import { SERVER, server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { AlertPreferences, receivePush } from '.';

const push = (id: string) => ({
  id,
  to: 'me',
  title: 'Jo has arrived',
  body: 'At North Door.',
  data: { visitId: 'v1' },
});

test('a push is confirmed only if the device has shown it', async () => {
  const receipts: unknown[] = [];
  server.use(
    http.post(`${SERVER}/me/pushes/:id/receipt`, ({ params }) => HttpResponse.json(receipts.push(params.id))),
  );
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  receivePush(push('refused'), createClient({}));
  receivePush(push('shown'), createClient({}));
  await waitFor(() => expect(receipts).toEqual(['shown']));
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toEqual([
    [
      expect.objectContaining({
        identifier: 'shown',
        content: expect.objectContaining({ title: 'Jo has arrived' }),
      }),
    ],
  ]);
});

test('turning on this device asks the system, and then adds the channel', async () => {
  const alerts = { channels: ['email', 'push'], reachableBy: ['email'], departures: true, deputy: null };
  server.use(
    http.get(`${ACCOUNT}/users/me/alerts`, () => HttpResponse.json(alerts)),
    http.get(`${ACCOUNT}/alert-rules`, () => HttpResponse.json({ answerWithinMinutes: 5 })),
    http.put(`${SERVER}/me/push-device`, () => HttpResponse.json(alerts.reachableBy.push('push'))),
  );
  await renderInConsole(<AlertPreferences />, { role: 'employee' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Show alerts on this device' }));
  expect(await screen.findByRole('switch', { name: 'In the app' })).toBeChecked();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});
