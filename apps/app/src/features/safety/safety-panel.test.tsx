import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { createClient } from '@/api';
import { renderUi, SERVER, server } from '@/testing';
import { SafetyPanel } from '.';

const missing = {
  code: 'c0de',
  name: 'Ana',
  message: 'Leave now.',
  drill: false,
  state: 'missing',
  marks: [],
};
const panel = (notice) => <SafetyPanel notice={notice} api={createClient()} level={1} />;

test('a late notice does not undo an answer, but a newer mark does', async () => {
  server.use(
    http.post(`${SERVER}/safety/c0de`, () =>
      HttpResponse.json({ ...missing, state: 'safe', marks: ['own'] }),
    ),
  );
  await renderUi(panel(missing));
  await fireEvent.press(screen.getByRole('button', { name: 'I’m safe' }));
  await screen.findByText(/You are marked safe/);

  await screen.rerender(panel({ ...missing }));
  expect(screen.getByText(/You are marked safe/)).toBeTruthy();

  await screen.rerender(panel({ ...missing, marks: ['warden'] }));
  expect(screen.queryByText(/You are marked safe/)).toBeNull();
});
