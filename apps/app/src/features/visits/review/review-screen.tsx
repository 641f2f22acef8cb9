import type { Visit } from '@visitor-sign/core/visits';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { ConsolePage, Loaded, useNow } from '@/features/console';
import { useStrings } from '@/i18n';
import { EmptyState, makeStyles, Text } from '@/ui';
import { useBuildings } from '../buildings';
import { CorrectTimes } from '../editing/correct-times';
import { useOpenVisit, WithPanel } from '../panel/with-panel';
import { byArrival } from '../visit-filters';
import { REVIEW_LIMIT, useVisitList } from '../visit-lists';
import { ConfirmAll } from './confirm-all';
import { ReviewRow } from './review-row';
import { strings } from './strings';

export function ReviewScreen() {
  const t = useStrings(strings);
  return (
    <ConsolePage
      title={t('title')}
      subtitle={t('subtitle')}
      least="reception"
      scroll={false}
      actions={<ConfirmAll />}
    >
      <WithPanel>
        <ReviewList />
      </WithPanel>
    </ConsolePage>
  );
}

function ReviewList() {
  const t = useStrings(strings);
  const styles = useStyles();
  const now = useNow();
  const buildings = useBuildings();
  const list = useVisitList('review');
  const visits = useMemo(() => [...(list.data ?? [])].sort(byArrival).reverse(), [list.data]);
  const [openId, open] = useOpenVisit();
  const [correcting, setCorrecting] = useState<Visit | null>(null);

  const row = ({ item }: { item: Visit }) => (
    <ReviewRow
      visit={item}
      building={buildings.find(({ id }) => id === item.buildingId)}
      now={now}
      selected={item.id === openId}
      onOpen={() => open(item.id)}
      onCorrect={() => setCorrecting(item)}
    />
  );
  return (
    <>
      {visits.length >= REVIEW_LIMIT && <Text variant="hint">{t('more')}</Text>}
      <Loaded query={list}>
        {() =>
          visits.length === 0 ? (
            <EmptyState icon="check" title={t('emptyTitle')} message={t('empty')} />
          ) : (
            <FlatList role="list" data={visits} renderItem={row} windowSize={5} style={styles.list} />
          )
        }
      </Loaded>
      {correcting && <CorrectTimes visit={correcting} reviewing onClose={() => setCorrecting(null)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  list: {
    flexGrow: 0,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
