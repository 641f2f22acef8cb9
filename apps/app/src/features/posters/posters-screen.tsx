import { formatDateTime } from '@/features/console';
import { ListAndEditor, ListPage } from '@/features/editor';
import { usePlaces } from '@/features/kiosks';
import { useStrings } from '@/i18n';
import { PosterEditor } from './poster-editor';
import { strings } from './strings';

function Posters() {
  const t = useStrings(strings);
  const places = usePlaces();
  return (
    <ListAndEditor
      resource="posters"
      icon="qr"
      words={t}
      columns={[
        { key: 'label', title: t('label'), text: (poster) => poster.label },
        {
          key: 'place',
          title: t('entryPoint'),
          text: (poster) => places?.find(({ value }) => value === poster.entryPointId)?.label ?? '',
        },
        {
          key: 'made',
          title: t('made'),
          text: (poster) => formatDateTime(poster.createdAt),
          rank: (poster) => Date.parse(poster.createdAt),
        },
      ]}
      editor={(slot) => <PosterEditor slot={slot} places={places} />}
    />
  );
}

export function PostersScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <Posters />
    </ListPage>
  );
}
