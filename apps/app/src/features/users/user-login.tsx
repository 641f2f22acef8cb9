import type { UserInvitation, UserSecurity } from '@visitor-sign/core/accounts';
import type { User } from '@visitor-sign/core/users';
import { Copyable, formatDateTime, showError, useAccountQuery, useAction } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, Notice, Row, Stack, Text, useConfirm } from '@/ui';
import { strings } from './strings';

/** What an owner can do about another user's login, apart from the form's fields. */
export function UserLogin({ user }: { user: User }) {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const { name, email, hasPassword } = user;
  const path = `users/${user.id}`;
  const security = useAccountQuery<UserSecurity>('users', `${path}/security`).data;
  const invite = useAction('users', (api, account) => api.post<UserInvitation>(`${account}/${path}/invite`));
  const actions = {
    signOut: useAction('users', (api, account) => api.post(`${account}/${path}/sign-out`)),
    clearTwoStep: useAction('users', (api, account) => api.delete(`${account}/${path}/two-step`)),
  };
  const invitedUntil = !hasPassword && security?.invitedUntil;

  function button(action: keyof typeof actions) {
    async function ask() {
      const question = { title: t(`${action}Title`, { name }), message: t(`${action}Message`) };
      if (await confirm({ ...question, confirmLabel: t(action), danger: true }))
        actions[action].mutate(undefined, { onSuccess: () => toast(t(`${action}Done`)), onError: showError });
    }
    return (
      <Button
        variant="secondary"
        small
        label={t(action)}
        busy={actions[action].isPending}
        onPress={() => void ask()}
      />
    );
  }

  function state() {
    if (hasPassword) return t(security?.twoStep ? 'withTwoStep' : 'withPassword');
    if (invitedUntil) return t('invitedUntil', { until: formatDateTime(invitedUntil) });
    return t(email ? 'noLogin' : 'noEmail');
  }

  return (
    <Stack gap="md">
      <Text tone="muted">{state()}</Text>
      <Row gap="sm" wrap>
        {email && (
          <Button
            variant="secondary"
            small
            icon="mail"
            label={t(hasPassword ? 'sendReset' : invitedUntil ? 'inviteAgain' : 'invite')}
            busy={invite.isPending}
            onPress={() => invite.mutate(undefined, { onError: showError })}
          />
        )}
        {hasPassword && button('signOut')}
        {security?.twoStep && button('clearTwoStep')}
      </Row>
      {invite.data?.emailed && <Notice tone="good" message={t('linkMailed', { email: email ?? '' })} />}
      {invite.data?.emailed === false && (
        <>
          <Notice tone="caution" title={t('notMailed')} message={t('passLinkOn', { name })} />
          <Copyable text={invite.data.link} />
        </>
      )}
    </Stack>
  );
}
