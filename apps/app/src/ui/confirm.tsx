import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useStrings } from '@/i18n';
import { Button } from './button';
import { Dialog } from './dialog';
import { strings } from './strings';
import { Text } from './text';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

export type ConfirmDialogProps = Question & {
  open: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({ open, title, message, onCancel, children, ...answer }: ConfirmDialogProps) {
  const t = useStrings(strings);
  const actions = (
    <>
      <Button variant="secondary" label={answer.cancelLabel ?? t('cancel')} onPress={onCancel} />
      <Button
        variant={answer.danger ? 'danger' : 'primary'}
        label={answer.confirmLabel}
        busy={answer.busy}
        onPress={answer.onConfirm}
      />
    </>
  );
  return (
    <Dialog open={open} title={title} onClose={onCancel} actions={actions}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Dialog>
  );
}

type Confirm = (question: Question) => Promise<boolean>;
type Pending = { question: Question; resolve: (confirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Shows the questions of `useConfirm`, in the theme and language around this provider. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<Pending[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setQueue((earlier) => [...earlier, { question, resolve }])),
    [],
  );
  const [current] = queue;
  const answer = (confirmed: boolean) => {
    current?.resolve(confirmed);
    setQueue((all) => all.filter((pending) => pending !== current));
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {current && (
        <ConfirmDialog
          open
          {...current.question}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider.');
  return confirm;
}
