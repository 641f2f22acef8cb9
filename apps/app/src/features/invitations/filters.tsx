import type { ReactNode } from 'react';
import { useUrlParams } from '@/features/console';
import { useBuildings } from '@/features/visits';
import { useStrings } from '@/i18n';
import { makeStyles, Row, Select, Stack, TextField, useTheme } from '@/ui';
import { strings } from './strings';

const useStyles = makeStyles(() => ({
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 150, maxWidth: 360 },
}));

export function Filter({ children }: { children: ReactNode }) {
  return <Stack style={useStyles().filter}>{children}</Stack>;
}

export function Filters({
  search,
  onSearch,
  children,
}: {
  search: string;
  onSearch(search: string): void;
  children?: ReactNode;
}) {
  const t = useStrings(strings);
  const { compact } = useTheme();
  const buildings = useBuildings();
  const [params, setParams] = useUrlParams<'building'>();
  const options = [
    { value: '', label: t('allBuildings') },
    ...buildings.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Row gap="sm" wrap align="end">
      <Filter>
        <TextField
          label={t('search')}
          hideLabel
          kind="search"
          placeholder={t(compact ? 'search' : 'searchHint')}
          value={search}
          onChange={onSearch}
        />
      </Filter>
      {buildings.length > 1 && (
        <Filter>
          <Select
            label={t('building')}
            hideLabel
            options={options}
            value={params.building ?? ''}
            onChange={(building) => setParams({ building })}
          />
        </Filter>
      )}
      {children}
    </Row>
  );
}
