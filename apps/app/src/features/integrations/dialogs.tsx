import { Copyable, showError } from '@/features/console';
import { Button, Dialog, Notice, Text, useConfirm } from '@/ui';
import { shared } from './strings';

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
