import { countHeads, type Ongoing, rowsIn } from '@visitor-sign/core/emergency';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { line, useUrlParams } from '@/features/console';
import { titleOf } from '@/features/roll-call';
import { AlarmField } from '@/features/safety';
import { useStrings } from '@/i18n';
import { Button, Icon, Row, Stack, Text, useTheme } from '@/ui';
import { strings } from './strings';
import { type Post, useKeepRollCalls, usePosts } from './use-wardens';

const PATH = '/admin/emergency';
/** Stands in the address for the page of all buildings, while one of them has an emergency. */
export const ALL = 'all';

/** The building that the emergency page shows: the one asked for, or else one that has an emergency. */
export function shownPost(posts: Post[], buildingId?: string): Post | undefined {
  const alarmed = buildingId === ALL ? [] : posts.filter(({ ongoing }) => ongoing);
  return alarmed.find(({ warden }) => warden.list.building.id === buildingId) ?? alarmed[0];
}

function Strip({ ongoing, building }: { ongoing: Ongoing; building: { id: string; name: string } }) {
  const t = useStrings(strings);
  const { colors, compact } = useTheme();
  const detail =
    ongoing.status === 'unconfirmed'
      ? t('needsAnswer')
      : t('missing', { count: countHeads(rowsIn(ongoing)).missing });
  return (
    <Row
      role="alert"
      gap="md"
      padX={compact ? 'lg' : 'xxl'}
      padY="sm"
      style={{ backgroundColor: colors.ground }}
    >
      <Icon name="alarm" />
      <Stack grow>
        <Text variant="strong">{line(titleOf(ongoing, building.name), detail)}</Text>
      </Stack>
      <Button small label={t('open')} onPress={() => router.navigate(`${PATH}?building=${building.id}`)} />
    </Row>
  );
}

/**
 * Keeps the lists, and stands above every page while an emergency is going on that the page does not show.
 * Its children are the desk's other alerts, which must leave room for a roll call's names.
 */
export function EmergencyStrip({ children }: { children?: (inRollCall: boolean) => ReactNode }) {
  useKeepRollCalls();
  const posts = usePosts();
  const [{ building }] = useUrlParams<'building'>();
  const shown = usePathname() === PATH ? shownPost(posts, building) : undefined;
  const strips = posts.map(
    (post) =>
      post.ongoing &&
      post !== shown && (
        <AlarmField key={post.ongoing.id} drill={post.ongoing.drill}>
          <Strip ongoing={post.ongoing} building={post.warden.list.building} />
        </AlarmField>
      ),
  );
  return (
    <>
      {strips}
      {children?.(shown !== undefined)}
    </>
  );
}
