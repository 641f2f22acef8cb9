import { watchEntryInput } from '@visitor-sign/core/watchlist';
import { useController } from 'react-hook-form';
import { NameField, RecordEditor, type Slot, useRecordForm } from '@/features/editor';
import { PeoplePicker } from '@/features/users';
import { useStrings } from '@/i18n';
import { FormRadioGroup, FormTextField } from '@/ui/form';
import { strings } from './strings';

const KINDS = ['blocked', 'vip'] as const;

export function WatchEntryEditor({ slot }: { slot: Slot<'watch-entries'> }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: watchEntryInput,
    blank: { name: '', email: '', kind: 'blocked', notifyUserIds: [] },
    valuesOf: (entry) => entry,
    nameOf: (entry) => entry.name,
  });
  const { control } = editor.form;
  const notify = useController({ control, name: 'notifyUserIds' });
  return (
    <RecordEditor editor={editor} newTitle={t('newTitle')} removal={{ message: t('removal') }}>
      <NameField
        editor={editor}
        name="name"
        kind="name"
        autofill={false}
        label={t('name')}
        hint={t('nameHint')}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        autofill={false}
        label={t('email')}
        hint={t('emailHint')}
        optional
      />
      <FormRadioGroup
        control={control}
        name="kind"
        label={t('kind')}
        options={KINDS.map((value) => ({ value, label: t(value), detail: t(`${value}Detail`) }))}
      />
      <FormTextField
        control={control}
        name="note"
        multiline
        rows={3}
        label={t('note')}
        hint={t('noteHint')}
        optional
      />
      <PeoplePicker
        label={t('notify')}
        hint={t('notifyHint')}
        error={notify.fieldState.error?.message}
        value={notify.field.value}
        onChange={notify.field.onChange}
      />
    </RecordEditor>
  );
}
