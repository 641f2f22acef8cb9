import { personInput } from '@visitor-sign/core/people';
import { RecordEditor, type Slot, useRecordForm } from '@/features/editor';
import { useAdminOfAll } from '@/features/privacy';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { DetailsFields } from './details-fields';
import { strings } from './strings';

export function NewPerson({ slot }: { slot: Slot<'people'> }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema: personInput,
    blank: { name: '' },
    valuesOf: (person) => person,
    nameOf: (person) => person.name,
  });
  return (
    <RecordEditor editor={editor} newTitle={t('newTitle')}>
      <Notice message={t(useAdminOfAll() ? 'newHint' : 'adminsOnly')} />
      <DetailsFields control={editor.form.control} onSubmit={editor.submit} />
    </RecordEditor>
  );
}
