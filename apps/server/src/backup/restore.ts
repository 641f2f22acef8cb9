import { existsSync } from 'node:fs';
import { chmod, lstat, mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { syncFolder, unlessMissing } from '../adapters/disk.ts';
import { prepareDataFolder } from '../data-folder.ts';
import { type DatabaseAddress, openReader, sqliteFile } from '../db/reader.ts';
import type { Sql } from '../db/tables.ts';
import { StartupError } from '../settings.ts';
import { type Aftermath, settleRestored } from './aftermath.ts';
import { verifyArchive } from './archive.ts';
import { createBackup } from './create.ts';
import { readErasures } from './erasures.ts';
import { timeName } from './folder.ts';
import { restoreNoteOf } from './restore-note.ts';
import { readRevocations } from './revocations.ts';
import { openTarget, sqliteHoldsData, type Target } from './target.ts';
import { unpack } from './unpack.ts';
import { restoreMarker } from './upgrade.ts';

/** All of the data folder that a backup stands for. */
const PARTS = ['secret', 'files', ...['', '-wal', '-shm'].map((ending) => sqliteFile('') + ending)];
const STAGING = '.restoring-';

export interface RestoreOrder extends DatabaseAddress {
  file: string;
  replace: boolean;
  /** Also brings back the users, keys, kiosks and passwords that were removed after the backup. */
  undoRevocations?: boolean;
  /** Also brings back the people and visits that were erased after the backup. */
  undoErasures?: boolean;
  now: number;
}

export interface Restored extends Aftermath {
  madeAt: string;
  leftOut: string[];
  /** The folder with what was there before, if anything was. */
  setAside?: string;
}

async function refuseToOverwrite({ dataFolder, replace }: RestoreOrder, target: Target): Promise<void> {
  const files = join(dataFolder, 'files');
  const hasFiles = ((await readdir(files).catch(unlessMissing)) ?? []).length > 0;
  if ((sqliteHoldsData(dataFolder) || hasFiles || target.overwrites) && !replace)
    throw new StartupError(
      `${target.overwrites ? 'The database that DATABASE_URL names' : dataFolder} already holds data. Add --replace to put that aside and restore in its place.`,
    );
  if (existsSync(files) && (await lstat(files)).dev !== (await stat(dataFolder)).dev)
    throw new StartupError(
      `${files} is a volume of its own. Restore into an empty folder, and copy from there.`,
    );
}

/** Nothing if there is no such data or it cannot be read, which is often the reason for a restore. */
async function askReplaced<T>(address: DatabaseAddress, read: (db: Sql) => Promise<T>) {
  if (!address.databaseUrl && !existsSync(sqliteFile(address.dataFolder))) return undefined;
  return openReader(address)
    .then((db) => read(db).finally(() => db.destroy()))
    .catch(() => undefined);
}

async function moveParts(from: string, to: string): Promise<void> {
  for (const part of PARTS) await rename(join(from, part), join(to, part)).catch(unlessMissing);
  await syncFolder(to);
}

/** A restore that was killed leaves its half-unpacked folder, which holds visitors' details. */
async function newStaging(dataFolder: string): Promise<string> {
  for (const name of await readdir(dataFolder))
    if (name.startsWith(STAGING)) await rm(join(dataFolder, name), { recursive: true });
  return mkdtemp(join(dataFolder, STAGING));
}

/** Changes nothing until the archive has been read to its end, and deletes nothing that was there. */
export async function restoreBackup(order: RestoreOrder): Promise<Restored> {
  const { file, dataFolder, now } = order;
  const manifest = await verifyArchive(file);
  const madeAt = Date.parse(manifest.madeAt);
  const target = await openTarget(order);
  let [staging, aside]: (string | undefined)[] = [];
  let swapping = false;
  try {
    const later = {
      revocations: order.undoRevocations
        ? undefined
        : await askReplaced(order, (db) => readRevocations(db, madeAt)),
      erasures: order.undoErasures ? undefined : await askReplaced(order, (db) => readErasures(db, madeAt)),
    };
    await refuseToOverwrite(order, target);
    await mkdir(dataFolder, { recursive: true, mode: 0o700 });
    const folder = await newStaging(dataFolder);
    staging = folder;
    aside = await mkdtemp(join(dataFolder, `replaced-${timeName(now)}-`));
    if (target.overwrites) {
      // A backup needs a secret, and a lost data folder may be the reason for this restore.
      await prepareDataFolder(dataFolder);
      await createBackup({ ...order, file: join(aside, 'backup.tar.gz'), madeAt: now });
    }

    const outcome = await target.fill(folder, async (db) => {
      const leftOut = await unpack(file, manifest, db, folder);
      const aftermath = await settleRestored(db, madeAt, now, later);
      await target.refuseIfInUse(db);
      // From here the database, the files and the secret change one after the other, so no server may start.
      await writeFile(restoreMarker(dataFolder), '', { flush: true });
      swapping = true;
      return { ...aftermath, leftOut };
    });
    await chmod(sqliteFile(folder), 0o600).catch(unlessMissing);
    await moveParts(dataFolder, aside);
    await moveParts(folder, dataFolder);
    for (const { id, ...kept } of outcome.accounts)
      await restoreNoteOf(dataFolder, id).write({ madeAt: manifest.madeAt, ...kept });
    await rm(restoreMarker(dataFolder));
    const setAside = (await readdir(aside)).length > 0 ? aside : undefined;
    return { ...outcome, madeAt: manifest.madeAt, setAside };
  } finally {
    await target.close();
    if (staging) await rm(staging, { recursive: true, force: true });
    if (aside && (!swapping || (await readdir(aside)).length === 0)) await rm(aside, { recursive: true });
  }
}
