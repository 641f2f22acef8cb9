import { SqliteAdapter, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { migrations } from './migrations/index.ts';
import type { Sql } from './tables.ts';

export const MIGRATION_TABLES = ['kysely_migration', 'kysely_migration_lock'];

export const isSqlite = (db: Sql): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Kysely wraps a migration in a transaction only on PostgreSQL, although SQLite can do the same. */
function atomically({ up }: Migration): Migration {
  return {
    up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)),
  };
}

/** With `only`, it stops at the tables that an older version had. */
export async function migrate(db: Sql, only = Object.keys(migrations)): Promise<void> {
  const atomic = Object.fromEntries(
    Object.entries(migrations)
      .filter(([name]) => only.includes(name))
      .map(([name, steps]) => [name, atomically(steps)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => atomic },
  }).migrateToLatest();
  if (error) throw error;
}

/** In order. None for a database that is not Visitor Sign's yet. */
export async function appliedMigrations(db: Sql): Promise<string[]> {
  const table = isSqlite(db)
    ? sql`select 1 from sqlite_schema where name = 'kysely_migration'`
    : sql`select 1 where to_regclass('kysely_migration') is not null`;
  if ((await table.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name).sort();
}

/** A migration that only a later version has. */
export const unknownMigration = (applied: string[]): string | undefined =>
  applied.find((name) => !Object.hasOwn(migrations, name));

export const isBehind = (applied: string[]): boolean =>
  applied.length > 0 && applied.length < Object.keys(migrations).length;
