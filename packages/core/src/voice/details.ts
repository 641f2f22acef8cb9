import { translated } from '../common/index.ts';
import { type Field, isChoice } from '../fields/index.ts';
import { checkDraft, type Draft, type FlowState, keptMatch, maskedDetails } from '../flow/index.ts';
import { answerPath, answerValues, type Form } from '../forms/index.ts';
import { SPEECH_LANGUAGE } from '../speech/index.ts';
import type { Answer } from './talk.ts';

const PERSON = { name: 'Name', company: 'Company', email: 'E-mail', phone: 'Phone' } as const;
const PERSON_KEYS = ['name', 'company', 'email', 'phone'] as const;
export const MAX_DETAIL_LENGTH = 200;

/** One input of the details step, under the path that the flow's checks give it. */
export type Detail = { path: string; label: string; required: boolean } & (
  | { kind: keyof typeof PERSON | 'host'; field?: undefined }
  | { kind: 'text' | 'choice'; field: Field }
);

/** In the order of the usual form. */
export function detailsOf(form: Form | null): Detail[] {
  if (!form) return [];
  const modes = { ...form.type, name: 'required' };
  const own = [...PERSON_KEYS, 'host' as const].filter((kind) => modes[kind] !== 'off');
  return [
    ...own.map((kind) => ({
      kind,
      required: modes[kind] === 'required',
      ...(kind === 'host'
        ? { path: 'hostUserId', label: 'Host' }
        : { path: `person.${kind}`, label: PERSON[kind] }),
    })),
    ...form.fields.map((field) => ({
      kind: isChoice(field.kind) ? ('choice' as const) : ('text' as const),
      path: answerPath(field.id),
      label: translated(field, 'label', SPEECH_LANGUAGE),
      required: field.required,
      field,
    })),
  ];
}

export const isTyped = ({ kind }: Detail): boolean => kind !== 'host' && kind !== 'choice';

export const optionsOf = (field: Field): Answer[] =>
  field.options.map((value, at) => ({
    value,
    label: field.translations[SPEECH_LANGUAGE]?.options?.[at] || value,
  }));

export function givenFor({ person, host, answers }: Draft, detail: Detail): Answer[] {
  if (detail.kind === 'host') return host ? [{ value: host.id, label: host.name, host }] : [];
  const values = answerValues(detail.field ? answers[detail.field.id] : (person[detail.kind] ?? undefined));
  const options = detail.field ? optionsOf(detail.field) : [];
  return values.map((value) => options.find((option) => option.value === value) ?? { value, label: value });
}

const masksOf = ({ form, visitor }: FlowState) => (form ? maskedDetails(form, keptMatch(visitor)) : {});

/** What stands for a detail now, in words. Empty if nothing does. */
export function shownFor(flow: FlowState, detail: Detail): string {
  const labels = givenFor(flow.visitor.draft, detail).map(({ label }) => label);
  return labels.join(', ') || (masksOf(flow)[detail.path] ?? '');
}

/** For a multiple choice, this ticks the option or unticks it. */
export function withAnswer(draft: Draft, detail: Detail, { value, host }: Answer): Draft {
  if (detail.kind === 'host') return { ...draft, host: host ?? null };
  if (!detail.field)
    return { ...draft, person: { ...draft.person, [detail.kind]: value.slice(0, MAX_DETAIL_LENGTH) } };
  const { id, kind } = detail.field;
  const ticked = answerValues(draft.answers[id]);
  const toggled = ticked.includes(value) ? ticked.filter((one) => one !== value) : [...ticked, value];
  return { ...draft, answers: { ...draft.answers, [id]: kind === 'multi' ? toggled : value } };
}

/** Whether the flow's own checks would stop at this detail. */
export function isInTheWay(flow: FlowState, { path }: Detail, draft = flow.visitor.draft): boolean {
  if (!flow.form) return false;
  const problems = checkDraft(flow.form, draft, flow.setup.country, Object.keys(masksOf(flow)));
  return problems.some((problem) => problem.path === path);
}
