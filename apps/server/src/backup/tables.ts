import { sql } from 'kysely';
import { isSqlite, MIGRATION_TABLES } from '../db/migrate.ts';
import type { Sql } from '../db/tables.ts';
import { type Entry, textEntry } from './archive.ts';
import type { Column } from './engine.ts';
import { ENTRY, type Manifest } from './manifest.ts';
import { postgresEngine } from './postgres.engine.ts';
import { sqliteEngine } from './sqlite.engine.ts';

const PART_CHARACTERS = 100_000;

export const engineOf = (db: Sql) => (isSqlite(db) ? sqliteEngine : postgresEngine);

export async function listTables(db: Sql): Promise<Map<string, Column[]>> {
  const columns = (await engineOf(db).columns(db)).filter(({ table }) => !MIGRATION_TABLES.includes(table));
  return Map.groupBy(columns, ({ table }) => table);
}

/** A table in parts, since a tar entry's size must be known before its content. */
export async function* tableEntries(db: Sql, table: string, columns: string[]): AsyncGenerator<Entry> {
  let [rows, characters, number]: [string[], number, number] = [[], 0, 0];
  function part(): Entry {
    const name = `${ENTRY.tables}${table}/${String(++number).padStart(6, '0')}.json`;
    const entry = textEntry(name, `[${rows.join(',\n')}]\n`);
    [rows, characters] = [[], 0];
    return entry;
  }
  for await (const { row } of engineOf(db).rows(db, table, columns)) {
    rows.push(row);
    characters += row.length;
    if (characters >= PART_CHARACTERS) yield part();
  }
  if (rows.length > 0) yield part();
}

/**
 * Readies newly made tables for a backup's rows. Triggers would write rows that the backup already holds,
 * and indexes are built faster at the end.
 */
export async function startLoading(db: Sql, manifest: Manifest) {
  const engine = engineOf(db);
  const [tables, fittings] = [await listTables(db), await engine.fittings(db)];
  for (const { remove } of fittings) await sql.raw(remove).execute(db);
  for (const table of tables.keys()) await sql`delete from ${sql.id(table)}`.execute(db);
  return {
    /** Tables that someone added beside Visitor Sign's own. Their rows stay in the archive. */
    leftOut: Object.keys(manifest.tables).filter((table) => !tables.has(table)),
    async load(entryName: string, rows: string): Promise<void> {
      const [, table = ''] = entryName.split('/');
      const known = tables.get(table);
      if (!known) return;
      const columns = (manifest.tables[table] ?? []).map((name) => {
        const column = known.find((one) => one.name === name);
        if (!column) throw new Error(`The table ${table} has no column ${name}`);
        return column;
      });
      await engine.insert(db, table, columns, rows);
    },
    async finish(): Promise<void> {
      for (const { refit } of fittings.toReversed()) await sql.raw(refit).execute(db);
    },
  };
}
