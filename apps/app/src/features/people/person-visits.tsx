import { useInfiniteQuery } from '@tanstack/react-query';
import type { Page } from '@visitor-sign/core/common';
import type { Visit } from '@visitor-sign/core/visits';
import { router } from 'expo-router';
import { formatDateTime, Loaded, line } from '@/features/console';
import { Section } from '@/features/editor';
import { useSession } from '@/features/session';
import { StatusOf, useBuildings } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Button, ChoiceRow, makeStyles, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

const PAGE_SIZE = 10;

export function PersonVisits({ personId }: { personId: string }) {
  const t = useStrings(strings);
  const { api, accountPath } = useSession();
  const styles = useStyles();
  const buildings = useBuildings();
  const visits = useInfiniteQuery({
    queryKey: ['people', personId, 'visits'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Visit>>(`${accountPath}/people/${personId}/visits`, {
        query: { cursor, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  function row(visit: Visit, index: number, all: Visit[]) {
    const building = buildings.find(({ id }) => id === visit.buildingId);
    return (
      <ChoiceRow
        key={visit.id}
        label={formatDateTime(visit.inAt, building)}
        detail={line(
          building?.name,
          visit.typeName,
          visit.hostName && t('visiting', { host: visit.hostName }),
        )}
        trailing={<StatusOf visit={visit} />}
        style={index === all.length - 1 && styles.last}
        onPress={() => router.push(`/admin/log?visit=${visit.id}`)}
      />
    );
  }

  return (
    <Section title={t('visits')}>
      <Loaded query={visits}>
        {(items) =>
          items.length > 0 ? <Stack>{items.map(row)}</Stack> : <Text tone="muted">{t('noVisits')}</Text>
        }
      </Loaded>
      {visits.hasNextPage && (
        <Row>
          <Button
            variant="quiet"
            small
            label={t('olderVisits')}
            busy={visits.isFetchingNextPage}
            onPress={() => void visits.fetchNextPage()}
          />
        </Row>
      )}
    </Section>
  );
}

/** The next section draws its own rule. */
const useStyles = makeStyles(() => ({ last: { borderBottomWidth: 0 } }));
