import { zodResolver } from '@hookform/resolvers/zod';
import { loginInput, type Session } from '@visitor-sign/core/accounts';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createClient, getServerAddress, needsServerAddress, setServerAddress } from '@/api';
import { translator, useStrings } from '@/i18n';
import { Button, Notice, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { EntranceFrame } from './entrance-frame';
import { LoginFailure } from './login-failure';
import { startSession, useSessionStore } from './session-store';
import { strings } from './strings';

const serverAddress = z
  .string()
  .trim()
  .regex(/^https?:\/\/\S+$/i, translator(strings, 'en')('serverInvalid'));
const loginForm = loginInput.extend({ server: needsServerAddress ? serverAddress : z.string() });

export function LoginScreen() {
  const t = useStrings(strings);
  const expired = useSessionStore((state) => state.expired);
  const needsSetup = useNeedsSetup();
  const [failure, setFailure] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(loginForm),
    defaultValues: { server: getServerAddress(), email: '', password: '' },
  });

  const signIn = handleSubmit(async ({ server, ...credentials }) => {
    setFailure(null);
    try {
      const address = needsServerAddress ? server.replace(/\/+$/, '') : undefined;
      const session = await createClient({ address }).post<Session>('/auth/login', credentials);
      if (address) setServerAddress(address);
      await startSession(session);
    } catch (error) {
      setFailure(error);
    }
  });
  const submit = () => void signIn();

  return (
    <EntranceFrame title={t('title')} intro={t('intro')}>
      {needsSetup && <Notice tone="info" message={t('notSetUp')} />}
      {expired && !failure && <Notice tone="info" message={t('expired')} />}
      {failure !== null && <LoginFailure error={failure} />}
      {needsServerAddress && (
        <FormTextField
          control={control}
          name="server"
          kind="url"
          label={t('server')}
          hint={t('serverHint')}
        />
      )}
      <FormTextField control={control} name="email" kind="email" label={t('email')} onSubmit={submit} />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        label={t('password')}
        onSubmit={submit}
      />
      <Button label={t('signIn')} wide busy={formState.isSubmitting} onPress={submit} />
      <Text variant="hint" tone="muted">
        {t('forgotten')}
      </Text>
    </EntranceFrame>
  );
}

function useNeedsSetup(): boolean {
  const [needed, setNeeded] = useState(false);
  useEffect(() => {
    if (needsServerAddress) return;
    createClient()
      .get<{ needed: boolean }>('/setup/state')
      .then((state) => setNeeded(state.needed))
      // Signing in reports a server that is down.
      .catch(() => undefined);
  }, []);
  return needed;
}
