import { mkdir, open, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { migrate } from '../db/migrate.ts';
import type { Sql } from '../db/tables.ts';
import { readArchive, readText } from './archive.ts';
import { ENTRY, type Manifest } from './manifest.ts';
import { startLoading } from './tables.ts';

/** Files that wait for the disk together share the wait. */
const SYNCED_AT_ONCE = 64;

/**
 * Puts an archive's rows into an empty database and its files into an empty folder. The rows go into the
 * tables of the version that made it, which are then migrated like any others. Gives the tables left out.
 */
export async function unpack(file: string, manifest: Manifest, db: Sql, folder: string): Promise<string[]> {
  await migrate(db, manifest.migrations);
  const loading = await startLoading(db, manifest);
  const syncing: Promise<void>[] = [];
  for await (const entry of readArchive(file)) {
    if (entry.name.startsWith(ENTRY.tables)) await loading.load(entry.name, await readText(entry));
    else if (entry.name === ENTRY.secret || entry.name.startsWith(ENTRY.files)) {
      const path = join(folder, entry.name);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const handle = await open(path, 'wx', 0o600);
      await writeFile(handle, entry.content);
      const synced = handle.sync().finally(() => handle.close());
      // Its failure is heard with its batch.
      synced.catch(() => {});
      if (syncing.push(synced) >= SYNCED_AT_ONCE) await Promise.all(syncing.splice(0));
    } else await readText(entry);
  }
  await Promise.all(syncing);
  await loading.finish();
  await migrate(db);
  return loading.leftOut;
}
