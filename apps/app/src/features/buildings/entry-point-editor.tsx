import { entryPointInput } from '@visitor-sign/core/buildings';
import { NameField, RecordEditor, type Slot, useRecordForm } from '@/features/editor';
import { PrinterSections } from '@/features/printing';
import { useStrings } from '@/i18n';
import { strings } from './strings';

export function EntryPointEditor({ slot, buildingId }: { slot: Slot<'entry-points'>; buildingId: string }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: entryPointInput,
    blank: { ...entryPointInput.omit({ name: true }).parse({ buildingId }), name: '' },
    valuesOf: (entryPoint) => entryPoint,
    nameOf: (entryPoint) => entryPoint.name,
  });
  return (
    <RecordEditor editor={editor} newTitle={t('newEntryPoint')} removal={{ message: t('entryPointRemoval') }}>
      <NameField
        editor={editor}
        name="name"
        label={t('name')}
        placeholder={t('entryPointExample')}
        autoFocus
      />
      <PrinterSections form={editor.form} values={editor.values} entryPointId={slot.record?.id} />
    </RecordEditor>
  );
}
