import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { defineEnglish, useStrings } from '@/i18n';
import { Button, Dialog, Row } from '@/ui';
import { applyServerError } from './errors';
import { FormError } from './form-error';

const strings = defineEnglish({ cancel: 'Cancel', save: 'Save' });

interface FormDialogProps<Values extends FieldValues, Input> {
  title: string;
  form: UseFormReturn<Values, unknown, Input>;
  save(input: Input): Promise<unknown>;
  saveLabel?: string;
  /** For a step that another follows. */
  staysOpen?: boolean;
  onClose(): void;
  /** A function is given the way to submit, for its inputs' Enter key. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

export function FormDialog<Values extends FieldValues, Input>(props: FormDialogProps<Values, Input>) {
  const { title, form, save, saveLabel, staysOpen, onClose, children } = props;
  const t = useStrings(strings);
  const send = form.handleSubmit((input) =>
    save(input).then(staysOpen ? undefined : onClose, (error) => applyServerError(form, error)),
  );
  const busy = form.formState.isSubmitting;
  const submit = () => void (busy || send());
  // In one row on a phone too, where the keyboard takes half the height.
  const actions = (
    <Row gap="sm" justify="end" wrap>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button label={saveLabel ?? t('save')} busy={busy} onPress={submit} />
    </Row>
  );
  return (
    <Dialog open title={title} onClose={onClose} actions={actions}>
      {typeof children === 'function' ? children(submit) : children}
      <FormError form={form} />
    </Dialog>
  );
}
