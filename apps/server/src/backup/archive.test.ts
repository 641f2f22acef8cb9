import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync, promises as fs } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { addressOf } from '../db/reader.ts';
import { StartupError } from '../settings.ts';
import { backUp, emptyPlace, restoreInto } from '../testing/backups.ts';
import { testSite } from '../testing/site.ts';
import { packArchive, readArchive, readText, textEntry, verifyArchive } from './archive.ts';
import { createBackup } from './create.ts';

/** A sound archive with other entries. */
async function repacked(file, change) {
  const entries = {};
  for await (const entry of readArchive(file)) entries[entry.name] = await readText(entry);
  return buffer(packArchive(Object.entries(change(entries)).map(([name, text]) => textEntry(name, text))));
}

const withManifest = (changes) => (entries) => ({
  ...entries,
  'manifest.json': JSON.stringify({ ...JSON.parse(entries['manifest.json']), ...changes }),
});

test('an archive that cannot be trusted is refused with its cause, before anything is made', async (t) => {
  const site = await testSite(t);
  await site.signIn('Ana Costa');
  const [file, place] = [await backUp(t, site.server), await emptyPlace(t, { sqlite: true })];
  const [good, bad] = [await readFile(file), `${file}.bad`];
  const tar = gunzipSync(good);
  const newer = /made by a newer version of Visitor Sign \(9\.0\.0\)/;
  const cases = [
    [good.subarray(0, good.length / 2), /is damaged: it is cut short/],
    [good.subarray(0, -1), /is damaged: it is cut short/],
    [
      gzipSync(Buffer.from(tar.toString('latin1').replace('Ana Costa', 'Eva Costa'), 'latin1')),
      /do not match its checksum/,
    ],
    [gzipSync(tar.subarray(0, tar.lastIndexOf('sha256\0'))), /ends before its checksum/],
    ['Dear diary', /is not a backup of Visitor Sign/],
    [gzipSync('Dear diary'.repeat(200)), /is not a backup of Visitor Sign/],
    [await site.api.get('export'), /is not a backup of Visitor Sign/],
    [await repacked(file, withManifest({ product: 'other' })), /is not a backup of Visitor Sign/],
    [await repacked(file, withManifest({ version: '9.0.0', format: 2, tables: 'changed' })), newer],
    [
      await repacked(file, withManifest({ version: '9.0.0', migrations: ['001-accounts', '999-later'] })),
      newer,
    ],
    [
      await repacked(file, (entries) => ({ ...entries, 'files/../../outside': 'x' })),
      /an entry that no backup has/,
    ],
    [await repacked(file, ({ secret: _, ...entries }) => entries), /lacks the secret/],
  ];
  for (const [bytes, cause] of cases) {
    await writeFile(bad, bytes);
    await assert.rejects(restoreInto(place, bad), cause);
  }
  await assert.rejects(restoreInto(place, `${file}.missing`), /Cannot read .*ENOENT/);
  assert.equal(existsSync(place.dataFolder), false);

  // The first ten bytes are gzip's header, most of which means nothing.
  const anywhere = fc.integer({ min: 10, max: good.length - 1 });
  const refused = async (bytes) => {
    await writeFile(bad, bytes);
    await assert.rejects(verifyArchive(bad), StartupError);
  };
  await fc.assert(
    fc.asyncProperty(anywhere, async (at) => {
      const flipped = good.map((byte, index) => (index === at ? ~byte : byte));
      // In a run of zeros, a changed distance unpacks to the very same bytes.
      const unpacked = await Promise.try(gunzipSync, flipped).catch(() => null);
      if (!unpacked?.equals(tar)) await refused(flipped);
      await refused(good.subarray(0, at));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a backup that fails leaves the earlier file as it was, and nothing else', async (t) => {
  const { server } = await testSite(t);
  const file = await backUp(t, server);
  const before = await readFile(file);
  await rm(join(server.dataFolder, 'secret'));
  await mkdir(join(server.dataFolder, 'secret'));
  await assert.rejects(createBackup({ ...addressOf(server.ctx.settings), file, madeAt: 0 }), {
    code: 'EISDIR',
  });
  assert.deepEqual(await readdir(dirname(file)), ['backup.tar.gz']);
  assert.deepEqual(await readFile(file), before);
});

test('a large file comes back whole, and a backup gives up before it fills the disk', async (t) => {
  const { server } = await testSite(t);
  const video = randomBytes(9 * 2 ** 20);
  await server.ctx.files.put('media/safety.mp4', video);
  const [file, place] = [await backUp(t, server), await emptyPlace(t, { sqlite: true })];
  await restoreInto(place, file);
  assert.ok(video.equals(await readFile(join(place.dataFolder, 'files/media/safety.mp4'))));

  const statfs = t.mock.method(fs, 'statfs', async () => ({ bavail: 99, bsize: 2 ** 20 }));
  syncBuiltinESMExports();
  t.after(() => {
    statfs.mock.restore();
    syncBuiltinESMExports();
  });
  const order = { ...addressOf(server.ctx.settings), file: `${file}.next`, madeAt: 0 };
  await assert.rejects(createBackup(order), { code: 'ENOSPC' });
  assert.deepEqual(await readdir(dirname(file)), ['backup.tar.gz']);
});
