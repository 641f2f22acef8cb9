import { agreementInput } from '@visitor-sign/core/agreements';
import { mediaUrl } from '@visitor-sign/core/common';
import { useController } from 'react-hook-form';
import {
  MediaField,
  RecordEditor,
  Section,
  type Slot,
  Translations,
  translatable,
  useRecordForm,
} from '@/features/editor';
import { useStrings } from '@/i18n';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';
import { Versions } from './versions';

export function AgreementEditor({ slot }: { slot: Slot<'agreements'> }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: agreementInput,
    blank: { title: '', body: '', videoUrl: null, diagramUrl: null, translations: {} },
    valuesOf: (agreement) => agreement,
    nameOf: (agreement) => agreement.title,
  });
  const { values } = editor;
  const { control } = editor.form;
  const video = useController({ control, name: 'videoUrl' }).field;
  const diagram = useController({ control, name: 'diagramUrl' }).field;
  const translations = useController({ control, name: 'translations' }).field;
  const uploadedVideo = mediaUrl.safeParse(video.value).data;
  const changed = editor.dirty ? slot.record : null;

  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      removal={{ message: t('removal') }}
      saveLabel={changed ? t('saveVersion', { number: changed.version + 1 }) : undefined}
      warning={changed ? t('changeWarning') : undefined}
    >
      <FormTextField control={control} name="title" label={t('name')} required autoFocus={!slot.record} />
      <FormTextField control={control} name="body" label={t('body')} required multiline rows={12} />
      <Translations
        texts={[
          translatable(translations, 'title', { label: t('name'), original: values.title, maxLength: 200 }),
          translatable(translations, 'body', {
            label: t('body'),
            original: values.body,
            maxLength: 50_000,
            multiline: true,
          }),
        ]}
      />
      <Section title={t('media')}>
        <MediaField
          label={t('video')}
          kind="video"
          hint={t('videoHint')}
          value={uploadedVideo}
          onChange={video.onChange}
        />
        {!uploadedVideo && (
          <FormTextField
            control={control}
            name="videoUrl"
            kind="url"
            label={t('videoAddress')}
            hint={t('videoAddressHint')}
            optional
          />
        )}
        <MediaField label={t('diagram')} kind="image" value={diagram.value} onChange={diagram.onChange} />
      </Section>
      {slot.record && <Versions agreement={slot.record} />}
    </RecordEditor>
  );
}
