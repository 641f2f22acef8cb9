import type { AlertPage } from '@visitor-sign/core/host-replies';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type Linked, useLinked } from '@/features/link-page';
import { brandOf } from '@/features/welcome';
import { useStrings } from '@/i18n';
import { usePageTitle } from '@/platform/page-title';
import {
  Avatar,
  Divider,
  EmptyState,
  ErrorState,
  Heading,
  LoadingState,
  makeStyles,
  Notice,
  Ornament,
  Row,
  Screen,
  Stack,
  Text,
  ThemeProvider,
} from '@/ui';
import { Answers } from './answers';
import { type AlertSettings, ChannelSwitches } from './channel-switches';
import { strings } from './strings';

const PORTRAIT = 120;

const useStyles = makeStyles(({ space }) => ({ detail: { columnGap: space.xl } }));

function Details({ details }: Pick<AlertPage, 'details'>) {
  const t = useStrings(strings);
  const styles = useStyles();
  if (details.length === 0) return null;
  return (
    <Stack gap="sm">
      <Heading level={2} variant="caps">
        {t('details')}
      </Heading>
      {details.map(({ label, value }, index) => (
        <Stack key={index} gap="sm">
          <Divider />
          <Row justify="between" align="baseline" wrap style={styles.detail}>
            <Text variant="hint">{label}</Text>
            <Text selectable>{value}</Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

function Alert({ path, page, linked }: { path: string; page: AlertPage; linked: Linked<AlertPage> }) {
  const t = useStrings(strings);
  const { answer: suggested } = useLocalSearchParams<{ answer?: string }>();
  const { trouble, busy, write } = linked;
  // Each change sends all the settings, so the next must build on one that is still on its way.
  const [sending, setSending] = useState<AlertSettings>();

  function change(settings: AlertSettings) {
    setSending(settings);
    write('settings', (api) =>
      api
        .put<AlertPage>(`${path}/preferences`, settings)
        .finally(() => setSending((latest) => (latest === settings ? undefined : latest))),
    );
  }

  return (
    <Screen>
      <Stack gap="md" align="center">
        <Text variant="caps" tone="muted" align="center">
          {page.accountName}
        </Text>
        {page.photo && <Avatar name={page.subject} uri={page.photo} size={PORTRAIT} />}
        <Heading align="center">{page.subject}</Heading>
        <Ornament />
        <Text align="center">{page.lead}</Text>
      </Stack>
      {trouble && <Notice tone="danger" message={t('notSent')} />}
      <Answers
        page={page}
        suggested={suggested}
        busy={busy}
        onAnswer={(answer) => write(answer, (api) => api.post(`${path}/reply`, { answer }))}
      />
      <Details details={page.details} />
      <Stack gap="sm">
        <Heading level={2} variant="caps">
          {t('settings')}
        </Heading>
        <Divider />
        <ChannelSwitches alerts={{ ...page.alerts, ...sending }} onChange={change} />
      </Stack>
    </Screen>
  );
}

/** An alert in full, for a host who may have no login. */
export function AlertScreen() {
  const t = useStrings(strings);
  const path = `/alerts/${encodeURIComponent(useLocalSearchParams<{ token: string }>().token)}`;
  const linked = useLinked<AlertPage>(path);
  const { page, trouble, reload } = linked;
  usePageTitle(page?.subject ?? t('title'));
  return (
    <ThemeProvider density="visitor" brand={page && brandOf(page.branding)}>
      {page ? (
        <Alert path={path} page={page} linked={linked} />
      ) : (
        <Screen centered>
          {trouble === 'gone' && <EmptyState icon="link" title={t('gone')} message={t('goneDetail')} />}
          {trouble === 'failed' && <ErrorState message={t('unreachable')} onRetry={reload} />}
          {!trouble && <LoadingState />}
        </Screen>
      )}
    </ThemeProvider>
  );
}
