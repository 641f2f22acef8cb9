import type { MessagingState } from '@visitor-sign/core/diagnostics';
import { worksEverywhere } from '@visitor-sign/core/users';
import { Loaded, PageSection, RuledRow, useAccountQuery } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Row, Stack, StatusTag, Text } from '@/ui';
import { strings } from './strings';

export function useMessaging() {
  const enabled = useSession().can('reception');
  return useAccountQuery<MessagingState>('notifications', 'messaging', { enabled });
}

/** One line on why alerts reach nobody and the page that helps, or null. Texts count as set up while something collects them. */
export function useDeliveryWarning(): { text: string; path: string } | null {
  const t = useStrings(strings);
  const { me, can } = useSession();
  const state = useMessaging().data;
  const canSetUp = can('admin') && worksEverywhere(me.user);
  if (state?.email === 'outbox')
    return { text: t('notSetUp'), path: canSetUp ? '/admin/integrations' : '/admin/diagnostics' };
  return state?.waiting
    ? { text: t('uncollected', { count: state.waiting }), path: '/admin/diagnostics' }
    : null;
}

export function Delivery() {
  const t = useStrings(strings);
  return (
    <PageSection title={t('delivery')}>
      <Loaded query={useMessaging()}>
        {({ email, sms }) => (
          <Stack>
            {email === 'smtp' ? (
              <Channel name={t('email')} works state={t('emailOn')} help={t('emailOnHelp')} />
            ) : (
              <Channel name={t('email')} state={t('emailOff')} help={t('emailOffHelp')} />
            )}
            {sms === 'twilio' ? (
              <Channel name={t('sms')} works state={t('smsTwilio')} help={t('smsTwilioHelp')} />
            ) : (
              <Channel name={t('sms')} state={t('smsOutbox')} help={t('smsOutboxHelp')} />
            )}
          </Stack>
        )}
      </Loaded>
    </PageSection>
  );
}

function Channel({
  name,
  state,
  help,
  works,
}: {
  name: string;
  state: string;
  help: string;
  works?: boolean;
}) {
  return (
    <RuledRow>
      <Row gap="md" justify="between">
        <Text variant="strong">{name}</Text>
        <StatusTag tone={works ? 'good' : 'caution'} label={state} />
      </Row>
      <Text tone="muted">{help}</Text>
    </RuledRow>
  );
}
