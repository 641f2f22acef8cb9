import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { InvitationsScreen } from '.';

const place = { id: 'hq', name: 'Head Office', offsets: [], types: [{ id: 'guest', name: 'Guest' }] };

test('a host invites someone, who then shows in their list', async () => {
  const items = [];
  server.use(
    http.get(`${ACCOUNT}/pre-auths/places`, () => HttpResponse.json({ items: [place] })),
    http.get(`${ACCOUNT}/pre-auths`, () => HttpResponse.json({ items, next: null })),
    http.post(`${ACCOUNT}/pre-auths`, async ({ request }) => {
      items.push({ ...(await request.json()), id: 'i1', status: 'expected' });
      return HttpResponse.json(items[0], { status: 201 });
    }),
  );
  await renderInConsole(<InvitationsScreen />, { role: 'employee' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Invite' }));
  await fireEvent.changeText(
    await screen.findByLabelText(/^E-mail(?! language)/),
    'Ana Costa <ana@example.com>',
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
  await screen.findByText('Ana Costa');
  expect(items).toMatchObject([{ personEmail: 'ana@example.com', hostUserId: 'me', buildingId: 'hq' }]);
});
