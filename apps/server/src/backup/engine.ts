import { type RawBuilder, sql } from 'kysely';
import type { Sql } from '../db/tables.ts';

export interface Column {
  table: string;
  name: string;
  type: string;
}

/** An index, trigger or constraint that is taken away while rows are loaded. */
export interface Fitting {
  remove: string;
  refit: string;
}

/** What SQLite and PostgreSQL do differently in a backup. Both find their tables in their own catalogue. */
export interface Engine {
  /** Has a transaction that has just begun see one moment throughout. */
  holdStill(db: Sql): Promise<unknown>;
  columns(db: Sql): Promise<Column[]>;
  /** Each row as a JSON array. */
  rows(db: Sql, table: string, columns: string[]): AsyncIterable<{ row: string }>;
  fittings(db: Sql): Promise<Fitting[]>;
  /** Takes a JSON array of rows. */
  insert(db: Sql, table: string, columns: Column[], rows: string): Promise<unknown>;
}

export const rowsOf = async <Row>(db: Sql, query: RawBuilder<Row>) => (await query.execute(db)).rows;

export const nameList = (names: string[]) => sql.join(names.map((name) => sql.id(name)));
