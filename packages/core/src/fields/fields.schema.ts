import * as z from 'zod';
import { optionalText, recordMeta, requiredText, text, translationsOf } from '../common/index.ts';
import { FIELD_KINDS, isChoice } from './field-kinds.ts';

const MAX_OPTIONS = 500;

/** What happens to a visitor who picks this option. */
const answerRule = z.object({
  option: requiredText(200),
  action: z.enum(['hold', 'deny']),
  message: optionalText(500),
  translations: translationsOf({ message: text(500) }),
});
export type AnswerRule = z.output<typeof answerRule>;

const question = z.object({
  label: requiredText(300),
  kind: z.enum(FIELD_KINDS).default('text'),
  options: z.array(requiredText(200)).max(MAX_OPTIONS).default([]),
  required: z.boolean().default(false),
  /** Never prefilled. Always true of a question with rules. */
  askEveryVisit: z.boolean().default(false),
  keepOutOfAlerts: z.boolean().default(false),
  /** Judged on the device, and never sent or stored. */
  checkOnly: z.boolean(),
  rules: z.array(answerRule).max(MAX_OPTIONS).default([]),
  /** A translation's `options` are in the order of the field's own. Answers hold the untranslated option. */
  translations: translationsOf({ label: text(300), options: z.array(text(200)).max(MAX_OPTIONS) }),
});

export const fieldInput = question
  .partial({ checkOnly: true })
  .superRefine(({ kind, options, rules, checkOnly }, context) => {
    const refuse = (path: string, message: string) =>
      context.addIssue({ code: 'custom', path: [path], message });
    if (isChoice(kind) && options.length === 0) refuse('options', 'Must hold at least one option');
    if (new Set(options).size < options.length) refuse('options', 'Must not hold an option twice');
    if (rules.some((rule) => !isChoice(kind) || !options.includes(rule.option)))
      refuse('rules', "Must each name one of the field's options");
    if (checkOnly && rules.some((rule) => rule.action === 'hold'))
      refuse(
        'checkOnly',
        'Cannot be on for a question that holds visitors, since reception must see the answer',
      );
  })
  .transform((input) => ({
    ...input,
    options: isChoice(input.kind) ? input.options : [],
    askEveryVisit: input.askEveryVisit || input.rules.length > 0,
    // Questions that turn people away are often about health.
    checkOnly:
      input.checkOnly ?? (input.rules.length > 0 && input.rules.every((rule) => rule.action === 'deny')),
  }));

export const field = question.extend(recordMeta);
export type Field = z.output<typeof field>;
