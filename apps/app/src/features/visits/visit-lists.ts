import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MAX_PAGE_SIZE } from '@visitor-sign/core/common';
import { isOnSite, type Visit } from '@visitor-sign/core/visits';
import { useEffect } from 'react';
import { fetchList, useVisitEvents } from '@/features/console';
import { useSession } from '@/features/session';

export const REVIEW_LIMIT = MAX_PAGE_SIZE;

/** Each list is what the server is asked for, and the same test for a visit that changes later. */
const LISTS = {
  onSite: { query: { status: 'onSite' }, holds: isOnSite },
  review: {
    query: { needsReview: 'true', limit: REVIEW_LIMIT },
    holds: (visit: Visit) => visit.needsReview && visit.aliasOf === null,
  },
  left: {
    query: { status: 'signedOut', limit: 200 },
    holds: (visit: Visit) => visit.status === 'signedOut' && visit.aliasOf === null,
  },
};
export type ListName = keyof typeof LISTS;

const keyOf = (name: ListName) => ['visits', 'list', name];
export const detailKey = (id: string) => ['visits', 'detail', id];

function withChanges(name: ListName, list: Visit[], changes: Visit[]): Visit[] {
  const latest = new Map(changes.map((visit) => [visit.id, visit]));
  const kept = list.filter((visit) => !latest.has(visit.id));
  const added = [...latest.values()].filter(LISTS[name].holds);
  return added.length === 0 && kept.length === list.length ? list : [...added, ...kept];
}

/** A snapshot that `useFollowVisits` keeps current. */
export function useVisitList(name: ListName, { enabled = true } = {}) {
  const { api, accountPath } = useSession();
  const events = useVisitEvents();
  return useQuery({
    queryKey: keyOf(name),
    // The snapshot may have been read before or after an event that arrives meanwhile, so these are replayed on it.
    async queryFn({ signal }) {
      const meanwhile: Visit[] = [];
      const stop = events.subscribe((visit) => meanwhile.push(visit));
      const snapshot = await fetchList<Visit>(
        api,
        `${accountPath}/visits`,
        LISTS[name].query,
        signal,
      ).finally(stop);
      return withChanges(name, [], [...snapshot, ...meanwhile]);
    },
    structuralSharing: false,
    enabled,
  });
}

/** Applies each changed visit to every list that is loaded. Mounted once, by the shell. */
export function useFollowVisits(): void {
  const client = useQueryClient();
  const events = useVisitEvents();
  useEffect(
    () =>
      events.subscribe((visit) => {
        for (const name of Object.keys(LISTS) as ListName[]) {
          const query = client.getQueryCache().find<Visit[]>({ queryKey: keyOf(name) });
          // Not `setQueryData`, which would clear a failed reload and so pass a list with a gap as current.
          if (query?.state.data) query.setState({ data: withChanges(name, query.state.data, [visit]) });
        }
        void client.invalidateQueries({ queryKey: detailKey(visit.id) });
        // A visit may add a person, and adds to their history. Those load again when they are next shown.
        void client.invalidateQueries({ queryKey: ['people'], refetchType: 'none' });
      }),
    [client, events],
  );
}
