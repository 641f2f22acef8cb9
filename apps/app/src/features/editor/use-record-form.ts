import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { type Resources, useSave } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import type { Editable, Slot } from './slot';
import { strings } from './strings';
import { type DraftForm, useDraftForm } from './use-draft-form';

interface RecordFormOptions<Item, Values> {
  schema: z.ZodType<object, Values>;
  blank: NoInfer<Values>;
  valuesOf(record: Item): NoInfer<Values>;
  nameOf(record: Item): string;
}

export interface RecordForm<R extends Editable, Values extends FieldValues> extends DraftForm<Values> {
  slot: Slot<R>;
  /** The saved record's name, or null for a new one. */
  name: string | null;
}

/** The form of one record, which creates it or saves what changed. */
export function useRecordForm<R extends Editable, Values extends FieldValues>(
  slot: Slot<R>,
  { schema, blank, valuesOf, nameOf }: RecordFormOptions<Resources[R], Values>,
): RecordForm<R, Values> {
  const t = useStrings(strings);
  const { record } = slot;
  const save = useSave(slot.resource);
  const draft = useDraftForm({
    draftKey: slot.draftKey,
    draftKeyOf: (saved: Resources[R]) => slot.draftKeyOf?.(saved.id),
    schema,
    stored: record ? valuesOf(record) : blank,
    write: (input, changes) => save.mutateAsync(record ? { id: record.id, body: changes } : { body: input }),
    valuesOf,
    onSaved: (saved) => {
      toast(t('saved', { name: nameOf(saved) }), 'done');
      slot.onSaved(saved);
    },
  });
  return { ...draft, slot, name: record && nameOf(record) };
}
