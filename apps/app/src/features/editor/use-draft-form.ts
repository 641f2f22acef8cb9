import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { applyServerError } from '@/features/console';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { changedProperties, fingerprint } from './changes';
import { dropDraft, hasDraft, keepDraft, readDraft } from './drafts';
import { strings } from './strings';

interface DraftFormOptions<Values, Saved> {
  draftKey: string;
  /** For a new record, whose editor is replaced once it is saved: the key that the next editor reads. */
  draftKeyOf?(saved: Saved): string | undefined;
  schema: z.ZodType<object, Values>;
  /** What the server holds now. The form follows it while nothing is edited. */
  stored: Values;
  /** Gets the whole of the input, and the part of it that changed. */
  write(input: object, changes: object): Promise<Saved>;
  valuesOf(saved: Saved): Values;
  onSaved(saved: Saved): void;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, object>;
  values: Values;
  dirty: boolean;
  /** The edits were left unsaved earlier, and have been brought back. */
  restored: boolean;
  submit(): void;
  undo(): void;
}

/** A form whose edits are never lost: not to a refusal, to leaving the page, or to a change from elsewhere. */
export function useDraftForm<Values extends FieldValues, Saved>({
  draftKey,
  draftKeyOf,
  schema,
  stored,
  write,
  valuesOf,
  onSaved,
}: DraftFormOptions<Values, Saved>): DraftForm<Values> {
  const t = useStrings(strings);
  const [left, setLeft] = useState(() => readDraft<Values>(draftKey));
  const [baseline, setBaseline] = useState(left?.baseline ?? stored);
  const form = useForm<Values, unknown, object>({
    resolver: zodResolver(schema),
    defaultValues: (left?.values ?? stored) as DefaultValues<Values>,
  });
  const values = form.watch();
  const typed = fingerprint(values);
  const started = fingerprint(baseline);
  const dirty = typed !== started;

  const startFrom = (next: Values) => {
    setLeft(undefined);
    setBaseline(next);
    form.reset(next);
  };

  const remember = useEffectEvent((before: string, now: string) =>
    before === now ? dropDraft(draftKey) : keepDraft(draftKey, { values, baseline }),
  );
  useEffect(() => remember(started, typed), [started, typed]);

  const follow = useEffectEvent((latest: string) => {
    if (!dirty && latest !== typed) startFrom(stored);
  });
  const latest = fingerprint(stored);
  useEffect(() => follow(latest), [latest]);

  const leave = useEffectEvent(() => {
    if (hasDraft(draftKey)) toast(t('kept'), 'error');
  });
  useEffect(() => () => leave(), []);

  const save = async (input: object) => {
    const sent = fingerprint(form.getValues());
    try {
      const saved = await write(input, changedProperties(schema.safeParse(baseline).data ?? {}, input));
      const nextKey = draftKeyOf?.(saved) ?? draftKey;
      const typedSince = fingerprint(form.getValues()) !== sent;
      dropDraft(draftKey);
      // Whatever was typed while the save was under way stays, as a new edit.
      if (typedSince) keepDraft(nextKey, { values: form.getValues(), baseline: valuesOf(saved) });
      if (typedSince && nextKey === draftKey) setBaseline(valuesOf(saved));
      else startFrom(valuesOf(saved));
      onSaved(saved);
    } catch (error) {
      applyServerError(form, error);
    }
  };

  return {
    form,
    values,
    dirty,
    restored: dirty && left !== undefined,
    submit: () => {
      if (!form.formState.isSubmitting) void form.handleSubmit(save)();
    },
    undo: () => startFrom(stored),
  };
}
