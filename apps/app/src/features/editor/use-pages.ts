import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Page } from '@visitor-sign/core/common';
import type { Query } from '@/api';
import type { Resource, Resources } from '@/features/console';
import { useSession } from '@/features/session';
import { useSettledText } from './use-settled-text';

const PAGE_SIZE = 50;

/** A list too long to load whole: the server searches it, and hands it over a page at a time. */
export function usePages<R extends Resource>(
  resource: R,
  search: string,
  enabled: boolean,
  filter: Query = {},
) {
  const { api, accountPath } = useSession();
  const q = useSettledText(search.trim());
  return useInfiniteQuery({
    queryKey: [resource, 'pages', q, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Resources[R]>>(`${accountPath}/${resource}`, {
        query: { ...filter, q, cursor, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    enabled,
  });
}
