import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepsOf } from '../flow/index.ts';
import { contactHash } from '../kiosks/index.ts';
import { sampleAgreement, sampleField, sampleForm } from '../testing/sample-forms.ts';
import { checkDays, formAhead, invitationHash, openVisitOfGuest, startInvited, verdictOn } from './index.ts';

const field = (id, more = {}) => sampleField(id, { kind: 'radio', options: ['Yes', 'No'], ...more });
const formOf = (type = {}, fields = []) =>
  sampleForm({ host: 'required', ...type, fields, agreements: [sampleAgreement('nda', 2)] });
const READY = {
  name: 'Ana Costa',
  vouched: true,
  settled: ['answers.car'],
  agreementVersions: { nda: 2 },
  signed: true,
  hasPhoto: true,
  remember: true,
};
const stepsLeft = (form, more = {}) =>
  stepsOf(startInvited(form, { ...READY, ...more }, 'GB')).map(({ kind }) => kind);

test('nothing is left for someone who did it all beforehand', () => {
  assert.deepEqual(
    stepsLeft(
      formOf({ signature: true, photo: 'required' }, [field('car', { required: true }), field('extra')]),
    ),
    [],
  );
});

test('the door asks for whatever required thing is missing', () => {
  assert.deepEqual(stepsLeft(formOf(), { name: null }), ['details']);
  assert.deepEqual(stepsLeft(formOf({ phone: 'required' })), ['details']);
  assert.deepEqual(stepsLeft(formOf({}, [field('new', { required: true })])), ['details']);
  assert.deepEqual(stepsLeft(formOf({ photo: 'required' }), { hasPhoto: false, settled: ['photo'] }), [
    'photo',
  ]);
  assert.deepEqual(stepsLeft(formOf({ photo: 'optional' }), { hasPhoto: false, settled: ['photo'] }), []);
});

test('an agreement that has changed is agreed and signed again', () => {
  assert.deepEqual(stepsLeft(formOf({ signature: true }), { agreementVersions: { nda: 1 } }), [
    'agreement',
    'signature',
  ]);
});

test('questions of the day and screening questions are never asked ahead, and always at the door', () => {
  for (const more of [
    { askEveryVisit: true },
    { rules: [{ option: 'Yes', action: 'hold' }] },
    { rules: [{ option: 'Yes', action: 'deny' }] },
  ]) {
    const form = formOf({}, [field('car', more)]);
    assert.deepEqual(formAhead(form).fields, []);
    assert.deepEqual(stepsLeft(form), ['details']);
  }
});

const here = { hashKey: 'key', today: '2027-01-11' };
const guest: any = { contactHash: contactHash('key', 'ana@x.com'), prepared: READY };
const held = (more) => [
  {
    codeHash: invitationHash('key', 'code'),
    validFrom: '2027-01-11',
    validTo: '2027-01-12',
    cancelled: false,
    guest,
    ...more,
  },
];

test('a code is told why it is no good, and a typed address is not', () => {
  const cases = {
    cancelled: { cancelled: true },
    expired: { validFrom: '2027-01-10', validTo: '2027-01-10' },
    early: { validFrom: '2027-01-12' },
    elsewhere: { elsewhere: 'Works' },
  };
  for (const [kind, more] of Object.entries(cases)) {
    assert.equal(verdictOn({ code: 'code' }, held(more), here).kind, kind);
    assert.deepEqual(verdictOn({ email: 'ana@x.com' }, held(more), here), { kind: 'unknown' });
  }
  assert.equal(verdictOn({ email: ' Ana@X.com' }, held({}), here).kind, 'welcome');
  assert.equal(verdictOn({ code: 'other' }, held({}), here).kind, 'unknown');
});

test('a colleague who is inside under the same address does not keep the guest off the list', () => {
  const inside = (name): any => [{ name, contactHashes: [guest.contactHash] }];
  assert.ok(openVisitOfGuest(guest, inside('ana costa')));
  assert.equal(openVisitOfGuest(guest, inside('Ben Okafor')), undefined);
});

test('days must be in order, not over, within a year, and at most 92', () => {
  const faulty = (validFrom, validTo) => Object.keys(checkDays({ validFrom, validTo }, '2027-01-11') ?? {});
  assert.deepEqual(faulty('2027-01-10', '2027-01-11'), []);
  assert.deepEqual(faulty('2027-01-11', '2027-04-12'), []);
  assert.deepEqual(faulty('2027-01-11', '2027-04-13'), ['validTo']);
  assert.deepEqual(faulty('2027-01-13', '2027-01-12'), ['validTo']);
  assert.deepEqual(faulty('2027-01-10', '2027-01-10'), ['validTo']);
  assert.deepEqual(faulty('2028-02-01', '2028-02-01'), ['validFrom']);
});
