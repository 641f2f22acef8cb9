import { View } from 'react-native';
import { webOnly } from '@/platform/access';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { type Column, nextSort, type Sort } from './columns';
import { columnStyle, useTableStyles } from './styles';

type HeadProps<Item> = {
  columns: readonly Column<Item>[];
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
};

export function Head<Item>({ columns, sort, onSort }: HeadProps<Item>) {
  const styles = useTableStyles();
  return (
    <View role="row" {...webOnly({ 'aria-rowindex': 1 })} style={styles.head}>
      {columns.map((column) => {
        const direction = sort?.key === column.key ? sort.direction : undefined;
        const title = (
          <Text
            variant="caps"
            tone={direction ? 'ink' : 'muted'}
            lines={1}
            style={column.hideTitle && styles.unseen}
          >
            {column.title}
          </Text>
        );
        return (
          <View
            key={column.key}
            role="columnheader"
            {...webOnly({ 'aria-sort': direction })}
            style={[styles.cell, styles.headCell, columnStyle(column)]}
          >
            {column.sortValue ? (
              <Touchable onPress={() => onSort(nextSort(sort, column.key))} style={styles.sorter}>
                {title}
                {direction && <Icon name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={14} />}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
}
