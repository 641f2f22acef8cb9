import { useState } from 'react';
import { useStrings } from '@/i18n';
import { ConfirmDialog } from '@/ui';
import { dropDraft, hasDraft } from './drafts';
import { strings } from './strings';

/** `leave` runs its action at once, or after asking if that would lose edits. Draw `question` in the editor. */
export function useDiscardQuestion(draftKey: string) {
  const t = useStrings(strings);
  const [waiting, setWaiting] = useState<{ action(): void }>();
  const leave = (action: () => void) => (hasDraft(draftKey) ? setWaiting({ action }) : action());
  const discard = () => {
    dropDraft(draftKey);
    setWaiting(undefined);
    waiting?.action();
  };
  const question = (
    <ConfirmDialog
      open={waiting !== undefined}
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      danger
      onConfirm={discard}
      onCancel={() => setWaiting(undefined)}
    />
  );
  return { leave, question };
}
