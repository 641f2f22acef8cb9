import { zodResolver } from '@hookform/resolvers/zod';
import { loginInput } from '@visitor-sign/core/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/api';
import { useStrings } from '@/i18n';
import { Button } from '@/ui';
import { FormTextField } from '@/ui/form';
import { type AdminVisit, signInAsAdmin } from './admin-visit';
import { strings } from './strings';
import type { Attempt } from './use-attempt';

type AdminLoginProps = {
  label: string;
  attempt: Attempt;
  onSignedIn: (admin: AdminVisit) => void | Promise<void>;
};

export function AdminLogin({ label, attempt, onSignedIn }: AdminLoginProps) {
  const t = useStrings(strings);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(loginInput),
    defaultValues: { email: '', password: '', code: '' },
  });
  const [needsCode, setNeedsCode] = useState(false);
  function askForCode(error: unknown) {
    if (!(error instanceof ApiError && error.code === 'code_required')) throw error;
    setNeedsCode(true);
  }
  const submit = () =>
    void handleSubmit((login) => attempt.run(() => signInAsAdmin(login).then(onSignedIn, askForCode)))();
  const field = { control, autofill: false, onSubmit: submit };
  return (
    <>
      <FormTextField {...field} name="email" kind="email" label={t('email')} autoFocus />
      <FormTextField {...field} name="password" kind="password" label={t('password')} />
      {needsCode && (
        <FormTextField
          {...field}
          name="code"
          kind="code"
          label={t('twoStepCode')}
          hint={t('twoStepHint')}
          autoFocus
        />
      )}
      <Button label={label} busy={attempt.busy} onPress={submit} />
    </>
  );
}
