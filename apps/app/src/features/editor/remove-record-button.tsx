import { useState } from 'react';
import { errorMessage, useRemove } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, ConfirmDialog, Notice } from '@/ui';
import { dropDraft } from './drafts';
import type { Editable, Slot } from './slot';
import { strings } from './strings';

export interface Removal {
  /** "Delete" unless given. */
  action?: string;
  /** What follows from it. */
  message: string;
  /** What is said afterwards, if not that it was removed. */
  done?: string;
}

interface RemoveRecordButtonProps<R extends Editable> extends Removal {
  slot: Slot<R>;
  id: string;
  name: string;
}

export function RemoveRecordButton<R extends Editable>({
  slot,
  id,
  name,
  ...removal
}: RemoveRecordButtonProps<R>) {
  const t = useStrings(strings);
  const remove = useRemove(slot.resource);
  const [asking, setAsking] = useState(false);
  const action = removal.action ?? t('delete');
  const ask = () => {
    remove.reset();
    setAsking(true);
  };
  const removed = () => {
    dropDraft(slot.draftKey);
    toast(removal.done ?? t('removed', { name }), 'done');
    slot.onRemoved();
  };
  // A refusal is shown from the mutation's own state.
  const confirm = () => void remove.mutateAsync(id).then(removed, () => undefined);
  return (
    <>
      <Button variant="quiet" icon="trash" small label={action} onPress={ask} />
      <ConfirmDialog
        open={asking}
        title={t('removeTitle', { action, name })}
        message={removal.message}
        confirmLabel={action}
        danger
        busy={remove.isPending}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        {remove.error && <Notice tone="danger" message={errorMessage(remove.error)} />}
      </ConfirmDialog>
    </>
  );
}
