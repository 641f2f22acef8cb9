import { type ReactNode, useState } from 'react';
import { useStrings } from '@/i18n';
import { Button, type ButtonProps, ConfirmDialog, Dialog, makeStyles, Notice, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

interface DraftDialogProps {
  title: string;
  /** Closing then asks first. */
  dirty?: boolean;
  submit?: ButtonProps;
  /** Why `submit` is disabled. */
  missing?: string | null;
  error?: string | null;
  wide?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function DraftDialog({
  title,
  dirty,
  submit,
  missing,
  error,
  wide,
  onClose,
  children,
}: DraftDialogProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const leave = () => (dirty ? setAsking(true) : onClose());
  // What is wrong stands by the buttons, where it shows however far a long form is scrolled.
  const footer = (
    <Stack gap="md" style={styles.footer}>
      {error ? <Notice tone="danger" message={error} /> : null}
      <Row gap="sm" justify="end" wrap>
        <Text variant="hint" live style={styles.missing}>
          {missing ?? ''}
        </Text>
        <Row gap="sm">
          <Button variant="secondary" label={t('cancel')} onPress={leave} />
          {submit && <Button {...submit} disabled={Boolean(missing)} />}
        </Row>
      </Row>
    </Stack>
  );
  return (
    <Dialog open wide={wide} title={title} onClose={leave} actions={footer}>
      {children}
      <ConfirmDialog
        open={asking}
        title={t('discardTitle')}
        confirmLabel={t('discard')}
        cancelLabel={t('keepEditing')}
        danger
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </Dialog>
  );
}

const useStyles = makeStyles(() => ({ footer: { width: '100%' }, missing: { flexGrow: 1, flexBasis: 200 } }));
