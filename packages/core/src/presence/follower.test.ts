import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, toIso } from '../time/index.ts';
import { createFollower, lapsed, overlay, peopleWhoMayLeave, withChanges } from './index.ts';

const MIDNIGHT = Date.parse('2027-01-12T00:00:00Z');
const visit = (name, more = {}): any => ({
  visitId: name,
  name,
  aliasOf: null,
  employeeUserId: null,
  status: 'signedIn',
  dueOutAt: null,
  ...more,
});
const autoOut = (name) => visit(name, { status: 'signedOut', autoOutAt: toIso(MIDNIGHT) });

test('an answer that the socket has already told costs no snapshot, and one that differs costs one', async () => {
  let [known, refreshes]: [any[], number] = [[], 0];
  const follower = createFollower({
    get: () => known,
    set: async (next) => {
      known = next;
    },
    fetch: async () => [],
    refresh: () => refreshes++,
  });
  await follower.hear([visit('Ana'), visit('Ben', { status: 'signedOut' })]);
  await follower.keep([visit('Ana')]);
  follower.settle();
  assert.equal(refreshes, 0);
  await follower.keep([visit('Ben')]);
  await follower.keep([visit('Cy')]);
  for (const _ of [1, 2]) follower.settle();
  assert.equal(refreshes, 1);
});

test('for 12 hours after an automatic sign-out, the server’s or the tablet’s own, people can sign out once', () => {
  const known = withChanges([], [autoOut('Ana'), visit('Ben', { dueOutAt: toIso(MIDNIGHT) })]);
  const names = (hours, unsent = []) =>
    peopleWhoMayLeave(overlay(known, unsent), MIDNIGHT + hours * HOUR).map(({ name }) => name);
  assert.deepEqual(names(11), ['Ana', 'Ben']);
  assert.deepEqual(names(11, [{ leaves: 'Ana' }, { leaves: 'Ben' }]), []);
  assert.deepEqual(names(12), []);
});

test('someone who has come back since is offered only their new visit', () => {
  const visits = overlay([autoOut('Ana'), visit('ana', { visitId: 'today' })], []);
  assert.deepEqual(
    peopleWhoMayLeave(visits, MIDNIGHT + HOUR).map(({ visitId }) => visitId),
    ['today'],
  );
});

test('their name leaves the tablet when those hours are over', () => {
  const known = [autoOut('Ana')];
  const nameAfter = (hours) => withChanges(known, lapsed(known, MIDNIGHT + hours * HOUR))[0].name;
  assert.deepEqual([nameAfter(11), nameAfter(12)], ['Ana', null]);
});
