import { rowsOf } from '@visitor-sign/core/emergency';
import { ConsolePage, RuledRow, useUrlParams } from '@/features/console';
import { Caveats, RollCall, StandbyActions, type Warden } from '@/features/roll-call';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { usePageTitle } from '@/platform/page-title';
import { EmptyState, Heading, IconButton, LoadingState, Stack, Text } from '@/ui';
import { ALL, shownPost } from './emergency-strip';
import { History } from './history';
import { useRollCalls } from './store';
import { strings } from './strings';
import { type Post, usePosts } from './use-wardens';

function BuildingRow({ warden, onStart }: { warden: Warden; onStart: () => void }) {
  const t = useStrings(strings);
  const { name, assemblyPoint, exitDiagramUrl } = warden.list.building;
  const act: Warden['act'] = (action) => warden.act(action).then(onStart);
  return (
    <Stack role="group" aria-label={name}>
      <RuledRow actions={<StandbyActions warden={{ ...warden, act }} />}>
        <Heading level={2}>{name}</Heading>
        <Text tabular>{t('onSite', { count: rowsOf(warden.onSite(), []).length })}</Text>
        {!assemblyPoint && !exitDiagramUrl && <Text variant="hint">{t('unprepared')}</Text>}
        <Caveats warden={warden} />
      </RuledRow>
    </Stack>
  );
}

function Standby({ posts, onStart }: { posts: Post[]; onStart: (buildingId: string) => void }) {
  const t = useStrings(strings);
  const loaded = useRollCalls((state) => state.loaded);
  const offline = useRollCalls((state) => state.offline);
  if (!loaded)
    return offline ? (
      <EmptyState icon="offline" title={t('noList')} message={t('noListDetail')} />
    ) : (
      <LoadingState />
    );
  if (posts.length === 0)
    return <EmptyState icon="building" title={t('noBuildings')} message={t('noBuildingsDetail')} />;
  const buildings = posts.map(({ warden }) => warden.list.building);
  return (
    <>
      <Stack style={{ maxWidth: 920 }}>
        {posts.map(({ warden, ongoing }) => {
          const { id } = warden.list.building;
          return ongoing ? null : <BuildingRow key={id} warden={warden} onStart={() => onStart(id)} />;
        })}
      </Stack>
      <History buildings={buildings} />
    </>
  );
}

export function EmergencyScreen() {
  const t = useStrings(strings);
  const posts = usePosts();
  const atDesk = useSession().can('reception');
  const [{ building }, setParams] = useUrlParams<'building'>();
  const post = shownPost(posts, building);
  usePageTitle(t('title'));

  if (atDesk && post?.ongoing) {
    const aside = posts.length > 1 && (
      <IconButton icon="building" label={t('otherBuildings')} onPress={() => setParams({ building: ALL })} />
    );
    return (
      <RollCall
        key={post.warden.list.building.id}
        warden={post.warden}
        ongoing={post.ongoing}
        aside={aside}
      />
    );
  }
  return (
    <ConsolePage title={t('title')} subtitle={t('subtitle')} least="reception">
      <Standby posts={posts} onStart={(id) => setParams({ building: id })} />
    </ConsolePage>
  );
}
