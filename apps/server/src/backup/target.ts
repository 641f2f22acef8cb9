import { existsSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { appliedMigrations } from '../db/migrate.ts';
import { type DatabaseAddress, sqliteFile } from '../db/reader.ts';
import { isBusy, lockFile, takeServerLock } from '../db/server-lock.ts';
import type { Sql } from '../db/tables.ts';
import { StartupError } from '../settings.ts';
import { dropEverything, hasOtherClients } from './postgres.engine.ts';
import { listTables } from './tables.ts';

/** The database that a restore fills. Nothing of the old one is lost before `fill` has succeeded. */
export interface Target {
  /** Whether `fill` takes the place of data that is not in the data folder. */
  overwrites: boolean;
  /** Asked again at the end of `fill`, with its connection, since a server may have started meanwhile. */
  refuseIfInUse(db: Sql): Promise<void>;
  fill<T>(staging: string, work: (db: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const inUse = (what: string) =>
  new StartupError(`A server or another program is using ${what}. Stop it, and restore again.`);

/** Throws while it is in use: every open connection to a WAL database holds a lock, which dies with its process. */
export function sqliteHoldsData(dataFolder: string): boolean {
  const file = sqliteFile(dataFolder);
  // A server may be running on a database that is too damaged to be asked.
  const release = existsSync(lockFile(dataFolder)) ? takeServerLock(dataFolder) : undefined;
  if (release === null) throw inUse(file);
  release?.();
  if (!existsSync(file)) return false;
  const connection = new BetterSqlite(file, { timeout: 0 });
  try {
    connection.pragma('locking_mode = exclusive');
    connection.exec('begin exclusive');
    return connection.prepare('select 1 from accounts').get() !== undefined;
  } catch (error) {
    if (isBusy(error)) throw inUse(file);
    // What cannot be read may still be worth mending.
    return true;
  } finally {
    connection.close();
  }
}

function sqliteTarget(dataFolder: string): Target {
  return {
    overwrites: false,
    refuseIfInUse: async () => void sqliteHoldsData(dataFolder),
    async fill(staging, work) {
      const database = new BetterSqlite(sqliteFile(staging));
      // Tables are loaded in any order. Indexes are sorted on the data's disk, as a temporary folder may be memory.
      database.pragma('foreign_keys = off');
      database.pragma('secure_delete = on');
      database.pragma(`temp_store_directory = '${staging.replaceAll("'", "''")}'`);
      try {
        return await work(new Kysely({ dialect: new SqliteDialect({ database }) }));
      } finally {
        database.pragma("temp_store_directory = ''");
        database.close();
      }
    },
    close: async () => {},
  };
}

async function postgresTarget(dataFolder: string, url: string): Promise<Target> {
  // A broken connection fails the query that next needs one, which is where it is reported.
  const db = (await import('../db/postgres.ts')).connectPostgres(url, () => {});
  async function refuseIfInUse(connection: Sql) {
    sqliteHoldsData(dataFolder);
    if (await hasOtherClients(connection)) throw inUse('the database that DATABASE_URL names');
  }
  try {
    await refuseIfInUse(db);
    const isOurs = (await appliedMigrations(db)).length > 0;
    if (!isOurs && (await listTables(db)).size > 0)
      throw new StartupError(
        "DATABASE_URL names a database with another program's tables. Use an empty one.",
      );
    return {
      overwrites: isOurs && (await db.selectFrom('accounts').select('id').limit(1).execute()).length > 0,
      refuseIfInUse,
      fill: (_staging, work) =>
        db.transaction().execute(async (tx) => {
          await dropEverything(tx);
          const result = await work(tx);
          await sql`analyze`.execute(tx);
          return result;
        }),
      close: () => db.destroy(),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export const openTarget = async ({ dataFolder, databaseUrl }: DatabaseAddress): Promise<Target> =>
  databaseUrl ? postgresTarget(dataFolder, databaseUrl) : sqliteTarget(dataFolder);
