import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { AuditScreen } from '.';

const entry = {
  id: 'e1',
  at: '2027-01-11T09:00:00.000Z',
  category: 'configuration',
  action: 'buildings.change',
  actorName: 'Olive Okafor',
  targetName: 'Head Office',
  fields: ['timeZone'],
  count: null,
};

test('the log says who changed what, and a search that finds nothing can be cleared', async () => {
  server.use(
    http.get(`${ACCOUNT}/audit`, ({ request }) =>
      HttpResponse.json({ items: new URL(request.url).searchParams.has('q') ? [] : [entry], next: null }),
    ),
  );
  await renderInConsole(<AuditScreen />, { role: 'admin' });
  await screen.findByText(/Head Office · time zone/);
  await fireEvent.changeText(screen.getByLabelText('Search by user or setting'), 'nobody');
  await fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));
  await screen.findByText(/Olive Okafor/);
});
