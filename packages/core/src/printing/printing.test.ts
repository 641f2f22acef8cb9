import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../time/index.ts';
import { labelOf, labelsDue } from './index.ts';

const type = { badge: true, gateSlip: 'both' } as const;
const inside = { status: 'signedIn', aliasOf: null, inAt: 0, outAt: null, signedOutBy: null } as const;
const left = { ...inside, status: 'signedOut', outAt: HOUR, signedOutBy: 'kiosk' } as const;

test('labels are due on coming in, on being admitted and on leaving, and at no other change', () => {
  const due = (before, after) => labelsDue(type, before && { status: before }, after, HOUR).labels;
  assert.deepEqual(due(null, inside), ['badge', 'signInSlip']);
  assert.deepEqual(due('held', inside), ['badge', 'signInSlip']);
  assert.deepEqual(due('signedIn', left), ['signOutSlip']);
  for (const [before, after] of [
    [null, { ...inside, status: 'held' }],
    [null, { ...inside, status: 'denied' }],
    [null, { ...inside, aliasOf: 'other' }],
    ['signedIn', inside],
    ['signedOut', inside],
    ['held', left],
    ['signedIn', { ...left, signedOutBy: 'auto' }],
  ])
    assert.deepEqual(due(before, after), []);
});

test('word that comes over a minute after the door is late, and an admission never is', () => {
  assert.equal(labelsDue(type, null, inside, 60_000).late, false);
  assert.equal(labelsDue(type, null, inside, 60_001).late, true);
  assert.equal(labelsDue(type, { status: 'held' }, inside, HOUR).late, false);
});

test('a slip shows the building’s times, the entry point, the host and only the chosen answers', () => {
  const at = Date.parse('2027-01-06T23:30:00Z');
  const answers = { load: ['Steel', 'Glass'], reason: 'Audit', fever: 'No' };
  const slip = labelOf('signOutSlip', {
    accountName: 'Harbour Works',
    logo: null,
    photo: null,
    visit: { id: 'v', name: 'Ana', company: null, hostName: 'Hana Lee', answers, inAt: at, outAt: at + HOUR },
    type: { name: 'Driver', badgeLayout: 'classic', slipFieldIds: ['load', 'fever', 'plate'] },
    fields: ['load', 'reason', 'fever', 'plate'].map((id) => ({ id, label: id, checkOnly: id === 'fever' })),
    entryPointName: 'North Gate',
    offsetAt: () => 60,
  });
  assert.deepEqual(slip.kind === 'slip' && slip.rows.map(({ label, value }) => `${label}: ${value}`), [
    'Signed in: 00:30, 7 Jan 2027',
    'Signed out: 01:30, 7 Jan 2027',
    'Entry point: North Gate',
    'Host: Hana Lee',
    'load: Steel, Glass',
  ]);
});
