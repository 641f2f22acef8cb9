import { ListAndEditor, ListPage } from '@/features/editor';
import { useStrings } from '@/i18n';
import { NewPerson } from './new-person';
import { PersonPane } from './person-pane';
import { strings } from './strings';

export function PeopleScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')} least="reception">
      <ListAndEditor
        resource="people"
        paged
        icon="people"
        words={t}
        columns={[
          { key: 'name', title: t('name'), text: (person) => person.name },
          { key: 'company', title: t('company'), text: (person) => person.company ?? '' },
          { key: 'email', title: t('email'), text: (person) => person.email ?? '', flex: 1.4 },
          { key: 'phone', title: t('phone'), text: (person) => person.phone ?? '', phone: 'hidden' },
          {
            key: 'status',
            title: t('status'),
            text: (person) => (person.erasureAskedAt ? t('toBeErased') : ''),
            tone: () => 'caution',
          },
        ]}
        editor={(slot) =>
          slot.record ? <PersonPane slot={slot} person={slot.record} /> : <NewPerson slot={slot} />
        }
      />
    </ListPage>
  );
}
