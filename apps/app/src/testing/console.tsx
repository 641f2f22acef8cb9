import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, configure, render } from '@testing-library/react-native';
import type { Me } from '@visitor-sign/core/accounts';
import { hasRole, type Role } from '@visitor-sign/core/users';
import { ExpoRoot, Slot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { createClient } from '@/api';
import { LiveProvider } from '@/features/console';
import { createQueryClient } from '@/features/session/query-client';
import { SessionContext, type StaffSession } from '@/features/session/session-context';
import { UiRoot } from '@/ui';
import { SERVER } from './server';

/** Where the test account's routes are, for msw's handlers. */
export const ACCOUNT = `${SERVER}/accounts/acc`;

configure({ asyncUtilTimeout: 15_000 });

const clients: QueryClient[] = [];

// A cache's timers would keep Jest from ending.
afterEach(async () => {
  await cleanup();
  for (const client of clients.splice(0)) client.clear();
});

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
  clients.push(client);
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
  // Not `renderRouter`, which turns on fake timers, under which msw never answers.
  return render(
    <ExpoRoot context={getMockContext({ _layout: Layout, index: () => element })} location={url} />,
  );
}
