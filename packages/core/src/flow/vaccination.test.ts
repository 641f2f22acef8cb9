import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formAhead, startInvited } from '../invitations/index.ts';
import { restoreFlow, saveFlow } from '../phone/index.ts';
import { sampleAgreement, sampleForm, screeningFields } from '../testing/sample-forms.ts';
import {
  currentStep,
  EMPTY_DRAFT,
  PASS_RETRIES,
  reduceFlow,
  screenVisitor,
  startFlow,
  stepsOf,
} from './index.ts';

const form = sampleForm({ vaccCheck: true, fields: screeningFields });
const context = { language: 'de', newId: () => 'visit' };
const start = (setup = {}) =>
  startFlow({ forms: [form], country: 'GB', channel: 'kiosk', recognises: false, ...setup });
const run = (state, events, device = {}) =>
  events.reduce(
    (now, event) =>
      reduceFlow(now, typeof event === 'string' ? { kind: event } : event, { ...context, ...device }),
    state,
  );
const as = (name, answers = {}) => ({
  kind: 'edit',
  draft: { person: { ...EMPTY_DRAFT.person, name }, host: { id: 'hana', name: 'Hana Lee' }, answers },
});
const refused = { kind: 'passRefused', title: 'Denied', message: 'Not today.' };
const kinds = (state) => stepsOf(state).map(({ kind }) => kind);

test('the check comes after details at a kiosk and on a phone, and neither at the desk nor ahead of a visit', () => {
  const forms = [{ ...form, agreements: [sampleAgreement('nda')] }];
  for (const channel of ['kiosk', 'phone'])
    assert.deepEqual(kinds(start({ forms, channel })), ['details', 'vaccination', 'agreement']);
  assert.deepEqual(kinds(start({ channel: 'desk' })), ['details']);
  assert.deepEqual(kinds(start({ forms: [formAhead(form)] })), ['details']);
});

test('an invited visitor with nothing else left is still checked', () => {
  const prepared = { name: 'Ana Costa', vouched: true, settled: [], agreementVersions: {} };
  const state = startInvited(sampleForm({ vaccCheck: true }), prepared, 'GB');
  assert.deepEqual(kinds(state), ['vaccination']);
  assert.equal(screenVisitor(state, state.form, context).arrival.outcome, 'denied');
});

test('only an allowed pass leads on, and it does not carry over to another name or the next of a group', () => {
  const waiting = run(start(), [as('Ana Costa'), 'passAllowed', 'next', 'next']);
  assert.deepEqual([currentStep(waiting).kind, waiting.phase.kind], ['vaccination', 'asking']);
  const allowed = run(waiting, ['passAllowed']);
  assert.equal(run(allowed, ['next']).phase.arrival.outcome, 'signedIn');
  assert.equal(run(allowed, ['back', as('Rui Costa'), 'next', 'next']).phase.kind, 'asking');
  const second = run(allowed, [{ kind: 'next', another: true }, 'saved', as('Rui Costa'), 'next', 'next']);
  assert.equal(second.phase.kind, 'asking');

  const out = run(second, [refused]);
  assert.equal(out.phase.arrival.group, undefined);
  const told = run(out, ['saved']);
  assert.deepEqual([told.phase.kind, told.phase.result.title, told.group.open], ['told', 'Denied', true]);
  assert.doesNotMatch(JSON.stringify(saveFlow(told)), /Denied|Not today|Rui/);
});

test('a member whom an answer turns away before the check does not end the group, or take its sign-out codes', () => {
  const first = [as('Ana Costa'), 'next', 'passAllowed', { kind: 'next', another: true }, 'saved'];
  const told = run(start(), [...first, as('Rui Costa', { fever: 'Yes' }), 'next', 'saved']);
  assert.deepEqual([told.phase.kind, told.phase.result.outcome, told.group.open], ['told', 'denied', true]);
  const { outcome, name, hostName, message } = run(told, ['cancel']).phase.result;
  assert.deepEqual([outcome, name, hostName, message], ['signedIn', 'Ana Costa', 'Hana Lee', null]);
  assert.equal(run(start(), [as('Rui Costa', { fever: 'Yes' }), 'next', 'saved']).phase.kind, 'finished');
});

test('a refusal is a denied visit with no person, host, answer or language, even after an answer that holds', () => {
  const { phase } = run(start(), [as('Ana Costa', { tools: 'Yes' }), 'next', refused]);
  assert.deepEqual(phase.arrival, {
    visitorTypeId: 'guest',
    name: null,
    channel: 'kiosk',
    hostUserId: null,
    answers: {},
    agreementVersions: {},
    remember: false,
    language: 'en',
    outcome: 'denied',
  });
  assert.deepEqual(
    [phase.result.name, phase.result.title, phase.result.message],
    [null, 'Denied', 'Not today.'],
  );
});

test('someone on the watchlist is held by name, and their visit does not show what the pass was', () => {
  const ending = (events) =>
    run(start(), [as('Ana Costa'), 'next', ...events], { isBlocked: () => true }).phase;
  assert.equal(ending([refused]).arrival.outcome, 'held');
  assert.deepEqual(ending([refused]), ending(['passAllowed', 'next']));
});

test('an answer that denies ends the flow before the check, and keeps its name', () => {
  const { arrival } = run(start(), [as('Ana Costa', { press: 'Yes' }), 'next']).phase;
  assert.deepEqual([arrival.outcome, arrival.person.name], ['denied', 'Ana Costa']);
});

test('the third retry still counts, a fourth does not, and going back gives no more', () => {
  const missing = (times) =>
    run(start(), [as('Ana Costa'), 'next', ...Array(times).fill('passMissed'), 'back', 'next']);
  assert.equal(run(missing(PASS_RETRIES), ['passAllowed']).visitor.passAllowed, true);
  assert.equal(run(missing(PASS_RETRIES + 1), ['passAllowed']).visitor.passAllowed, false);
});

test('a phone’s draft keeps no result, so the pass is shown again after a reload', () => {
  const fresh = start({ forms: [{ ...form, agreements: [sampleAgreement('nda')] }], channel: 'phone' });
  const restored = restoreFlow(fresh, saveFlow(run(fresh, [as('Ana Costa'), 'next', 'passAllowed', 'next'])));
  assert.deepEqual([currentStep(restored).kind, restored.visitor.passAllowed], ['vaccination', false]);
});
