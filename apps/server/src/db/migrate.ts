import { type Migration, Migrator } from 'kysely/migration';
import { migrations } from './migrations/index.ts';
import type { Sql } from './tables.ts';

/** Kysely wraps a migration in a transaction only on PostgreSQL, although SQLite can do the same. */
function atomically({ up }: Migration): Migration {
  return {
    up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)),
  };
}

export async function migrate(db: Sql): Promise<void> {
  const atomic = Object.fromEntries(
    Object.entries(migrations).map(([name, steps]) => [name, atomically(steps)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => atomic },
  }).migrateToLatest();
  if (error) throw error;
}
