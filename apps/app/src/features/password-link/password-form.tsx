import { zodResolver } from '@hookform/resolvers/zod';
import { type PasswordByLink, securityQuestion } from '@visitor-sign/core/accounts';
import { password } from '@visitor-sign/core/users';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createClient } from '@/api';
import { applyServerError, FormError } from '@/features/console';
import { NewPasswordFields, QuestionFields, typedTwice } from '@/features/credentials';
import { useStrings } from '@/i18n';
import { Button, Divider, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';

const schema = z
  .object({ password, again: z.string(), question: z.string(), answer: z.string() })
  .refine(...typedTwice);

interface PasswordFormProps {
  token: string;
  /** To be answered. With none, the user may choose one. */
  question: string | null;
  onSaved(): void;
}

export function PasswordForm({ token, question, onSaved }: PasswordFormProps) {
  const t = useStrings(strings);
  const choosesOne = (values: z.output<typeof schema>) =>
    !question && Boolean(values.question || values.answer);
  const checked = schema.superRefine((values, context) => {
    const issues = choosesOne(values) ? securityQuestion.safeParse(values).error?.issues : [];
    for (const { path, message } of issues ?? []) context.addIssue({ code: 'custom', path, message });
  });
  const form = useForm({
    resolver: zodResolver(checked),
    defaultValues: { password: '', again: '', question: '', answer: '' },
  });
  const save = form.handleSubmit((values) => {
    const body: PasswordByLink = {
      token,
      password: values.password,
      ...(question && { answer: values.answer }),
      ...(choosesOne(values) && { newQuestion: securityQuestion.parse(values) }),
    };
    return createClient()
      .post('/auth/password', body)
      .then(onSaved, (error) => applyServerError(form, error));
  });
  const submit = () => void save();
  const { control } = form;

  return (
    <>
      {question && (
        <FormTextField
          control={control}
          name="answer"
          label={question}
          hint={t('answerHint')}
          autofill={false}
        />
      )}
      <NewPasswordFields control={control} password="password" again="again" onSubmit={submit} />
      {!question && (
        <>
          <Divider />
          <Text tone="muted">{t('questionIntro')}</Text>
          <QuestionFields control={control} question="question" answer="answer" optional onSubmit={submit} />
        </>
      )}
      <FormError form={form} />
      <Button wide label={t('save')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
