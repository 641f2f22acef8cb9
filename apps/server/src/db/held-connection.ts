import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { Sql } from './tables.ts';

const connections = new WeakMap<Sql, DatabaseConnection>();

/** For an `sql` that always uses the same connection. */
export async function onOneConnection(sql: Sql): Promise<Sql> {
  connections.set(sql, await sql.getExecutor().provideConnection(async (connection) => connection));
  return sql;
}

/** Runs `work` on one connection of `sql`. */
export const holdConnection = <T>(sql: Sql, work: (held: Sql) => Promise<T>): Promise<T> =>
  sql.connection().execute((held) => onOneConnection(held).then(work));

/**
 * On one connection this goes past Kysely's queue, which costs as much as a look-up on SQLite, and which
 * would keep statements from travelling together on PostgreSQL.
 */
export const execute = <Row>(sql: Sql, query: CompiledQuery<Row>): Promise<QueryResult<Row>> =>
  (connections.get(sql) ?? sql).executeQuery<Row>(query);
