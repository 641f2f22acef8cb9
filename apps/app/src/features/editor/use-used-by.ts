import { useList } from '@/features/console';

/** Names the visitor types that use a field or an agreement. */
export function useUsedBy(list: 'fieldIds' | 'agreementIds'): (record: { id: string }) => string {
  const types = useList('visitor-types').data ?? [];
  return ({ id }) =>
    [...new Set(types.filter((type) => type[list].includes(id)).map((type) => type.name))].join(', ');
}
