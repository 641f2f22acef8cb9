import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database.ts';
import { groupCommit } from './group-commit.ts';
import { migrate } from './migrate.ts';
import type { Sql } from './tables.ts';

/** Writers in all processes take turns, as on SQLite, so one set of queries is right on both. */
const TAKE_WRITE_LOCK = 'select pg_advisory_xact_lock(7419001)';

// Times and counts fit a double, and would otherwise come back as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectPostgres(url: string, onError: (error: Error) => void): Sql {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  // A connection that breaks while in use reports it here as well as to its query.
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
  const sql = connectPostgres(url, onError);
  await migrate(sql);
  const { write, idle } = groupCommit(sql, ['begin', TAKE_WRITE_LOCK]);
  return {
    engine: 'postgres',
    read: sql,
    write,
    async close() {
      await idle();
      await sql.destroy();
    },
  };
}
