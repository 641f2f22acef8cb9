import { endsEarly, type FlowState, isAnswered, stepsOf } from '../flow/index.ts';

/** A half-finished sign-in, as it may lie in a phone's storage. */
export type SavedFlow = Pick<FlowState, 'at' | 'visitor' | 'group'> & { visitorTypeId: string | null };

/** Check-only answers are left out, whichever form they were given on, and so is a vaccination check. */
export function saveFlow({ setup, form, at, visitor, group }: FlowState): SavedFlow {
  const fields = setup.forms.flatMap(({ fields }) => fields);
  const storable = Object.entries(visitor.draft.answers).filter(([id]) =>
    fields.some((field) => field.id === id && !field.checkOnly),
  );
  const draft = { ...visitor.draft, answers: Object.fromEntries(storable) };
  // The words that turned the person before away would tell which answer they gave.
  const silent = group && { ...group, previous: { ...group.previous, message: null, title: undefined } };
  return {
    visitorTypeId: form?.type.id ?? null,
    at,
    group: silent,
    visitor: { ...visitor, draft, passAllowed: false },
  };
}

/**
 * Takes a sign-in up where it was left, or at the first step that now lacks something: a check-only
 * answer, or whatever an admin has added to the form since.
 */
export function restoreFlow(fresh: FlowState, { visitorTypeId, at, visitor, group }: SavedFlow): FlowState {
  const form = fresh.setup.forms.find(({ type }) => type.id === visitorTypeId) ?? fresh.form;
  if (!form) return { ...fresh, visitor };
  const state = { ...fresh, form, visitor, group };
  const steps = stepsOf(state);
  const unfinished = steps.findIndex(
    ({ kind }, position) =>
      kind !== 'type' &&
      (!isAnswered({ ...state, at: position }) || (kind === 'details' && endsEarly(state, form))),
  );
  return { ...state, at: Math.min(at, unfinished < 0 ? steps.length - 1 : unfinished) };
}
