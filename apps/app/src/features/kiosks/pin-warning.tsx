import { hasRole } from '@visitor-sign/core/users';
import { router } from 'expo-router';
import { useList } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';

export function PinWarning() {
  const t = useStrings(strings);
  // An admin with a PIN of their own is answer enough, and spares loading the staff.
  const { hasPin } = useSession().me.user;
  const users = useList('users', {}, { enabled: !hasPin }).data;
  if (hasPin || !users || users.some((user) => user.hasPin && hasRole(user, 'reception'))) return null;
  const action = { label: t('setPin'), onPress: () => router.push('/admin/profile') };
  return (
    <Notice tone="caution" icon="key" title={t('noPinTitle')} message={t('noPinMessage')} action={action} />
  );
}
