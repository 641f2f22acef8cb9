import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { firstKnownLanguage } from '../common/index.ts';
import { currentStep, reduceFlow, startFlow } from '../flow/index.ts';
import { sampleAgreement, sampleField, sampleForm, screeningFields } from '../testing/sample-forms.ts';
import {
  isAskedFor,
  isFresh,
  readDoorCode,
  rememberedFlow,
  restoreFlow,
  saveFlow,
  turnAt,
  writeDoorCode,
} from './index.ts';

const NOW = Date.parse('2027-01-11T09:00:00Z');
const context = { language: 'en', newId: () => 'new-id' } as const;
const fresh = (...forms) => startFlow({ forms, country: 'GB', channel: 'phone', recognises: false });
const run = (state, ...events) => events.reduce((before, event) => reduceFlow(before, event, context), state);
const ana = { name: 'Ana Costa', email: 'ana@example.com', phone: null, company: 'Acme' };
const typed = (answers = {}) => ({ kind: 'edit', draft: { person: ana, host: null, answers } });
const stored = (state) => JSON.parse(JSON.stringify(saveFlow(state)));

test('a code reads back as it was written, and another key writes another', () => {
  const code = fc.record({
    source: fc.constantFrom('kiosk', 'poster'),
    id: fc.stringMatching(/^[\w-]{1,64}$/),
    turn: fc.nat(),
  });
  fc.assert(
    fc.property(code, (written) => {
      assert.deepEqual(readDoorCode(writeDoorCode('key', written)), { ...written });
      assert.notEqual(writeDoorCode('key', written), writeDoorCode('other', written));
    }),
    { seed: 4 },
  );
  for (const text of ['', 'k1_', 'x1_id_00', 'k1_id_zz']) assert.equal(readDoorCode(text), null);
});

test("a kiosk's code is good for three minutes either way, and a poster's for ever", () => {
  const shown = { source: 'kiosk', id: 'k', turn: turnAt(NOW) } as const;
  const freshAfter = (seconds) => isFresh(shown, NOW + seconds * 1000);
  assert.deepEqual([-211, -180, 0, 209, 210].map(freshAfter), [false, true, true, true, false]);
  assert.ok(isFresh({ source: 'poster', id: 'p', turn: 0 }, NOW));
});

test('a stranger finds a host by the start of a word or by the whole name', () => {
  for (const [name, query, found] of [
    ['Hana Lee', 'han', true],
    ['Hana Lee', 'LEE ha', true],
    ['Hana Lee', 'ha', false],
    ['Hana Lee', 'h l', false],
    ['Hana Lee', 'ana', false],
    ['Hana Lee', '%%%', false],
    ['Jörg Weiß', 'weis', true],
    ['Bo', 'bo', true],
    ['王小明', '王小', true],
    ['王小明', '王', false],
  ] as const)
    assert.equal(isAskedFor(name, query), found, `${query} for ${name}`);
});

test('the first language of the phone that visitors are served in is taken', () => {
  assert.equal(firstKnownLanguage(['pt-BR', 'DE-at', 'en']), 'de');
  assert.equal(firstKnownLanguage(['ja']), 'en');
});

test('a restored draft goes on at its step', () => {
  const form = sampleForm({ agreements: [sampleAgreement('nda')], signature: true });
  const left = run(fresh(form), typed(), { kind: 'next' }, { kind: 'agree', agreed: true }, { kind: 'next' });
  assert.deepEqual(restoreFlow(fresh(form), stored(left)), left);

  const revised = { ...form, agreements: [sampleAgreement('nda', 2)] };
  assert.equal(currentStep(restoreFlow(fresh(revised), stored(left))).kind, 'agreement');
});

test('a check-only answer is never stored, and is asked again', () => {
  const fields = screeningFields.map((field) => ({ ...field, required: field.checkOnly }));
  const form = sampleForm({ fields, signature: true });
  const left = run(fresh(form), typed({ tools: 'No', fever: 'No' }), { kind: 'next' });
  assert.equal(currentStep(left).kind, 'signature');
  assert.deepEqual(stored(left).visitor.draft.answers, { tools: 'No' });
  assert.equal(currentStep(restoreFlow(fresh(form), stored(left))).kind, 'details');
});

test('a draft that was being sent keeps its id, so that sending it again makes no second visit', () => {
  const sending = run(fresh(sampleForm()), typed(), { kind: 'next' });
  const restored = restoreFlow(fresh(sampleForm()), stored(sending));
  const again = reduceFlow(restored, { kind: 'next' }, { ...context, newId: () => 'other-id' });
  assert.equal(again.phase.kind === 'saving' && again.phase.result.visitId, 'new-id');
});

test('a remembered visitor only confirms, and keeps their details on choosing another type', () => {
  const agreements = [sampleAgreement('nda')];
  const guest = sampleForm({ fields: [sampleField('car', { required: true })], agreements, signature: true });
  const earlier = {
    person: ana,
    visitorTypeId: 'guest',
    host: { id: 'hana', name: 'Hana Lee' },
    answers: { car: 'AB12 CDE' },
    agreementVersions: { nda: 1 },
  };
  const start = rememberedFlow(fresh(guest, sampleForm({ id: 'contractor' })), earlier, 'proof');
  const { arrival } = run(start, { kind: 'next' }).phase;
  assert.deepEqual([arrival.person, arrival.hostUserId, arrival.answers], [ana, 'hana', earlier.answers]);
  assert.equal(arrival.returning.token, 'proof');

  const other = run(start, { kind: 'back' }, { kind: 'pickType', visitorTypeId: 'contractor' });
  assert.deepEqual(other.visitor.draft.person, ana);
});
