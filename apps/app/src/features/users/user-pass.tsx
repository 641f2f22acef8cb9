import type { User, UserPass } from '@visitor-sign/core/users';
import { useState } from 'react';
import { Loaded, showError, useAccountQuery, useAction } from '@/features/console';
import { AddButton, Section } from '@/features/editor';
import { StaffPass } from '@/features/profile';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { useConfirm } from '@/ui';
import { strings } from './strings';

function ShownPass({ user }: { user: User }) {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const path = `users/${user.id}/pass`;
  const pass = useAccountQuery<UserPass>('users', path);
  const replace = useAction('users', (api, accountPath) => api.post<UserPass>(`${accountPath}/${path}`));
  const ask = async () => {
    const question = { title: t('replaceTitle', { name: user.name }), message: t('replaceMessage') };
    if (await confirm({ ...question, confirmLabel: t('replacePass'), danger: true }))
      replace.mutate(undefined, { onSuccess: () => toast(t('replaced'), 'done'), onError: showError });
  };
  return (
    <>
      <Loaded query={pass}>{({ code }) => <StaffPass user={user} code={code} />}</Loaded>
      <AddButton
        icon="refresh"
        label={t('replacePass')}
        busy={replace.isPending}
        onPress={() => void ask()}
      />
    </>
  );
}

/** Hidden until asked for, since whoever sees a pass can sign in with it. */
export function UserPassSection({ user }: { user: User }) {
  const t = useStrings(strings);
  const [shown, setShown] = useState(false);
  return (
    <Section title={t('pass')} hint={t('passHint')}>
      {shown ? (
        <ShownPass user={user} />
      ) : (
        <AddButton icon="qr" label={t('showPass')} onPress={() => setShown(true)} />
      )}
    </Section>
  );
}
