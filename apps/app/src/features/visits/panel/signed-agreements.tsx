import type { VisitDetail } from '@visitor-sign/core/visits';
import { line } from '@/features/console';
import { DownloadStatus, useDownload } from '@/features/downloads';
import { useStrings } from '@/i18n';
import { Button, Row, Stack, Text } from '@/ui';
import { nameOf } from '../describe';
import { Part } from './parts';
import { strings } from './strings';

export function SignedAgreements({ visit }: { visit: VisitDetail }) {
  const t = useStrings(strings);
  const download = useDownload();
  return (
    <Part title={t('agreements')}>
      {visit.agreements.map(({ id, title, version }) => (
        <Row key={id} gap="md">
          <Stack grow>
            <Text>{line(title, t('version', { version }))}</Text>
          </Stack>
          <Button
            variant="quiet"
            small
            icon="download"
            label={t('pdf')}
            spokenLabel={t('pdfOf', { title })}
            disabled={download.busy}
            onPress={() =>
              download.start({
                path: `visits/${visit.id}/agreements/${id}/signed.pdf`,
                name: `${title.slice(0, 40)} - ${nameOf(visit).slice(0, 40)}.pdf`,
              })
            }
          />
        </Row>
      ))}
      <DownloadStatus download={download} />
    </Part>
  );
}
