import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { makeStyles, Select } from '@/ui';
import { strings } from './strings';
import type { LogView } from './use-log-view';

export const ANY = 'any';

/** A control's place in a row of filters. */
export function FilterSlot({ wide, children }: { wide?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={wide ? styles.wide : styles.slot}>{children}</View>;
}

/** Nothing where there is only one building. */
export function BuildingSelect({ view: { buildings, params, setParams } }: { view: LogView }) {
  const t = useStrings(strings);
  if (buildings.length < 2) return null;
  return (
    <FilterSlot>
      <Select
        hideLabel
        label={t('building')}
        value={params.buildingId ?? ANY}
        options={[
          { value: ANY, label: t('allBuildings') },
          ...buildings.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={(id) => setParams({ buildingId: id === ANY ? null : id, entryPointId: null })}
      />
    </FilterSlot>
  );
}

const useStyles = makeStyles(({ compact }) => ({
  wide: { flexGrow: 3, flexBasis: 180 },
  slot: { flexGrow: 1, flexBasis: compact ? 140 : 160, minWidth: 0, maxWidth: compact ? undefined : 240 },
}));
