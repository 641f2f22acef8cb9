import { posterInput } from '@visitor-sign/core/phone';
import { NameField, RecordEditor, type Slot, useRecordForm } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Notice, type Option } from '@/ui';
import { FormSelect } from '@/ui/form';
import { PosterCode } from './poster-code';
import { strings } from './strings';

export function PosterEditor({ slot, places }: { slot: Slot<'posters'>; places: Option[] | undefined }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: posterInput,
    blank: { label: '', entryPointId: (places?.length === 1 && places[0]?.value) || '' },
    valuesOf: ({ label, entryPointId }) => ({ label, entryPointId }),
    nameOf: (poster) => poster.label,
  });
  const { control, formState } = editor.form;
  const { record } = slot;
  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      saveLabel={record ? undefined : t('create')}
      removal={{ action: t('revoke'), message: t('removal') }}
    >
      {record && <PosterCode poster={record} />}
      {places?.length === 0 && <Notice tone="caution" message={t('noEntryPoints')} />}
      <NameField editor={editor} name="label" label={t('label')} hint={t('labelHint')} />
      <FormSelect
        control={control}
        name="entryPointId"
        label={t('entryPoint')}
        hint={t('entryPointHint')}
        error={formState.errors.entryPointId && t('chooseEntryPoint')}
        options={places ?? []}
        disabled={record !== null}
        required
      />
    </RecordEditor>
  );
}
