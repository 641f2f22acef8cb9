import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createQueue, drain } from '@visitor-sign/core/queue';
import { openDatabase } from '../data-folder.ts';
import { sqliteFile } from '../db/reader.ts';
import { FIXTURES, restoreInto, rowsIn } from '../testing/backups.ts';
import { clientOf, testServer } from '../testing/server.ts';

/** The fixtures' own, whatever other tests come to use. */
const LOGIN = { email: 'olive@example.com', password: 'correct horse battery' };

async function sendQueue(server, kiosk, writes, buildingId) {
  let held = writes.map(({ seq, entry, body }) => ({ entry: { ...JSON.parse(entry), seq }, body }));
  const storage = {
    entriesAfter: async (seq) => held.map(({ entry }) => entry).filter((entry) => entry.seq > seq),
    bodies: async (seqs) => seqs.map((seq) => held.find(({ entry }) => entry.seq === seq).body),
    update: async ({ refusal }) => assert.fail(refusal.message),
    async remove(seqs) {
      held = held.filter(({ entry }) => !seqs.includes(entry.seq));
    },
  };
  const queue = createQueue(storage, () => {});
  await queue.scan();
  await drain(queue, {
    buildingId,
    send: (request) => kiosk.send('POST', '/device/sync', request),
    clock: { now: () => server.now },
    report: () => ({}),
    keep: async () => {},
  });
  assert.deepEqual(held, []);
}

for (const version of readdirSync(FIXTURES)) {
  const path = (name) => join(FIXTURES, version, name);
  const json = async (name) => JSON.parse(await readFile(path(name), 'utf8'));

  async function assertWhole(settings) {
    const [known, rows] = [await json('known.json'), await rowsIn(settings)];
    for (const [table, count] of Object.entries(known.rows)) assert.equal(rows[table].length, count, table);
  }

  async function assertWorks(server) {
    const { buildingId, kioskToken, photographed, leaving, onSite } = await json('known.json');
    const { token, accountId } = await clientOf(server).post('/auth/login', LOGIN);
    const api = clientOf(server, token, accountId);
    const names = async () => (await api.list('visits?status=onSite')).map(({ name }) => name).sort();
    assert.deepEqual(await names(), onSite);
    assert.equal(
      (await api.send('GET', `visits/${photographed}/photo`)).headers.get('content-type'),
      'image/jpeg',
    );
    await sendQueue(server, clientOf(server, kioskToken), await json('queue.json'), buildingId);
    assert.deepEqual(await names(), [...onSite.filter((name) => name !== leaving), 'Quentin Queued'].sort());
    assert.equal((await api.list('emergencies')).length, 2);
  }

  async function serverWithBackup(t, env = {}) {
    const server = await testServer(t, { now: (await json('known.json')).now, env });
    await server.stop();
    await restoreInto(server.ctx.settings, path('backup.tar.gz'));
    return server;
  }

  test(`the backup and the tablet's queue of ${version} open whole`, async (t) => {
    const server = await serverWithBackup(t);
    await assertWhole(server.ctx.settings);
    await server.start();
    await assertWorks(server);
  });

  test(`the database of ${version} opens whole, and agrees with its backup`, async (t) => {
    const database = gunzipSync(await readFile(path('visitor-sign.db.gz')));
    const server = await serverWithBackup(t, { DATABASE_URL: '' });
    const { settings } = server.ctx;
    const restored = await rowsIn(settings);
    await writeFile(sqliteFile(settings.dataFolder), database);
    await (await openDatabase(settings, assert.ifError)).close();
    await assertWhole(settings);
    assert.deepEqual(await rowsIn(settings), restored);
    await server.start();
    await assertWorks(server);
  });
}
