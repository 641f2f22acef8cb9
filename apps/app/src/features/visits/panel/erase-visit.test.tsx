import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { aVisit } from '@/testing/visits';
import { EraseVisit } from './erase-visit';

const left = aVisit('Ana Costa', { status: 'signedOut' });
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('an admin erases a visit that is over, after being told why it could not be yet', async () => {
  const answers = [
    HttpResponse.json({ code: 'still_needed', message: 'This visitor is on a roll call.' }, { status: 409 }),
    new HttpResponse(null, { status: 204 }),
  ];
  server.use(http.delete(`${ACCOUNT}/visits/${left.id}`, () => answers.shift()));
  await renderInConsole(
    <>
      <EraseVisit visit={left} />
      <EraseVisit visit={aVisit('Still Here')} />
    </>,
    { role: 'admin' },
  );
  await press('Erase this visit');
  await press('Erase');
  await screen.findByText('This visitor is on a roll call.');
  await press('Erase');
  await waitFor(() => expect(screen.queryByText(/Erase this visit by Ana Costa/)).toBeNull());
  expect(answers).toEqual([]);
});
