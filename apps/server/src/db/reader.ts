import { join } from 'node:path';
import type { Settings } from '../settings.ts';
import type { Sql } from './tables.ts';

export type DatabaseAddress = Pick<Settings, 'dataFolder' | 'databaseUrl'>;

export const sqliteFile = (dataFolder: string): string => join(dataFolder, 'visitor-sign.db');

export const addressOf = ({ dataFolder, databaseUrl }: Settings): DatabaseAddress => ({
  dataFolder,
  databaseUrl,
});

/** A thread's own connection, for reading much at once. It closes when the thread ends. */
export async function openReader({ dataFolder, databaseUrl }: DatabaseAddress): Promise<Sql> {
  // A broken connection fails the query that next needs one, which is where it is reported.
  if (databaseUrl) return (await import('./postgres.ts')).connectPostgres(databaseUrl, () => {});
  const [{ connectSqlite }, { sql }] = await Promise.all([import('./sqlite.ts'), import('kysely')]);
  const reader = connectSqlite(sqliteFile(dataFolder), { readonly: true });
  // Each page is read once, so a large cache would only hold memory.
  await sql`pragma cache_size = -1000`.execute(reader);
  return reader;
}
