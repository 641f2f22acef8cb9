import { type Form, triggeredRule } from '../forms/index.ts';
import type { Arrival } from '../visits/index.ts';
import type { Draft } from './draft.ts';
import { reduceFlow, startFlow } from './machine.ts';
import type { FlowContext } from './state.ts';

/** The desk has one step, so its form runs the whole flow at once. Null while the details are not complete. */
export function arrivalAtDesk(
  form: Form,
  country: string | null,
  draft: Draft,
  context: FlowContext,
): Arrival | null {
  const start = startFlow({ forms: [form], country, channel: 'desk', recognises: false });
  const { phase } = reduceFlow(
    reduceFlow(start, { kind: 'edit', draft }, context),
    { kind: 'next' },
    context,
  );
  if (phase.kind !== 'saving') return null;
  const { arrival } = phase;
  // The server judges whoever has a name, since its watchlist comes before any answer. It cannot see a
  // check-only answer, so someone with one is never sent as admitted.
  const judgedHere = triggeredRule(form.fields, draft.answers)?.field.checkOnly;
  return arrival.person && !judgedHere ? { ...arrival, outcome: 'signedIn' } : arrival;
}
