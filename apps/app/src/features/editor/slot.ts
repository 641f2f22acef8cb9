import { type ReactNode, useState } from 'react';
import type { Resource, Resources } from '@/features/console';
import { useDraftKey } from './drafts';
import { useDiscardQuestion } from './use-discard-question';

export type Editable = Exclude<Resource, 'forms' | 'notifications' | 'refusals'>;

/** What an editor is told by the place that opened it. */
export interface Slot<R extends Editable> {
  resource: R;
  /** Null for a new one. */
  record: Resources[R] | null;
  place: 'beside' | 'over' | 'dialog';
  draftKey: string;
  /** The `draftKey` that this place gives a saved record. */
  draftKeyOf?(id: string): string;
  /** Drawn inside a dialog's editor, because iOS shows a dialog over another only if it is nested in it. */
  question?: ReactNode;
  onSaved(record: Resources[R]): void;
  onRemoved(): void;
  onClose(): void;
}

/** Opens an editor in a dialog, from within another editor. `scope` names the record that this one is for. */
export function useDialogSlot<R extends Editable>(
  resource: R,
  scope: string,
  onSaved?: (record: Resources[R]) => void,
) {
  const [opened, setOpened] = useState<{ record: Resources[R] | null }>();
  const prefix = useDraftKey(`dialog/${resource}/${scope}/`);
  const draftKey = prefix + opened?.record?.id;
  const { leave, question } = useDiscardQuestion(draftKey);
  const close = () => setOpened(undefined);
  const slot: Slot<R> | undefined = opened && {
    resource,
    record: opened.record,
    place: 'dialog',
    draftKey,
    draftKeyOf: (id) => prefix + id,
    question,
    onSaved: (record) => {
      close();
      onSaved?.(record);
    },
    onRemoved: close,
    onClose: () => leave(close),
  };
  return { slot, open: (record: Resources[R] | null) => setOpened({ record }) };
}
