import type { ReactNode } from 'react';

export type Column<Item> = {
  key: string;
  title: string;
  /** Text is set on one line. Anything else, a button too, is drawn as it is. */
  render: (item: Item) => ReactNode;
  /** Makes the column sortable. Items without a value go last. */
  sortValue?: (item: Item) => string | number | null | undefined;
  /** A fixed width, or else a share of what is left (1 unless given). */
  width?: number;
  flex?: number;
  align?: 'start' | 'end';
  /** Keeps the title for screen readers only, as above row actions. */
  hideTitle?: boolean;
  /** Leaves the column out of a table narrower than this. */
  hideBelow?: number;
  /** Its place on a phone, where the first column is the title and others are details unless they say so. */
  phone?: 'detail' | 'end' | 'hidden';
};

export type Sort = { key: string; direction: 'ascending' | 'descending' };

/** In an address a sort is its column's key, after a minus sign if it descends. */
export const readSort = (text: string): Sort => ({
  key: text.replace(/^-/, ''),
  direction: text.startsWith('-') ? 'descending' : 'ascending',
});

export const writeSort = ({ key, direction }: Sort): string => (direction === 'descending' ? `-${key}` : key);

export function nextSort(current: Sort | undefined, key: string): Sort {
  return {
    key,
    direction: current?.key === key && current.direction === 'ascending' ? 'descending' : 'ascending',
  };
}

export function sortItems<Item>(
  items: readonly Item[],
  columns: readonly Column<Item>[],
  sort: Sort | undefined,
): readonly Item[] {
  const sortValue = columns.find((column) => column.key === sort?.key)?.sortValue;
  if (!sortValue) return items;
  const sign = sort?.direction === 'descending' ? -1 : 1;
  const { compare } = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return items
    .map((item) => ({ item, value: sortValue(item) ?? '' }))
    .sort(({ value: a }, { value: b }) => {
      if (a === '' || b === '') return Number(a === '') - Number(b === '');
      return sign * (typeof a === 'number' && typeof b === 'number' ? a - b : compare(String(a), String(b)));
    })
    .map(({ item }) => item);
}
