import { type Door, type EarlierVisit, type Pass, STARTED_LIFETIME_MS } from '@visitor-sign/core/phone';
import { createStore } from 'zustand/vanilla';
import { ApiError, createClient, isPassing } from '@/api';
import { kept } from '@/features/phone-storage';
import { findInvitation } from './invited';
import {
  clientWith,
  type Entry,
  isOver,
  putEntry,
  putMemory,
  putPass,
  type Sitting,
  type SittingState,
  shelfOf,
} from './sitting';

const SCANS_KEPT = 5;
/** After this long its visitor may have gone home, so a sign-in waits as a draft for them to send again. */
const UNSENT_PATIENCE_MS = 3_600_000;
/** A poster's address is the same every day, so only time tells a reload from the next visit. */
const FAREWELL_MS = 10 * 60_000;
/** What only refreshes the page must not keep it waiting. */
const BRIEFLY = { timeoutMs: 4000 };

const scans = kept<{ code: string; at: number; door: Door }[]>('scans');

const isRefused = (error: unknown) => error instanceof ApiError && !isPassing(error);

/** The door behind a code: from the server, or else as this phone was given it when the code was good. */
async function scan(code: string) {
  const earlier = scans.read();
  try {
    const door = await createClient().get<Door>(`/phone/doors/${encodeURIComponent(code)}`);
    return { door, at: Date.now(), error: null };
  } catch (error) {
    const known = (await earlier)?.find((scanned) => scanned.code === code);
    if (!known) throw error;
    return { ...known, error };
  }
}

async function refreshPass(sitting: Sitting, { id, issued }: Entry): Promise<void> {
  if (!issued) return;
  try {
    await putPass(sitting, id, await clientWith(issued.token).get<Pass>('/phone/pass', BRIEFLY));
  } catch (error) {
    if (isRefused(error)) await putEntry(sitting, id, undefined);
  }
}

function isPast({ code, fresh }: Sitting, entry: Entry): boolean {
  if (entry.unsent) return Date.now() - entry.at > UNSENT_PATIENCE_MS;
  if (!fresh || !isOver(entry)) return false;
  return entry.code !== code || Date.now() - Date.parse(entry.issued?.pass.outAt ?? '') > FAREWELL_MS;
}

/** Asks the server what a remembered phone gave last time. Without an answer, the visitor types it again. */
export async function recall(sitting: Sitting): Promise<void> {
  const token = sitting.store.getState().memory?.token;
  if (!token) return;
  try {
    const earlier = await sitting.api.post<EarlierVisit>('/phone/returning', { memory: token }, BRIEFLY);
    sitting.store.setState({ memory: { token, earlier } });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_remembered') await putMemory(sitting, undefined);
  }
}

function firstView({ entries, draft, memory, expected }: SittingState): SittingState['view'] {
  if (expected && entries.length === 0) return 'home';
  if (draft && !entries.some(({ id }) => id === draft.visitor.visitId)) return 'steps';
  if (entries.length > 0) return 'passes';
  return memory?.earlier ? 'home' : 'steps';
}

/** Takes up whatever this phone was doing at the code's building. Throws if the code is of no use to it. */
export async function openSitting(code: string): Promise<Sitting> {
  const { door, at, error } = await scan(code);
  const shelf = shelfOf(door);
  const [entries = [], draft, token] = await Promise.all([
    shelf.entries.read(),
    shelf.draft.read(),
    shelf.memory.read(),
  ]);
  const store = createStore<SittingState>(() => ({
    view: 'steps',
    entries,
    draft: draft && Date.now() - draft.at < STARTED_LIFETIME_MS ? draft.flow : undefined,
    memory: token ? { token } : undefined,
    refusal: null,
  }));
  const sitting = { code, door, fresh: !error, api: clientWith(door.token), store, shelf };
  if (draft && !store.getState().draft) void shelf.draft.write(undefined);
  if (!error)
    void scans.change((all = []) =>
      [{ code, at, door }, ...all.filter((other) => other.code !== code)].slice(0, SCANS_KEPT),
    );

  await Promise.all([
    recall(sitting),
    findInvitation(sitting, BRIEFLY),
    ...entries.map((entry) => refreshPass(sitting, entry)),
  ]);
  for (const entry of store.getState().entries)
    if (isPast(sitting, entry)) await putEntry(sitting, entry.id, undefined);

  const revoked = error instanceof ApiError && error.code === 'code_revoked';
  const closed = revoked || Date.now() - at > STARTED_LIFETIME_MS;
  if (closed && store.getState().entries.length === 0) throw error;
  store.setState((state) => ({ view: closed ? 'passes' : firstView(state) }));
  return sitting;
}
