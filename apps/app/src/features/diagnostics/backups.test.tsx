import { screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { Backups } from './backups';

const at = '2027-01-11T02:00:00.000Z';
const made = { keeps: 14, stored: 3, last: { at, bytes: 12_300_000 }, overdue: false, failure: null };

test.each([
  [{}, 'Up to date', /12\.3 MB.*3 of 14 kept/],
  [{ overdue: true }, 'Overdue', /for over a day/],
  [{ overdue: true, failure: { at, cause: 'diskFull' } }, 'Failed', /the disk had no room/],
  [{ keeps: 0 }, 'Turned off', /VISITOR_SIGN_BACKUPS_KEPT is 0/],
])('an owner is told where the backups stand: %j', async (changes, tag, detail) => {
  server.use(http.get(`${ACCOUNT}/backups`, () => HttpResponse.json({ ...made, ...changes })));
  await renderInConsole(<Backups />, { role: 'owner' });
  expect(await screen.findByText(tag)).toBeTruthy();
  expect(screen.getByText(detail)).toBeTruthy();
});
