import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { createClient } from '@/api';
import { errorMessage, LiveProvider, useUrlParams } from '@/features/console';
import { EntranceFrame, SessionGate } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, ErrorState, LoadingState, Screen } from '@/ui';
import { AccountForm } from './account-form';
import { GuidedStart } from './guided-start';
import { strings } from './strings';

type Account = 'unknown' | 'needed' | 'exists' | 'created' | { failure: unknown };

export function SetupScreen() {
  const t = useStrings(strings);
  const [{ token }, setParams] = useUrlParams<'token'>();
  const [account, setAccount] = useState<Account>('unknown');

  const ask = useCallback(() => {
    setAccount('unknown');
    createClient()
      .get<{ needed: boolean }>('/setup/state')
      .then(({ needed }) => setAccount(needed ? 'needed' : 'exists'))
      .catch((failure) => setAccount({ failure }));
  }, []);
  useEffect(ask, [ask]);

  function created() {
    setAccount('created');
    setParams({ token: null });
  }

  if (account === 'unknown' || typeof account === 'object')
    return (
      <Screen centered>
        {account === 'unknown' ? (
          <LoadingState />
        ) : (
          <ErrorState message={errorMessage(account.failure)} onRetry={ask} />
        )}
      </Screen>
    );
  if (account === 'needed')
    return token ? (
      <AccountForm key={token} token={token} onCreated={created} onUsed={() => setAccount('exists')} />
    ) : (
      <EntranceFrame title={t('noLinkTitle')} intro={t('noLink')} />
    );
  if (account === 'exists' && token)
    return (
      <EntranceFrame title={t('usedTitle')} intro={t('used')}>
        <Button label={t('openConsole')} onPress={() => router.replace('/admin')} />
      </EntranceFrame>
    );
  return (
    <SessionGate>
      <LiveProvider>
        <GuidedStart />
      </LiveProvider>
    </SessionGate>
  );
}
