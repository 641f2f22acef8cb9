import { zodResolver } from '@hookform/resolvers/zod';
import { loginInput, type Session } from '@visitor-sign/core/accounts';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ApiError, createClient, getServerAddress, needsServerAddress, setServerAddress } from '@/api';
import { translator, useStrings } from '@/i18n';
import { Button, Notice } from '@/ui';
import { FormTextField } from '@/ui/form';
import { EntranceFrame } from './entrance-frame';
import { ForgottenForm } from './forgotten-form';
import { LoginFailure } from './login-failure';
import { ScanServer } from './scan-server';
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
  const [step, setStep] = useState<'password' | 'code' | 'forgotten' | 'scan'>('password');
  const { control, handleSubmit, formState, getValues, resetField, setValue, trigger } = useForm({
    resolver: zodResolver(loginForm),
    defaultValues: { server: getServerAddress(), email: '', password: '', code: '' },
  });
  const addressOf = (server: string) => (needsServerAddress ? server.trim().replace(/\/+$/, '') : undefined);

  const signIn = handleSubmit(async ({ server, code, ...credentials }) => {
    setFailure(null);
    try {
      const address = addressOf(server);
      const login = { ...credentials, code: code || undefined };
      const session = await createClient({ address }).post<Session>('/auth/login', login);
      if (address) setServerAddress(address);
      await startSession(session);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'code_required') setStep('code');
      else setFailure(error);
    }
  });
  const submit = () => void signIn();
  function startOver() {
    setFailure(null);
    resetField('code');
    setStep('password');
  }
  const forget = () => void trigger('server').then((known) => known && setStep('forgotten'));

  function takeServer(address: string) {
    setValue('server', address, { shouldValidate: true });
    startOver();
  }

  if (step === 'scan') return <ScanServer onFound={takeServer} onBack={startOver} />;
  if (step === 'forgotten')
    return (
      <ForgottenForm email={getValues('email')} address={addressOf(getValues('server'))} onBack={startOver} />
    );
  if (step === 'code')
    return (
      <EntranceFrame key={step} title={t('codeTitle')} intro={t('codeIntro')}>
        {failure !== null && <LoginFailure error={failure} />}
        <FormTextField
          control={control}
          name="code"
          kind="code"
          label={t('code')}
          hint={t('codeHint')}
          autoFocus
          onSubmit={submit}
        />
        <Button label={t('signIn')} wide busy={formState.isSubmitting} onPress={submit} />
        <Button variant="quiet" wide label={t('backToSignIn')} onPress={startOver} />
      </EntranceFrame>
    );
  return (
    <EntranceFrame title={t('title')} intro={t('intro')}>
      {needsSetup && <Notice tone="info" message={t('notSetUp')} />}
      {expired && !failure && <Notice tone="info" message={t('expired')} />}
      {failure !== null && <LoginFailure error={failure} address={getValues('server')} />}
      {needsServerAddress && (
        <>
          <FormTextField
            control={control}
            name="server"
            kind="url"
            label={t('server')}
            hint={t('serverHint')}
          />
          <Button variant="secondary" wide icon="qr" label={t('scan')} onPress={() => setStep('scan')} />
        </>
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
      <Button variant="quiet" wide label={t('forgotten')} onPress={forget} />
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
