import type { Form } from '../forms/index.ts';
import { tidyDraft } from './draft.ts';
import { screen } from './screening.ts';
import type { FlowContext, FlowState, Group, Outcome, Phase } from './state.ts';
import { newVisitor } from './visitor.ts';

export function startSaving(state: FlowState, form: Form, another: boolean, context: FlowContext): FlowState {
  const { arrival, message } = screen(state, form, context);
  const { visitor, group } = state;
  const visitId = visitor.visitId ?? context.newId();
  // An anonymous denial stays out of the group, whose other members would give it away.
  const grouped = arrival.person && (another || group?.open);
  const id = group?.open ? group.id : visitId;
  return {
    ...state,
    visitor: { ...visitor, visitId },
    phase: {
      kind: 'saving',
      another,
      arrival: grouped ? { ...arrival, group: { id, last: !another } } : arrival,
      result: {
        visitId,
        outcome: arrival.outcome,
        name: arrival.person?.name ?? null,
        hostName: (arrival.hostUserId && visitor.draft.host?.name) || null,
        message,
        admitted: group?.previous.admitted ?? [],
      },
    },
  };
}

/** Someone on the watchlist is held as if their pass had been good. The rest of a group may go on. */
export function refusePass(
  state: FlowState,
  form: Form,
  { title, message }: { title: string; message: string },
  context: FlowContext,
): FlowState {
  const saving = startSaving(state, form, state.group !== null, context);
  const { phase } = saving;
  if (phase.kind !== 'saving' || phase.arrival.person) return saving;
  return { ...saving, phase: { ...phase, result: { ...phase.result, title, message } } };
}

export const nextPerson = (state: FlowState): FlowState => ({
  ...state,
  at: 0,
  visitor: newVisitor(state.group),
  phase: { kind: 'asking' },
});

export function finishSaving(
  state: FlowState,
  form: Form,
  { arrival, another, result: judged }: Extract<Phase, { kind: 'saving' }>,
  outcome: Outcome = judged.outcome,
): FlowState {
  const { visitId, name, admitted } = judged;
  const result = {
    ...judged,
    outcome,
    message: outcome === judged.outcome ? judged.message : null,
    admitted: outcome === 'signedIn' && name ? [...admitted, { visitId, name }] : admitted,
  };
  const { person, host } = tidyDraft(form, state.visitor.draft);
  const group: Group = {
    id: arrival.group?.id ?? state.group?.id ?? result.visitId,
    open: arrival.group ? !arrival.group.last : (state.group?.open ?? false),
    company: person.company,
    host,
    previous: result,
  };
  const next = nextPerson({ ...state, group });
  if (!another) return { ...next, phase: { kind: 'finished', result } };
  return outcome === 'signedIn' ? next : { ...next, phase: { kind: 'told', result } };
}
