import { expressButtonInput } from '@visitor-sign/core/visitor-types';
import { useController } from 'react-hook-form';
import { RecordEditor, type Slot, Translations, translatable, useRecordForm } from '@/features/editor';
import { PeoplePicker } from '@/features/users';
import { useStrings } from '@/i18n';
import { FormSwitch, FormTextField } from '@/ui/form';
import { strings } from './strings';

export function ExpressButtonEditor({
  slot,
  visitorTypeId,
}: {
  slot: Slot<'express-buttons'>;
  visitorTypeId: string;
}) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: expressButtonInput,
    blank: { visitorTypeId, label: '', notifyUserIds: [], countsAsOnSite: false, translations: {} },
    valuesOf: (button) => button,
    nameOf: (button) => button.label,
  });
  const { control } = editor.form;
  const contacts = useController({ control, name: 'notifyUserIds' });
  const translations = useController({ control, name: 'translations' }).field;
  const label = { label: t('expressLabel'), original: editor.values.label, maxLength: 40 };
  return (
    <RecordEditor editor={editor} newTitle={t('newExpress')} removal={{ message: t('expressRemoval') }}>
      <FormTextField
        control={control}
        name="label"
        label={t('expressLabel')}
        placeholder={t('expressExample')}
        required
        autoFocus
      />
      <PeoplePicker
        label={t('contacts')}
        hint={t('contactsHint')}
        error={contacts.fieldState.error?.message}
        value={contacts.field.value}
        onChange={contacts.field.onChange}
      />
      <FormSwitch
        control={control}
        name="countsAsOnSite"
        label={t('countsAsOnSite')}
        hint={t('countsAsOnSiteHint')}
      />
      <Translations texts={[translatable(translations, 'label', label)]} />
    </RecordEditor>
  );
}
