import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase, prepareDataFolder } from '../data-folder.ts';
import { appliedMigrations, migrate } from '../db/migrate.ts';
import { migrations } from '../db/migrations/index.ts';
import { connectPostgres } from '../db/postgres.ts';
import { sqliteFile } from '../db/reader.ts';
import { connectSqlite } from '../db/sqlite.ts';
import { startServer } from '../server.ts';
import { emptyPlace, reading, restoreInto, rowsIn } from '../testing/backups.ts';
import { testServer } from '../testing/server.ts';
import { verifyArchive } from './archive.ts';
import { restoreMarker } from './upgrade.ts';

const ALL = Object.keys(migrations).sort();
const EARLY = ALL.slice(0, 2);

async function earlyData(t) {
  const settings = await emptyPlace(t);
  await prepareDataFolder(settings.dataFolder);
  const db = settings.databaseUrl
    ? connectPostgres(settings.databaseUrl, assert.ifError)
    : connectSqlite(sqliteFile(settings.dataFolder), { readonly: false });
  await migrate(db, EARLY);
  await sql`
    insert into accounts values ('a', 'Quay', 'key', 0, 1)`.execute(db);
  await sql`
    insert into notifications (id, "accountId", kind, channel, recipient, payload, priority, status, attempts,
      "dueAt", "leasedUntil", "createdAt", "updatedAt")
    values ('n', 'a', 'arrival', 'email', 'hana@example.com', '{}', 20, 'sent', 1, 1, 0, 1, 1)`.execute(db);
  await db.destroy();
  return settings;
}

const open = (settings) => openDatabase(settings, assert.ifError);

test('an upgrade backs up first, and that backup restores to what the upgrade gave', async (t) => {
  const settings = await earlyData(t);
  await (await open(settings)).close();
  await (await open(settings)).close();
  const name = 'before-upgrade-from-002-visits.tar.gz';
  assert.deepEqual(await readdir(settings.backupFolder), [name]);
  const file = join(settings.backupFolder, name);
  assert.deepEqual((await verifyArchive(file)).migrations, EARLY);

  const place = await emptyPlace(t);
  await restoreInto(place, file);
  const rows = await rowsIn(place);
  assert.equal(rows.notifications[0].lane, 'a');
  assert.deepEqual(rows.notifications, (await rowsIn(settings)).notifications);
  assert.deepEqual(await reading(place, appliedMigrations), ALL);
});

test('with no backup there is no upgrade', async (t) => {
  const settings = await earlyData(t);
  await writeFile(settings.backupFolder, 'not a folder');
  await assert.rejects(open(settings), /not upgraded, since its backup failed/);
  assert.deepEqual(await reading(settings, appliedMigrations), EARLY);
});

test('data from a newer version is refused, and a restore goes back from it', async (t) => {
  const settings = await earlyData(t);
  const db = await open(settings);
  await db.write(async (tx) => {
    await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(tx.sql);
    await sql`create table later (id text)`.execute(tx.sql);
  });
  await db.close();
  await assert.rejects(open(settings), /from a newer version of Visitor Sign.*999-later/);

  const [name] = await readdir(settings.backupFolder);
  await restoreInto(settings, join(settings.backupFolder, name), { replace: true });
  assert.equal((await rowsIn(settings)).later, undefined);
  await (await open(settings)).close();
});

test('no server starts on a restore that was cut off', async (t) => {
  const settings = await earlyData(t);
  await writeFile(restoreMarker(settings.dataFolder), '');
  await assert.rejects(open(settings), /has not finished. Run it again with --replace/);
});

test('a second server on one SQLite data folder is refused', async (t) => {
  const server = await testServer(t, { env: { DATABASE_URL: '' } });
  await assert.rejects(startServer(server.ctx.settings), /Another server is running on/);
});
