import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database.ts';
import { groupCommit } from './group-commit.ts';
import { migrate } from './migrate.ts';
import { noteLostConnection } from './outages.ts';
import { PostgresPeers } from './peers/postgres-peers.ts';
import { BatchingClient } from './postgres-client.ts';
import type { Sql } from './tables.ts';

/**
 * Writers in all processes take turns, as on SQLite, so one set of queries is right on both. Each commit gets the
 * next number, and a process that freezes or vanishes during its turn loses it.
 */
const TAKE_TURN = `
  insert into commit_count
  select 1, 1 from pg_advisory_xact_lock(7419001), set_config('idle_in_transaction_session_timeout', '20s', true)
  on conflict (id) do update set commits = commit_count.commits + 1
  returning commits`;

// Times and counts fit a double, and would otherwise come back as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectPostgres(url: string, onError: (error: Error) => void): Sql {
  const pool = new pg.Pool({
    Client: BatchingClient,
    pipeline: true,
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', onError);
  // A connection that breaks while in use reports it here as well as to its query.
  pool.on('connect', (client) => client.on('error', noteLostConnection));
  const connect = () =>
    pool.connect().catch((error) => {
      noteLostConnection(error);
      throw error;
    });
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end(), options: pool.options } }),
  });
}

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
  const sql = connectPostgres(url, onError);
  await migrate(sql);
  const peers = new PostgresPeers(url, onError);
  await peers.open();
  const { write, idle } = groupCommit<{ commits: number }>(
    sql,
    ['begin', TAKE_TURN],
    onError,
    ({ commits }, effects) => peers.settle(commits, effects),
  );
  return {
    engine: 'postgres',
    read: sql,
    write,
    peers,
    async close() {
      await idle();
      await peers.close();
      await sql.destroy();
    },
  };
}
