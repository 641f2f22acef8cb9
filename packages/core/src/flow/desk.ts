import type { Form } from '../forms/index.ts';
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
  // The desk holds no watchlist, which comes before any answer, so the server judges whoever has a name.
  return phase.arrival.person ? { ...phase.arrival, outcome: 'signedIn' } : phase.arrival;
}
