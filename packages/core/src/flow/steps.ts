import type { Agreement } from '../agreements/index.ts';
import { answerPath, answerValues, type Form, unsignedAgreements } from '../forms/index.ts';
import { checkDraft } from './draft.ts';
import { contactKinds, keptMatch, maskedDetails } from './returning.ts';
import type { FlowSetup, FlowState } from './state.ts';

export type Step =
  | { kind: 'type' | 'returning' | 'details' | 'vaccination' | 'signature' | 'photo' }
  | { kind: 'agreement'; agreement: Agreement };

/** The form to start with, where the visitor has no choice left to make. */
export function presetForm({ forms, visitorTypeId }: FlowSetup): Form | null {
  const named = forms.find((form) => form.type.id === visitorTypeId);
  return named ?? (forms.length === 1 ? (forms[0] ?? null) : null);
}

/** A signature signs the agreements, so it is not asked twice for the same ones. With none, it signs the visit. */
export function needsSignature(form: Form, signedBefore: Record<string, number>): boolean {
  if (!form.type.signature) return false;
  return form.agreements.length === 0 || unsignedAgreements(form, signedBefore).length > 0;
}

/** After a first code that is not recognised. */
export const PASS_RETRIES = 3;

/** A pass is shown on the day, to a camera. At the desk, staff look at it themselves. */
export const checksPass = ({ channel, invited }: FlowSetup, form: Form): boolean =>
  form.type.vaccCheck && channel !== 'desk' && !invited?.ahead;

/** The steps that have something to ask this visitor. Neither the watchlist nor an answer shows in them. */
export function stepsOf({ setup, form, visitor, group }: FlowState): Step[] {
  const steps: Step[] = group || presetForm(setup) ? [] : [{ kind: 'type' }];
  if (!form) return steps;
  if (setup.channel === 'desk') return [...steps, { kind: 'details' }];

  const signedBefore = keptMatch(visitor)?.agreementVersions ?? {};
  if (setup.recognises && contactKinds(form.type).length > 0) steps.push({ kind: 'returning' });
  if (setup.invited?.asksDetails !== false) steps.push({ kind: 'details' });
  if (checksPass(setup, form)) steps.push({ kind: 'vaccination' });
  for (const agreement of unsignedAgreements(form, signedBefore))
    steps.push({ kind: 'agreement', agreement });
  if (needsSignature(form, signedBefore)) steps.push({ kind: 'signature' });
  if (form.type.photo !== 'off') steps.push({ kind: 'photo' });
  return steps;
}

export const currentStep = (state: FlowState): Step => stepsOf(state)[state.at] ?? { kind: 'type' };

export const isLastStep = (state: FlowState): boolean =>
  state.form !== null && state.at === stepsOf(state).length - 1;

/** For the step indicator. The choice of type is not counted, since the number of steps depends on it. */
export function progressOf(state: FlowState): { step: number; of: number } | null {
  const steps = stepsOf(state);
  const uncounted = steps[0]?.kind === 'type' ? 1 : 0;
  return state.at < uncounted ? null : { step: state.at + 1 - uncounted, of: steps.length - uncounted };
}

/** Whether `next` would leave the current step. The type and the returning check end with events of their own. */
export function isAnswered(state: FlowState): boolean {
  const { form, visitor, setup } = state;
  const step = currentStep(state);
  if (!form) return false;
  switch (step.kind) {
    case 'type':
    case 'returning':
      return false;
    case 'details': {
      const settled = Object.keys(maskedDetails(form, keptMatch(visitor)));
      return checkDraft(form, visitor.draft, setup.country, settled).length === 0;
    }
    case 'vaccination':
      return visitor.passAllowed;
    case 'agreement':
      return visitor.accepted[step.agreement.id] === step.agreement.version;
    case 'signature':
      return visitor.signature !== null;
    case 'photo':
      return visitor.photo !== null || form.type.photo !== 'required';
  }
}

/**
 * Whether picking the host is all that a returning visitor has left to do on the details, so that it can
 * stand for Next. Never where a question is blank, or where it would sign them in unasked.
 */
export function goesOnWithHost(state: FlowState): boolean {
  const { form, visitor, setup } = state;
  const { draft } = visitor;
  const match = keptMatch(visitor);
  if (!form || !match || setup.channel !== 'kiosk' || form.type.host === 'off' || draft.host) return false;
  if (currentStep(state).kind !== 'details' || isLastStep(state)) return false;
  const settled = Object.keys(maskedDetails(form, match));
  return (
    form.fields.every(
      ({ id }) => settled.includes(answerPath(id)) || answerValues(draft.answers[id]).length > 0,
    ) && checkDraft(form, draft, setup.country, settled).every(({ path }) => path === 'hostUserId')
  );
}
