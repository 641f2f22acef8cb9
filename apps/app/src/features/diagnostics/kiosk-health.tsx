import type { Kiosk } from '@visitor-sign/core/kiosks';
import { formatAgo, formatDuration, Loaded, line, PageSection, RuledRow, useList } from '@/features/console';
import { useKioskHealth } from '@/features/kiosks';
import { useStrings } from '@/i18n';
import { Icon, Row, Stack, StatusTag, Text } from '@/ui';
import { type KioskProblem, kioskProblems } from './kiosk-problems';
import { useServerInfo } from './network';
import { strings } from './strings';

/** Most browsers promise nothing about storage, so that alone is advice. */
const isFault = (problem: KioskProblem) => problem !== 'volatile';

export function KioskHealth() {
  const t = useStrings(strings);
  const kiosks = useKioskHealth();
  const entryPoints = useList('entry-points').data;
  const buildings = useList('buildings').data;

  const placeOf = (kiosk: Kiosk) =>
    line(
      buildings?.find(({ id }) => id === kiosk.buildingId)?.name,
      entryPoints?.find(({ id }) => id === kiosk.entryPointId)?.name,
    );

  return (
    <PageSection title={t('kiosks')}>
      <Loaded query={kiosks}>
        {(all) => {
          const paired = all.filter((kiosk) => kiosk.pairedAt !== null);
          if (paired.length === 0) return <Text tone="muted">{t('noKiosks')}</Text>;
          return (
            <Stack>
              {paired.map((kiosk) => (
                <KioskRow key={kiosk.id} kiosk={kiosk} place={placeOf(kiosk)} now={kiosks.dataUpdatedAt} />
              ))}
            </Stack>
          );
        }}
      </Loaded>
    </PageSection>
  );
}

function KioskRow({ kiosk, place, now }: { kiosk: Kiosk; place: string; now: number }) {
  const t = useStrings(strings);
  const problems = kioskProblems(kiosk, now, useServerInfo().data?.version);
  const { lastSeenAt, clockSkewMs, device } = kiosk;
  const facts = [
    place,
    lastSeenAt ? t('lastSync', { ago: formatAgo(lastSeenAt, now) }) : t('neverSynced'),
    device.queueLength !== undefined && t('queue', { count: device.queueLength }),
    clockSkewMs !== null &&
      (problems.includes('skewed')
        ? t(clockSkewMs > 0 ? 'clockSlow' : 'clockFast', { by: formatDuration(Math.abs(clockSkewMs)) })
        : t('clockRight')),
    device.camera === 'ready' && t('cameraWorks'),
    device.appVersion && t('version', { version: device.appVersion }),
  ];
  const faulty = problems.some(isFault);
  return (
    <RuledRow>
      <Row gap="md" justify="between">
        <Text variant="strong">{kiosk.label}</Text>
        <StatusTag tone={faulty ? 'caution' : 'good'} label={t(faulty ? 'needsAttention' : 'healthy')} />
      </Row>
      <Text variant="hint" tabular>
        {line(...facts)}
      </Text>
      {problems.map((problem) => (
        <Row key={problem} gap="sm" align="start">
          <Icon
            {...(isFault(problem) ? { name: 'warning', tone: 'caution' } : { name: 'info', tone: 'muted' })}
          />
          <Stack grow>
            <Text>{t(problem)}</Text>
          </Stack>
        </Row>
      ))}
    </RuledRow>
  );
}
