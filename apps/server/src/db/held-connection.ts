import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { Sql } from './tables.ts';

const connections = new WeakMap<Sql, DatabaseConnection>();

/** Runs `work` on one connection of `sql`. */
export function holdConnection<T>(sql: Sql, work: (held: Sql) => Promise<T>): Promise<T> {
  return sql.connection().execute(async (held) => {
    connections.set(held, await held.getExecutor().provideConnection(async (connection) => connection));
    return work(held);
  });
}

/**
 * On a held connection this goes past Kysely's queue, which costs as much as a look-up on SQLite, and which
 * would keep statements from travelling together on PostgreSQL.
 */
export const execute = <Row>(sql: Sql, query: CompiledQuery<Row>): Promise<QueryResult<Row>> =>
  (connections.get(sql) ?? sql).executeQuery<Row>(query);
