import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Page } from '@visitor-sign/core/common';
import type { Client, Query } from '@/api';
import { useSession } from '@/features/session';
import { refresh } from './refresh';
import type { Resource, Resources, Topic } from './resources';

/** Every page of a list, or only the first if the query has a `limit`. */
export async function fetchList<T>(api: Client, path: string, query: Query, signal?: AbortSignal) {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<T>>(path, { query: { limit: MAX_PAGE_SIZE, ...query, cursor }, signal });
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor && query.limit === undefined);
  return items;
}

export function useList<R extends Resource>(resource: R, query: Query = {}, { enabled = true } = {}) {
  const { api, accountPath } = useSession();
  return useQuery({
    queryKey: [resource, 'list', query],
    queryFn: ({ signal }) => fetchList<Resources[R]>(api, `${accountPath}/${resource}`, query, signal),
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** Any other GET under the account's path, kept fresh with its topic. */
export function useAccountQuery<T>(topic: Topic, path: string, { enabled = true } = {}) {
  const { api, accountPath } = useSession();
  return useQuery({
    queryKey: [topic, path],
    queryFn: ({ signal }) => api.get<T>(`${accountPath}/${path}`, { signal }),
    enabled,
  });
}

export function useOne<R extends Resource>(resource: R, id: string | null) {
  const path = `${resource}/${encodeURIComponent(id ?? '')}`;
  return useAccountQuery<Resources[R]>(resource, path, { enabled: id !== null });
}

/** A write that settles only once the screens show its result. */
export function useAction<Input, Output>(
  topic: Topic,
  write: (api: Client, accountPath: string, input: Input) => Promise<Output>,
) {
  const { api, accountPath } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(api, accountPath, input),
    onSuccess: () => refresh(client, [topic]),
  });
}

export function useSave<R extends Resource>(resource: R) {
  return useAction(resource, (api, accountPath, { id, body }: { id?: string | null; body: object }) =>
    id
      ? api.patch<Resources[R]>(`${accountPath}/${resource}/${id}`, body)
      : api.post<Resources[R]>(`${accountPath}/${resource}`, body),
  );
}

export function useRemove(resource: Resource) {
  return useAction(resource, (api, accountPath, id: string) =>
    api.delete(`${accountPath}/${resource}/${id}`),
  );
}
