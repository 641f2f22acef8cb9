import type { ViewStyle } from 'react-native';
import { makeStyles } from '../theme-provider';
import type { Column } from './columns';

export const ROW_HEIGHT = 53;

export const useTableStyles = makeStyles(({ colors, space, radius, target }) => ({
  frame: { flex: 1 },
  table: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { flexGrow: 0 },
  head: { flexDirection: 'row', paddingHorizontal: space.sm, backgroundColor: colors.sunken },
  headCell: { minHeight: target },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    outlineOffset: -2,
  },
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -2,
  },
  // Hover has the same shade, so the selected row has a bar as well.
  bar: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 3, backgroundColor: colors.brand },
  selected: { backgroundColor: colors.sunken },
  cell: { justifyContent: 'center', paddingHorizontal: space.sm, minWidth: 0 },
  opener: { justifyContent: 'center', minHeight: target, outlineColor: colors.ink },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  item: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
  itemWords: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    outlineOffset: -2,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  detail: { maxWidth: '100%' },
  list: { borderTopWidth: 1, borderColor: colors.hairline },
}));

export function columnStyle<Item>({ width, flex = 1, align }: Column<Item>): ViewStyle {
  return { ...(width ? { width } : { flex }), alignItems: align === 'end' ? 'flex-end' : 'stretch' };
}
