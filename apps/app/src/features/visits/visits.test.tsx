import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Visit } from '@visitor-sign/core/visits';
import { toast } from 'burnt';
import { HttpResponse, http } from 'msw';
import { useState } from 'react';
import { useList } from '@/features/console';
import { playAlert } from '@/platform/alert-sound';
import { FakeSocket, server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { aVisit } from '@/testing/visits';
import { Button, Text } from '@/ui';
import { HeldAlert, OnSiteScreen, useFollowVisits, VipAlert } from '.';

jest.mock('@/platform/alert-sound', () => ({ playAlert: jest.fn(async () => true) }));

const losAngeles = { id: 'hq', name: 'Head Office', offsets: [{ from: 0, minutes: -480 }] };
const page = (items: unknown[], next: string | null = null) => HttpResponse.json({ items, next });
const emit = (visit: Visit) => act(() => FakeSocket.latest.emit({ type: 'visit', visit }));
const press = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);

function Desk() {
  useFollowVisits();
  return (
    <>
      <HeldAlert />
      <VipAlert />
      <OnSiteScreen />
    </>
  );
}

/** Answers with the patches that the server is sent. */
function serve(visits: Visit[]) {
  const patches: unknown[] = [];
  const find = (id: unknown) => visits.find((visit) => visit.id === id);
  server.use(
    http.get(`${ACCOUNT}/buildings`, () => page([losAngeles])),
    http.get(`${ACCOUNT}/entry-points`, () => page([])),
    http.get(`${ACCOUNT}/notifications`, () => page([])),
    http.get(`${ACCOUNT}/visits`, () => page(visits)),
    http.get(`${ACCOUNT}/visits/:id`, ({ params }) => HttpResponse.json(find(params.id))),
    http.patch(`${ACCOUNT}/visits/:id`, async ({ params, request }) => {
      const patch = (await request.json()) as object;
      patches.push(patch);
      return HttpResponse.json({ ...find(params.id), ...patch });
    }),
  );
  return patches;
}

const open = (url = '/') => renderInConsole(<Desk />, { role: 'reception', url });

test("lists every page of the snapshot, with times on the building's clock", async () => {
  serve([]);
  server.use(
    http.get(`${ACCOUNT}/visits`, ({ request }) =>
      request.url.includes('cursor=more')
        ? page([aVisit('Ben Adler', { inAt: '2020-01-12T02:30:00Z' })])
        : page([aVisit('Ana Costa')], 'more'),
    ),
  );
  await open();
  await screen.findByText('2 people on site');
  await screen.findAllByText(/11 Jan, 18:30/);
});

test('events that arrive while the snapshot is on its way are not lost', async () => {
  serve([]);
  const ana = aVisit('Ana Costa');
  let answer: (() => void) | undefined;
  server.use(
    http.get(`${ACCOUNT}/visits`, async () => {
      await new Promise<void>((resolve) => {
        answer = resolve;
      });
      return page([ana]);
    }),
  );
  await open();
  await waitFor(() => expect(answer).toBeDefined());
  await emit({ ...ana, status: 'signedOut' });
  await emit(aVisit('Ben Adler'));
  answer!();

  await screen.findByText('Ben Adler');
  expect(screen.queryByText('Ana Costa')).toBeNull();
});

test('a first snapshot that was read before the socket was ready is read again', async () => {
  serve([aVisit('Ben Adler')]);
  let asked = false;
  const neverAnswers = () => {
    asked = true;
    return new Promise<never>(() => {});
  };
  server.use(http.get(`${ACCOUNT}/visits`, neverAnswers, { once: true }));
  await open();
  await waitFor(() => expect(asked).toBe(true));
  await act(() => FakeSocket.latest.accept());
  await screen.findByText('Ben Adler');
});

test('a list that could not be reloaded says so, also after later events', async () => {
  serve([aVisit('Ana Costa')]);
  await open();
  await screen.findByText('Ana Costa');
  server.use(http.get(`${ACCOUNT}/visits`, () => HttpResponse.error()));
  await act(() => FakeSocket.latest.accept());
  await screen.findByText('This list may be out of date');
  await emit(aVisit('Ben Adler'));
  await screen.findByText('Ben Adler');
  expect(screen.getByText('This list may be out of date')).toBeTruthy();
});

test('a sign-in that turns out to be part of another visit leaves the list', async () => {
  serve([aVisit('Ana Costa'), aVisit('Ana Costa', { id: 'twin' })]);
  await open();
  await screen.findByText('2 people on site');
  await emit(aVisit('Ana Costa', { id: 'twin', aliasOf: 'ana-costa' }));
  await screen.findByText('1 person on site');
});

test('the search in the address ignores accents, and leaves the head count alone', async () => {
  serve([aVisit('Łukasz Sørensen'), aVisit('Ana Costa')]);
  await open('/?q=sorensen%20luk');
  await screen.findByText('Łukasz Sørensen');
  expect(screen.queryByText('Ana Costa')).toBeNull();
  expect(screen.getByText('2 people on site')).toBeTruthy();
});

test('a sign-out shows without the socket, and can be undone', async () => {
  const patches = serve([aVisit('Ana Costa')]);
  await open();
  await press('Sign out Ana Costa');
  await screen.findByText('Nobody is on site');
  await press('Undo');
  await screen.findByText('1 person on site');
  expect(patches).toEqual([{ status: 'signedOut' }, { status: 'signedIn' }]);
});

test('a refused write says "Not permitted" and changes nothing', async () => {
  serve([aVisit('Eve Marsh')]);
  server.use(
    http.patch(`${ACCOUNT}/visits/:id`, () =>
      HttpResponse.json({ code: 'not_permitted', message: 'No' }, { status: 403 }),
    ),
  );
  await open();
  await press('Sign out Eve Marsh');
  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(
      expect.objectContaining({ title: expect.stringMatching(/^Not permitted/) }),
    ),
  );
  expect(screen.getByText('1 person on site')).toBeTruthy();
});

test('a held visitor rings and shows the answer, and one who is already inside is denied only once they have left', async () => {
  const patches = serve([
    aVisit('Sam Reed', {
      status: 'held',
      screening: 'answer',
      flags: ['heldLate'],
      questions: [{ fieldId: 'tools', label: 'Hot work today?', answer: ['Yes'], triggered: true }],
    }),
  ]);
  await open();
  await screen.findByText('Sam Reed is held, and is already inside');
  await screen.findByText('Answered "Yes" to: Hot work today?');
  expect(playAlert).toHaveBeenCalled();

  await press('Deny: has left');
  expect(patches).toEqual([]);
  await press('Yes, they have left');
  await screen.findByText('Nobody is on site');
  expect(patches).toEqual([{ status: 'denied', hasLeft: true }]);
});

test('a VIP who has just arrived gets a notice until it is dismissed', async () => {
  const watchMatches = [
    { id: 'entry', name: 'Vera Park', email: null, kind: 'vip' as const, note: 'Offer the board room.' },
  ];
  serve([
    aVisit('Vera Park', { screening: 'vip', inAt: new Date().toISOString(), watchMatches }),
    aVisit('Old News', { screening: 'vip', inAt: '2020-01-01T09:00:00Z' }),
  ]);
  await open();
  await screen.findByText(/Vera Park has arrived.*Offer the board room/);
  await press('Dismiss');
  expect(screen.queryByText(/has arrived/)).toBeNull();
});

test('the panel explains a flag, draws the signature, and never calls a waiting message sent', async () => {
  serve([
    aVisit('Ana Costa', {
      flags: ['signedInTwice'],
      needsReview: true,
      signatureUrl: '/accounts/acc/visits/ana-costa/signature',
    }),
  ]);
  const message = {
    id: 'm',
    kind: 'arrival',
    channel: 'sms',
    to: '+447700900123',
    status: 'waiting',
    updatedAt: '2027-01-12T02:30:00Z',
  };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><text>Zoë</text></svg>';
  server.use(
    http.get(`${ACCOUNT}/notifications`, () => page([message])),
    http.get(
      `${ACCOUNT}/visits/:id/signature`,
      () => new HttpResponse(svg, { headers: { 'content-type': 'image/svg+xml' } }),
    ),
  );
  await open('/?visit=ana-costa');
  await screen.findByText(/They signed in on two devices/);
  expect((await screen.findByLabelText('Signature of Ana Costa')).props.xml).toBe(svg);
  await screen.findByText('Waiting in the outbox');
  expect(screen.queryByText('Sent')).toBeNull();
});

test('the list of people is loaded anew once a visit may have added to it', async () => {
  let people: unknown[] = [];
  server.use(http.get(`${ACCOUNT}/people`, () => page(people)));
  const People = () => <Text>{`${useList('people').data?.length} known`}</Text>;
  function Console() {
    const [shown, setShown] = useState(true);
    useFollowVisits();
    return (
      <>
        <Button label="Turn" onPress={() => setShown(!shown)} />
        {shown && <People />}
      </>
    );
  }
  await renderInConsole(<Console />);
  await screen.findByText('0 known');
  await press('Turn');
  people = [{ id: 'ana' }];
  await emit(aVisit('Ana Costa'));
  await press('Turn');
  await screen.findByText('1 known');
});
