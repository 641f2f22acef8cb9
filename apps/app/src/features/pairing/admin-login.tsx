import { zodResolver } from '@hookform/resolvers/zod';
import { loginInput } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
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
    defaultValues: { email: '', password: '' },
  });
  const submit = () =>
    void handleSubmit((login) => attempt.run(async () => onSignedIn(await signInAsAdmin(login))))();
  const field = { control, autofill: false, onSubmit: submit };
  return (
    <>
      <FormTextField {...field} name="email" kind="email" label={t('email')} autoFocus />
      <FormTextField {...field} name="password" kind="password" label={t('password')} />
      <Button label={label} busy={attempt.busy} onPress={submit} />
    </>
  );
}
