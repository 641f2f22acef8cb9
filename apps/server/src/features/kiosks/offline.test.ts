import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { quietKiosks } from './quiet.service.ts';

const originOf = (kiosk, at, ms = 0) => ({
  kioskId: kiosk.id,
  lastSync: { at, skew: 0 },
  uptime: { run: 'r', ms },
});

test('a visitor who came while the clock said 1970 is inside, though it was right again at the sync', async (t) => {
  const { api, server, arrival, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  const origin = originOf(kiosk, server.now, 5000);
  server.travel(2 * DAY);
  const fact = kiosk.fact('signIn', { arrival: arrival('Ana'), origin }, 5000);
  server.travel(HOUR);
  await kiosk.post('/device/sync', {
    sentAt: server.now,
    uptime: { run: 'r', ms: 5000 + HOUR },
    facts: [fact],
  });
  const { status, inAt, flags } = await api.get(`visits/${fact.id}`);
  assert.deepEqual([status, inAt, flags], ['signedIn', '2027-01-13T09:00:00.000Z', ['clockCorrected']]);
});

test('a fact that the server fails on holds up no other, is shown once, and is recorded when that is mended', async (t) => {
  const { api, server, arrival, pairKiosk, onSite } = await testSite(t);
  const kiosk = await pairKiosk();
  const { features } = server.ctx;
  server.ctx.log.level = 'silent';
  server.ctx.features = [
    ...features,
    { onVisit: async (_, { after }) => assert.notEqual(after.name, 'Ana') },
  ];
  const [ana, ben] = ['Ana', 'Ben'].map((name) => kiosk.fact('signIn', { arrival: arrival(name) }));
  const results = await kiosk.sync([ana, ben]);
  assert.deepEqual(
    results.map(({ status, code }) => code ?? status),
    ['server_fault', 'applied'],
  );
  await kiosk.sync([ana]);
  assert.equal((await api.list('refusals')).length, 1);

  server.ctx.features = features;
  server.travel(HOUR);
  await kiosk.sync([ana]);
  assert.deepEqual(await onSite(), ['Ana', 'Ben']);
  assert.equal((await api.get(`visits/${ana.id}`)).inAt, '2027-01-11T09:00:00.000Z');
});

test('only an admin of its building recovers a revoked kiosk’s visits, at their own door and time', async (t) => {
  const { api, server, arrival, pairKiosk, as, entryPoint } = await testSite(t);
  const kiosk = await pairKiosk();
  const fact = kiosk.fact('signIn', { arrival: arrival('Ana'), origin: originOf(kiosk, server.now) });
  await api.delete(`kiosks/${kiosk.id}`);
  server.travel(HOUR);
  const body = { sentAt: server.now, facts: [fact] };
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  await (await as('reception')).refused(403, 'POST', 'kiosks/recovered', body);
  const elsewhere = await as('admin', { buildingIds: [annex.id] });
  assert.equal((await elsewhere.post('kiosks/recovered', body)).results[0].code, 'not_permitted');
  assert.deepEqual(await api.list('visits'), []);

  for (const _ of [1, 2]) await api.post('kiosks/recovered', body);
  assert.deepEqual(
    (await api.list('visits')).map(({ entryPointId, inAt }) => [entryPointId, inAt]),
    [[entryPoint.id, '2027-01-11T09:00:00.000Z']],
  );
});

test('a tablet speaks for the revoked kiosk that it was, and not for one that is in use', async (t) => {
  const { api, server, arrival, pairKiosk, building, entryPoint } = await testSite(t);
  const south = await api.post('entry-points', { buildingId: building.id, name: 'South Door' });
  const [before, other, now] = [await pairKiosk(), await pairKiosk(), await pairKiosk(south.id)];
  await api.delete(`kiosks/${before.id}`);
  const facts = [before, other].map((kiosk) =>
    now.fact('signIn', { arrival: arrival('Ana'), origin: originOf(kiosk, server.now) }),
  );
  await now.sync(facts);
  const visits = await Promise.all(facts.map(({ id }) => api.get(`visits/${id}`)));
  assert.deepEqual(
    visits.map(({ entryPointId }) => entryPointId),
    [entryPoint.id, south.id],
  );
});

test('a tablet is told for 12 hours of someone signed out automatically, until they sign out', async (t) => {
  const { api, server, signIn, pairKiosk, onSite } = await testSite(t);
  const kiosk = await pairKiosk();
  const listed = async () =>
    (await kiosk.list('/device/presence')).map(({ name, autoOutAt }) => [name, autoOutAt]);
  const [ana] = [await signIn('Ana'), await signIn('Ben')];
  server.travel('2027-01-12T01:00:00Z');
  await eventually(async () => (await onSite()).length === 0);
  await kiosk.sync([kiosk.fact('signOut', { visitId: ana.id })]);
  assert.equal((await api.get(`visits/${ana.id}`)).outAt, '2027-01-12T01:00:00.000Z');
  assert.deepEqual(await listed(), [['Ben', '2027-01-12T00:00:00.000Z']]);
  server.travel('2027-01-12T12:00:00Z');
  assert.deepEqual(await listed(), []);
});

/** Lets time pass with the server watching. */
async function watchUntil(server, time) {
  while (server.now < Date.parse(time)) {
    server.now += 5 * MINUTE;
    await quietKiosks.run(server.ctx);
  }
}

test('admins hear once of a quiet kiosk, in opening hours, and again only after it has come back', async (t) => {
  const { server, pairKiosk, as, messages, delivered } = await testSite(t);
  const kiosk = await pairKiosk();
  await as('reception');
  const told = 'kioskQuiet email olive@example.com';
  await watchUntil(server, '2027-01-11T09:10:00Z');
  assert.deepEqual(await messages(), []);
  await watchUntil(server, '2027-01-11T09:15:00Z');
  await delivered();
  assert.match(
    (await server.outbox('email'))[0].text,
    /Subject: Kiosk at North Door, Head office has gone quiet/,
  );
  await watchUntil(server, '2027-01-11T17:50:00Z');
  assert.deepEqual(await messages(), [told]);

  await kiosk.sync([]);
  await watchUntil(server, '2027-01-12T08:10:00Z');
  assert.deepEqual(await messages(), [told]);
  await watchUntil(server, '2027-01-12T08:15:00Z');
  assert.deepEqual(await messages(), [told, told]);
});

test('the server’s own absence is not taken for a kiosk’s', async (t) => {
  const { server, pairKiosk, messages } = await testSite(t);
  await pairKiosk();
  await server.stop();
  server.now += HOUR;
  await server.start();
  await watchUntil(server, '2027-01-11T10:10:00Z');
  assert.deepEqual(await messages(), []);
});

test('a sign-in that the server fails on leaves no file behind, however often it is sent', async (t) => {
  const { server, arrival, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  server.ctx.log.level = 'silent';
  server.ctx.features = [...server.ctx.features, { onVisit: async () => assert.fail() }];
  const fact = kiosk.fact('signIn', {
    arrival: arrival('Ana', { signature: { kind: 'typed', text: 'Ana' } }),
  });
  for (const _ of [1, 2]) assert.equal((await kiosk.sync([fact]))[0].code, 'server_fault');
  assert.deepEqual(globSync('**/*.svg', { cwd: server.dataFolder }), []);
});

test('a sign-out follows a sign-in that came late and was stored just before the server failed', async (t) => {
  const { server, arrival, pairKiosk, onSite } = await testSite(t);
  const kiosk = await pairKiosk();
  const clock = (seconds) => start + DAY + seconds * 1000;
  const start = server.now;
  const dee = { arrival: { ...arrival('Dee'), person: { name: 'Dee', email: 'dee@example.org' } } };
  const [first, second] = [1, 2].map((seconds) => kiosk.fact('signIn', dee, clock(seconds)));
  const out = kiosk.fact('signOut', { visitId: second.id }, clock(3));
  server.travel(20_000);
  await kiosk.sync([first], clock(1));
  await server.ctx.db.write(({ sql }) =>
    sql.updateTable('kiosks').set({ lastSeq: -1, lastFactAt: null }).execute(),
  );

  server.travel(20_000);
  await kiosk.sync([first, second, out], clock(40));
  assert.deepEqual(await onSite(), []);
});
