import { randomBytes } from 'node:crypto';
import { access, constants, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './db/database.ts';
import { sqliteFile } from './db/reader.ts';
import { type Settings, StartupError } from './settings.ts';

const reasonOf = (error: unknown) => (error instanceof Error ? error.message || error.name : String(error));

/** Makes sure that the folder can be written, and gives the secret that signs this installation's tokens. */
export async function prepareDataFolder(folder: string): Promise<string> {
  const secretFile = join(folder, 'secret');
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
    const secret = randomBytes(32).toString('base64url');
    await writeFile(secretFile, secret, { flag: 'wx', mode: 0o600, flush: true }).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
    return (await readFile(secretFile, 'utf8')).trim();
  } catch (error) {
    throw new StartupError(
      `Cannot write to the data folder ${folder} (${reasonOf(error)}). Set VISITOR_SIGN_DATA to a folder that you can write to.`,
    );
  }
}

/** Opens and migrates the database, loading only the driver that it needs. */
export async function openDatabase(settings: Settings, onError: (error: Error) => void): Promise<Database> {
  const { databaseUrl } = settings;
  const file = sqliteFile(settings.dataFolder);
  try {
    return databaseUrl
      ? await (await import('./db/postgres.ts')).openPostgres(databaseUrl, onError)
      : await (await import('./db/sqlite.ts')).openSqlite(file);
  } catch (error) {
    const which = databaseUrl ? 'that DATABASE_URL names' : file;
    throw new StartupError(`Cannot open the database ${which}: ${reasonOf(error)}`);
  }
}
