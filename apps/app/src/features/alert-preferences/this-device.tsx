import { useQuery } from '@tanstack/react-query';
import { showError, useAction } from '@/features/console';
import { useStrings } from '@/i18n';
import { askForNotifications, notificationAccess } from '@/platform/notifications';
import { Button, Text } from '@/ui';
import { strings } from './strings';

export function ThisDevice({ registered }: { registered: boolean }) {
  const t = useStrings(strings);
  const access = useQuery({ queryKey: ['users', 'notification-access'], queryFn: notificationAccess }).data;
  const turnOn = useAction('users', async (api) => {
    if ((await askForNotifications()) === 'granted') await api.put('/me/push-device');
  });
  if (!access) return null;
  if (access !== 'askable' && (access !== 'granted' || registered))
    return <Text variant="hint">{t(access)}</Text>;
  return (
    <Button
      variant="secondary"
      icon="bell"
      label={t('turnOn')}
      busy={turnOn.isPending}
      onPress={() => turnOn.mutate(undefined, { onError: showError })}
    />
  );
}
