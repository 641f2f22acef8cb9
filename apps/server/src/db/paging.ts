import type { Page, PageQuery } from '@visitor-sign/core/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import { invalid } from '../http/errors.ts';

const position = z.array(z.union([z.int(), z.string().regex(/^[^\0]*$/)]));

export function readCursor(cursor: string, types: readonly unknown[]): (string | number)[] {
  try {
    const values = position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    if (values.map((value) => typeof value).join() === types.join()) return values;
  } catch {
    // Reported below, like a cursor of the wrong shape.
  }
  throw invalid({ cursor: 'Must be the `next` of an earlier page' });
}

const writeCursor = (values: unknown[]) => Buffer.from(JSON.stringify(values)).toString('base64url');

interface Order<Row> {
  /** The sort columns with their types, most significant first. Together they must be unique. */
  by: { [Column in keyof Row]?: 'string' | 'number' };
  direction: 'asc' | 'desc';
}

/** One page by keyset, which costs the same however deep it lies. */
export async function fetchPage<DB, Table extends keyof DB, Row extends Record<string, unknown>, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, direction }: Order<NoInfer<Row>>,
  { limit, cursor }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const columns = Object.keys(by);
  let paged = query.limit(limit + 1);
  for (const column of columns) paged = paged.orderBy(sql.ref(column), direction);
  if (cursor) {
    // PostgreSQL would take a number to be of its column's type, which may be too small for it.
    const after = sql.join(
      readCursor(cursor, Object.values(by)).map((value) =>
        typeof value === 'number' ? sql`cast(${value} as bigint)` : value,
      ),
    );
    const key = sql.join(columns.map((column) => sql.ref(column)));
    paged = paged.where(sql<boolean>`(${key}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${after})`);
  }
  const rows: Row[] = await paged.execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last ? writeCursor(columns.map((column) => last[column])) : null,
  };
}

/** One page of a short list that is already in memory. */
export function slicePage<Item>(items: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = cursor ? Number(readCursor(cursor, ['number'])[0]) : 0;
  const end = start + limit;
  return { items: items.slice(start, end), next: end < items.length ? writeCursor([end]) : null };
}
