import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { getServerAddress, setServerAddress } from '@/api';
import { secrets } from '@/platform/secrets';
import { renderUi, SERVER, server } from '@/testing';
import { meAs } from '@/testing/console';
import { deviceCamera } from '@/testing/native/camera';
import { Button, Text, useConfirm } from '@/ui';
import { SessionGate, useSession } from '.';
import { endSession, useSessionStore } from './session-store';

const session = { token: 'signed', accountId: 'acc' };
const refuse = (status: number, code: string, headers = {}) =>
  HttpResponse.json({ code, message: code }, { status, headers });

const Inside = () => <Text>Hello {useSession().me.user.name}</Text>;
const open = () =>
  renderUi(
    <SessionGate>
      <Inside />
    </SessionGate>,
  );

async function signIn() {
  await fireEvent.changeText(await screen.findByLabelText('Server address'), `${SERVER}/`);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'robin@example.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => useSessionStore.setState({ session: undefined, expired: false }));

test('signing in keeps the address and the token on the device', async () => {
  setServerAddress('');
  server.use(
    http.post(`${SERVER}/auth/login`, () => HttpResponse.json(session)),
    http.get(`${SERVER}/me`, ({ request }) =>
      request.headers.get('authorization') === 'Bearer signed'
        ? HttpResponse.json(meAs('admin'))
        : refuse(401, 'unauthorised'),
    ),
  );
  await open();
  await signIn();
  await screen.findByText('Hello Robin Reyes');
  expect(getServerAddress()).toBe(SERVER);
  expect(JSON.parse((await secrets.get('staff-session'))!)).toEqual(session);
});

test.each([
  ["Can't reach sign-in", () => HttpResponse.error()],
  ["Can't reach sign-in", () => new HttpResponse('Bad gateway', { status: 502 })],
  ['Wrong e-mail or password', () => refuse(401, 'wrong_credentials')],
  ['Try again in 5 minutes.', () => refuse(429, 'rate_limited', { 'retry-after': '290' })],
])('a failure says "%s" and keeps what was typed', async (message, answer) => {
  setServerAddress('');
  server.use(http.post(`${SERVER}/auth/login`, answer));
  await open();
  await signIn();
  await screen.findByText(message);
  expect(screen.getByDisplayValue('robin@example.com')).toBeTruthy();
  expect(getServerAddress()).toBe('');
});

test('a stored session that the server no longer takes leads back to the form, and is forgotten', async () => {
  await secrets.set('staff-session', JSON.stringify(session));
  server.use(http.get(`${SERVER}/me`, () => refuse(401, 'unauthorised')));
  await open();
  await screen.findByText(/Your session has ended/);
  expect(await secrets.get('staff-session')).toBeNull();
});

test('a tab whose session has ended leaves alone the one that another tab has stored since', async () => {
  const renewed = JSON.stringify({ ...session, token: 'renewed' });
  await secrets.set('staff-session', renewed);
  useSessionStore.setState({ session });
  await endSession(session.token, { expired: true });
  expect(useSessionStore.getState()).toMatchObject({ session: null, expired: true });
  expect(await secrets.get('staff-session')).toBe(renewed);
});

test('a stored session survives a server that is down', async () => {
  await secrets.set('staff-session', JSON.stringify(session));
  await open();
  await screen.findByText("Can't reach sign-in");
  server.use(http.get(`${SERVER}/me`, () => HttpResponse.json(meAs('admin'))));
  await fireEvent.press(screen.getByRole('button', { name: /again/i }));
  await screen.findByText('Hello Robin Reyes');
});

test('the second step is asked for after the password, and a wrong code can be tried again', async () => {
  server.use(
    http.post(`${SERVER}/auth/login`, async ({ request }) => {
      const { code, password } = await request.json();
      if (code === '123456' && password === 'correct horse') return HttpResponse.json(session);
      return refuse(401, code ? 'wrong_code' : 'code_required');
    }),
    http.get(`${SERVER}/me`, () => HttpResponse.json(meAs('admin'))),
  );
  await open();
  await signIn();
  for (const [code, outcome] of [
    ['000000', 'Wrong code'],
    ['123456', 'Hello Robin Reyes'],
  ]) {
    await fireEvent.changeText(await screen.findByLabelText('Code'), code);
    await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByText(outcome);
  }
});

test('a reset link is asked of the server whose address was typed', async () => {
  setServerAddress('');
  server.use(http.post(`${SERVER}/auth/forgotten`, () => new HttpResponse(null, { status: 204 })));
  await open();
  await fireEvent.changeText(await screen.findByLabelText('Server address'), SERVER);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'robin@example.com');
  await fireEvent.press(screen.getByRole('button', { name: 'Forgotten your password?' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Send the link' }));
  await screen.findByText(/If robin@example.com has a login here/);
});

test('a scanned code fills in the server, and one that holds no address is refused', async () => {
  setServerAddress('');
  deviceCamera.code = 'a-staff-pass';
  await open();
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), 'robin@example.com');
  await fireEvent.press(screen.getByRole('button', { name: 'Scan the address' }));
  await screen.findByText('This code holds no server address.');
  deviceCamera.code = `${SERVER}/admin`;
  await screen.findByDisplayValue(SERVER);
  expect(screen.getByDisplayValue('robin@example.com')).toBeTruthy();
  expect(getServerAddress()).toBe('');
});

test('a question that is open when the session ends goes with it', async () => {
  function Asker() {
    const confirm = useConfirm();
    return (
      <Button label="Ask" onPress={() => void confirm({ title: 'Admit Sam Reed?', confirmLabel: 'Admit' })} />
    );
  }
  server.use(http.get(`${SERVER}/me`, () => HttpResponse.json(meAs('admin'))));
  await secrets.set('staff-session', JSON.stringify(session));
  await renderUi(
    <SessionGate>
      <Asker />
    </SessionGate>,
  );
  await fireEvent.press(await screen.findByRole('button', { name: 'Ask' }));
  await screen.findByText('Admit Sam Reed?');
  await act(() => endSession(session.token, { expired: true }));
  await screen.findByText(/Your session has ended/);
  expect(screen.queryByText('Admit Sam Reed?')).toBeNull();
});
