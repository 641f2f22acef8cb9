import { useQuery, useQueryClient } from '@tanstack/react-query';
import { cache } from '@/platform/cache';

const KEY = 'desk-door';

/** The entry point last chosen on this device: null if there is none, and undefined until that is known. */
export function useOwnDoor() {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await cache.get<string>(KEY).catch(() => undefined)) ?? null,
  });
  function remember(id: string) {
    client.setQueryData([KEY], id);
    cache.set(KEY, id).catch(() => {});
  }
  return [data, remember] as const;
}
