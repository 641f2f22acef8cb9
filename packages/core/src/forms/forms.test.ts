import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fieldInput } from '../fields/index.ts';
import { checkAnswer, storableAnswers, triggeredRule } from './index.ts';

const field = (id, input) => ({ id, ...fieldInput.parse({ label: id, options: ['A', 'B'], ...input }) });

test('each kind of field takes what the rules say', () => {
  const cases = [
    [{ kind: 'text', required: true }, '  ', 'required'],
    [{ kind: 'text' }, undefined, null],
    [{ kind: 'essay' }, 'x'.repeat(2000), null],
    [{ kind: 'essay' }, 'x'.repeat(2001), 'tooLong'],
    [{ kind: 'dropdown' }, 'C', 'notAnOption'],
    [{ kind: 'radio' }, ['A', 'B'], 'oneOnly'],
    [{ kind: 'multi', required: true }, [], 'required'],
    [{ kind: 'multi', required: true }, ['A', 'B'], null],
  ];
  for (const [input, answer, problem] of cases)
    assert.equal(checkAnswer(field('f', input), answer), problem, JSON.stringify(input));
});

test('a check-only denial outranks a stored one, which outranks a hold', () => {
  const rule = (id, action, checkOnly) =>
    field(id, { kind: 'radio', checkOnly, rules: [{ option: 'A', action }] });
  const fields = [rule('hold', 'hold', false), rule('deny', 'deny', false), rule('health', 'deny', true)];
  const decider = (answers) => triggeredRule(fields, answers)?.field.id;
  assert.equal(decider({ hold: 'A', deny: 'A', health: 'A' }), 'health');
  assert.equal(decider({ hold: 'A', deny: 'A', health: 'B' }), 'deny');
  assert.equal(decider({ hold: 'A', deny: 'B' }), 'hold');
  assert.equal(decider({ hold: 'B' }), undefined);
});

test("what is stored never holds a check-only answer, a blank or another form's field", () => {
  const fields = [field('text', {}), field('multi', { kind: 'multi' }), field('health', { checkOnly: true })];
  const answers = fc.dictionary(
    fc.constantFrom('text', 'multi', 'health', 'other'),
    fc.oneof(fc.string(), fc.array(fc.string())),
  );
  const holds = (given) =>
    Object.entries(storableAnswers(fields, given)).every(
      ([id, answer]) => ['text', 'multi'].includes(id) && answer.length > 0,
    );
  fc.assert(fc.property(answers, holds), { seed: 5 });
});
