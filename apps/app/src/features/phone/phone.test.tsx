import { fireEvent, screen } from '@testing-library/react-native';
import { branding } from '@visitor-sign/core/branding';
import { phoneSignIn } from '@visitor-sign/core/phone';
import { HttpResponse, http } from 'msw';
import { invitationLinks } from '@/features/phone-storage';
import { deviceStorage, renderUi, SERVER, server } from '@/testing';
import { sampleForm } from '../../../../../packages/core/src/testing/sample-forms';
import { PhoneScreen } from '.';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ token: 'code' }) }));

const door = {
  token: 'scan',
  accountId: 'acc',
  accountName: 'Harbour Works',
  buildingId: 'hq',
  place: 'Head office · North Door',
  country: 'GB',
  receptionPhone: null,
  branding: branding.parse({}),
  forms: [sampleForm()],
};
const pass = {
  version: '1',
  visitId: 'v1',
  status: 'signedIn',
  name: 'Ana Costa',
  hostName: null,
  code: 'vs:visit:v1',
  inTime: '09:00',
  inDay: '2027-01-11',
  outAt: null,
};

async function signInAsAna() {
  server.use(http.get(`${SERVER}/phone/doors/code`, () => HttpResponse.json(door)));
  const view = await renderUi(<PhoneScreen />);
  await fireEvent.changeText(await screen.findByLabelText(/^Full name/), 'Ana Costa');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return view;
}

function acceptSignIns() {
  const sent = [];
  server.use(
    http.post(`${SERVER}/phone/visits`, async ({ request }) => {
      sent.push(phoneSignIn.parse(await request.json()));
      return HttpResponse.json({ token: 'pass', pass, memory: null });
    }),
  );
  return sent;
}

test('an undelivered sign-in outlives the screen, and becomes a pass once the server has it', async () => {
  const view = await signInAsAna();
  await screen.findByText('Not delivered yet');
  await view.unmount();

  const sent = acceptSignIns();
  await renderUi(<PhoneScreen />);
  await screen.findByText('You’re signed in');
  expect(sent).toMatchObject([{ arrival: { person: { name: 'Ana Costa' } } }]);
});

test('a waiting sign-in that the server turns down goes back to its form, as it was typed', async () => {
  const view = await signInAsAna();
  await screen.findByText('Not delivered yet');
  await view.unmount();

  const refusal = { code: 'invalid', message: 'hostUserId: No user has this id' };
  server.use(http.post(`${SERVER}/phone/visits`, () => HttpResponse.json(refusal, { status: 400 })));
  await renderUi(<PhoneScreen />);
  await screen.findByText(/some details weren’t accepted/);
  expect(screen.getByLabelText(/^Full name/)).toHaveDisplayValue('Ana Costa');
});

test('a phone whose storage is full still signs in', async () => {
  deviceStorage.full = true;
  acceptSignIns();
  await signInAsAna();
  expect(await screen.findByLabelText('Your pass')).toBeOnTheScreen();
});

test('an invitation that is refused at the last moment gives way to the whole form', async () => {
  const prepared = { name: 'Ana Costa', vouched: true, settled: [], agreementVersions: {}, remember: false };
  const guest = { link: 'link', visitorTypeId: 'guest', hostName: 'Hana Lee', prepared };
  const sent = [];
  server.use(
    http.get(`${SERVER}/phone/doors/code`, () => HttpResponse.json(door)),
    http.post(`${SERVER}/phone/invitations`, () => HttpResponse.json({ items: [guest] })),
    http.post(`${SERVER}/phone/visits`, async ({ request }) => {
      sent.push(phoneSignIn.parse(await request.json()).arrival.invitationId);
      return HttpResponse.json({ code: 'invalid', message: 'This invitation is cancelled' }, { status: 400 });
    }),
  );
  await invitationLinks.keep('link');
  await renderUi(<PhoneScreen />);
  await screen.findByText('Welcome, Ana Costa');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(/^You’re not signed in/);

  await fireEvent.changeText(screen.getByLabelText(/^Full name/), 'Ana Costa');
  const accepted = acceptSignIns();
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('You’re signed in');
  expect([sent, accepted[0].arrival.invitationId]).toEqual([['link'], undefined]);
});
