import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, link, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncFolder } from './adapters/disk.ts';
import { guardUpgrade } from './backup/upgrade.ts';
import type { Database } from './db/database.ts';
import { sqliteFile } from './db/reader.ts';
import { type Settings, StartupError } from './settings.ts';

const reasonOf = (error: unknown) => (error instanceof Error ? error.message || error.name : String(error));

/** It appears whole and once, since several processes may start at the same time. */
async function makeSecret(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  try {
    await writeFile(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    // Some file systems have no links.
    await link(draft, file).catch(() => (existsSync(file) ? undefined : rename(draft, file)));
    await syncFolder(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}

/** Makes sure that the folder can be written, and gives the secret that signs this installation's tokens. */
export async function prepareDataFolder(folder: string): Promise<string> {
  const secretFile = join(folder, 'secret');
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
    if (!existsSync(secretFile)) await makeSecret(secretFile);
    return (await readFile(secretFile, 'utf8')).trim();
  } catch (error) {
    throw new StartupError(
      `Cannot write to the data folder ${folder} (${reasonOf(error)}). Set VISITOR_SIGN_DATA to a folder that you can write to.`,
    );
  }
}

/** A second server on SQLite would send the same messages and miss the first one's news. Gives the way to let go. */
export async function claimDataFolder({ dataFolder, databaseUrl }: Settings): Promise<() => void> {
  if (databaseUrl) return () => {};
  const release = (await import('./db/server-lock.ts')).takeServerLock(dataFolder);
  if (release) return release;
  throw new StartupError(
    `Another server is running on ${dataFolder}. Stop it, or set VISITOR_SIGN_DATA to another folder. Several servers need PostgreSQL.`,
  );
}

/** Opens the database and migrates it after a backup, loading only the driver that it needs. */
export async function openDatabase(settings: Settings, onError: (error: Error) => void): Promise<Database> {
  const { databaseUrl } = settings;
  const file = sqliteFile(settings.dataFolder);
  try {
    await guardUpgrade(settings);
    return databaseUrl
      ? await (await import('./db/postgres.ts')).openPostgres(databaseUrl, onError)
      : await (await import('./db/sqlite.ts')).openSqlite(file, onError);
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const which = databaseUrl ? 'that DATABASE_URL names' : file;
    throw new StartupError(`Cannot open the database ${which}: ${reasonOf(error)}`);
  }
}
