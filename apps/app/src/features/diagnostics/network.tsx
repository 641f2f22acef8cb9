import { useQuery } from '@tanstack/react-query';
import { isClockWrong, type ServerInfo } from '@visitor-sign/core/diagnostics';
import { formatDuration, line, PageSection, RuledRow, useLiveStatus } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Row, StatusTag, Text } from '@/ui';
import { strings } from './strings';

const SLOW_FROM_MS = 1500;

/** The server's own word on itself, how long that took, and how far this device's clock is behind it. */
export function useServerInfo() {
  const { api, accountPath } = useSession();
  return useQuery({
    queryKey: ['server'],
    async queryFn({ signal }) {
      const start = Date.now();
      const info = await api.get<ServerInfo>(`${accountPath}/server`, { signal });
      const ms = Date.now() - start;
      return { ...info, ms, skew: info.now - start - ms / 2 };
    },
    retry: false,
  });
}

export function Network() {
  const t = useStrings(strings);
  const { data, isError, isFetching, refetch } = useServerInfo();
  const noSocket = useLiveStatus() === 'stale';
  const problems = isError
    ? [t('serverDown')]
    : [
        noSocket && t('noSocket'),
        data && data.ms >= SLOW_FROM_MS && t('slowNetwork'),
        data && isClockWrong(data.skew) && t('ownClock', { by: formatDuration(Math.abs(data.skew)) }),
      ].filter((problem) => typeof problem === 'string');
  const faulty = problems.length > 0;
  const test = (
    <Button
      variant="secondary"
      small
      label={t('testAgain')}
      busy={isFetching}
      onPress={() => void refetch()}
    />
  );
  return (
    <PageSection title={t('network')}>
      <RuledRow actions={test}>
        <Row gap="md" wrap>
          <Text variant="strong">{t('thisDevice')}</Text>
          {(data || faulty) && (
            <StatusTag tone={faulty ? 'caution' : 'good'} label={t(faulty ? 'notRight' : 'inTouch')} />
          )}
        </Row>
        {data && !isError && (
          <Text variant="hint" tabular>
            {line(
              t('answered', { ms: data.ms }),
              t('serverVersion', { version: data.version }),
              t(data.database),
            )}
          </Text>
        )}
        {problems.map((problem) => (
          <Text key={problem}>{problem}</Text>
        ))}
      </RuledRow>
    </PageSection>
  );
}
