import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../time/index.ts';
import { isBackupDue } from './backups.ts';

test("a backup is due once a day, from two at night by the server's clock", () => {
  const due = (last, now, offset = 0) => isBackupDue(last && Date.parse(last), Date.parse(now), offset);
  assert.equal(due(undefined, '2027-01-11T09:00Z'), true);
  assert.equal(due('2027-01-11T09:00Z', '2027-01-12T01:59Z'), false);
  assert.equal(due('2027-01-11T09:00Z', '2027-01-12T02:00Z'), true);
  assert.equal(due('2027-01-12T02:00Z', '2027-01-12T23:00Z'), false);
  assert.equal(due('2027-01-11T09:00Z', '2027-01-12T06:59Z', -5 * HOUR), false);
  assert.equal(due('2027-01-11T09:00Z', '2027-01-12T07:00Z', -5 * HOUR), true);
});
