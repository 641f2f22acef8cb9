import { foldName, nameWords } from '@visitor-sign/core/names';
import { View } from 'react-native';
import { useUrlParams } from '@/features/console';
import { StatusTag, type StatusTagProps } from '@/ui';
import { type Column, readSort, Table, writeSort } from '@/ui/table';
import { space } from '@/ui/theme';

/** The first of a list's columns names the record. One that is empty in every row is left out. */
export interface ListColumn<Item> extends Pick<Column<Item>, 'key' | 'title' | 'flex' | 'phone'> {
  text(item: Item): string;
  /** Shows the text as a status. */
  tone?(item: Item): StatusTagProps['tone'];
  /** What it sorts by, if not its text. */
  rank?(item: Item): number;
}

export function searchItems<Item>(items: Item[], columns: ListColumn<Item>[], search: string): Item[] {
  const words = nameWords(search);
  return items.filter((item) => {
    const text = foldName(columns.map((column) => column.text(item)).join(' '));
    return words.every((word) => text.includes(word));
  });
}

function tableColumn<Item>(
  { text, tone, rank, ...column }: ListColumn<Item>,
  sortable: boolean,
): Column<Item> {
  const sortValue = sortable ? (rank ?? text) : undefined;
  if (!tone) return { ...column, sortValue, render: text };
  const render = (item: Item) =>
    text(item) && (
      <View style={{ paddingEnd: space.md }}>
        <StatusTag tone={tone(item)} label={text(item)} />
      </View>
    );
  return { phone: 'end', ...column, sortValue, render };
}

interface RecordTableProps<Item> {
  label: string;
  items: Item[];
  columns: ListColumn<Item>[];
  /** The column that orders the list at first. Without it the list keeps the order it came in. */
  order?: string;
  selectedId?: string;
  onOpen(id: string): void;
  onEndReached(): void;
}

export function RecordTable<Item extends { id: string }>(props: RecordTableProps<Item>) {
  const { label, items, columns, order, selectedId, onOpen, onEndReached } = props;
  const [{ sort = order }, setParams] = useUrlParams<'sort'>();
  const shown = columns.filter(({ text }, index) => index === 0 || items.some(text));
  return (
    <Table
      label={label}
      rows={items}
      rowKey={(item) => item.id}
      columns={shown.map((column) => tableColumn(column, order !== undefined))}
      sort={sort ? readSort(sort) : undefined}
      onSort={(next) => setParams({ sort: writeSort(next) })}
      selectedKey={selectedId}
      onRowPress={(item) => onOpen(item.id)}
      onEndReached={onEndReached}
    />
  );
}
