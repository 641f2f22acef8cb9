import { chmod, mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sqliteFile } from './db/reader.ts';

/** Only an owner can change a mode, and some volumes have none. The folder works all the same. */
async function narrow(path: string, allowed: number): Promise<void> {
  const mode = (await stat(path).catch(() => null))?.mode ?? 0;
  if (mode & 0o777 & ~allowed) await chmod(path, mode & (0o7000 | allowed)).catch(() => {});
}

/**
 * Shuts other users out of a data folder, whoever made it and with whatever umask. Its group keeps any way in
 * that it was given, which a modem's daemon needs for the outbox, but reads no database, photo or secret.
 */
export async function keepPrivate(folder: string): Promise<void> {
  await narrow(folder, 0o770);
  await mkdir(join(folder, 'files'), { recursive: true, mode: 0o700 });
  const database = sqliteFile(folder);
  for (const path of [
    join(folder, 'files'),
    join(folder, 'secret'),
    database,
    `${database}-wal`,
    `${database}-shm`,
  ])
    await narrow(path, 0o700);
}
