import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { openLog } from '@/features/log';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { AnalyticsScreen } from '.';

jest.mock('@/features/log', () => ({ ...jest.requireActual('@/features/log'), openLog: jest.fn() }));

const period = { from: '2027-01-04', to: '2027-01-04' };
const counts = { visits: 3, previous: 2 };
const report = {
  ...period,
  ...counts,
  averageStay: 3_600_000,
  previousAverageStay: null,
  days: [{ day: period.from, ...counts }],
  hours: [{ hour: 9, ...counts }],
  types: [{ name: 'Guest', kind: 'visitor', visitorTypeId: 'a,b', averageStay: null, ...counts }],
  hosts: [],
  channels: [{ channel: 'kiosk', ...counts }],
};

beforeEach(() =>
  server.use(
    http.get(`${ACCOUNT}/buildings`, () => HttpResponse.json({ items: [], next: null })),
    http.get(`${ACCOUNT}/analytics`, () => HttpResponse.json(report)),
  ),
);

test("a bar opens the log with the chart's days and its own filter", async () => {
  await renderInConsole(<AnalyticsScreen />, { url: '/?from=2027-01-04&to=2027-01-04' });
  await fireEvent.press(await screen.findByRole('link', { name: /Guest/ }));
  expect(openLog).toHaveBeenCalledWith({ ...period, visitorTypeId: 'a,b' });
});

test('a link with a reversed range says what is wrong with it', async () => {
  await renderInConsole(<AnalyticsScreen />, { url: '/?from=2027-01-05&to=2027-01-04' });
  expect(await screen.findByText(/Must not be before the first day/)).toBeTruthy();
});
