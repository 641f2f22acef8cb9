import type { ExpectedGuest } from '@visitor-sign/core/invitations';
import type { Door, EarlierVisit, Pass, SavedFlow } from '@visitor-sign/core/phone';
import type { Arrival } from '@visitor-sign/core/visits';
import type { StoreApi } from 'zustand';
import { type Client, createClient } from '@/api';
import { kept } from '@/features/phone-storage';

/** One person's sign-in on this phone: first `unsent`, and once the server has it, `issued`. */
export interface Entry {
  /** The secret that makes sending it twice harmless. */
  id: string;
  code: string;
  at: number;
  unsent?: Arrival;
  issued?: { token: string; pass: Pass };
  /** The admin's words for an answer that held or denied. */
  message?: string | null;
  /** The heading after a refused vaccination pass. */
  title?: string | undefined;
}

export interface SittingState {
  view: 'home' | 'steps' | 'passes';
  entries: Entry[];
  draft: SavedFlow | undefined;
  /** What this phone is remembered by, and what that fills in if the server has been asked. */
  memory: { token: string; earlier?: EarlierVisit } | undefined;
  /** The invitation that this phone has proved to be its own. */
  expected?: ExpectedGuest | undefined;
  /** Why the server turned down a sign-in that had been waiting. */
  refusal: unknown;
}

/** A phone at one building's door: what it was given there, and all that it has done there since. */
export interface Sitting {
  code: string;
  door: Door;
  /** False where the code has gone stale since, which leaves only finishing what was begun. */
  fresh: boolean;
  api: Client;
  store: StoreApi<SittingState>;
  shelf: ReturnType<typeof shelfOf>;
}

export const clientWith = (token: string): Client => createClient({ token: () => token });

export const shelfOf = ({ accountId, buildingId }: Door) => ({
  entries: kept<Entry[]>(`entries/${buildingId}`),
  draft: kept<{ at: number; flow: SavedFlow }>(`draft/${buildingId}`),
  memory: kept<string>(`memory/${accountId}`),
});

export const isOver = ({ issued }: Entry): boolean =>
  issued?.pass.status === 'signedOut' || issued?.pass.status === 'denied';

function withEntry(entries: Entry[], id: string, entry: Entry | undefined): Entry[] {
  const changed = entries.flatMap((other) => (other.id === id ? (entry ?? []) : other));
  return entry && !changed.includes(entry) ? [...changed, entry] : changed;
}

/** Without an entry, takes that one out. */
export async function putEntry(
  { store, shelf }: Sitting,
  id: string,
  entry: Entry | undefined,
): Promise<void> {
  store.setState(({ entries }) => ({ entries: withEntry(entries, id, entry) }));
  // The words for a nameless denial would give away the check-only answer behind it.
  const named = entry?.unsent?.person ?? entry?.issued?.pass.name;
  const stored = entry && !named ? { ...entry, message: null, title: undefined } : entry;
  await shelf.entries.change((entries = []) => withEntry(entries, id, stored));
}

export const entryOf = ({ store }: Sitting, id: string): Entry | undefined =>
  store.getState().entries.find((entry) => entry.id === id);

export async function putPass(sitting: Sitting, id: string, pass: Pass): Promise<void> {
  const entry = entryOf(sitting, id);
  if (!entry?.issued || entry.issued.pass.version === pass.version) return;
  const message = entry.issued.pass.status === pass.status ? entry.message : null;
  await putEntry(sitting, id, { ...entry, message, issued: { ...entry.issued, pass } });
}

export function putDraft({ store, shelf }: Sitting, draft: SavedFlow | undefined): void {
  store.setState({ draft });
  void shelf.draft.write(draft && { at: Date.now(), flow: draft });
}

export async function putMemory({ store, shelf }: Sitting, token: string | undefined): Promise<void> {
  await shelf.memory.write(token);
  store.setState({ memory: token === undefined ? undefined : { token } });
}
