import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql as raw } from 'kysely';
import { startServer } from '../server.ts';
import { NEEDS_POSTGRES, startPeer } from '../testing/peer.ts';
import { scan } from '../testing/phone.ts';
import { eventually, testServer } from '../testing/server.ts';
import { addSite, listen, testSite } from '../testing/site.ts';

const TRY_AGAIN = 1013;
const namesIn = (live) => live.ofType('visit').map(({ visit }) => visit.name);

test(
  'events, passes and revocations cross to another process, and to no other account',
  NEEDS_POSTGRES,
  async (t) => {
    const site = await testSite(t);
    const rival = await addSite(site.server, { email: 'rita@example.com' });
    await using peer = await startPeer(site.server);
    const [kiosk, rivalKiosk] = [await site.pairKiosk(), await rival.pairKiosk()];
    const [desk, door, rivalDesk, rivalDoor] = await Promise.all(
      [site.api, kiosk, rival.api, rivalKiosk].map(({ token }) => listen(t, peer, token)),
    );

    const pass = await (await scan(site)).signIn('Ana');
    const { version } = await pass.api.get('/phone/pass');
    const changed = peer.as(pass.api).get(`/phone/pass?after=${version}`);
    await site.api.post('emergencies', { buildingId: site.building.id });
    assert.notEqual((await changed).version, version);
    await eventually(() => door.ofType('presence').length > 0 && door.ofType('rollCall').length > 0);

    await rival.signIn('Zed');
    await site.api.delete(`kiosks/${kiosk.id}`);
    await eventually(() => door.closedWith === 4401 && rivalDoor.ofType('presence').length > 0);
    await eventually(() => namesIn(rivalDesk).length > 0);
    assert.deepEqual([new Set(namesIn(desk)), namesIn(rivalDesk)], [new Set(['Ana']), ['Zed']]);
    assert.doesNotMatch(JSON.stringify([rivalDesk, rivalDoor]), new RegExp(`Ana|${site.building.id}`));
  },
);

test('every process hears all commits in their order, whatever their size', NEEDS_POSTGRES, async (t) => {
  const server = await testServer(t);
  await using second = await startPeer(server);
  await using third = await startPeer(server);
  const contexts = [server.ctx, second.ctx, third.ctx];
  const heard = contexts.map(({ bus }) => {
    const resources = [];
    bus.subscribe('account', (notice) => resources.push(notice.event?.resource ?? notice.kind));
    return resources;
  });

  const committed = [];
  await Promise.all(
    contexts.map(async ({ db, bus }) => {
      for (let round = 0; round < 30; round++)
        await db.write(async (tx) => {
          const resource = `${committed.length} ${'林😀'.repeat(round % 3 ? 1 : 20_000)}`;
          committed.push(resource);
          tx.afterCommit(() => bus.changed('account', resource));
        });
    }),
  );
  await eventually(() => heard.every(({ length }) => length >= committed.length));
  for (const resources of heard) assert.deepEqual(resources, committed);
});

test(
  'clients load afresh after a commit that nobody announced, and after a lost listener',
  NEEDS_POSTGRES,
  async (t) => {
    const { server, api, signIn, visitBody } = await testSite(t);
    await using peer = await startPeer(server);
    const before = await listen(t, peer, api.token);
    // What a process leaves that dies between its commit and its notification.
    await raw`update commit_count set commits = commits + 1`.execute(server.ctx.db.read);
    await eventually(() => before.closedWith === TRY_AGAIN);

    const between = await listen(t, peer, api.token);
    await raw`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'visitor-sign %'`.execute(
      server.ctx.db.read,
    );
    await eventually(() => between.closedWith === TRY_AGAIN);

    await eventually(() => server.ctx.bus.isWhole && peer.ctx.bus.isWhole);
    // A commit made while cut off is one more gap.
    await eventually(async () => {
      const after = await listen(t, peer, api.token);
      await signIn('Ana');
      await peer.as(api).post('visits', visitBody('Ben'));
      await eventually(() => after.closedWith || namesIn(after).includes('Ben'));
      return namesIn(after).includes('Ana');
    });
  },
);

test('a server with another secret is refused', NEEDS_POSTGRES, async (t) => {
  const { settings } = (await testServer(t)).ctx;
  const dataFolder = await mkdtemp(join(tmpdir(), 'visitor-sign-'));
  t.after(() => rm(dataFolder, { recursive: true }));
  await assert.rejects(
    startServer({ ...settings, dataFolder }),
    /is not the secret that this database was set up with/,
  );
});
