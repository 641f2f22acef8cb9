import { ListAndEditor, ListPage } from '@/features/editor';
import { ImportStaff } from '@/features/imports';
import { useStrings } from '@/i18n';
import { DeactivatedUser } from './deactivated-user';
import { strings } from './strings';
import { UserEditor } from './user-editor';

export function UsersScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')} least="owner" actions={<ImportStaff />}>
      <ListAndEditor
        resource="users"
        paged
        filter={{ status: 'all' }}
        icon="people"
        words={t}
        columns={[
          { key: 'name', title: t('name'), text: (user) => user.name },
          { key: 'role', title: t('role'), text: (user) => t(user.role) },
          { key: 'department', title: t('department'), text: (user) => user.department ?? '' },
          { key: 'email', title: t('email'), text: (user) => user.email ?? '', flex: 2, phone: 'hidden' },
          {
            key: 'status',
            title: t('status'),
            text: (user) =>
              t(user.deactivatedAt ? 'deactivated' : user.hasPassword ? 'hasLogin' : 'hostOnly'),
            tone: (user) => (user.deactivatedAt ? 'caution' : user.hasPassword ? 'good' : 'neutral'),
          },
        ]}
        editor={(slot) =>
          slot.record?.deactivatedAt ? (
            <DeactivatedUser user={slot.record} since={slot.record.deactivatedAt} onClose={slot.onClose} />
          ) : (
            <UserEditor slot={slot} />
          )
        }
      />
    </ListPage>
  );
}
