import { act, fireEvent, screen } from '@testing-library/react-native';
import { readTrustList } from '@visitor-sign/core/passes';
import { deviceCamera, renderUi } from '@/testing';
import { makeIssuer } from '../../../../../../packages/core/src/testing/issuers';
import { divocPass, euPass } from '../../../../../../packages/core/src/testing/passes';
import { sampleForm } from '../../../../../../packages/core/src/testing/sample-forms';
import { preloadSignIn, SignInFlow } from '..';

const issuer = makeIssuer('ministry');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function atTheCheck(type = {}, given = {}) {
  const ports = {
    searchHosts: () => [],
    submit: jest.fn(async () => undefined),
    finish: jest.fn(),
    cancel: jest.fn(),
    passFacts: async () => ({
      keys: readTrustList(issuer.pem, 1).keys,
      offsets: [{ from: 0, minutes: 0 }],
      now: () => Date.parse('2027-02-01T12:00Z'),
    }),
    ...given,
  };
  const forms = [sampleForm({ vaccCheck: true, vaccMessage: 'Not today.', ...type })];
  await renderUi(<SignInFlow forms={forms} country="GB" channel="kiosk" ports={ports} />, {
    density: 'visitor',
  });
  await fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Costa');
  await press('Next');
  await wait(0);
  return ports;
}

async function show(code) {
  deviceCamera.code = code;
  await wait(250);
}

beforeAll(preloadSignIn);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stray code uses one retry, and a signed pass is then allowed', async () => {
  const ports = await atTheCheck();
  await show('hello');
  await wait(250);
  expect(screen.getByText('You can try 3 more times.')).toBeTruthy();
  await show(euPass(issuer, { doses: ['2027-01-02'] }));
  expect(screen.getByRole('heading', { name: 'Allowed' })).toBeTruthy();
  await press('Sign in');
  expect(ports.finish).toHaveBeenCalledWith(expect.objectContaining({ outcome: 'signedIn' }));
});

test('a binary pass is read byte for byte, and its denial outlasts a failed save', async () => {
  const submit = jest.fn().mockRejectedValueOnce(new Error('disk'));
  const ports = await atTheCheck({}, { submit });
  await show(divocPass({ doses: ['2026-01-02'] }));
  await press('Try again');
  expect(ports.finish).toHaveBeenCalledWith(
    expect.objectContaining({ outcome: 'denied', name: null, title: 'Denied', message: 'Not today.' }),
  );
  expect(deviceCamera.undisposed).toBe(0);
});

test('with a blocked camera, the way on is to staff', async () => {
  deviceCamera.allowed = false;
  const ports = await atTheCheck();
  expect(screen.getByText('The camera is blocked')).toBeTruthy();
  await press('I can’t show a pass');
  expect(ports.finish).toHaveBeenCalledWith(
    expect.objectContaining({ outcome: 'denied', title: 'Please see a member of staff' }),
  );
});
