import { useQuery } from '@tanstack/react-query';
import type { ArrivalInput, Visit, VisitDetail, VisitPatch } from '@visitor-sign/core/visits';
import { useMemo } from 'react';
import { useVisitEvents } from '@/features/console';
import { useSession } from '@/features/session';
import { detailKey } from './visit-lists';

export function useVisitDetail(id: string) {
  const { api, accountPath } = useSession();
  return useQuery({
    queryKey: detailKey(id),
    queryFn: ({ signal }) =>
      api.get<VisitDetail>(`${accountPath}/visits/${encodeURIComponent(id)}`, { signal }),
  });
}

export type DeskSignIn = ArrivalInput & { id: string; entryPointId: string };

/** Writes whose result shows in the lists at once, also while the socket is down. */
export function useVisitWrites() {
  const { api, accountPath } = useSession();
  const events = useVisitEvents();
  return useMemo(() => {
    async function shown(id: string, write: () => Promise<Visit>): Promise<Visit> {
      // An answer that the socket has overtaken may be older than what the lists hold.
      let overtaken = false;
      const stop = events.subscribe((visit) => {
        overtaken ||= visit.id === id;
      });
      const visit = await write().finally(stop);
      if (!overtaken) events.publish(visit);
      return visit;
    }
    return {
      change: (id: string, patch: VisitPatch) =>
        shown(id, () => api.patch(`${accountPath}/visits/${id}`, patch)),
      signIn: (input: DeskSignIn) => shown(input.id, () => api.post(`${accountPath}/visits`, input)),
    };
  }, [api, accountPath, events]);
}
