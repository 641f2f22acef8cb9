import { FakeSocket } from '@/testing';
import { openLive } from './live';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function follow() {
  const events: unknown[] = [];
  const statuses: string[] = [];
  const live = openLive({
    token: 'secret',
    onEvent: (event) => events.push(event),
    onStatus: (status) => statuses.push(status),
  });
  return { ...live, events, statuses };
}

test('the token goes in the first message, and only real events are passed on', () => {
  const { events, statuses } = follow();
  FakeSocket.latest.accept();
  FakeSocket.latest.emit({ type: 'ping' });
  FakeSocket.latest.onmessage({ data: 'not JSON' });
  FakeSocket.latest.emit({ type: 'changed' });
  expect(FakeSocket.latest).toMatchObject({ url: 'ws://127.0.0.1:4000/live', sent: [{ token: 'secret' }] });
  expect(events).toEqual([{ type: 'changed' }]);
  expect(statuses).toEqual(['connecting', 'live']);
});

test('pings keep a link live, and silence makes it stale and replaces it', () => {
  const { statuses } = follow();
  const first = FakeSocket.latest;
  first.accept();
  for (let ping = 0; ping < 5; ping++) {
    jest.advanceTimersByTime(20_000);
    first.emit({ type: 'ping' });
  }
  expect(statuses).toEqual(['connecting', 'live']);
  jest.advanceTimersByTime(31_000);
  FakeSocket.latest.accept();
  expect(first.closed).toBe(true);
  expect(statuses).toEqual(['connecting', 'live', 'stale', 'live']);
});

test('retries slow down, but never to more than eight seconds', () => {
  follow();
  const waits = Array.from({ length: 12 }, () => {
    const droppedAt = Date.now();
    FakeSocket.latest.drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(FakeSocket.all).toHaveLength(13);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[11]).toBeGreaterThanOrEqual(4000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(8000);
});

test('a refused credential is not tried again', () => {
  const { statuses } = follow();
  FakeSocket.latest.drop(4401);
  jest.advanceTimersByTime(60_000);
  expect(statuses).toEqual(['connecting', 'refused']);
  expect(FakeSocket.all).toHaveLength(1);
});

test('closing while waiting to retry ends it', () => {
  const { close } = follow();
  FakeSocket.latest.drop();
  close();
  jest.advanceTimersByTime(60_000);
  expect(FakeSocket.all).toHaveLength(1);
});
