import BetterSqlite, { type Statement } from 'better-sqlite3';
import { Kysely, type SqliteDatabase, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './database.ts';
import { groupCommit } from './group-commit.ts';
import { onOneConnection } from './held-connection.ts';
import { migrate } from './migrate.ts';
import { sqliteScrubber } from './sqlite-scrub.ts';
import type { Sql } from './tables.ts';

function open(file: string, readonly: boolean): SqliteDatabase {
  const connection = new BetterSqlite(file, { readonly });
  // The system caches the file as well. The driver's 16 MB for each connection would fill as the database grows.
  connection.pragma('cache_size = -4000');
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    // The driver's default for a WAL file is NORMAL, which can lose commits in a power cut.
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    // What is deleted or replaced is overwritten with zeros, so that an erasure leaves no free page that holds it.
    connection.pragma('secure_delete = ON');
    // Each job's savepoint would otherwise copy the pages that it changes into a temporary file.
    connection.pragma('temp_store = MEMORY');
    // A longer log lets one checkpoint write a busy page once for many commits.
    connection.pragma('wal_autocheckpoint = 4000');
    // The log grows while a backup reads its snapshot, and would otherwise keep that size.
    connection.pragma('journal_size_limit = 67108864');
  }
  const statements = new LRUCache<string, Statement>({
    max: 500,
    memoMethod: (sql) => connection.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => connection.close() };
}

/**
 * Where its planner has looked at a bare parameter, as it does in most sorted queries, SQLite compiles the
 * statement again for each run. It does not look behind a plus sign, which leaves any value as it is.
 */
class Compiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder = () => '+?';
}

class Dialect extends SqliteDialect {
  override createQueryCompiler = () => new Compiler();
}

/** The file is opened at the first query, since Kysely closes only a connection that it has used. */
export function connectSqlite(file: string, { readonly }: { readonly: boolean }): Sql {
  return new Kysely({ dialect: new Dialect({ database: async () => open(file, readonly) }) });
}

export async function openSqlite(file: string, onError: (error: Error) => void): Promise<Database> {
  const writer = connectSqlite(file, { readonly: false });
  await migrate(writer);
  const read = await onOneConnection(connectSqlite(file, { readonly: true }));
  const { write, idle } = groupCommit(writer, ['begin immediate'], onError);
  return {
    engine: 'sqlite',
    read,
    write,
    scrubber: sqliteScrubber(file, writer),
    async close() {
      await idle();
      await read.destroy();
      await writer.destroy();
    },
  };
}
