import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '@/ui';
import { FormTextField } from '@/ui/form';
import type { Editable } from './slot';
import type { RecordForm } from './use-record-form';

interface NameFieldProps<R extends Editable, Values extends FieldValues>
  extends Omit<TextFieldProps, 'value' | 'onChange' | 'ref'> {
  editor: RecordForm<R, Values>;
  name: FieldPath<Values>;
}

/** The input that names a record. A new record starts in it, and Enter saves. */
export function NameField<R extends Editable, Values extends FieldValues>({
  editor: { form, slot, submit },
  ...field
}: NameFieldProps<R, Values>) {
  return (
    <FormTextField control={form.control} required autoFocus={!slot.record} onSubmit={submit} {...field} />
  );
}
