import type { BuildingList, Emergency } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import { formatDateTime, formatDuration, Loaded, PageSection, RuledRow, useList } from '@/features/console';
import { DownloadStatus, useDownload } from '@/features/downloads';
import { useStrings } from '@/i18n';
import { Button, Row, Stack, StatusTag, Text } from '@/ui';
import { strings } from './strings';

const PAGE = 20;

type Building = BuildingList['building'];

function Record({ emergency, building }: { emergency: Emergency; building?: Building }) {
  const t = useStrings(strings);
  const download = useDownload();
  const { id, drill, startedAt, endedAt, alarmedAt, counts } = emergency;
  const record = t('record', {
    kind: t(drill ? 'drill' : 'real'),
    building: building?.name ?? '',
    time: formatDateTime(startedAt, building),
  });
  const lasted = t('lasted', {
    duration: formatDuration(Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)),
    name: emergency.startedByName ?? '',
    safe: counts.safe,
  });

  const file = { path: `emergencies/${id}/report.pdf`, name: `roll-call-${startedAt.slice(0, 10)}.pdf` };

  const report = (
    <Button
      variant="secondary"
      small
      icon="download"
      label={t('report')}
      spokenLabel={t('reportOf', { record })}
      busy={download.busy}
      onPress={() => download.start(file)}
    />
  );
  return (
    <RuledRow actions={report}>
      <Text variant="strong">{record}</Text>
      <Row gap="md" wrap>
        <StatusTag
          tone={counts.missing > 0 ? 'danger' : 'good'}
          label={counts.missing > 0 ? t('neverFound', { count: counts.missing }) : t('allFound')}
        />
        <Text variant="hint">{alarmedAt ? lasted : `${lasted} · ${t('neverAlarmed')}`}</Text>
      </Row>
      <DownloadStatus download={download} />
    </RuledRow>
  );
}

export function History({ buildings }: { buildings: Building[] }) {
  const t = useStrings(strings);
  const [limit, setLimit] = useState(PAGE);
  const past = useList('emergencies', { status: 'ended', limit });
  return (
    <PageSection title={t('past')}>
      <Loaded query={past}>
        {(items) => (
          <Stack>
            {items.length === 0 && <Text tone="muted">{t('none')}</Text>}
            {items.map((one) => (
              <Record
                key={one.id}
                emergency={one}
                building={buildings.find(({ id }) => id === one.buildingId)}
              />
            ))}
            {items.length === limit && (
              <Button variant="quiet" label={t('more')} onPress={() => setLimit(limit + PAGE)} />
            )}
          </Stack>
        )}
      </Loaded>
    </PageSection>
  );
}
