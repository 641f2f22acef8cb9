import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { toIso } from '@visitor-sign/core/time';
import product from '../../package.json' with { type: 'json' };
import { freeBytes, syncFolder, unlessMissing } from '../adapters/disk.ts';
import { appliedMigrations } from '../db/migrate.ts';
import { type DatabaseAddress, openReader } from '../db/reader.ts';
import { type Entry, packArchive, textEntry } from './archive.ts';
import { PARTIAL } from './folder.ts';
import { ENTRY, FORMAT, type Manifest, PRODUCT } from './manifest.ts';
import { engineOf, listTables, tableEntries } from './tables.ts';

/** A backup must never be what leaves a sign-in with no room. */
const RESERVED_BYTES = 100 * 2 ** 20;
const CHECK_EVERY_BYTES = 2 * 2 ** 20;
/** Allows for a file server's clock. */
const CLOCK_SLACK_MS = 5000;

export interface BackupOrder extends DatabaseAddress {
  file: string;
  madeAt: number;
}

async function* databaseEntries(order: BackupOrder): AsyncGenerator<Entry> {
  const reader = await openReader(order);
  try {
    const db = await reader.startTransaction().execute();
    try {
      await engineOf(db).holdStill(db);
      const migrations = await appliedMigrations(db);
      if (migrations.length === 0) throw new Error('The database holds nothing of Visitor Sign');
      const tables = Object.fromEntries(
        [...(await listTables(db))].map(([table, columns]) => [table, columns.map(({ name }) => name)]),
      );
      const stamp = { product: PRODUCT, format: FORMAT, version: product.version } as const;
      const manifest: Manifest = { ...stamp, madeAt: toIso(order.madeAt), migrations, tables };
      yield textEntry(ENTRY.manifest, JSON.stringify(manifest));
      for (const [table, columns] of Object.entries(tables)) yield* tableEntries(db, table, columns);
    } finally {
      await db.rollback().execute();
    }
  } finally {
    await reader.destroy();
  }
}

/**
 * A file is stored before the row that names it and never changes, so all that the snapshot names are there.
 * One that came later is left out: with no row, no erasure would find it after a restore.
 */
async function* fileEntries(root: string, folder: string, snapshotAt: number): AsyncGenerator<Entry> {
  for await (const item of (await opendir(join(root, folder)).catch(unlessMissing)) ?? []) {
    const name = folder + item.name;
    if (item.name.startsWith('.')) continue;
    if (item.isDirectory()) yield* fileEntries(root, `${name}/`, snapshotAt);
    if (!item.isFile()) continue;
    // An erasure may remove it meanwhile.
    const handle = await open(join(root, name)).catch(unlessMissing);
    if (!handle) continue;
    try {
      const { size, mtimeMs } = await handle.stat();
      const cameLater = mtimeMs > snapshotAt + CLOCK_SLACK_MS && mtimeMs <= Date.now();
      if (!cameLater) yield { name, size, content: handle.createReadStream({ autoClose: false }) };
    } finally {
      await handle.close();
    }
  }
}

async function* entriesOf(order: BackupOrder): AsyncGenerator<Entry> {
  let snapshotAt: number | undefined;
  for await (const entry of databaseEntries(order)) {
    snapshotAt ??= Date.now();
    yield entry;
  }
  yield textEntry(ENTRY.secret, await readFile(join(order.dataFolder, ENTRY.secret), 'utf8'));
  yield* fileEntries(order.dataFolder, ENTRY.files, snapshotAt ?? Date.now());
}

/** It waits for the disk as it goes, since one long wait at the end would hold up the server's commits. */
async function writeLeavingRoom(file: string, chunks: AsyncIterable<Buffer>): Promise<void> {
  await using handle = await open(file, 'wx', 0o600);
  let unchecked = 0;
  for await (const chunk of chunks) {
    await handle.appendFile(chunk);
    unchecked += chunk.length;
    if (unchecked < CHECK_EVERY_BYTES) continue;
    unchecked = 0;
    await handle.datasync();
    if ((await freeBytes(dirname(file))) < RESERVED_BYTES)
      throw Object.assign(new Error('The disk has less than 100 MB left'), { code: 'ENOSPC' });
  }
  await handle.sync();
}

/** The file appears whole or not at all, and only its owner can read it. Gives its size. */
export async function createBackup(order: BackupOrder): Promise<number> {
  const folder = dirname(order.file);
  const partial = join(folder, `.backup-${randomUUID()}${PARTIAL}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    await writeLeavingRoom(partial, packArchive(entriesOf(order)));
    await rename(partial, order.file);
  } finally {
    await rm(partial, { force: true });
  }
  await syncFolder(folder);
  return (await stat(order.file)).size;
}
