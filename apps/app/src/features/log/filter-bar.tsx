import { useState } from 'react';
import { SearchField } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Button, Icon, makeStyles, Row, Stack, Text, Touchable, useTheme } from '@/ui';
import { BuildingSelect, FilterSlot } from './controls';
import { FilterDialog } from './filter-dialog';
import { PeriodSelect } from './period/period-select';
import { strings } from './strings';
import { useChoices } from './use-choices';
import type { FilterName, LogView } from './use-log-view';

export function FilterBar({ view }: { view: LogView }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const choices = useChoices(view);
  const [open, setOpen] = useState(false);
  const count = view.inForce.length;

  function chip(name: FilterName) {
    const value = name === 'hostUserId' ? choices.host?.name : choices.chosen(name)?.label;
    const filter = t('named', { name: t(name), value: value ?? '' });
    return (
      <Touchable
        key={name}
        aria-label={t('removeFilter', { filter })}
        style={styles.chip}
        onPress={() => view.clear([name])}
      >
        <Text lines={1}>{filter}</Text>
        <Icon name="close" size={14} tone="muted" />
      </Touchable>
    );
  }

  const filters = (
    <Button
      variant="secondary"
      icon="filter"
      label={count > 0 ? t('filtersInForce', { count }) : t('filters')}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <Stack gap="sm">
      <Row gap="sm" wrap>
        <FilterSlot wide>
          <SearchField
            label={t('search')}
            hint={t('searchHint')}
            value={view.params.q ?? ''}
            onChange={(q) => view.setParams({ q })}
          />
        </FilterSlot>
        {compact && filters}
        <FilterSlot>
          <PeriodSelect view={view} />
        </FilterSlot>
        <BuildingSelect view={view} />
        {!compact && filters}
      </Row>
      {count > 0 && (
        <Row gap="sm" wrap>
          {view.inForce.map(chip)}
        </Row>
      )}
      {open && <FilterDialog view={view} choices={choices} onClose={() => setOpen(false)} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
  },
}));
