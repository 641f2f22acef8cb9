import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { webOnly } from '@/platform/access';
import { Box } from '@/platform/elements';
import { Row } from '../stack';
import { Text } from '../text';
import type { TextVariant } from '../theme';
import { Touchable } from '../touchable';
import type { Column } from './columns';
import { columnStyle, useTableStyles } from './styles';

type RowProps<Item> = {
  item: Item;
  index: number;
  columns: readonly Column<Item>[];
  selected: boolean;
  height: number;
  onPress: (() => void) | undefined;
};

type LineProps<Item> = Omit<RowProps<Item>, 'onPress'> & {
  asList: boolean;
  onOpen: ((item: Item) => void) | undefined;
};

function content(value: ReactNode, variant: TextVariant): ReactNode {
  if (typeof value !== 'string' && typeof value !== 'number') return value;
  return value === '' ? null : (
    <Text variant={variant} lines={1} tabular={/^[\d\s:.,/-]+$/.test(String(value))}>
      {value}
    </Text>
  );
}

function TableRow<Item>({ item, index, columns, selected, height, onPress }: RowProps<Item>) {
  const styles = useTableStyles();
  const contents = columns.map((column, position) => {
    const value = content(column.render(item), position === 0 ? 'strong' : 'body');
    return (
      <Box key={column.key} role="cell" style={[styles.cell, columnStyle(column)]}>
        {/* A pointer can press the whole row. Keyboards and screen readers get its first cell. */}
        {position === 0 && onPress ? (
          <Pressable
            role="button"
            onPress={onPress}
            {...webOnly({ 'aria-current': selected || undefined })}
            style={styles.opener}
          >
            {value}
          </Pressable>
        ) : (
          value
        )}
      </Box>
    );
  });
  const cells = (
    <>
      {contents}
      {selected && <Box aria-hidden style={styles.bar} />}
    </>
  );
  const row = {
    role: 'row' as const,
    ...webOnly({ 'aria-rowindex': index + 2 }),
    style: [styles.row, selected && styles.selected, { height }],
  };
  if (!onPress) return <Box {...row}>{cells}</Box>;
  return (
    <Touchable {...row} accessible={false} tabIndex={-1} onPress={onPress}>
      {cells}
    </Touchable>
  );
}

function ListRow<Item>({ item, columns, selected, onPress }: RowProps<Item>) {
  const styles = useTableStyles();
  const [title, ...others] = columns;
  const placed = (place: 'detail' | 'end') =>
    others.flatMap((column) => {
      const value = (column.phone ?? 'detail') === place && content(column.render(item), 'hint');
      return value ? (
        <Box key={column.key} style={styles.detail}>
          {value}
        </Box>
      ) : (
        []
      );
    });
  const words = (
    <>
      {content(title?.render(item), 'strong')}
      <Box style={styles.details}>{placed('detail')}</Box>
    </>
  );
  return (
    <Box role="listitem" style={[styles.item, selected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.itemWords}>
          {words}
        </Touchable>
      ) : (
        <Box style={styles.itemWords}>{words}</Box>
      )}
      <Row gap="sm">{placed('end')}</Row>
      {selected && <Box aria-hidden style={styles.bar} />}
    </Box>
  );
}

function AnyLine<Item>({ asList, onOpen, ...row }: LineProps<Item>) {
  const Shape = asList ? ListRow : TableRow;
  return <Shape {...row} onPress={onOpen && (() => onOpen(row.item))} />;
}

/** Memoised, since the list redraws all of its rows whenever scrolling adds one. `memo` forgets the generic. */
export const Line = memo(AnyLine) as typeof AnyLine;
