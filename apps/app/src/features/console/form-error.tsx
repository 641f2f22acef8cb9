import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Notice } from '@/ui';

/** Shows why the server did not take the form. See `applyServerError`. */
export function FormError<Values extends FieldValues, Context, Output>({
  form,
}: {
  form: { control: Control<Values, Context, Output> };
}) {
  const message = useFormState({ control: form.control }).errors.root?.server?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
