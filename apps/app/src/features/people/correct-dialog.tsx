import { zodResolver } from '@hookform/resolvers/zod';
import { type Person, personInput } from '@visitor-sign/core/people';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/api';
import { applyServerError, useSave } from '@/features/console';
import { DraftDialog } from '@/features/visits';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Text } from '@/ui';
import { DetailsFields } from './details-fields';
import { strings } from './strings';

export function CorrectDialog({ person, onClose }: { person: Person; onClose(): void }) {
  const t = useStrings(strings);
  const { mutateAsync } = useSave('people');
  const { id, name, company, email, phone } = person;
  const form = useForm({
    resolver: zodResolver(personInput),
    defaultValues: { name, company, email, phone },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const save = form.handleSubmit(async (body) => {
    try {
      await mutateAsync({ id, body });
      toast(t('corrected'), 'done');
      onClose();
    } catch (error) {
      if (error instanceof ApiError && error.code === 'duplicate')
        form.setError('root.server', { message: error.message });
      else applyServerError(form, error);
    }
  });
  const submit = () => void (isSubmitting || save());
  return (
    <DraftDialog
      title={t('correctTitle', { name })}
      dirty={isDirty}
      error={errors.root?.server?.message}
      submit={{ label: t('save'), busy: isSubmitting, onPress: submit }}
      onClose={onClose}
    >
      <Text tone="muted">{t('correctHint')}</Text>
      <DetailsFields control={form.control} onSubmit={submit} />
    </DraftDialog>
  );
}
