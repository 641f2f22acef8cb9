import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyServerError, FormError, showError } from '@/features/console';
import { toast } from '@/platform/toast';
import { Button, Dialog, makeStyles, Notice, Row, Stack, Text, useConfirm } from '@/ui';
import { shared } from './strings';

interface FormDialogProps<Values extends FieldValues, Input> {
  title: string;
  form: UseFormReturn<Values, unknown, Input>;
  save(input: Input): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Input>({
  title,
  form,
  save,
  onClose,
  children,
}: FormDialogProps<Values, Input>) {
  const submit = form.handleSubmit((input) =>
    save(input).then(onClose, (error) => applyServerError(form, error)),
  );
  const actions = (
    <>
      <Button variant="secondary" label={shared('cancel')} onPress={onClose} />
      <Button label={shared('save')} busy={form.formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
  return (
    <Dialog open title={title} onClose={onClose} actions={actions}>
      {children}
      <FormError form={form} />
    </Dialog>
  );
}

export function Copyable({ text }: { text: string }) {
  const styles = useStyles();
  const copy = async () => {
    const copied = await setStringAsync(text).catch(() => false);
    toast(shared(copied ? 'copied' : 'notCopied'), copied ? 'done' : 'error');
  };
  return (
    <Row gap="sm" pad="sm" style={styles.box}>
      <Stack grow padX="xs">
        <Text selectable tabular>
          {text}
        </Text>
      </Stack>
      <Button variant="secondary" small icon="copy" label={shared('copy')} onPress={() => void copy()} />
    </Row>
  );
}

export function SecretDialog({
  title,
  hint,
  secret,
  onClose,
}: {
  title: string;
  hint: string;
  secret: string;
  onClose(): void;
}) {
  return (
    <Dialog
      open
      wide
      title={title}
      onClose={onClose}
      actions={<Button label={shared('done')} onPress={onClose} />}
    >
      <Text>{hint}</Text>
      <Copyable text={secret} />
      <Notice tone="caution" message={shared('once')} />
    </Dialog>
  );
}

interface RemoveProps {
  label?: string;
  /** The question, which also names the button for screen readers. */
  title: string;
  message: string;
  remove(): Promise<unknown>;
}

export function RemoveButton({ label = shared('remove'), title, message, remove }: RemoveProps) {
  const confirm = useConfirm();
  const ask = async () => {
    if (await confirm({ title: `${title}?`, message, confirmLabel: label, danger: true })) await remove();
  };
  return (
    <Button
      variant="quiet"
      small
      label={label}
      spokenLabel={title}
      onPress={() => void ask().catch(showError)}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: { borderRadius: radius, backgroundColor: colors.sunken },
}));
