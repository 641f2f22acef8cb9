import { translated } from '../common/index.ts';
import { answerValues, type Form, storableAnswers, triggeredRule } from '../forms/index.ts';
import type { Arrival } from '../visits/index.ts';
import { tidyDraft } from './draft.ts';
import { keptMatch, maskedFieldIds } from './returning.ts';
import type { FlowContext, FlowState, Outcome } from './state.ts';
import { checksPass } from './steps.ts';
import { normalisedPerson } from './visitor.ts';

/** Someone whom an answer turns away is asked nothing more. This must not depend on the watchlist, or it would show it. */
export const endsEarly = ({ visitor }: FlowState, form: Form): boolean =>
  triggeredRule(form.fields, visitor.draft.answers)?.rule.action === 'deny';

function namedArrival({ visitor }: FlowState, form: Form) {
  const { person, host, answers } = tidyDraft(form, visitor.draft);
  const match = keptMatch(visitor);
  const untouched = (id: string) => answerValues(answers[id]).length === 0;
  return {
    person,
    hostUserId: host?.id ?? null,
    answers: storableAnswers(form.fields, answers),
    agreementVersions: visitor.accepted,
    signature: visitor.signature,
    photo: visitor.photo,
    remember: visitor.remember,
    returning: match && { token: match.token, keptFieldIds: maskedFieldIds(form, match).filter(untouched) },
  };
}

/** Judges the visitor, by the watchlist first and then by their answers and pass, and gives what may leave the device. */
export function screen(
  state: FlowState,
  form: Form,
  context: FlowContext,
): { arrival: Arrival; message: string | null } {
  const blocked = context.isBlocked?.(normalisedPerson(state, form)) ?? false;
  const triggered = blocked ? null : triggeredRule(form.fields, state.visitor.draft.answers);
  const message = (triggered && translated(triggered.rule, 'message', context.language)) || null;
  const common = { visitorTypeId: form.type.id, name: null, channel: state.setup.channel };

  const lacksPass = checksPass(state.setup, form) && !state.visitor.passAllowed;
  if (triggered?.field.checkOnly || (lacksPass && !blocked && triggered?.rule.action !== 'deny')) {
    // Even the language could tell who it was.
    const nobody = { hostUserId: null, answers: {}, agreementVersions: {}, remember: false };
    return { arrival: { ...common, ...nobody, language: 'en', outcome: 'denied' }, message };
  }
  const outcome: Outcome =
    triggered?.rule.action === 'deny' ? 'denied' : blocked || triggered ? 'held' : 'signedIn';
  const named = namedArrival(state, form);
  return {
    arrival: { ...common, ...named, formVersion: form.version, language: context.language, outcome },
    message,
  };
}
