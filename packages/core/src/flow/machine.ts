import type { Form } from '../forms/index.ts';
import { finishSaving, nextPerson, refusePass, startSaving } from './saving.ts';
import { endsEarly } from './screening.ts';
import type {
  FlowContext,
  FlowEvent,
  FlowSetup,
  FlowState,
  Group,
  NextEvent,
  SignInResult,
  Visitor,
} from './state.ts';
import { currentStep, isAnswered, isLastStep, PASS_RETRIES, presetForm } from './steps.ts';
import { edited, identified, newVisitor, normalisedPerson, withOtherType } from './visitor.ts';

const ASKING = { kind: 'asking' } as const;

export function startFlow(setup: FlowSetup): FlowState {
  return { setup, form: presetForm(setup), at: 0, visitor: newVisitor(null), group: null, phase: ASKING };
}

/** The group that the driver must close if the flow stops now, so that its host is told without delay. */
export const openGroupId = ({ group }: FlowState): string | null => (group?.open ? group.id : null);

/** A denial has been read by the time that a group leaves, and those who got in still need their sign-out codes. */
function resultOf({ previous, host }: Group): SignInResult {
  const { outcome, admitted } = previous;
  const last = admitted.at(-1);
  if (outcome !== 'denied' || !last) return previous;
  return { ...last, outcome: 'signedIn', hostName: host?.name ?? null, message: null, admitted };
}

/** Those of a group who have signed in stay signed in, and see their result. */
function leave(state: FlowState): FlowState {
  const { group } = state;
  return {
    ...nextPerson(state),
    phase: group ? { kind: 'finished', result: resultOf(group) } : { kind: 'cancelled' },
  };
}

function askToSignOut(state: FlowState, form: Form, resume: NextEvent | null, context: FlowContext) {
  const visitId = context.findOpenVisit?.(normalisedPerson(state, form));
  if (!visitId || visitId === state.visitor.closedVisitId) return null;
  return { ...state, phase: { kind: 'signOutFirst', visitId, resume } } satisfies FlowState;
}

function advance(state: FlowState, form: Form, event: NextEvent, context: FlowContext): FlowState {
  if (!isAnswered(state)) return state;
  const onDetails = currentStep(state).kind === 'details';
  const asked = onDetails && askToSignOut(state, form, event, context);
  if (asked) return asked;
  if (isLastStep(state)) return startSaving(state, form, event.another ?? false, context);
  // Nobody has said yet whether more are to come, so the rest of a group may go on.
  if (onDetails && endsEarly(state, form)) return startSaving(state, form, state.group !== null, context);
  return { ...state, at: state.at + 1 };
}

function answer(state: FlowState, event: FlowEvent, context: FlowContext): FlowState {
  const { form, visitor } = state;
  const step = currentStep(state);
  const given = (change: Partial<Visitor>) => ({ ...state, visitor: { ...visitor, ...change } });

  if (event.kind === 'cancel') return leave(state);
  if (event.kind === 'back') return state.at === 0 ? leave(state) : { ...state, at: state.at - 1 };
  if (event.kind === 'pickType' && step.kind === 'type') {
    const picked = state.setup.forms.find(({ type }) => type.id === event.visitorTypeId);
    return picked ? { ...given(picked === form ? {} : withOtherType(visitor)), form: picked, at: 1 } : state;
  }
  if (!form) return state;

  if (event.kind === 'next') return advance(state, form, event, context);
  if (event.kind === 'identify' && step.kind === 'returning') {
    const known = { ...given(identified(state, form, event.contact, event.match)), at: state.at + 1 };
    return (event.match && askToSignOut(known, form, null, context)) || known;
  }
  if (event.kind === 'edit' && step.kind === 'details') return given(edited(state, form, event.draft));
  if (event.kind === 'remember') return given({ remember: event.remember });
  if (event.kind === 'agree' && step.kind === 'agreement') {
    const { [step.agreement.id]: _, ...others } = visitor.accepted;
    return given({
      accepted: event.agreed ? { ...others, [step.agreement.id]: step.agreement.version } : others,
    });
  }
  if (step.kind === 'vaccination' && !visitor.passAllowed) {
    if (event.kind === 'passRefused') return refusePass(state, form, event, context);
    if (visitor.passMisses > PASS_RETRIES) return state;
    if (event.kind === 'passAllowed') return given({ passAllowed: true });
    if (event.kind === 'passMissed') return given({ passMisses: visitor.passMisses + 1 });
  }
  if (event.kind === 'sign' && step.kind === 'signature') return given({ signature: event.signature });
  if (event.kind === 'photo' && step.kind === 'photo') return given({ photo: event.photo });
  return state;
}

/** The state after an event. One that does not fit the moment, such as a second tap while saving, changes nothing. */
export function reduceFlow(state: FlowState, event: FlowEvent, context: FlowContext): FlowState {
  const { phase, form } = state;
  const asking = { ...state, phase: ASKING };
  switch (phase.kind) {
    case 'asking':
      return answer(state, event, context);
    case 'signOutFirst':
      if (event.kind === 'signedOut') {
        const out = { ...asking, visitor: { ...state.visitor, closedVisitId: phase.visitId } };
        return phase.resume ? answer(out, phase.resume, context) : out;
      }
      if (event.kind === 'back') return phase.resume ? asking : answer(asking, event, context);
      if (event.kind === 'stay' && state.group) return nextPerson(state);
      return event.kind === 'stay' || event.kind === 'cancel' ? leave(state) : state;
    case 'saving':
      if (event.kind === 'saved' && form) return finishSaving(state, form, phase, event.outcome);
      return event.kind === 'saveFailed' ? asking : state;
    case 'told':
      if (event.kind === 'next') return asking;
      return event.kind === 'cancel' || event.kind === 'back' ? leave(state) : state;
    case 'finished':
    case 'cancelled':
      return state;
  }
}
