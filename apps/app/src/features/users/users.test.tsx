import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, meAs, renderInConsole } from '@/testing/console';
import { UsersScreen } from '.';

test('the owner adds a host, who is sent to the server as an employee', async () => {
  const { user: owner } = meAs('owner');
  const users = [owner];
  server.use(
    http.get(`${ACCOUNT}/users`, () => HttpResponse.json({ items: users, next: null })),
    http.post(`${ACCOUNT}/users`, async ({ request }) => {
      users.push({ ...owner, id: 'ines', hasPassword: false, ...(await request.json()) });
      return HttpResponse.json(users[1], { status: 201 });
    }),
  );
  await renderInConsole(<UsersScreen />);
  await screen.findByText('Robin Reyes');
  await fireEvent.press(screen.getByRole('button', { name: 'Add user' }));
  await fireEvent.changeText(await screen.findByLabelText(/^Name/), 'Inés Muñoz');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(users[1]).toMatchObject({ name: 'Inés Muñoz', role: 'employee' }));
  await screen.findAllByText('Inés Muñoz');
});
