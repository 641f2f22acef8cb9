import type { PasswordLink } from '@visitor-sign/core/accounts';
import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { ApiError, createClient } from '@/api';
import { errorMessage, useUrlParams } from '@/features/console';
import { EntranceFrame } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, ErrorState, LoadingState, Screen } from '@/ui';
import { PasswordForm } from './password-form';
import { strings } from './strings';

/** Where an invitation or a reset link leads. */
export function PasswordScreen() {
  const t = useStrings(strings);
  const [{ token = '' }] = useUrlParams<'token'>();
  const [{ link, error }, setFound] = useState<{ link?: PasswordLink; error?: unknown }>({});
  const [saved, setSaved] = useState(false);
  const load = useCallback(() => {
    createClient()
      .post<PasswordLink>('/auth/link', { token })
      .then(
        (link) => setFound({ link }),
        (error) => setFound({ error }),
      );
  }, [token]);
  useEffect(load, [load]);
  const signIn = <Button wide label={t('signIn')} onPress={() => router.replace('/admin')} />;

  if (error instanceof ApiError && error.code === 'link_invalid')
    return (
      <EntranceFrame title={t('spentTitle')} intro={t('spentIntro')}>
        {signIn}
      </EntranceFrame>
    );
  if (!link)
    return (
      <Screen centered>
        {error ? <ErrorState message={errorMessage(error)} onRetry={load} /> : <LoadingState />}
      </Screen>
    );
  const { email, accountName, kind } = link;
  return (
    <EntranceFrame
      eyebrow={accountName}
      title={t(saved ? 'savedTitle' : kind)}
      intro={saved ? t('savedIntro', { email }) : t('intro', { email })}
    >
      {saved ? (
        signIn
      ) : (
        <PasswordForm token={token} question={link.question} onSaved={() => setSaved(true)} />
      )}
    </EntranceFrame>
  );
}
