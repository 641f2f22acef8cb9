import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { checkDetails, unsignedAgreements } from '../forms/index.ts';
import {
  sampleAgreement,
  sampleField,
  sampleForm,
  sampleMatch,
  screeningFields,
} from '../testing/sample-forms.ts';
import { arrival } from '../visits/index.ts';
import { currentStep, needsSignature, reduceFlow, startFlow, stepsOf } from './index.ts';

const mode = fc.constantFrom('off', 'optional', 'required');
const forms = fc
  .record({
    host: mode,
    company: mode,
    photo: mode,
    signature: fc.boolean(),
    fields: fc.subarray([sampleField('plate', { required: true }), ...screeningFields]),
    agreements: fc.subarray([sampleAgreement('nda', 2), sampleAgreement('safety')]),
  })
  .map(sampleForm);

const ana = sampleMatch({ maskedFieldIds: ['plate'], agreementVersions: { nda: 2 } });
const mostly = (usual, rare) => fc.constantFrom(usual, usual, usual, usual, rare);
const draft = fc.record({
  person: fc.record({
    name: fc.constantFrom('Ana Costa', 'Ana Costa', 'Rui Costa', ' '),
    email: mostly('ana@example.com', 'ana@'),
    phone: fc.constant(null),
    company: mostly('Acme', null),
  }),
  host: mostly({ id: 'hana', name: 'Hana Lee' }, null),
  answers: fc.record({
    plate: mostly('AB12', ''),
    tools: mostly('No', 'Yes'),
    press: mostly('No', 'Yes'),
    fever: mostly('No', 'Yes'),
  }),
});
const event = (kind, rest = {}) => fc.record({ kind: fc.constant(kind), ...rest });
const events = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: event('next', { another: mostly(true, false) }) },
    { weight: 4, arbitrary: event('edit', { draft }) },
    {
      weight: 4,
      arbitrary: event('identify', {
        contact: fc.constant('ana@example.com'),
        match: fc.constantFrom(ana, null),
      }),
    },
    { weight: 4, arbitrary: event('agree', { agreed: mostly(true, false) }) },
    { weight: 4, arbitrary: event('sign', { signature: mostly({ kind: 'typed', text: 'Me' }, null) }) },
    { weight: 4, arbitrary: event('photo', { photo: mostly('abcd', null) }) },
    { weight: 4, arbitrary: event('saved') },
    event('saveFailed'),
    event('back'),
  ),
  { minLength: 60, maxLength: 200 },
);

/** Every state that the events lead through. */
function run(form, sent, blocked = false) {
  let ids = 0;
  const context = { language: 'en', newId: () => `id${++ids}`, isBlocked: () => blocked };
  const states = [startFlow({ forms: [form], country: 'GB', channel: 'kiosk', recognises: true })];
  for (const next of sent) states.push(reduceFlow(states.at(-1), next, context));
  return [...new Set(states)];
}

/** Holds a rule for every arrival that is sent, and makes sure that enough were. */
function forEveryArrival(rule) {
  let count = 0;
  fc.assert(
    fc.property(forms, events, fc.boolean(), (form, sent, blocked) => {
      for (const { phase } of run(form, sent, blocked)) {
        if (phase.kind !== 'saving') continue;
        count++;
        rule(arrival.parse(phase.arrival), form, blocked);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  assert.ok(count > 100, `only ${count} arrivals were made`);
}

test('whatever is tapped, someone who is let in has given all that the form asks', () =>
  forEveryArrival((sent, form) => {
    if (sent.outcome !== 'signedIn') return;
    const before = sent.returning ? ana.agreementVersions : {};
    const settled = sent.returning?.keptFieldIds.map((id) => `answers.${id}`);
    assert.deepEqual(checkDetails(form, sent, { country: 'GB', settled }), []);
    assert.deepEqual(unsignedAgreements(form, { ...before, ...sent.agreementVersions }), []);
    assert.ok(sent.signature || !needsSignature(form, before));
    assert.ok(sent.photo || form.type.photo !== 'required');
  }));

test('a check-only answer never leaves the device', () =>
  forEveryArrival((sent) => assert.doesNotMatch(JSON.stringify(sent), /fever/)));

test('an earlier visit is drawn on only under its own name', () =>
  forEveryArrival((sent) => assert.ok(!sent.returning || sent.person.name === 'Ana Costa')));

test('a blocked person is always held, by name', () =>
  forEveryArrival((sent, _, blocked) => assert.ok(!blocked || (sent.outcome === 'held' && sent.person))));

test('nothing shows the watchlist before the sign-in is sent', () =>
  fc.assert(
    fc.property(forms, events, (form, sent) => {
      const untilSent = (states) => {
        const at = states.findIndex(({ phase }) => phase.kind === 'saving');
        return at < 0 ? states : states.slice(0, at);
      };
      assert.deepEqual(untilSent(run(form, sent, true)), untilSent(run(form, sent, false)));
    }),
    { seed: 2, numRuns: 100 },
  ));

test('the flow is always on one of its steps', () =>
  fc.assert(
    fc.property(forms, events, (form, sent) => {
      for (const state of run(form, sent)) assert.deepEqual(currentStep(state), stepsOf(state)[state.at]);
    }),
    { seed: 3, numRuns: 100 },
  ));
