import { useQuery } from '@tanstack/react-query';
import type { BackupState } from '@visitor-sign/core/diagnostics';
import { MINUTE } from '@visitor-sign/core/time';
import { formatDateTime, Loaded, line, PageSection, RuledRow } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Row, StatusTag, Text } from '@/ui';
import { strings } from './backups-strings';

const TONES = {
  failed: 'danger',
  overdue: 'caution',
  off: 'caution',
  none: 'neutral',
  made: 'good',
} as const;

function standingOf({ keeps, failure, overdue, last }: BackupState): keyof typeof TONES {
  if (keeps === 0) return 'off';
  if (failure) return 'failed';
  if (overdue) return 'overdue';
  return last ? 'made' : 'none';
}

function Daily({ state }: { state: BackupState }) {
  const t = useStrings(strings);
  const { last, failure, stored, keeps } = state;
  const standing = standingOf(state);
  return (
    <RuledRow>
      <Row gap="md" justify="between">
        <Text variant="strong">{t('daily')}</Text>
        <StatusTag tone={TONES[standing]} label={t(standing)} />
      </Row>
      {last && (
        <Text variant="hint" tabular>
          {line(
            t('lastMade', { at: formatDateTime(last.at) }),
            t('size', { megabytes: Math.max(last.bytes / 1e6, 0.1).toFixed(1) }),
            keeps > 0 && t('stored', { stored, keeps }),
          )}
        </Text>
      )}
      {failure && <Text>{t(failure.cause, { at: formatDateTime(failure.at) })}</Text>}
      <Text tone="muted">{t(`${standing}Help`)}</Text>
    </RuledRow>
  );
}

/** For the owner alone, who answers for the server. */
export function Backups() {
  const t = useStrings(strings);
  const { api, accountPath, can } = useSession();
  const query = useQuery({
    queryKey: ['backups'],
    queryFn: ({ signal }) => api.get<BackupState>(`${accountPath}/backups`, { signal }),
    refetchInterval: MINUTE,
    enabled: can('owner'),
  });
  if (!can('owner')) return null;
  return (
    <PageSection title={t('title')}>
      <Loaded query={query}>{(state) => <Daily state={state} />}</Loaded>
    </PageSection>
  );
}
