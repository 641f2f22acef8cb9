import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR } from '@visitor-sign/core/time';
import { sql } from 'kysely';
import { openDatabase } from '../data-folder.ts';
import { sqliteFile } from '../db/reader.ts';
import {
  backUp,
  command,
  emptyPlace,
  filesIn,
  reading,
  restoreInto,
  rowsIn,
  tempFolder,
} from '../testing/backups.ts';
import { muchSeen } from '../testing/much-seen.ts';
import { clientOf, eventually, testServer } from '../testing/server.ts';
import { testSite } from '../testing/site.ts';
import { testSmtp } from '../testing/smtp.ts';
import { listTables } from './tables.ts';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Values that JSON, a driver or a cast could change. */
const AWKWARD = {
  text: ['', 'null', '007', '1e3', '["a"]', '{"a": 1}', `'"\\ \n\t\u2028 陈 ليلى 👩🏽‍🚒`],
  integer: [0, -1, 2 ** 31 - 1],
  bigint: [0, -1, Number.MAX_SAFE_INTEGER],
};

/** Gives a row to each table that the main flows leave empty, whatever tables there are by now. */
async function fillEmptyTables(settings, ids) {
  const db = await openDatabase(settings, assert.ifError);
  const filled = await rowsIn(settings);
  let turn = 0;
  await db.write(async ({ sql: tx }) => {
    for (const [table, columns] of await listTables(tx)) {
      for (const { name, type } of columns) assert.ok(AWKWARD[type], `${table}.${name}: ${type} is untried`);
      if (filled[table].length > 0) continue;
      const row = columns.map(({ name, type }) => [
        name,
        ids[name] ?? AWKWARD[type][turn++ % AWKWARD[type].length],
      ]);
      await tx.insertInto(table).values(Object.fromEntries(row)).execute();
    }
  });
  await db.close();
}

const fittingsIn = (settings) =>
  reading(settings, async (db) => {
    const query = settings.databaseUrl
      ? sql`select indexdef as text from pg_indexes where schemaname = 'public'
          union all select conname || pg_get_constraintdef(oid) from pg_constraint where conrelid > 16383 and contype <> 'n'
          union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
          union all select 'sequence ' || sequencename from pg_sequences`
      : sql`select name || coalesce(sql, '') as text from sqlite_schema`;
    return (await query.execute(db)).rows.map(({ text }) => text).sort();
  });

test('a backup made on SQLite comes back row for row on either database, and its tokens, kiosks and photos work', async (t) => {
  const site = await muchSeen(t, { DATABASE_URL: '' });
  const { server, api, kiosk, host, first } = site;
  const entry = await api.post('watch-entries', { name: 'Mal Feasance' });
  const photo = await api.get(`visits/${first.id}/photo`);
  const counted = (await api.list('visits?limit=200')).length;
  await server.stop();
  const source = server.ctx.settings;
  const plain = await backUp(t, server);
  await fillEmptyTables(source, { accountId: api.accountId, userId: host.id, entryId: entry.id });
  const rows = await rowsIn(source);
  assert.deepEqual(
    Object.keys(rows).filter((table) => rows[table].length === 0),
    [],
  );

  const [there, back, fresh] = [
    await emptyPlace(t),
    await emptyPlace(t, { sqlite: true }),
    await emptyPlace(t),
  ];
  await restoreInto(there, await backUp(t, server));
  assert.deepEqual(await rowsIn(there), rows);
  assert.deepEqual(await filesIn(there), await filesIn(source));
  await restoreInto(back, await backUp(t, { ctx: { settings: there }, now: server.now }));
  assert.deepEqual(await rowsIn(back), rows);

  const moved = await testServer(t, { now: new Date(server.now).toISOString() });
  await moved.stop();
  const fittings = await fittingsIn(moved.ctx.settings);
  assert.deepEqual(
    fittings.filter((text) => /^(sequence|sqlite_sequence)/.test(text)),
    [],
    'No counter is carried over',
  );
  await restoreInto(moved.ctx.settings, plain);
  await restoreInto(fresh, plain);
  assert.deepEqual(await fittingsIn(fresh), fittings);
  await moved.start();
  assert.equal(moved.ctx.db.engine, onPostgres ? 'postgres' : 'sqlite');
  const owner = clientOf(moved, api.token, api.accountId);
  assert.deepEqual(await owner.get(`visits/${first.id}/photo`), photo);
  assert.equal((await owner.list('visits?limit=200')).length, counted);
  const fact = kiosk.fact('signIn', { arrival: site.arrival('Nia Newcomer') });
  const { results } = await clientOf(moved, kiosk.token).post('/device/sync', {
    sentAt: moved.now,
    facts: [fact],
  });
  assert.equal(results[0].status, 'applied');
  assert.deepEqual(
    (await owner.list('visits?q=newcomer')).map(({ id }) => id),
    [fact.id],
  );
});

test('a backup of a busy server is one moment: every visit has its person and its signature', async (t) => {
  const site = await testSite(t, { type: { signature: true } });
  let [busy, count] = [true, 0];
  const signature = { kind: 'typed', text: 'A' };
  const load = (async () => {
    while (busy)
      await site.signIn(
        { name: `Ana ${count++}`, email: `a${count}@example.org` },
        { hostUserId: site.host.id, signature },
      );
  })();
  await eventually(() => count > 3);
  const file = await backUp(t, site.server);
  busy = false;
  await load;

  const place = await emptyPlace(t);
  await restoreInto(place, file);
  const [{ visits, people }, files] = [await rowsIn(place), await filesIn(place)];
  const ids = (rows, column) => [...new Set(rows.map((row) => row[column]))].sort();
  assert.ok(visits.length >= 3);
  assert.deepEqual(ids(visits, 'personId'), ids(people, 'id'));
  for (const { signatureFile } of visits) assert.ok(files[`files/${signatureFile}`]);
});

test('the commands back up a running server, and restore only once it is stopped and they are told to replace', async (t) => {
  const site = await testSite(t);
  const { server } = site;
  const run = async (failed, pattern, ...args) => {
    const result = await command(server.ctx.settings, args);
    assert.match(result.output, pattern);
    assert.equal(result.failed, failed);
    return result.output;
  };
  const file = join(await tempFolder(t), 'mine.tar.gz');
  await site.signIn('Ana Before');
  await run(false, /^Backed up to/, 'backup', file);
  assert.equal((await stat(file)).mode & 0o777, 0o600);
  await run(true, /exists/, 'backup', file);
  await site.signIn('Ben After');
  await run(true, /A server or another program is using/, 'restore', file, '--replace');

  await server.stop();
  const before = await rowsIn(server.ctx.settings);
  await assert.rejects(restoreInto(server.ctx.settings, file), /already holds data/);
  assert.deepEqual(await rowsIn(server.ctx.settings), before);
  const output = await run(false, /^Restored/, 'restore', '--replace', file);
  await server.start();
  assert.deepEqual(await site.onSite(), ['Ana Before']);

  const [, aside] = /there before is in (\S+)\. /.exec(output);
  const old = onPostgres ? await emptyPlace(t) : { dataFolder: aside };
  if (onPostgres) await restoreInto(old, join(aside, 'backup.tar.gz'));
  assert.deepEqual(await rowsIn(old), before);
});

test('a database that cannot be read is put aside like any other', { skip: onPostgres }, async (t) => {
  const { server, signIn, onSite } = await testSite(t);
  await signIn('Ana Costa');
  const file = await backUp(t, server);
  await server.stop();
  await writeFile(sqliteFile(server.dataFolder), 'what a failing disk left'.repeat(100));
  await assert.rejects(restoreInto(server.ctx.settings, file), /already holds data/);
  const { setAside } = await restoreInto(server.ctx.settings, file, { replace: true });
  assert.match(await readFile(sqliteFile(setAside), 'utf8'), /failing disk/);
  await server.start();
  assert.deepEqual(await onSite(), ['Ana Costa']);
});

test("another program's database is never emptied", { skip: !onPostgres }, async (t) => {
  const [file, place] = [await backUp(t, (await testSite(t)).server), await emptyPlace(t)];
  await reading(place, (db) => sql`create table payroll (id text)`.execute(db));
  await assert.rejects(restoreInto(place, file, { replace: true }), /another program's tables/);
});

test('a restore that fails half way leaves the data as it was', async (t) => {
  const { server, signIn } = await testSite(t);
  await signIn('Ana Costa');
  await server.ctx.db.write(({ sql: tx }) => sql`alter table visits add column stray text`.execute(tx));
  const file = await backUp(t, server);
  await server.stop();
  const [rows, names] = [await rowsIn(server.ctx.settings), await readdir(server.dataFolder)];
  await assert.rejects(
    restoreInto(server.ctx.settings, file, { replace: true }),
    /visits has no column stray/,
  );
  assert.deepEqual(await rowsIn(server.ctx.settings), rows);
  assert.deepEqual(await readdir(server.dataFolder), names);
});

test('a kiosk that is ahead of the restored server loses nothing that it still holds', async (t) => {
  const site = await testSite(t);
  const { server, api, arrival } = site;
  const kiosk = await site.pairKiosk();
  const file = await backUp(t, server);
  server.travel(HOUR);
  const forgotten = await kiosk.signIn(arrival('Fay Forgotten'));
  const [field] = await site.addFields({ label: 'Car' });
  const host = await api.post('users', { name: 'New Host' });
  const [{ version: formVersion }] = (await kiosk.get('/device/config')).forms;
  const type = await api.post('visitor-types', { buildingId: site.building.id, name: 'Auditor' });
  const later = await site.pairKiosk();
  const held = [
    kiosk.fact('signOut', { visitId: forgotten.id }),
    kiosk.fact('signIn', {
      arrival: arrival('Hal Held', { formVersion, hostUserId: host.id, answers: { [field.id]: 'AB1' } }),
    }),
  ];
  const orphan = later.fact('signIn', { arrival: arrival('Ola Orphan'), origin: { kioskId: later.id } });

  await server.stop();
  await restoreInto(server.ctx.settings, file, { replace: true, now: server.now });
  await server.start();
  assert.deepEqual(
    (await kiosk.sync(held)).map(({ status }) => status),
    ['applied', 'applied'],
  );
  assert.notEqual((await kiosk.get('/device/config')).forms[0].version, formVersion);
  await kiosk.sync([kiosk.fact('signIn', { arrival: arrival('Tia Typed', { visitorTypeId: type.id }) })]);
  await later.refused(401, 'GET', '/device/config');
  await (await site.pairKiosk()).sync([orphan]);
  assert.deepEqual(await site.onSite(), ['Hal Held', 'Ola Orphan', 'Tia Typed']);
});

test('messages queued in an old backup wait for Retry, and those in a fresh one are sent', async (t) => {
  const smtp = await testSmtp(t);
  smtp.refuseWith = 451;
  const { server, api, host, signIn } = await testSite(t, { env: { SMTP_URL: smtp.url } });
  await signIn('Ana Costa', { hostUserId: host.id });
  const mail = async () => (await api.list('notifications')).find(({ channel }) => channel === 'email');
  await eventually(async () => (await mail()).attempts === 1);
  const [file, madeAt] = [await backUp(t, server), server.now];
  smtp.refuseWith = 0;
  async function restoreAfter(ms) {
    await server.stop();
    server.now = madeAt + ms;
    const restored = await restoreInto(server.ctx.settings, file, { replace: true, now: server.now });
    await server.start();
    return restored.heldMessages;
  }

  assert.equal(await restoreAfter(HOUR), 0);
  await eventually(() => smtp.messages.length === 1);
  assert.equal(await restoreAfter(DAY), 1);
  const { id, status, error } = await mail();
  assert.deepEqual(
    [status, /Held back after a restore/.test(error), smtp.messages.length],
    ['failed', true, 1],
  );
  await api.post(`notifications/${id}/retry`);
  await eventually(() => smtp.messages.length === 2);
});
