import { photoModeOf, visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { useController } from 'react-hook-form';
import {
  NameField,
  RecordEditor,
  Section,
  type Slot,
  Translations,
  translatable,
  useRecordForm,
} from '@/features/editor';
import { useStrings } from '@/i18n';
import { AutoSignOutSection } from './sections/auto-sign-out';
import { CopySection } from './sections/copy';
import { ExpressButtonsSection } from './sections/express-buttons';
import { FollowUpSection } from './sections/follow-up';
import { PrintingSection } from './sections/printing';
import { StepSections } from './sections/steps';
import { VaccinationSection, withTrustChosen } from './sections/vaccination';
import { strings } from './strings';
import { TypePreview } from './type-preview';

interface TypeEditorProps {
  slot: Slot<'visitor-types'>;
  /** Where a new type goes. */
  buildingId: string;
  order: number;
}

export function TypeEditor({ slot, buildingId, order }: TypeEditorProps) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: withTrustChosen,
    blank: { ...visitorTypeInput.omit({ name: true }).parse({ buildingId, order }), name: '' },
    valuesOf: (type) => ({ ...type, photo: photoModeOf(type) }),
    nameOf: (type) => type.name,
  });
  const { form, values } = editor;
  const translations = useController({ control: form.control, name: 'translations' }).field;
  const type = slot.record;
  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      removal={{ message: t('removal') }}
      preview={<TypePreview values={values} />}
    >
      <NameField editor={editor} name="name" label={t('name')} hint={t('nameHint')} />
      <Translations
        texts={[
          translatable(translations, 'name', { label: t('name'), original: values.name, maxLength: 100 }),
        ]}
      />
      <StepSections form={form} values={values} />
      <VaccinationSection form={form} values={values} />
      <PrintingSection form={form} values={values} />
      <AutoSignOutSection form={form} values={values} />
      <FollowUpSection form={form} values={values} />
      {type ? (
        <ExpressButtonsSection type={type} />
      ) : (
        <Section title={t('express')} hint={t('expressLater')} />
      )}
      {type && <CopySection type={type} />}
    </RecordEditor>
  );
}
