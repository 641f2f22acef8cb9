import { zodResolver } from '@hookform/resolvers/zod';
import { type Session, type SetupInput, setupInput } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import { ApiError, createClient } from '@/api';
import { EntranceFrame, startSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { FormTextField } from '@/ui/form';
import { StepForm } from './step-form';
import { strings } from './strings';

interface AccountFormProps {
  token: string;
  onCreated(): void;
  /** Someone else got there first. */
  onUsed(): void;
}

export function AccountForm({ token, onCreated, onUsed }: AccountFormProps) {
  const t = useStrings(strings);
  const form = useForm({
    resolver: zodResolver(setupInput),
    defaultValues: { token, accountName: '', name: '', email: '', password: '' },
  });

  async function create(input: SetupInput) {
    try {
      await startSession(await createClient().post<Session>('/setup', input));
      onCreated();
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'already_set_up') onUsed();
      else if (code === 'setup_link_invalid') form.setError('root.server', { message: t('wrongLink') });
      else throw error;
    }
  }

  return (
    <EntranceFrame title={t('accountTitle')} intro={t('accountIntro')}>
      <StepForm form={form} save={create} label={t('create')}>
        {(input) => (
          <>
            <FormTextField
              {...input}
              name="accountName"
              label={t('accountName')}
              hint={t('accountNameHint')}
              autoFocus
            />
            <FormTextField {...input} name="name" kind="name" label={t('yourName')} />
            <FormTextField {...input} name="email" kind="email" label={t('email')} />
            <FormTextField
              {...input}
              name="password"
              kind="newPassword"
              label={t('password')}
              hint={t('passwordHint')}
            />
          </>
        )}
      </StepForm>
    </EntranceFrame>
  );
}
