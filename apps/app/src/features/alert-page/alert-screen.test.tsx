import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { renderUi, SERVER, server } from '@/testing';
import { AlertScreen } from '.';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ token: 't' }) }));

const alerts = { channels: ['email', 'sms'], reachableBy: ['email', 'sms'], departures: false };
const page = { accountName: 'Northwind', branding: {}, subject: 'Ana Costa', lead: '', details: [], alerts };

test('a setting that is changed while another is on its way keeps both', async () => {
  const sent: unknown[] = [];
  const answers: (() => void)[] = [];
  server.use(
    http.get(`${SERVER}/alerts/t`, () => HttpResponse.json(page)),
    http.put(`${SERVER}/alerts/t/preferences`, async ({ request }) => {
      const settings = (await request.json()) as object;
      sent.push(settings);
      await new Promise<void>((resolve) => answers.push(resolve));
      return HttpResponse.json({ ...page, subject: 'Saved', alerts: { ...alerts, ...settings } });
    }),
  );
  await renderUi(<AlertScreen />);
  await fireEvent.press(await screen.findByRole('switch', { name: 'By SMS' }));
  await fireEvent.press(screen.getByRole('switch', { name: 'Also when a visitor leaves' }));
  await waitFor(() => expect(sent).toHaveLength(2));
  expect(sent[1]).toEqual({ channels: ['email'], departures: true });
  for (const answer of answers) answer();
  await screen.findByText('Saved');
});
