import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import { ANA, emergencySite } from '../../testing/emergency.ts';

async function offlineSite(t) {
  const site = await emergencySite(t);
  const ana = await site.signIn(ANA);
  const buildingId = site.building.id;
  async function tablet() {
    const kiosk = await site.pairKiosk();
    return {
      ...kiosk,
      start: (more = {}) =>
        kiosk.fact('emergencyStart', { buildingId, message: 'Fire.', drill: false, ...more }),
      mark: ({ id }, state, replaces = [], personId = ana.id) =>
        kiosk.fact('rollCallMark', { buildingId, emergencyId: id, personId, state, replaces }),
      end: ({ id }, seen = 0) =>
        kiosk.fact('emergencyEnd', { buildingId, emergencyId: id, offline: true, seen, drill: false }),
    };
  }
  const alarms = async () => (await site.messages()).filter((line) => /^(emergency|allClear) /.test(line));
  const all = async () => (await site.api.list('emergencies')).map(({ status }) => status);
  const [a, b] = [await tablet(), await tablet()];
  site.server.travel(MINUTE);
  return { ...site, ana, a, b, alarms, all };
}

test('one that was started and ended offline becomes a record and alarms nobody, however it is cut', async (t) => {
  const site = await offlineSite(t);
  const { a, server } = site;
  const start = a.start({ byUserId: site.host.id });
  const mark = a.mark(start, 'safe');
  server.travel(10 * MINUTE);
  const end = a.end(start);
  for (const fact of [{ ...start, end }, mark, mark, end])
    assert.equal((await a.sync([fact]))[0].status, 'applied');

  const [record] = await site.api.list('emergencies');
  assert.deepEqual([record.status, record.alarmedAt, record.startedByName], ['ended', null, 'Hana Lee']);
  assert.deepEqual(await site.roll(record), { 'Ana Costa': 'safe' });
  assert.deepEqual(await site.alarms(), []);
});

test("yesterday's offline marks never count in today's emergency", async (t) => {
  const site = await offlineSite(t);
  const start = site.a.start();
  const facts = [site.a.mark(start, 'safe')];
  const end = site.a.end(start);
  site.server.travel(3 * HOUR);
  const today = await site.start();
  await site.a.sync([{ ...start, end }, ...facts, end]);
  assert.deepEqual(await site.all(), ['running', 'ended']);
  assert.deepEqual(await site.roll(today), { 'Ana Costa': 'missing' });
});

test('a start that syncs over an hour late asks staff before it alarms anyone', async (t) => {
  const site = await offlineSite(t);
  const start = site.a.start();
  site.server.travel(HOUR + MINUTE);
  await site.a.sync([start]);
  assert.deepEqual([await site.all(), await site.alarms()], [['unconfirmed'], []]);
  assert.ok((await site.messages()).includes('emergencyStaff email olive@example.com'));

  assert.equal((await site.start({ confirms: start.id })).id, start.id);
  await site.sms(ANA.phone, /EMERGENCY/);
});

test('an offline end never ends what another device started or still uses', async (t) => {
  const site = await offlineSite(t);
  const { a, b, server } = site;
  const [first, second] = [a.start(), b.start({ drill: true })];
  server.travel(5 * MINUTE);
  await b.sync([second]);
  await a.sync([first]);
  await a.sync([a.end(first)]);
  assert.deepEqual(await site.all(), ['running']);
  await b.sync([b.end(second, 2)]);
  assert.deepEqual(await site.all(), ['ended']);

  server.travel(5 * MINUTE);
  const again = a.start();
  await a.sync([again]);
  await b.sync([b.mark(again, 'needsHelp')]);
  await a.sync([a.end(again, 1)]);
  assert.deepEqual(await site.all(), ['running', 'ended']);
});

test('a tablet that was still counting when another ended it offline makes the server ask staff', async (t) => {
  const site = await offlineSite(t);
  const start = site.a.start();
  await site.a.sync([start]);
  await site.a.sync([site.a.end(start, 1)]);
  await site.b.sync([site.b.mark(start, 'needsHelp')]);
  assert.deepEqual(await site.all(), ['unconfirmed']);
});

test('an older safe from a fast clock overrides no later call for help', async (t) => {
  const site = await offlineSite(t);
  const emergency = await site.start();
  const safe = { ...site.a.mark(emergency, 'safe'), at: site.server.now + DAY };
  site.server.travel(MINUTE);
  await site.b.sync([site.b.mark(emergency, 'needsHelp')]);
  site.server.travel(MINUTE);
  await site.a.sync([safe]);
  await site.reply(ANA.phone, 'SAFE');
  assert.deepEqual(await site.roll(emergency), { 'Ana Costa': 'needsHelp' });
});

test('a mark on a sign-in that turns out to be a second one counts for the person', async (t) => {
  const site = await offlineSite(t);
  const emergency = await site.start();
  const twice = site.a.fact('signIn', { arrival: site.arrival(ANA) });
  await site.a.sync([twice, site.a.mark(emergency, 'safe', [], twice.id)]);
  assert.deepEqual((await site.api.get(`emergencies/${emergency.id}`)).counts, {
    safe: 1,
    missing: 0,
    needsHelp: 0,
  });
  assert.equal((await site.api.get(`visits/${site.ana.id}`)).safetyStatus, 'safe');
});

test('devices are told which kiosks are out of touch, and act in their own buildings only', async (t) => {
  const site = await offlineSite(t);
  site.server.travel(5 * MINUTE);
  await site.a.sync([]);
  const [list] = await site.a.list('/device/roll-calls');
  assert.deepEqual([list.people[0].phone, list.silentKiosks.map(({ id }) => id)], [ANA.phone, [site.b.id]]);

  const other = await site.api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  assert.equal((await site.a.sync([site.a.start({ buildingId: other.id })]))[0].status, 'refused');
  const warden = await site.as('reception', { buildingIds: [other.id] });
  const { results } = await warden.post('roll-calls/sync?device=phone', {
    sentAt: site.server.now,
    facts: [site.a.start()],
  });
  assert.deepEqual([results[0].code, await site.all()], ['not_permitted', []]);
});

test('a message that a safe mark withdrew goes out after all if a call for help outranks the mark', async (t) => {
  const site = await offlineSite(t);
  const start = site.a.start();
  await site.a.sync([start, site.a.mark(start, 'safe')]);
  await site.b.sync([site.b.mark(start, 'needsHelp')]);
  const messages = await site.api.list('notifications');
  assert.deepEqual(
    messages.filter(({ kind }) => kind === 'emergency').map(({ status }) => status === 'withdrawn'),
    [false, true],
  );
});

test("a fact of a warden's console that the server fails on holds up no other", async (t) => {
  const { api, server, building, start, signIn, roll } = await emergencySite(t);
  const [ana, ben] = [await signIn('Ana'), await signIn('Ben')];
  const emergency = await start();
  const facts = [ana, ben].map(({ id: personId }, seq) => ({
    ...{ id: randomUUID(), seq, at: server.now, buildingId: building.id },
    ...{ kind: 'rollCallMark', emergencyId: emergency.id, personId, state: 'safe', replaces: [] },
  }));
  const sync = async () =>
    (await api.post(`roll-calls/sync?device=${randomUUID()}`, { sentAt: server.now, facts })).results.map(
      ({ status, code }) => code ?? status,
    );
  server.ctx.log.level = 'silent';
  t.mock.method(server.ctx.db, 'write').mock.mockImplementationOnce(() => Promise.reject(new Error('Ours')));
  assert.deepEqual(await sync(), ['server_fault', 'applied']);
  assert.deepEqual(await sync(), ['applied', 'applied']);
  assert.deepEqual(await roll(emergency), { Ana: 'safe', Ben: 'safe' });
});
