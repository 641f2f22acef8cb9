import type { Agreement } from '../agreements/index.ts';
import type { AnswerRule, Field } from '../fields/index.ts';
import { answerValues } from './check-details.ts';
import type { Answers, Form } from './forms.schema.ts';

/** The answers that may leave the device and be kept: to this form's questions, not blank, and not check-only. */
export function storableAnswers(fields: readonly Field[], answers: Answers): Answers {
  const stored: Answers = {};
  for (const field of fields) {
    const values = answerValues(answers[field.id]).map((value) => value.trim());
    if (field.checkOnly || values.length === 0) continue;
    stored[field.id] = field.kind === 'multi' ? [...new Set(values)] : values.join(', ');
  }
  return stored;
}

/** Whether an answer may be kept for a returning visitor's next form. */
export const isRemembered = (field: Field): boolean => !field.askEveryVisit && !field.checkOnly;

export interface TriggeredRule {
  field: Field;
  rule: AnswerRule;
}

/** The rule that decides for these answers. A denial outranks a hold, and a check-only one outranks all. */
export function triggeredRule(fields: readonly Field[], answers: Answers): TriggeredRule | null {
  const triggered = fields.flatMap((field) => {
    const picked = answerValues(answers[field.id]);
    return field.rules.filter((rule) => picked.includes(rule.option)).map((rule) => ({ field, rule }));
  });
  return (
    triggered.find(({ field }) => field.checkOnly) ??
    triggered.find(({ rule }) => rule.action === 'deny') ??
    triggered[0] ??
    null
  );
}

/** The agreements whose current version is not among those signed. */
export function unsignedAgreements(form: Form, signed: Record<string, number>): Agreement[] {
  return form.agreements.filter((agreement) => signed[agreement.id] !== agreement.version);
}
