import { QueryClientProvider } from '@tanstack/react-query';
import type { Me } from '@visitor-sign/core/accounts';
import { hasRole, type Role } from '@visitor-sign/core/users';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { createClient } from '@/api';
import { LiveProvider } from '@/features/console';
import { createQueryClient } from '@/features/session/query-client';
import { SessionContext, type StaffSession } from '@/features/session/session-context';
import { UiRoot } from '@/ui';
import { SERVER } from './server';

/** Where the test account's routes are, for msw's handlers. */
export const ACCOUNT = `${SERVER}/accounts/acc`;

const createdAt = '2027-01-01T09:00:00.000Z';

export const meAs = (role: Role): Me => ({
  account: { id: 'acc', name: 'Northwind', createdAt },
  user: {
    id: 'me',
    accountId: 'acc',
    createdAt,
    name: 'Robin Reyes',
    email: 'robin@example.com',
    phone: null,
    department: null,
    role,
    buildingIds: [],
    hasPassword: true,
    hasPin: false,
  },
});

/** Renders as a signed-in user, under a real router whose address is `url`. Await it. */
export async function renderInConsole(
  element: ReactElement,
  { role = 'owner', url = '/' }: { role?: Role; url?: string } = {},
) {
  const me = meAs(role);
  const session: StaffSession = {
    me,
    api: createClient({ token: () => 'token' }),
    token: 'token',
    accountPath: '/accounts/acc',
    can: (least) => hasRole(me.user, least),
    signOut: jest.fn(),
    expire: jest.fn(),
  };
  const client = createQueryClient();
  // No timer may outlive a test.
  const { queries, mutations } = client.getDefaultOptions();
  client.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Number.POSITIVE_INFINITY },
    mutations: { ...mutations, gcTime: Number.POSITIVE_INFINITY },
  });
  const Layout = () => (
    <UiRoot density="console">
      <QueryClientProvider client={client}>
        <SessionContext value={session}>
          <LiveProvider>
            <Slot />
          </LiveProvider>
        </SessionContext>
      </QueryClientProvider>
    </UiRoot>
  );
  const view = await renderRouter({ _layout: Layout, index: () => element }, { initialUrl: url });
  // The router's helper turns on fake timers, under which msw never answers.
  jest.useRealTimers();
  return view;
}
