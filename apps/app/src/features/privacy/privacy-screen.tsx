import { ConsolePage, Loaded, PageSection } from '@/features/console';
import { DownloadStatus, useDownload } from '@/features/downloads';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Divider, makeStyles, Notice, Row, Stack } from '@/ui';
import { NoticeForm } from './notice-form';
import { RetentionForm } from './retention-form';
import { strings } from './strings';
import { useAdminOfAll, usePrivacy } from './use-privacy';

function AccountExport() {
  const t = useStrings(strings);
  const download = useDownload();
  const name = `${useSession().me.account.name}.tar.gz`;
  return (
    <PageSection title={t('export')} hint={t('exportHint')}>
      <Row>
        <Button
          variant="secondary"
          icon="download"
          label={t('exportAction')}
          disabled={download.busy}
          onPress={() => download.start({ path: 'export', name })}
        />
      </Row>
      <DownloadStatus download={download} />
    </PageSection>
  );
}

function Settings() {
  const t = useStrings(strings);
  const styles = useStyles();
  const privacy = usePrivacy();
  const { can } = useSession();
  if (!useAdminOfAll()) return <Notice message={t('limited')} />;
  return (
    <Loaded query={privacy}>
      {(stored) => (
        <Stack gap="xl" style={styles.column}>
          <PageSection title={t('retention')} hint={t('retentionHint')}>
            <RetentionForm
              stored={stored}
              saveLabel={t('saveRetention')}
              onSaved={() => toast(t('retentionSaved'), 'done')}
            />
          </PageSection>
          <Divider />
          <PageSection title={t('notice')} hint={t('noticeHint')}>
            <NoticeForm stored={stored} />
          </PageSection>
          {can('owner') && (
            <>
              <Divider />
              <AccountExport />
            </>
          )}
        </Stack>
      )}
    </Loaded>
  );
}

export function PrivacyScreen() {
  const t = useStrings(strings);
  return (
    <ConsolePage title={t('title')} subtitle={t('subtitle')} least="admin">
      <Settings />
    </ConsolePage>
  );
}

const useStyles = makeStyles(({ column }) => ({ column: { maxWidth: column } }));
