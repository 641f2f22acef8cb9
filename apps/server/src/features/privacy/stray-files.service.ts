import { readdir, stat } from 'node:fs/promises';
import { posix } from 'node:path';
import { crc32 } from 'node:zlib';
import { DAY, HOUR } from '@visitor-sign/core/time';
import { unlessMissing } from '../../adapters/disk.ts';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { listAccountIds } from '../access/index.ts';
import { eachVisit } from './walks.repository.ts';

/** Far longer than a sign-in takes from storing its photo to its commit. */
const SETTLED_AFTER = HOUR;

const stateOf = perServer((ctx) => ({ dueAt: ctx.now() + SETTLED_AFTER }));

/** Only those of this database's accounts, so that a server which is given the wrong database removes nothing. */
async function listFolders({ db, files }: Context): Promise<string[]> {
  const folders: string[] = [];
  for (const id of await listAccountIds(db.read)) {
    const entries = await readdir(files.path(`visits/${id}`), { withFileTypes: true }).catch(unlessMissing);
    for (const entry of entries ?? []) if (entry.isDirectory()) folders.push(`visits/${id}/${entry.name}`);
  }
  return folders;
}

async function sweep(ctx: Context): Promise<void> {
  const { db, files, closing } = ctx;
  // By the system's clock, as the files' times are.
  const settledBefore = Date.now() - SETTLED_AFTER;
  // Checksums, since millions of names would take too much memory. A clash only keeps a file.
  const named = new Map((await listFolders(ctx)).map((folder): [string, number[]] => [folder, []]));
  if (named.size === 0) return;
  for await (const { photoFile, signatureFile } of eachVisit(db.read, closing))
    for (const file of [photoFile, signatureFile])
      if (file) named.get(posix.dirname(file))?.push(crc32(file));

  for (const [folder, checksums] of named) {
    // A walk that was cut short has not seen every visit.
    if (closing.aborted) return;
    const kept = new Set(checksums);
    for (const name of await readdir(files.path(folder))) {
      const file = `${folder}/${name}`;
      if (kept.has(crc32(file))) continue;
      const stray = await stat(files.path(file)).catch(unlessMissing);
      if (stray?.isFile() && stray.mtimeMs <= settledBefore) await files.remove(file);
    }
  }
}

/** A photo or signature is stored ahead of its visit, so a crash between the two leaves a file that no erasure finds. */
export const strayFilesJob: Job = {
  name: 'remove-stray-files',
  everyMs: HOUR / 4,
  async run(ctx) {
    const state = stateOf(ctx);
    if (ctx.now() < state.dueAt) return false;
    await sweep(ctx);
    state.dueAt = ctx.now() + DAY;
    return false;
  },
};
