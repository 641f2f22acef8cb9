import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyServerError, FormError } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Stack } from '@/ui';
import { strings } from './strings';

interface StepFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  save(values: Output): Promise<unknown>;
  label?: string;
  /** Gets what a text field needs to belong to the form and to submit it with Enter. */
  children(input: {
    control: UseFormReturn<Values, unknown, Output>['control'];
    onSubmit(): void;
  }): ReactNode;
}

export function StepForm<Values extends FieldValues, Output>({
  form,
  save,
  label,
  children,
}: StepFormProps<Values, Output>) {
  const t = useStrings(strings);
  const busy = form.formState.isSubmitting;
  const submit = form.handleSubmit((values) => save(values).catch((error) => applyServerError(form, error)));
  const onSubmit = () => void (busy || submit());
  return (
    <Stack gap="lg">
      {children({ control: form.control, onSubmit })}
      <FormError form={form} />
      <Button label={label ?? t('next')} busy={busy} onPress={onSubmit} />
    </Stack>
  );
}
