import type { Query, QueryClient } from '@tanstack/react-query';
import { affectedBy } from './resources';

/** Loads again whatever these topics affect, or everything. */
export async function refresh(client: QueryClient, topics?: string[]): Promise<void> {
  const affected = topics?.flatMap(affectedBy);
  const predicate = ({ queryKey }: Query) => affected?.includes(String(queryKey[0])) ?? true;
  // Invalidating does not restart a first load, which may have been read before the change.
  await client.cancelQueries({ predicate: (query) => predicate(query) && query.state.data === undefined });
  await client.invalidateQueries({ predicate });
}
