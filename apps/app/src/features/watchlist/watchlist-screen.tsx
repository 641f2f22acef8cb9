import { ListAndEditor, ListPage } from '@/features/editor';
import { ImportWatchlist } from '@/features/imports';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import { WatchEntryEditor } from './watch-entry-editor';

export function WatchlistScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')} actions={<ImportWatchlist />}>
      <ListAndEditor
        resource="watch-entries"
        paged
        icon="eye"
        words={t}
        columns={[
          { key: 'name', title: t('nameColumn'), text: (entry) => entry.name },
          {
            key: 'kind',
            title: t('kindColumn'),
            text: (entry) => t(entry.kind),
            tone: (entry) => (entry.kind === 'vip' ? 'good' : 'danger'),
          },
          { key: 'email', title: t('email'), text: (entry) => entry.email ?? '' },
          { key: 'note', title: t('note'), text: (entry) => entry.note ?? '', flex: 2, phone: 'hidden' },
        ]}
        editor={(slot) => <WatchEntryEditor slot={slot} />}
      />
    </ListPage>
  );
}
