import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useStrings } from '@/i18n';
import { ErrorState } from '@/ui';
import { strings } from './strings';

/** Stands in for one page, so that the alerts and the way to Emergency outlive it. */
export function CrashedPage({ retry }: ErrorBoundaryProps) {
  const t = useStrings(strings);
  const queries = useQueryClient();
  function tryAgain() {
    // The answers that it was drawn from may be the cause.
    queries.removeQueries({ type: 'inactive' });
    void retry();
  }
  return <ErrorState title={t('crashed')} message={t('crashedDetail')} onRetry={tryAgain} />;
}
