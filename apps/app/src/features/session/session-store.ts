import { type Session, session as sessionSchema } from '@visitor-sign/core/accounts';
import { create } from 'zustand';
import { secrets } from '@/platform/secrets';

const KEY = 'staff-session';

interface SessionState {
  /** Undefined until the device's storage has been read. */
  session: Session | null | undefined;
  /** Whether the server, and not the user, ended the last session. */
  expired: boolean;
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
  const session = await readStored();
  if (useSessionStore.getState().session === undefined) useSessionStore.setState({ session });
}

export async function startSession(session: Session): Promise<void> {
  // Where storage is refused, the session still lasts until the app is closed.
  await secrets.set(KEY, JSON.stringify(session)).catch(() => undefined);
  useSessionStore.setState({ session, expired: false });
}

/** A late refusal of an earlier session's token must not end the present one. */
export async function endSession(token: string, { expired }: { expired: boolean }): Promise<void> {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null, expired });
  await secrets.remove(KEY).catch(() => undefined);
}
