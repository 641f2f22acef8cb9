import { ListAndEditor, ListPage, useUsedBy } from '@/features/editor';
import { useStrings } from '@/i18n';
import { denies, screeningOf } from './describe-field';
import { FieldEditor } from './field-editor';
import { strings } from './strings';

function Fields() {
  const t = useStrings(strings);
  const usedBy = useUsedBy('fieldIds');
  return (
    <ListAndEditor
      resource="fields"
      icon="list"
      words={t}
      wide
      columns={[
        { key: 'label', title: t('label'), text: (field) => field.label, flex: 2 },
        { key: 'kind', title: t('kind'), text: (field) => t(field.kind) },
        { key: 'used', title: t('usedBy'), text: usedBy, phone: 'hidden' },
        {
          key: 'screening',
          title: t('screening'),
          text: screeningOf,
          tone: (field) => (denies(field) ? 'danger' : 'caution'),
        },
      ]}
      editor={(slot) => <FieldEditor slot={slot} />}
    />
  );
}

export function FieldsScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <Fields />
    </ListPage>
  );
}
