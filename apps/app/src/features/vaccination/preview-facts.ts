import { useSession } from '@/features/session';
import { fetchedPassFacts } from '@/features/sign-in';

/** Fetched anew each time, since the admin may just have loaded a list. */
export function usePreviewPassFacts(buildingId: string) {
  const { api, accountPath } = useSession();
  return () => fetchedPassFacts(() => api.get(`${accountPath}/buildings/${buildingId}/pass-rules`))();
}
