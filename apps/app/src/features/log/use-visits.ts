import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Page } from '@visitor-sign/core/common';
import type { VisitCount } from '@visitor-sign/core/log';
import type { Visit } from '@visitor-sign/core/visits';
import { useEffect } from 'react';
import { useVisitEvents } from '@/features/console';
import { useSession } from '@/features/session';
import type { LogParams } from './use-log-view';

const PAGE_SIZE = 100;
/** A busy door changes visits many times a second. */
const GATHER_MS = 1000;
/** The first report after a start reads the server's index, which for years of visits takes a while. */
const TIMEOUT_MS = 60_000;
const KEY = ['visits', 'report'];

/** Loads the reports on show again soon after any visit changes. */
export function useLiveReports(): void {
  const client = useQueryClient();
  const events = useVisitEvents();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function reload() {
      if (client.isFetching({ queryKey: KEY }) > 0) timer = setTimeout(reload, GATHER_MS);
      else {
        timer = undefined;
        await client.invalidateQueries({ queryKey: KEY });
      }
    }
    const stop = events.subscribe(() => {
      timer ??= setTimeout(reload, GATHER_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [client, events]);
}

/** The last answer stays on show while the next loads, and none is trusted from an earlier look. */
const FRESH = { placeholderData: keepPreviousData, staleTime: 0 };

export function useReport<T>(path: 'visit-count' | 'analytics', query: LogParams, enabled = true) {
  const { api, accountPath } = useSession();
  return useQuery({
    ...FRESH,
    queryKey: [...KEY, path, query],
    queryFn: ({ signal }) => api.get<T>(`${accountPath}/${path}`, { query, signal, timeoutMs: TIMEOUT_MS }),
    enabled,
  });
}

export const useVisitCount = (query: LogParams, enabled: boolean) =>
  useReport<VisitCount>('visit-count', query, enabled);

const flatten = ({ pages }: { pages: Page<Visit>[] }) => pages.flatMap((page) => page.items);

export function useVisitPages(query: LogParams) {
  const { api, accountPath } = useSession();
  return useInfiniteQuery({
    ...FRESH,
    queryKey: [...KEY, 'pages', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Visit>>(`${accountPath}/visits`, {
        query: { ...query, cursor, limit: PAGE_SIZE },
        signal,
        timeoutMs: TIMEOUT_MS,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: flatten,
  });
}
