import { QueryClient } from '@tanstack/react-query';
import { isPassing } from '@/api';

const RECOVER_MS = 5000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The socket says when data is old, and a server on the local network works while a device is "offline".
        staleTime: Number.POSITIVE_INFINITY,
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && isPassing(error),
        refetchInterval: ({ state }) => isPassing(state.error) && RECOVER_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
