import type { Privacy } from '@visitor-sign/core/privacy';
import { worksEverywhere } from '@visitor-sign/core/users';
import { useAccountQuery, useAction } from '@/features/console';
import { useSession } from '@/features/session';

export const usePrivacy = () => useAccountQuery<Privacy>('privacy', 'privacy');

export const useSavePrivacy = () =>
  useAction('privacy', (api, accountPath, changes: object) =>
    api.patch<Privacy>(`${accountPath}/privacy`, changes),
  );

/** A person's data spans buildings, so an admin who is limited to some may not act on it. */
export function useAdminOfAll(): boolean {
  const { me, can } = useSession();
  return can('admin') && worksEverywhere(me.user);
}
