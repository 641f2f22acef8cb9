import type { Page } from '@visitor-sign/core/common';
import type { User } from '@visitor-sign/core/users';
import { useCallback } from 'react';
import { useSession } from '@/features/session';

export function useHostSearch(buildingId: string) {
  const { api, accountPath } = useSession();
  return useCallback(
    async (q: string, limit: number) =>
      (await api.get<Page<User>>(`${accountPath}/users`, { query: { q, limit, buildingId } })).items,
    [api, accountPath, buildingId],
  );
}
