import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChange, questionChange, type Session } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog, useAction } from '@/features/console';
import { renewSession, useSession } from '@/features/session';
import { toast } from '@/platform/toast';
import { CurrentPasswordField, NewPasswordFields, QuestionFields, typedTwice } from './fields';
import { t } from './strings';

const passwordForm = passwordChange.extend({ again: z.string() }).refine(...typedTwice);

export function PasswordDialog({ onClose }: { onClose(): void }) {
  const { api, me } = useSession();
  const form = useForm({
    resolver: zodResolver(passwordForm),
    defaultValues: { currentPassword: '', password: '', again: '' },
  });
  async function save({ currentPassword, password }: z.output<typeof passwordForm>) {
    await renewSession(await api.put<Session>('/me/password', { currentPassword, password }), me);
    toast(t('passwordChanged'));
  }
  return (
    <FormDialog title={t('changePassword')} form={form} save={save} onClose={onClose}>
      {(onSubmit) => (
        <>
          <CurrentPasswordField control={form.control} name="currentPassword" autoFocus onSubmit={onSubmit} />
          <NewPasswordFields control={form.control} password="password" again="again" onSubmit={onSubmit} />
        </>
      )}
    </FormDialog>
  );
}

export function QuestionDialog({ question, onClose }: { question: string | null; onClose(): void }) {
  const form = useForm({
    resolver: zodResolver(questionChange),
    defaultValues: { currentPassword: '', question: question ?? '', answer: '' },
  });
  const save = useAction('users', async (api, _, body: z.output<typeof questionChange>) => {
    await api.put('/me/question', body);
    toast(t('questionSaved'));
  });
  return (
    <FormDialog
      title={t(question ? 'changeQuestion' : 'setQuestion')}
      form={form}
      save={save.mutateAsync}
      onClose={onClose}
    >
      {(onSubmit) => (
        <>
          <QuestionFields control={form.control} question="question" answer="answer" onSubmit={onSubmit} />
          <CurrentPasswordField control={form.control} name="currentPassword" onSubmit={onSubmit} />
        </>
      )}
    </FormDialog>
  );
}
