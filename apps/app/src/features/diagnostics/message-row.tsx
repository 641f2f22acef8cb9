import type { Notification } from '@visitor-sign/core/notifications';
import { router } from 'expo-router';
import { type Clock, formatRecent, line, RuledRow, showError, useAction, useNow } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Row, StatusTag, Text } from '@/ui';
import { strings } from './strings';

const TONES = {
  queued: 'neutral',
  waiting: 'caution',
  sent: 'good',
  failed: 'danger',
  withdrawn: 'neutral',
} as const;
const KINDS = [
  'arrival',
  'departure',
  'held',
  'invitation',
  'invitationWatch',
  'vip',
  'digest',
  'unanswered',
  'unreachable',
  'followUp',
  'passwordLink',
] as const;

interface MessageRowProps {
  message: Notification;
  clock?: Clock;
  linkToVisit?: boolean;
}

export function MessageRow({ message, clock, linkToVisit }: MessageRowProps) {
  const t = useStrings(strings);
  const now = useNow();
  const retry = useAction('notifications', async (api, accountPath, id: string) => {
    await api.post(`${accountPath}/notifications/${id}/retry`);
    toast(t('retried'));
  });
  const { id, to, status, visitId, attempts, error } = message;
  const kind = KINDS.find((known) => known === message.kind);
  const facts = [
    kind && t(kind),
    formatRecent(message.updatedAt, now, clock),
    status === 'failed' && t('attempts', { count: attempts }),
  ];
  const actions = [
    linkToVisit && visitId && (
      <Button
        key="visit"
        variant="quiet"
        small
        label={t('openVisit')}
        onPress={() => router.navigate(`/admin?visit=${visitId}`)}
      />
    ),
    status === 'failed' && (
      <Button
        key="retry"
        variant="secondary"
        small
        label={t('retry')}
        spokenLabel={t('retryTo', { to })}
        busy={retry.isPending}
        onPress={() => retry.mutate(id, { onError: showError })}
      />
    ),
  ].filter(Boolean);

  return (
    <RuledRow actions={actions.length > 0 && actions}>
      <Text>{t('messageTo', { channel: t(message.channel), to })}</Text>
      <Row gap="md" wrap>
        <StatusTag tone={TONES[status]} label={t(status)} />
        <Text variant="hint" tabular>
          {line(...facts)}
        </Text>
      </Row>
      {error && status !== 'sent' && (
        <Text variant="hint" tone="danger" selectable>
          {error}
        </Text>
      )}
    </RuledRow>
  );
}
