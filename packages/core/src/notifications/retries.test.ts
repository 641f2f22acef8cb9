import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pauseAskedBy, waitAfterAttempt } from './index.ts';

test('the third attempt is the last, unless the message is persistent', () => {
  assert.deepEqual(
    [1, 2, 3].map((attempts) => waitAfterAttempt(attempts, false)),
    [5000, 20_000, null],
  );
  assert.equal(waitAfterAttempt(500, true), 30_000);
});

test('Retry-After is read as seconds or a date, within limits', () => {
  const now = Date.parse('2027-01-11T09:00:00Z');
  const headers = ['30', 'Mon, 11 Jan 2027 09:01:00 GMT', '0', '999999', 'soon', undefined];
  assert.deepEqual(
    headers.map((header) => pauseAskedBy(header, now)),
    [30_000, 60_000, 1000, 600_000, 5000, 5000],
  );
});
