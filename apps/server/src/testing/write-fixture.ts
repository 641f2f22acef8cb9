// Writes what this version leaves on disk into a new folder under apps/server/fixtures, for later versions to
// open: `node apps/server/src/testing/write-fixture.ts`. Run it for each release that adds a migration.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createQueue } from '@visitor-sign/core/queue';
import { migrations } from '../db/migrations/index.ts';
import { sqliteFile } from '../db/reader.ts';
import { backUp, FIXTURES, rowsIn } from './backups.ts';
import { muchSeen } from './much-seen.ts';

/** As the app and the browser both store it: an entry and a body under a number. */
async function queueOf({ server, kiosk, building, arrival, given }, leaves) {
  const writes = [];
  const append = async (entry, body) => {
    const seq = 1000 + writes.length;
    writes.push({ seq, entry: JSON.stringify(entry), body });
    return seq;
  };
  const queue = createQueue({ append }, () => {});
  const origin = { kioskId: kiosk.id };
  const add = (fact) => queue.add({ id: randomUUID(), at: server.now, origin, ...fact }, building.id);
  await add({ kind: 'signIn', arrival: arrival('Quentin Queued', given) });
  await add({ kind: 'signOut', visitId: leaves });
  await add({ kind: 'emergencyStart', buildingId: building.id, message: 'Drill. Leave now.', drill: true });
  return writes;
}

await test('the fixture is written', async (t) => {
  const folder = join(FIXTURES, Object.keys(migrations).sort().at(-1));
  if (existsSync(folder)) throw new Error(`${folder} exists, and a fixture is never rewritten`);
  const site = await muchSeen(t, { DATABASE_URL: '' });
  const { server, api, kiosk, building, first } = site;
  const leaving = await kiosk.signIn(site.arrival('Lea Leaving'));
  await api.post('watch-entries', { name: 'Mal Feasance' });
  const onSite = await site.onSite();
  await site.delivered();
  await server.stop();

  const rows = await rowsIn(server.ctx.settings);
  const known = {
    now: new Date(server.now).toISOString(),
    buildingId: building.id,
    kioskToken: kiosk.token,
    photographed: first.id,
    leaving: leaving.name,
    onSite,
    rows: Object.fromEntries(Object.entries(rows).map(([table, { length }]) => [table, length])),
  };
  const json = (name, value) => writeFile(join(folder, name), `${JSON.stringify(value, null, 2)}\n`);
  await mkdir(folder, { recursive: true });
  await cp(await backUp(t, server), join(folder, 'backup.tar.gz'));
  await writeFile(
    join(folder, 'visitor-sign.db.gz'),
    gzipSync(await readFile(sqliteFile(server.dataFolder)), { level: 9 }),
  );
  await json('queue.json', await queueOf(site, leaving.id));
  await json('known.json', known);
});
