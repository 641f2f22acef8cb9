import type { RollCallRow } from '@visitor-sign/core/emergency';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { webOnly } from '@/platform/access';
import { Stack, Text } from '@/ui';
import { PersonRow, type RowHandlers } from './person-row';

type PeopleListProps = { label: string; empty: string; rows: RollCallRow[]; handlers: RowHandlers };

const idOf = ({ person }: RollCallRow) => person.id;

export function PeopleList({ label, empty, rows, handlers }: PeopleListProps) {
  const render = useCallback(
    ({ item }: { item: RollCallRow }) => <PersonRow row={item} handlers={handlers} />,
    [handlers],
  );
  if (rows.length === 0)
    return (
      <Stack padX="lg" padY="xxl" grow>
        <Text tone="muted" align="center">
          {empty}
        </Text>
      </Stack>
    );
  return (
    <FlatList
      data={rows}
      keyExtractor={idOf}
      renderItem={render}
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...webOnly({ role: 'list', 'aria-label': label })}
    />
  );
}
