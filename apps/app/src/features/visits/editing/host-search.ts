import type { Page } from '@visitor-sign/core/common';
import { indexByName } from '@visitor-sign/core/names';
import type { User } from '@visitor-sign/core/users';
import { useCallback } from 'react';
import { useSession } from '@/features/session';

/** The server finds the letters anywhere and answers in alphabetical order, so the best match may be far down. */
const CANDIDATES = 200;

/** Names rank as they do on a kiosk. Those found by their address or department come last. */
export function useHostSearch(buildingId: string) {
  const { api, accountPath } = useSession();
  return useCallback(
    async (q: string, limit: number) => {
      const query = { q, limit: CANDIDATES, buildingId };
      const { items } = await api.get<Page<User>>(`${accountPath}/users`, { query });
      return [...new Set([...indexByName(items)(q, limit), ...items])].slice(0, limit);
    },
    [api, accountPath, buildingId],
  );
}
