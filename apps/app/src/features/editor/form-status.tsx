import type { FieldValues } from 'react-hook-form';
import { FormError } from '@/features/console';
import { useStrings } from '@/i18n';
import { FieldError, Notice } from '@/ui';
import { strings } from './strings';
import type { DraftForm } from './use-draft-form';

interface FormStatusProps<Values extends FieldValues> {
  draft: DraftForm<Values>;
  warning?: string;
}

/** Why the form is not saved. It stands by the Save button, since the input at fault may be out of view. */
export function FormStatus<Values extends FieldValues>({ draft, warning }: FormStatusProps<Values>) {
  const t = useStrings(strings);
  const { root, ...inputs } = draft.form.formState.errors;
  if (root) return <FormError form={draft.form} />;
  if (Object.keys(inputs).length > 0) return <FieldError message={t('invalid')} />;
  if (!draft.restored) return warning ? <Notice tone="caution" message={warning} /> : null;
  return (
    <Notice
      tone="caution"
      title={t('restored')}
      message={warning}
      action={{ label: t('undo'), onPress: draft.undo }}
    />
  );
}
