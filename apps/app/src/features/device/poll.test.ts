import { HEARTBEAT } from '@visitor-sign/core/queue';
import { pollWithoutSocket } from './poll';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the lists are polled only while the server answers and its socket is silent', () => {
  const [refresh, controller] = [jest.fn(), new AbortController()];
  let answers = true;
  const hear = pollWithoutSocket(refresh, () => answers, controller.signal);
  const pollsAfterABeat = () => {
    jest.advanceTimersByTime(HEARTBEAT);
    return refresh.mock.calls.length;
  };

  hear();
  expect(pollsAfterABeat()).toBe(0);
  expect(pollsAfterABeat()).toBe(1);
  answers = false;
  expect(pollsAfterABeat()).toBe(1);
  answers = true;
  expect(pollsAfterABeat()).toBe(2);
  controller.abort();
  expect(pollsAfterABeat()).toBe(2);
});
