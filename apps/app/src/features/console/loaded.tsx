import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n';
import { ErrorState, LoadingState } from '@/ui';
import { errorMessage } from './errors';
import { strings } from './strings';

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  children(data: T): ReactNode;
}

/** Data that was once loaded stays on show when a later load fails; the shell says that it is stale. */
export function Loaded<T>({ query, children }: LoadedProps<T>) {
  const t = useStrings(strings);
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return (
    <ErrorState
      title={t('loadFailed')}
      message={errorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
