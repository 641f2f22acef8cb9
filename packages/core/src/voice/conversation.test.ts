import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { checkDraft } from '../flow/index.ts';
import { speechField } from '../speech/index.ts';
import { Conversation } from '../testing/conversation.ts';
import {
  sampleAgreement,
  sampleField,
  sampleForm,
  sampleMatch,
  screeningFields,
} from '../testing/sample-forms.ts';
import { choicesOf, detailAsked, listensFor } from './index.ts';

const BARE = { company: 'off', email: 'off', phone: 'off', host: 'off', photo: 'off', signature: false };
const form = (type = {}) => sampleForm({ ...BARE, ...type });
const named = (type) => new Conversation([form(type)]).say('Ana Costa', 'yes');
const purpose = sampleField('purpose', { kind: 'radio', options: ['Meeting', 'Interview'], required: true });
const needs = sampleField('needs', { kind: 'multi', options: ['Parking', 'Lunch', 'Wi-Fi'] });

test('a whole sign-in is spoken, and each answer counts only once it is confirmed', () => {
  const guest = form({ company: 'optional', host: 'required', fields: [purpose] });
  const c = new Conversation([form({ id: 'courier' }), guest]).say('guest', 'yes', 'Ana Costa');
  assert.equal(c.draft.person.name, '');
  c.say('yes', 'skip', 'lee', 'yes', 'Interview', 'yes');
  assert.equal(c.asked, 'review');
  const { person, hostUserId, answers } = c.say('yes').flow.phase.arrival;
  assert.deepEqual(
    [person.name, person.company, hostUserId, answers],
    ['Ana Costa', null, 'lee', { purpose: 'Interview' }],
  );
});

test('a required question cannot be skipped, and "repeat" says it again at no cost', () => {
  const c = named({ host: 'required' }).say('skip');
  assert.deepEqual([c.asked, c.talk.slip], ['hostUserId', 'needed']);
  const { turn } = c.talk;
  assert.deepEqual([c.say('repeat').talk.turn, c.talk.misses], [turn + 1, 0]);
});

test('"back" drops an unconfirmed answer, then goes a question back, and never erases the sign-in', () => {
  const c = named({ company: 'required' }).say('Acme', 'back');
  assert.deepEqual([c.asked, c.talk.heard], ['person.company', []]);
  c.say('back', 'back');
  assert.deepEqual([c.asked, c.flow.phase.kind, c.draft.person.name], ['person.name', 'asking', 'Ana Costa']);
  assert.equal(c.say('skip').asked, 'person.company');
});

test('two misses give the keyboard with the last draft, and speech carries on after it', () => {
  const c = new Conversation([form({ host: 'required' })]).say(null, 'Anna Coster', 'no');
  assert.deepEqual([listensFor(c.talk, c.flow), c.talk.typed], [null, 'Anna Coster']);
  c.do({ kind: 'give', answer: { value: 'Ana Costa', label: 'Ana Costa' } });
  assert.deepEqual([c.draft.person.name, listensFor(c.talk, c.flow)], ['Ana Costa', { kind: 'host' }]);
});

test('a number that the form would refuse is a miss, and is not offered', () => {
  const c = named({ phone: 'required' }).say('0770');
  assert.deepEqual([c.talk.slip, c.talk.heard], ['invalid', []]);
});

test('hosts who sound alike are told apart by number, and "none of these" asks again', () => {
  const c = named({ host: 'required' }).say(['lee', 'gone', 'li']);
  assert.deepEqual(
    choicesOf(c.talk, c.flow).map(({ label }) => label),
    ['Hana Lee', 'Hana Li', 'None of these'],
  );
  assert.equal(c.say('None of these').talk.slip, 'wrong');
  assert.equal(c.say(['lee', 'li'], 'Number two', 'yes').draft.host.id, 'li');
});

test('a multiple choice takes one option at a time until "that\'s all"', () => {
  const c = named({ fields: [needs] }).say('Lunch', 'yes', 'Parking', 'yes', "That's all");
  assert.deepEqual([c.asked, c.draft.answers], ['review', { needs: ['Lunch', 'Parking'] }]);
});

test('"no" at the review asks what to change, and comes back to the review', () => {
  const c = named({ company: 'required' }).say('Acme', 'yes', 'no', 'Name', 'Ana Cruz', 'yes');
  assert.deepEqual([c.asked, c.draft.person.name, c.draft.person.company], ['review', 'Ana Cruz', 'Acme']);
});

test('a returning visitor is found by their number, and asked only what is left', () => {
  const c = new Conversation([form({ phone: 'required', company: 'required', host: 'required' })], true);
  c.say('yes', '07911123456', 'yes')
    .do({ kind: 'found', matches: [sampleMatch()] })
    .say('yes');
  assert.deepEqual([c.asked, c.draft.person.company], ['hostUserId', 'Acme']);
});

test('an agreement goes to the screen, and the next of a group is asked aloud again', () => {
  const c = named({ company: 'optional', agreements: [sampleAgreement('nda')] }).say('skip', 'yes');
  assert.deepEqual([c.asked, listensFor(c.talk, c.flow)], ['screen', null]);
  assert.equal(c.tap({ kind: 'back' }).asked, 'review');
  c.say('yes')
    .tap({ kind: 'agree', agreed: true })
    .tap({ kind: 'next', another: true })
    .tap({ kind: 'saved' });
  assert.equal(c.say('Ben Ito', 'yes').asked, 'person.company');
});

test('the keyboard keeps a draft that was not yet confirmed, and voice takes up what is still open', () => {
  const c = named({ company: 'required', host: 'required' })
    .say('Acme')
    .do({ kind: 'keyboard', reason: 'unreachable' });
  assert.deepEqual([c.draft.person.name, c.draft.person.company], ['Ana Costa', 'Acme']);
  assert.equal(c.do({ kind: 'speak' }).asked, 'hostUserId');
});

const mode = fc.constantFrom('off', 'optional', 'required');
const forms = fc.record({
  company: mode,
  email: mode,
  phone: mode,
  host: mode,
  fields: fc.subarray([purpose, needs, sampleField('plate'), ...screeningFields]),
  agreements: fc.subarray([sampleAgreement('nda')]),
});
const sittings = fc.tuple(forms, fc.boolean(), fc.boolean()).map(
  ([type, two, recognises]) =>
    () =>
      new Conversation([form(type), ...(two ? [form({ id: 'courier' })] : [])], recognises),
);
const SAID = {
  yesNo: ['yes', 'yes', 'yes', 'no'],
  host: ['lee', 'li', 'gone'],
  phone: ['07911123456', '12'],
  email: ['a@example.com'],
  text: ['Ana Costa', 'Ben'],
};
const MOVES = [
  ...Array(12).fill('say'),
  'unsure',
  'miss',
  'tap',
  'back',
  'skip',
  'repeat',
  'byHand',
  'speak',
  'keyboard',
];
const moves = fc.array(fc.tuple(fc.constantFrom(...MOVES), fc.nat(20)), { minLength: 20, maxLength: 60 });

function play(c, move, pick) {
  const field = listensFor(c.talk, c.flow);
  const values = field ? (field.options ?? SAID[field.kind]) : [];
  const choices = choicesOf(c.talk, c.flow);
  if (c.asked === 'lookUp') return c.do({ kind: 'found', matches: pick % 2 ? [sampleMatch()] : [] });
  if (move === 'say' && field) return c.say(values[pick % values.length]);
  if (move === 'unsure' && field) return c.say(values.slice(0, 3));
  if (move === 'miss') return c.say(null);
  if (['say', 'tap'].includes(move) && choices.length)
    return c.do({ kind: 'give', answer: choices[pick % choices.length] });
  return c.do(
    move === 'keyboard'
      ? { kind: move, reason: 'chosen' }
      : { kind: ['say', 'tap', 'unsure'].includes(move) ? 'speak' : move },
  );
}

function always(holds) {
  const property = fc.property(sittings, moves, (start, moves) => {
    const c = start();
    for (const [move, pick] of moves) {
      const before = { talk: c.talk, flow: c.flow, field: listensFor(c.talk, c.flow) };
      holds(play(c, move, pick), before, move);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 150 });
}

test('nothing that is heard changes the details, but for a "yes"', () => {
  always((c, { flow, field, talk }, move) => {
    const spoken = field && field.kind !== 'yesNo' && ['say', 'unsure', 'miss'].includes(move);
    if (spoken && talk.topic.kind !== 'areYou') assert.deepEqual(c.draft, flow.visitor.draft);
  });
});

test('the microphone is never opened for a check-only answer, nor for a field that the server would refuse', () => {
  always((c) => {
    const field = listensFor(c.talk, c.flow);
    if (field) speechField.parse(field);
    if (detailAsked(c.talk, c.flow)?.field?.checkOnly) assert.equal(field, null);
  });
});

test('the review is reached only with details that the flow accepts', () => {
  let reviews = 0;
  always((c) => {
    if (c.asked !== 'review' || c.flow.visitor.match) return;
    reviews++;
    assert.deepEqual(checkDraft(c.flow.form, c.draft, 'GB'), []);
  });
  assert.ok(reviews > 50);
});

test('the microphone closes after two misses at most, wherever the visitor walks away', () => {
  always(({ talk, flow }) => {
    const left = Object.assign(new Conversation([]), { talk, flow }).say(null, null);
    assert.equal(listensFor(left.talk, left.flow), null);
    assert.equal(left.flow, flow);
  });
});

test('whatever is heard leads to a new turn, so the tablet never falls silent with its microphone wanted', () => {
  always((c, { talk, field }, move) => {
    const heard = field && ['say', 'unsure', 'miss'].includes(move);
    if (heard && listensFor(c.talk, c.flow)) assert.ok(c.talk.turn > talk.turn);
  });
});
