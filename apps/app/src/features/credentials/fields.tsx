import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/ui/form';
import { t } from './strings';

/** Each of `Part` is a prop that names its input in the form. */
type Props<Values extends FieldValues, Output, Part extends string> = Record<Part, FieldPath<Values>> & {
  control: Control<Values, unknown, Output>;
  onSubmit(): void;
};

/** The arguments of a schema's `refine`. A password is typed unseen, and a slip would lock its owner out. */
export const typedTwice: [
  (values: { password: string; again: string }) => boolean,
  { path: string[]; error: string },
] = [({ password, again }) => password === again, { path: ['again'], error: t('differs') }];

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output, 'name'> & { autoFocus?: boolean },
) {
  return <FormTextField {...props} kind="password" label={t('currentPassword')} />;
}

export function NewPasswordFields<Values extends FieldValues, Output>({
  password,
  again,
  ...input
}: Props<Values, Output, 'password' | 'again'>) {
  return (
    <>
      <FormTextField
        {...input}
        name={password}
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
      />
      <FormTextField {...input} name={again} kind="newPassword" label={t('again')} />
    </>
  );
}

export function QuestionFields<Values extends FieldValues, Output>({
  question,
  answer,
  ...input
}: Props<Values, Output, 'question' | 'answer'> & { optional?: boolean }) {
  return (
    <>
      <FormTextField {...input} name={question} label={t('question')} hint={t('questionHint')} />
      <FormTextField {...input} name={answer} autofill={false} label={t('answer')} hint={t('answerHint')} />
    </>
  );
}
