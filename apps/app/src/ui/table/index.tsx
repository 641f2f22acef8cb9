import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { webOnly } from '@/platform/access';
import { useLatest } from '@/platform/use-latest';
import { type Column, type Sort, sortItems } from './columns';
import { Head } from './head';
import { Line } from './rows';
import { ROW_HEIGHT, useTableStyles } from './styles';
import { usePlace } from './use-place';

export { readSort, writeSort } from './columns';
export type { Column, Sort };

export type TableProps<Item> = {
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  rowKey: (item: Item) => string;
  /** With `onSort`, the caller keeps the order, such as in the address. Without, this is the first order. */
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  onRowPress?: (item: Item) => void;
  selectedKey?: string | null;
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  /** The end has come near: load the next page. */
  onEndReached?: () => void;
};

const LIST_BELOW = 560;

/**
 * Draws only the rows near the view, so it needs a parent with a height that does not scroll, such as
 * `<Screen scroll={false}>`. Where it is narrow it becomes a ruled list.
 */
export function Table<Item>({
  label,
  columns,
  rows,
  rowKey,
  onRowPress,
  selectedKey,
  ...props
}: TableProps<Item>) {
  const styles = useTableStyles();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const [ownSort, setOwnSort] = useState(props.sort);
  const sort = props.onSort ? props.sort : ownSort;
  const sorted = useMemo(() => sortItems(rows, columns, sort), [rows, columns, sort]);
  const width = measured ?? window.width;
  const asList = width < LIST_BELOW;
  // Keyed by what is left out, so that measuring the width redraws no row unless it changes the columns.
  const least = Math.min(
    ...columns.map(({ hideBelow = 0 }) => (asList || width >= hideBelow ? Infinity : hideBelow)),
  );
  const shown = useMemo(() => columns.filter(({ hideBelow = 0 }) => hideBelow < least), [columns, least]);
  const open = useLatest(onRowPress);
  const place = usePlace<Item>(asList, selectedKey, (key) =>
    sorted.findIndex((item) => rowKey(item) === key),
  );
  if (rows.length === 0 && props.empty) return props.empty;

  const height = Math.ceil(ROW_HEIGHT * Math.max(1, window.fontScale));
  const body = (
    <FlatList
      data={sorted}
      keyExtractor={rowKey}
      {...place}
      windowSize={5}
      getItemLayout={asList ? undefined : (_, index) => ({ index, length: height, offset: height * index })}
      onEndReached={props.onEndReached}
      keyboardShouldPersistTaps="handled"
      {...webOnly({
        tabIndex: onRowPress ? undefined : 0,
        ...(asList ? { role: 'list', 'aria-label': label } : { role: 'rowgroup' }),
      })}
      style={asList ? styles.list : styles.body}
      renderItem={({ item, index }) => (
        <Line
          {...{ item, index, height, asList }}
          columns={shown}
          selected={rowKey(item) === selectedKey}
          onOpen={onRowPress && open}
        />
      )}
    />
  );
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || undefined)}
    >
      {asList ? (
        body
      ) : (
        <View
          role="table"
          aria-label={label}
          {...webOnly({ 'aria-rowcount': rows.length + 1 })}
          style={styles.table}
        >
          <Head columns={shown} sort={sort} onSort={props.onSort ?? setOwnSort} />
          {body}
        </View>
      )}
    </View>
  );
}
