import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { line, useList } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { IconButton, makeStyles, Row, Select, Tabs, TextField, useTheme } from '@/ui';
import { useBuildings } from '../buildings';
import { strings } from './strings';
import { type ListView, TABS } from './use-list-view';

const ALL = 'all';
const TYPING_PAUSE_MS = 120;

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

type SearchProps = { label: string; hint: string; value: string; onChange(text: string): void };

/** Holds its own text, since the address follows a moment later and would move the cursor. */
export function SearchField({ label, hint, value, onChange }: SearchProps) {
  const [text, setText] = useState(value);
  const sent = useRef(value);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (value !== sent.current) setText(value);
    sent.current = value;
  }, [value]);
  useEffect(() => () => clearTimeout(timer.current), []);

  function type(next: string) {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      sent.current = next;
      onChange(next);
    }, TYPING_PAUSE_MS);
  }
  return <TextField kind="search" hideLabel label={label} placeholder={hint} value={text} onChange={type} />;
}

const useStyles = makeStyles(({ compact }) => ({
  search: { flexGrow: 2, flexBasis: 220 },
  filter: { flexGrow: 1, flexBasis: 140, minWidth: 0, maxWidth: compact ? undefined : 260 },
}));
