import { type Me, type Session, session as sessionSchema } from '@visitor-sign/core/accounts';
import { create } from 'zustand';
import { cache } from '@/platform/cache';
import { secrets } from '@/platform/secrets';

const KEY = 'staff-session';
const ME = 'staff-session/me';
/** Where a warden's console keeps who is on site. It goes with the session. */
export const ROLL_CALLS = 'staff-session/roll-calls';

interface SessionState {
  /** Undefined until the device's storage has been read. */
  session: Session | null | undefined;
  /** Whether the server, and not the user, ended the last session. */
  expired: boolean;
  /** Who the server last said this session is, so that the console opens without it. */
  lastMe?: Me;
}

export const useSessionStore = create<SessionState>(() => ({ session: undefined, expired: false }));

async function readStored(): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await secrets.get(KEY)) ?? ''));
  } catch {
    return null;
  }
}

export async function restoreSession(): Promise<void> {
  const [session, lastMe] = await Promise.all([readStored(), cache.get<Me>(ME).catch(() => undefined)]);
  if (useSessionStore.getState().session === undefined) useSessionStore.setState({ session, lastMe });
}

export const rememberMe = (me: Me): Promise<void> => cache.set(ME, me).catch(() => undefined);

export async function startSession(session: Session): Promise<void> {
  // Where storage is refused, the session still lasts until the app is closed.
  await Promise.allSettled([cache.remove(ME), secrets.set(KEY, JSON.stringify(session))]);
  useSessionStore.setState({ session, expired: false, lastMe: undefined });
}

/** For the same user. It takes effect at once, before the old token's socket is refused and ends the session. */
export async function renewSession(session: Session, lastMe: Me): Promise<void> {
  useSessionStore.setState({ session, expired: false, lastMe });
  await secrets.set(KEY, JSON.stringify(session)).catch(() => undefined);
}

/** A late refusal of an earlier session's token must not end the present one. */
export async function endSession(token: string, { expired }: { expired: boolean }): Promise<void> {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null, expired });
  const stored = await readStored();
  // Another tab has signed in, or changed the password, since this one was opened.
  if (stored && stored.token !== token) return;
  await Promise.allSettled([secrets.remove(KEY), cache.remove(ME), cache.remove(ROLL_CALLS)]);
}
