import { sql as raw } from 'kysely';
import type { Sql } from '../../db/tables.ts';
import type { TableNote } from './catalogue.ts';

export type Row = Record<string, unknown>;

/** The rows that follow `after` in the table's order. Names come from the catalogue, never from a caller. */
export async function listRows(
  sql: Sql,
  accountId: string,
  table: string,
  { order, through, only }: NonNullable<TableNote['exported']>,
  { after, limit }: { after: Row | undefined; limit: number },
): Promise<Row[]> {
  const list = (columns: string[]) => raw.join(columns.map((column) => raw.ref(column)));
  const own = through
    ? raw`${raw.ref(through[0])} in (select id from ${raw.table(through[1])} where "accountId" = ${accountId})`
    : raw`"accountId" = ${accountId}`;
  const rest = after
    ? raw`and (${list(order)}) > (${raw.join(order.map((column) => after[column]))})`
    : raw``;
  const { rows } = await raw<Row>`select ${only ? list(only) : raw`*`} from ${raw.table(table)}
    where ${own} ${rest} order by ${list(order)} limit ${limit}`.execute(sql);
  return rows;
}
