import type { User } from '@visitor-sign/core/users';
import { errorMessage, formatDateTime, line, useAction } from '@/features/console';
import { PaneFrame } from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Avatar, Button, Heading, Notice, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

export function DeactivatedUser({ user, since, onClose }: { user: User; since: string; onClose(): void }) {
  const t = useStrings(strings);
  const reactivate = useAction('users', async (api, accountPath) => {
    await api.post(`${accountPath}/users/${user.id}/reactivate`);
    toast(t('reactivated', { name: user.name }));
  });
  return (
    <PaneFrame>
      <Stack gap="lg" pad="lg">
        <Row gap="lg">
          <Avatar name={user.name} size={56} />
          <Stack grow gap="xs">
            <Heading level={2} focusOnMount>
              {user.name}
            </Heading>
            <Text tone="muted">{line(t(user.role), user.department, user.email)}</Text>
          </Stack>
        </Row>
        <Notice
          icon="archive"
          title={t('deactivatedOn', { at: formatDateTime(since) })}
          message={t('reactivation')}
        />
        {reactivate.error && <Notice tone="danger" message={errorMessage(reactivate.error)} />}
        <Row gap="sm" wrap>
          <Button
            label={t('reactivate')}
            busy={reactivate.isPending}
            onPress={() => reactivate.mutate(undefined)}
          />
          <Button variant="secondary" label={t('backToList')} onPress={onClose} />
        </Row>
      </Stack>
    </PaneFrame>
  );
}
