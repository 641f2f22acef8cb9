import { useState } from 'react';
import { View } from 'react-native';
import { line, useList } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { IconButton, makeStyles, Row, Select, Tabs, useTheme } from '@/ui';
import { useBuildings } from '../buildings';
import { SearchField } from './search-field';
import { strings } from './strings';
import { type ListView, TABS } from './use-list-view';

const ALL = 'all';

export function FilterBar({ view }: { view: ListView }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const atDesk = useSession().can('reception');
  const { params, setParams, tab, countOf } = view;
  const buildings = useBuildings();
  const entryPoints = useList('entry-points', {}, { enabled: atDesk }).data ?? [];
  const doors = entryPoints.filter(({ buildingId }) => !params.building || buildingId === params.building);
  const buildingOf = (id: string) =>
    buildings.length > 1 && !params.building && buildings.find((one) => one.id === id)?.name;
  // A phone needs its height for the list, but never hides a filter that is in force.
  const [unfolded, setUnfolded] = useState(false);
  const folded = useTheme().compact && !unfolded && !params.building && !params.entry;
  const tabs = TABS.filter((name) =>
    name === 'everyone' || name === 'left' || name === tab
      ? true
      : atDesk && (name !== 'held' || countOf(name)),
  );

  return (
    <>
      <Tabs
        label={t('views')}
        value={tab}
        options={tabs.map((name) => ({ value: name, label: `${t(name)}  ${countOf(name) ?? ''}`.trim() }))}
        onChange={(show) => setParams({ show: show === 'everyone' ? null : show, sort: null })}
      />
      <Row gap="sm" wrap>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            hint={t('searchHint')}
            value={params.q ?? ''}
            onChange={(q) => setParams({ q })}
          />
        </View>
        {folded && (buildings.length > 1 || entryPoints.length > 1) && (
          <IconButton icon="filter" label={t('filters')} onPress={() => setUnfolded(true)} />
        )}
        {!folded && buildings.length > 1 && (
          <View style={styles.filter}>
            <Select
              hideLabel
              label={t('building')}
              value={params.building ?? ALL}
              options={[
                { value: ALL, label: t('allBuildings') },
                ...buildings.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              onChange={(id) => setParams({ building: id === ALL ? null : id, entry: null })}
            />
          </View>
        )}
        {!folded && entryPoints.length > 1 && (
          <View style={styles.filter}>
            <Select
              hideLabel
              label={t('entryPoint')}
              value={params.entry ?? ALL}
              options={[
                { value: ALL, label: t('allEntryPoints') },
                ...doors.map(({ id, name, buildingId }) => ({
                  value: id,
                  label: line(name, buildingOf(buildingId)),
                })),
              ]}
              onChange={(id) => setParams({ entry: id === ALL ? null : id })}
            />
          </View>
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ compact }) => ({
  search: { flexGrow: 2, flexBasis: 220 },
  filter: { flexGrow: 1, flexBasis: 140, minWidth: 0, maxWidth: compact ? undefined : 260 },
}));
