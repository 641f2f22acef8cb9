import type { AlertPreferences, UserAlerts } from '@visitor-sign/core/alerts';
import { ChannelSwitches } from '@/features/alert-page';
import { errorMessage, Loaded, useAccountQuery, useAction } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Notice, Stack, Switch } from '@/ui';
import { DeputyPicker } from './deputy-picker';
import { strings } from './strings';
import { ThisDevice } from './this-device';

export function PreferencesForm({ userId }: { userId: string }) {
  const t = useStrings(strings);
  const isMe = useSession().me.user.id === userId;
  const path = `users/${userId}/alerts`;
  const stored = useAccountQuery<UserAlerts>('users', path);
  const save = useAction('users', (api, accountPath, changes: Partial<AlertPreferences>) =>
    api.patch(`${accountPath}/${path}`, changes),
  );
  return (
    <Loaded query={stored}>
      {(saved) => {
        const alerts = { ...saved, ...(save.isPending && save.variables) };
        return (
          <Stack gap="lg">
            {alerts.reachableBy.length === 0 ? (
              <Notice tone="caution" message={t('unreachable')} />
            ) : (
              <ChannelSwitches alerts={alerts} onChange={save.mutate} />
            )}
            {isMe && <ThisDevice registered={alerts.reachableBy.includes('push')} />}
            <DeputyPicker
              userId={userId}
              deputy={alerts.deputy}
              onChange={(deputyUserId) => save.mutate({ deputyUserId })}
            />
            {alerts.deputy && (
              <Switch
                label={t('away')}
                hint={t('awayHint')}
                value={alerts.away}
                onChange={(away) => save.mutate({ away })}
              />
            )}
            {save.error && <Notice tone="danger" message={errorMessage(save.error)} />}
          </Stack>
        );
      }}
    </Loaded>
  );
}
