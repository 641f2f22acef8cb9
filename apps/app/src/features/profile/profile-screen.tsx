import { useQuery } from '@tanstack/react-query';
import type { UserPass } from '@visitor-sign/core/users';
import { AlertPreferences } from '@/features/alert-preferences';
import { ConsolePage, Loaded, line, PageSection } from '@/features/console';
import { OwnSecurity } from '@/features/credentials';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Avatar, Divider, makeStyles, Row, Stack, StatusTag, Text } from '@/ui';
import { PhoneApp } from './phone-app';
import { PinForm } from './pin-form';
import { StaffPass } from './staff-pass';
import { strings } from './strings';

export function ProfileScreen() {
  const t = useStrings(strings);
  const styles = useStyles();
  const { me, api, can } = useSession();
  const { user } = me;
  const pass = useQuery({
    queryKey: ['users', 'my-pass'],
    queryFn: ({ signal }) => api.get<UserPass>('/me/pass', { signal }),
  });
  const contacts = [user.email, user.phone].filter(Boolean).join(t('and'));

  return (
    <ConsolePage title={t('title')}>
      <Row gap="lg" align="start">
        <Avatar name={user.name} size={56} />
        <Stack grow gap="xs">
          <Text variant="strong">{line(user.name, user.department, t(user.role))}</Text>
          <Text>{t('alerts', { contacts })}</Text>
          <Text variant="hint">{t('changedByOwner')}</Text>
        </Stack>
      </Row>
      <Divider />
      <Row align="start" wrap style={styles.columns}>
        <Stack style={styles.column}>
          <AlertPreferences />
        </Stack>
        <Stack style={styles.column}>
          <PageSection title={t('pass')} hint={t('passHint')}>
            <Loaded query={pass}>{({ code }) => <StaffPass user={user} code={code} />}</Loaded>
          </PageSection>
        </Stack>
        <Stack style={styles.column}>
          <PageSection title={t('pin')} hint={t(can('reception') ? 'pinForReception' : 'pinForEmployee')}>
            <StatusTag tone={user.hasPin ? 'good' : 'neutral'} label={t(user.hasPin ? 'hasPin' : 'noPin')} />
            <PinForm />
          </PageSection>
        </Stack>
      </Row>
      <OwnSecurity />
      <PhoneApp />
    </ConsolePage>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { columnGap: space.xxl, rowGap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 270, maxWidth: 400 },
}));
