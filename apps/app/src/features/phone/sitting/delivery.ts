import type { Outcome, SignInResult } from '@visitor-sign/core/flow';
import type { IssuedPass } from '@visitor-sign/core/phone';
import type { Arrival } from '@visitor-sign/core/visits';
import { ApiError, isPassing } from '@/api';
import { pause } from '../keep-trying';
import { entryOf, putDraft, putEntry, putMemory, type Sitting } from './sitting';

/** How long the button spins before the page owns up that the sign-in is not delivered yet. */
const FIRST_TRY_MS = 8000;
/** Time for a photo on a bad connection. */
const LATER_TRY_MS = 45_000;

/** The phone stands for its owner: whoever it recognised, or else the first person whom it signed in. */
async function remember(sitting: Sitting, id: string, arrival: Arrival, token: string | null): Promise<void> {
  const { memory, entries } = sitting.store.getState();
  const owner = arrival.returning || (!memory && entries[0]?.id === id);
  if (owner && arrival.person && (token || !arrival.remember)) await putMemory(sitting, token ?? undefined);
}

async function send(sitting: Sitting, id: string, arrival: Arrival, timeoutMs: number): Promise<Outcome> {
  const body = { id, arrival, memory: arrival.returning?.token };
  const { memory, ...issued } = await sitting.api.post<IssuedPass>('/phone/visits', body, { timeoutMs });
  const { unsent: _, ...entry } = entryOf(sitting, id) ?? { id, code: sitting.code, at: Date.now() };
  const { status } = issued.pass;
  await putEntry(sitting, id, { ...entry, issued });
  await remember(sitting, id, arrival, memory);
  return status === 'signedOut' ? 'signedIn' : status;
}

/**
 * Stores a sign-in and sends it. If that fails for now it stays stored, and there is no outcome. In the
 * middle of a group it is an error, since the next screen would say that this person is signed in.
 */
export async function submit(sitting: Sitting, id: string, arrival: Arrival): Promise<Outcome | undefined> {
  sitting.store.setState({ refusal: null });
  if (arrival.group && !arrival.group.last) return send(sitting, id, arrival, LATER_TRY_MS);
  await putEntry(sitting, id, { id, code: sitting.code, at: Date.now(), unsent: arrival });
  try {
    return await send(sitting, id, arrival, FIRST_TRY_MS);
  } catch (error) {
    if (isPassing(error)) return undefined;
    await putEntry(sitting, id, undefined);
    throw error;
  }
}

/** The draft stays until the server has the sign-in, so that a refusal can be mended. */
export function finish(
  sitting: Sitting,
  { visitId, message, title }: Pick<SignInResult, 'visitId' | 'message' | 'title'>,
): void {
  const entry = entryOf(sitting, visitId);
  if (entry) void putEntry(sitting, visitId, { ...entry, message, title });
  if (!entry?.unsent?.person) putDraft(sitting, undefined);
  sitting.store.setState({ view: 'passes' });
}

/** Sends what is waiting, in order, until nothing is or the server turns it down. */
export async function deliverWaiting(sitting: Sitting, signal: AbortSignal): Promise<void> {
  const { store } = sitting;
  for (let failures = 0; !signal.aborted; ) {
    const { id, unsent } = store.getState().entries.find((entry) => entry.unsent) ?? {};
    if (!id || !unsent) return;
    try {
      await send(sitting, id, unsent, LATER_TRY_MS);
      if (store.getState().draft?.visitor.visitId === id) putDraft(sitting, undefined);
    } catch (error) {
      if (isPassing(error)) {
        await pause(++failures, error, signal);
        continue;
      }
      store.setState({ refusal: error });
      // A new scan mends a code that has run out. Anything else needs the visitor to look at the form.
      if (error instanceof ApiError && error.code.startsWith('code_')) return;
      store.setState({ view: 'steps' });
      await putEntry(sitting, id, undefined);
    }
  }
}
