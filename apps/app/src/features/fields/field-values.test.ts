import { fieldInput } from '@visitor-sign/core/fields';
import {
  blankField,
  blankOption,
  checkOnlyAfter,
  type FieldValues,
  fieldSchema,
  type OptionValues,
  valuesOfField,
} from './field-values';

const withActions = (actions: OptionValues['action'][], checkOnly = false): FieldValues => ({
  ...blankField,
  label: 'Fever?',
  kind: 'radio',
  checkOnly,
  options: actions.map((action, index) => ({ ...blankOption, text: `Option ${index}`, action })),
});

test('a field passes through the form unchanged', () => {
  const input = fieldInput.parse({
    label: 'Fever?',
    kind: 'radio',
    options: ['No', 'Yes'],
    rules: [
      {
        option: 'Yes',
        action: 'deny',
        message: 'Get well',
        translations: { de: { message: 'Gute Besserung' } },
      },
    ],
    translations: { de: { label: 'Fieber?', options: ['', 'Ja'] } },
  });
  const values = valuesOfField({ ...input, id: 'f', accountId: 'a', createdAt: '2027-01-01T00:00:00Z' });
  expect(fieldSchema.parse(values)).toEqual(input);
});

test('empty rows at the end are not options, and a kind without options has no rules', () => {
  const values = withActions(['deny']);
  expect(fieldSchema.parse({ ...values, options: [...values.options, blankOption] }).options).toEqual([
    'Option 0',
  ]);
  expect(fieldSchema.parse({ ...values, kind: 'essay' })).toMatchObject({ options: [], rules: [] });
});

test.each([
  ['comes on with the first denial', withActions(['allow']), withActions(['deny']), true],
  ['stays off once it is turned off', withActions(['deny', 'allow']), withActions(['deny', 'deny']), false],
  ['goes off with the last denial', withActions(['deny'], true), withActions(['allow']), false],
  ['goes off with a hold', withActions(['deny', 'allow'], true), withActions(['deny', 'hold']), false],
  ['comes back when the hold goes', withActions(['deny', 'hold']), withActions(['deny', 'allow']), true],
])('check-only %s', (_, before, after, expected) => {
  expect(checkOnlyAfter(before, after)).toBe(expected);
});
