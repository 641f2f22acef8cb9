import { zodResolver } from '@hookform/resolvers/zod';
import { forgottenInput } from '@visitor-sign/core/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createClient } from '@/api';
import { useStrings } from '@/i18n';
import { Button, Notice, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { EntranceFrame } from './entrance-frame';
import { LoginFailure } from './login-failure';
import { strings } from './strings';

interface ForgottenFormProps {
  email: string;
  /** The server, where the app has to be told one. */
  address: string | undefined;
  onBack(): void;
}

export function ForgottenForm({ email, address, onBack }: ForgottenFormProps) {
  const t = useStrings(strings);
  const [outcome, setOutcome] = useState<{ sentTo?: string; failure?: unknown }>({});
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(forgottenInput),
    defaultValues: { email },
  });
  const send = handleSubmit((input) =>
    createClient({ address })
      .post('/auth/forgotten', input)
      .then(
        () => setOutcome({ sentTo: input.email }),
        (failure) => setOutcome({ failure }),
      ),
  );
  const submit = () => void send();

  if (outcome.sentTo)
    return (
      <EntranceFrame title={t('checkMail')}>
        <Notice tone="good" icon="mail" message={t('linkSent', { email: outcome.sentTo })} />
        <Text tone="muted">{t('noMail')}</Text>
        <Button variant="secondary" wide label={t('backToSignIn')} onPress={onBack} />
      </EntranceFrame>
    );
  return (
    <EntranceFrame title={t('resetTitle')} intro={t('resetIntro')}>
      {outcome.failure !== undefined && <LoginFailure error={outcome.failure} />}
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('email')}
        autoFocus
        onSubmit={submit}
      />
      <Button label={t('sendLink')} wide busy={formState.isSubmitting} onPress={submit} />
      <Button variant="quiet" wide label={t('backToSignIn')} onPress={onBack} />
    </EntranceFrame>
  );
}
