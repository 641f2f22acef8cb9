import assert from 'node:assert/strict';
import { mkdir, readdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '@visitor-sign/core/time';
import { verifyArchive } from '../../backup/archive.ts';
import { dailyName } from '../../backup/folder.ts';
import { tempFolder } from '../../testing/backups.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { backupJob } from './daily.service.ts';

/** Moves the clock with no job woken, and then runs this one to its end. */
function runAfter(server, ms) {
  server.now += ms;
  return backupJob.run(server.ctx);
}

test('by default a backup is made each day and the latest 14 are kept, with no other file touched', async (t) => {
  const site = await testSite(t, { env: { VISITOR_SIGN_BACKUPS_KEPT: '' } });
  const { server, api } = site;
  const folder = join(server.dataFolder, 'backups');
  assert.deepEqual(await api.get('backups'), {
    keeps: 14,
    stored: 0,
    last: null,
    overdue: false,
    failure: null,
  });
  await (await site.as('admin')).refused(403, 'GET', 'backups');

  const old = Array.from({ length: 14 }, (_, days) => dailyName(server.now - (days + 2) * DAY));
  const others = ['mine.tar.gz', 'before-upgrade-from-012-security.tar.gz', '.backup-left.partial'];
  await mkdir(folder);
  for (const name of [...old, ...others]) {
    await writeFile(join(folder, name), '');
    await utimes(join(folder, name), 0, 0);
  }
  assert.equal((await api.get('backups')).overdue, true);

  await runAfter(server, 0);
  assert.equal((await api.get('backups')).stored, 14);
  server.travel(5 * MINUTE);
  const today = dailyName(server.now);
  const kept = [today, ...old.slice(0, 13), 'mine.tar.gz'].sort();
  await eventually(async () => String((await readdir(folder)).sort()) === String(kept));
  const { size: bytes, mode } = await stat(join(folder, today));
  assert.equal(mode & 0o777, 0o600);
  assert.equal((await verifyArchive(join(folder, today))).madeAt, toIso(server.now));
  const state = {
    keeps: 14,
    stored: 14,
    last: { at: toIso(server.now), bytes },
    overdue: false,
    failure: null,
  };
  assert.deepEqual(await api.get('backups'), state);

  await runAfter(server, 1000);
  assert.deepEqual(await api.get('backups'), state);
  await runAfter(server, DAY);
  assert.equal((await api.get('backups')).last.at, toIso(server.now));
});

test('a failure shows, also after a restart, until a later backup succeeds; and an emergency comes first', async (t) => {
  const blocker = join(await tempFolder(t), 'share');
  await writeFile(blocker, '');
  const env = { VISITOR_SIGN_BACKUPS_KEPT: '3', VISITOR_SIGN_BACKUPS: join(blocker, 'backups') };
  const { server, api, building } = await testSite(t, { env });
  await runAfter(server, 0);
  await runAfter(server, 5 * MINUTE);
  await server.stop();
  await server.start();
  assert.deepEqual((await api.get('backups')).failure, { at: toIso(server.now), cause: 'notWritable' });

  await rm(blocker);
  await runAfter(server, 0);
  await api.post('emergencies', { buildingId: building.id, message: 'Fire. Leave now.' });
  await runAfter(server, HOUR);
  assert.equal((await api.get('backups')).last, null);
  await runAfter(server, 6 * HOUR);
  const { last, failure } = await api.get('backups');
  assert.deepEqual([last.at, failure], [toIso(server.now), null]);
});
