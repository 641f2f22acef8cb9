import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { Me, Session } from '@visitor-sign/core/accounts';
import { hasRole } from '@visitor-sign/core/users';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { createClient } from '@/api';
import { useStrings } from '@/i18n';
import { Button, ConfirmProvider, ErrorState, LoadingState, Screen } from '@/ui';
import { LoginScreen } from './login-screen';
import { createQueryClient } from './query-client';
import { SessionContext, type StaffSession } from './session-context';
import { endSession, rememberMe, restoreSession, useSessionStore } from './session-store';
import { strings } from './strings';

/** Shows the sign-in form in place of its children, so that the address survives signing in. */
export function SessionGate({ children }: { children: ReactNode }) {
  const session = useSessionStore((state) => state.session);
  useEffect(() => {
    void restoreSession();
  }, []);

  if (session === undefined) return <Waiting />;
  if (session === null) return <LoginScreen />;
  return (
    <OwnCache key={session.token}>
      <SignedIn session={session}>{children}</SignedIn>
    </OwnCache>
  );
}

/** What one user loaded, or was being asked, is gone before the next signs in. */
function OwnCache({ children }: { children: ReactNode }) {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return (
    <QueryClientProvider client={client}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </QueryClientProvider>
  );
}

function SignedIn({ session, children }: { session: Session; children: ReactNode }) {
  const t = useStrings(strings);
  const connection = useMemo(() => {
    const { token, accountId } = session;
    const expire = () => void endSession(token, { expired: true });
    return {
      token,
      accountPath: `/accounts/${accountId}`,
      api: createClient({ token: () => token, onUnauthorized: expire }),
      signOut() {
        void endSession(token, { expired: false });
        // Offline, the device still forgets the token, which then lasts until it expires.
        createClient({ token: () => token })
          .post('/auth/logout')
          .catch(() => undefined);
      },
      expire,
    };
  }, [session]);

  // Kept under `users`, so that a change of role reaches an open console.
  const me = useQuery({
    queryKey: ['users', 'me'],
    queryFn: ({ signal }) => connection.api.get<Me>('/me', { signal }),
  });
  useEffect(() => {
    if (me.data) void rememberMe(me.data);
  }, [me.data]);
  const known = useSessionStore((state) => me.data ?? state.lastMe);
  const value = useMemo<StaffSession | undefined>(
    () => known && { ...connection, me: known, can: (least) => hasRole(known.user, least) },
    [connection, known],
  );

  if (value) return <SessionContext value={value}>{children}</SessionContext>;
  if (me.errorUpdateCount === 0) return <Waiting />;
  return (
    <Screen centered>
      <ErrorState title={t('unreachable')} message={t('keepsTrying')} onRetry={() => void me.refetch()} />
      <Button variant="quiet" label={t('signOut')} onPress={connection.signOut} />
    </Screen>
  );
}

function Waiting() {
  return (
    <Screen centered>
      <LoadingState />
    </Screen>
  );
}
