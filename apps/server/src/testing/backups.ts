import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { sql } from 'kysely';
import { createBackup } from '../backup/create.ts';
import { restoreBackup } from '../backup/restore.ts';
import { MIGRATION_TABLES } from '../db/migrate.ts';
import { addressOf, openReader } from '../db/reader.ts';
import { readSettings } from '../settings.ts';
import { throwawayDatabase } from './server.ts';

const MAIN = join(import.meta.dirname, '../cli/main.ts');
export const FIXTURES = join(import.meta.dirname, '../../fixtures');

export async function tempFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder and a database that no server has used. */
export async function emptyPlace(t, { sqlite = false } = {}) {
  const database = sqlite ? undefined : await throwawayDatabase();
  t.after(() => database?.drop());
  return readSettings({ VISITOR_SIGN_DATA: join(await tempFolder(t), 'data'), DATABASE_URL: database?.url });
}

const envOf = ({ dataFolder, databaseUrl }) => ({
  VISITOR_SIGN_DATA: dataFolder,
  DATABASE_URL: databaseUrl,
  NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE,
});

export function command(settings, args, input = ''): Promise<{ failed: boolean; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [MAIN, ...args], { env: envOf(settings) }, (error, out, err) =>
      resolve({ failed: Boolean(error), output: out + err }),
    ).stdin.end(input);
  });
}

export async function backUp(t, server) {
  const file = join(await tempFolder(t), 'backup.tar.gz');
  await createBackup({ ...addressOf(server.ctx.settings), file, madeAt: server.now });
  return file;
}

export const restoreInto = (settings, file, choices = {}) =>
  restoreBackup({ ...addressOf(settings), file, replace: false, now: 0, ...choices });

/** Stops the server, restores in place of its data, and starts it again. */
export async function restoreOver(server, file, choices = {}) {
  await server.stop();
  const restored = await restoreInto(server.ctx.settings, file, {
    replace: true,
    now: server.now,
    ...choices,
  });
  await server.start();
  return restored;
}

export async function reading(settings, work) {
  const db = await openReader(settings);
  return work(db).finally(() => db.destroy());
}

/** Every row of every table, found by Kysely and not by the code under test. */
export const rowsIn = (settings) =>
  reading(settings, async (db) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
      if (MIGRATION_TABLES.includes(name)) continue;
      const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
      tables[name] = rows
        .map((row) => ({ ...row }))
        .sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
    }
    return tables;
  });

export async function filesIn({ dataFolder }) {
  const items = await readdir(join(dataFolder, 'files'), { recursive: true, withFileTypes: true });
  const paths = items.filter((item) => item.isFile()).map((item) => join(item.parentPath, item.name));
  const files = {};
  for (const path of [...paths, join(dataFolder, 'secret')])
    files[relative(dataFolder, path)] = await readFile(path, 'base64');
  return files;
}
