import type { Visit } from '@visitor-sign/core/visits';
import { useDeferredValue, useMemo } from 'react';
import { useUrlParams } from '@/features/console';
import { useSession } from '@/features/session';
import { readSort, type Sort, writeSort } from '@/ui/table';
import { filterVisits } from '../visit-filters';
import { useVisitList } from '../visit-lists';

const GROUPS = {
  everyone: () => true,
  visitors: (visit: Visit) => visit.kind !== 'employee',
  employees: (visit: Visit) => visit.kind === 'employee',
  held: (visit: Visit) => visit.status === 'held',
};
export const TABS = ['everyone', 'visitors', 'employees', 'held', 'left'] as const;
export type Tab = (typeof TABS)[number];

export type ListView = ReturnType<typeof useListView>;

/** The list as the address asks for it. */
export function useListView() {
  const { me, can } = useSession();
  const [params, setParams] = useUrlParams<'building' | 'entry' | 'q' | 'show' | 'sort'>();
  const { building, entry } = params;
  const q = useDeferredValue(params.q);
  const tab = TABS.find((name) => name === params.show) ?? 'everyone';
  const onSite = useVisitList('onSite');
  const left = useVisitList('left', { enabled: tab === 'left' });
  const source = tab === 'left' ? left : onSite;
  const hostId = can('reception') ? null : me.user.id;

  const narrow = useMemo(
    () =>
      (visits: Visit[] = []) =>
        filterVisits(hostId ? visits.filter(({ hostUserId }) => hostUserId === hostId) : visits, {
          building,
          entry,
          q,
        }),
    [hostId, building, entry, q],
  );
  const inside = useMemo(() => narrow(onSite.data), [narrow, onSite.data]);
  const rows = useMemo(
    () => (tab === 'left' ? narrow(left.data) : inside.filter(GROUPS[tab])),
    [tab, narrow, left.data, inside],
  );
  const sortText = params.sort ?? (tab === 'left' ? '-outAt' : '-inAt');

  return {
    params,
    setParams,
    tab,
    source,
    rows,
    countOf: (name: Tab) => (name === 'left' || !onSite.data ? null : inside.filter(GROUPS[name]).length),
    /** Everyone in the chosen building, whatever else narrows the list. */
    headcount: hostId ? undefined : onSite.data && filterVisits(onSite.data, { building }).length,
    narrowed: Boolean(building || entry || q) || (tab !== 'everyone' && tab !== 'left'),
    sort: useMemo(() => readSort(sortText), [sortText]),
    setSort: (sort: Sort) => setParams({ sort: writeSort(sort) }),
  };
}
