import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';

export const lockFile = (dataFolder: string): string => join(dataFolder, 'server.lock');

export const isBusy = (error: unknown): boolean =>
  error instanceof BetterSqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/**
 * Gives the way to let go, or null if another server has the folder. The lock is SQLite's own on an empty
 * file, so it dies with its process and is never stale.
 */
export function takeServerLock(dataFolder: string): (() => void) | null {
  const connection = new BetterSqlite(lockFile(dataFolder), { timeout: 0 });
  try {
    connection.exec('pragma journal_mode = memory; begin exclusive');
    return () => void connection.close();
  } catch (error) {
    connection.close();
    if (isBusy(error)) return null;
    throw error;
  }
}
