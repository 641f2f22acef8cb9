import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { sql } from 'kysely';
import { muchSeen, ZOFIA, ZOFIA_TERMS } from '../../testing/much-seen.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { tracesIn } from '../../testing/traces.ts';
import { deletePerson, insertPerson } from '../people/index.ts';
import { CATALOGUE } from './catalogue.ts';

const tablesOf = async ({ ctx }) => (await ctx.db.read.introspection.getTables()).map(({ name }) => name);

/** In the files, and in the rows too, which on PostgreSQL are not in the folder. */
async function tracesOf(server, terms = ZOFIA_TERMS) {
  const traces = await tracesIn(server.dataFolder, terms);
  for (const table of await tablesOf(server)) {
    const text = JSON.stringify(
      (await sql`select * from ${sql.table(table)}`.execute(server.ctx.db.read)).rows,
    );
    for (const term of terms)
      if (text.toLowerCase().includes(term.toLowerCase())) traces.push(`${table}: ${term}`);
  }
  return traces;
}

const isGone = async ({ api }, id) => (await api.send('GET', `people/${id}`)).status === 404;

test('every table is in the catalogue', async (t) => {
  const { server } = await testSite(t);
  assert.deepEqual((await tablesOf(server)).sort(), Object.keys(CATALOGUE).sort());
});

test('an erasure leaves nothing of a person in the data folder, and all of everyone else', async (t) => {
  const { api, server, personId, rui, emergency, pass, phone, invited } = await muchSeen(t);
  const outbox = join(server.dataFolder, 'outbox');
  await writeFile(join(outbox, 'sms-error', `OUTA20270111_090000_00_${ZOFIA.phone}_old.txt`), 'Fire');
  await writeFile(join(outbox, 'sms-inbox', `IN20270111_090000_00_${ZOFIA.phone}_00.bin`), 'Zofia');
  const before = await tracesOf(server);
  for (const place of [
    'people',
    'visits',
    'invitations',
    'notifications',
    'emergency_people',
    'emergency_log',
    'files/visits',
    'outbox/email',
    'outbox/sms/',
    'outbox/sms-error',
    'outbox/sms-inbox',
  ])
    assert.ok(
      before.some((trace) => trace.startsWith(place)),
      `Nothing to erase in ${place}`,
    );
  const counted = (await api.list('visits')).length;
  const listed = (await api.get(`emergencies/${emergency.id}`)).people.length;

  assert.deepEqual(await api.delete(`people/${personId}`), { waitsFor: null, visits: 2, watchEntries: [] });

  assert.deepEqual(await tracesOf(server), []);
  const files = await readdir(join(server.dataFolder, 'files/visits'), { recursive: true });
  assert.deepEqual(
    files.filter((name) => name.includes('.')),
    [],
  );
  assert.equal((await api.list('visits')).length, counted);
  assert.deepEqual(await api.list('visits?q=zofia'), []);
  assert.equal((await api.get(`emergencies/${emergency.id}`)).people.length, listed);
  assert.equal((await pass.api.get('/phone/pass')).name, null);
  await invited.visitor.refused(401, 'GET', '/invitation');
  assert.doesNotMatch(
    JSON.stringify((await phone.send('POST', '/phone/returning', { memory: pass.memory })).body),
    /Zofia/,
  );
  assert.equal((await api.get(`visits/${rui.id}`)).name, 'Rui Pinto');
  assert.ok((await tracesIn(outbox, ['Rui Pinto'])).length > 0);
});

test('no copy stays in the unused part of a page that was split', async (t) => {
  const { api, server } = await testSite(t);
  const blank = {
    name: 'G',
    phone: null,
    company: null,
    remembered: true,
    savedAnswers: {},
    agreementVersions: {},
  };
  // Keys of uneven length in no order. With these, zeroing deleted rows alone leaves copies behind.
  const people = Array.from({ length: 3000 }, (_, number) => ({
    ...blank,
    ...{ id: `p${number}`, accountId: api.accountId, detailsAt: number, createdAt: number },
    email: `${hash('sha1', String(number)).slice(0, 4 + (number % 30))}@${number % 2 ? 'kept' : 'erased'}.example`,
  }));
  const [last, ...others] = people.filter(({ email }) => email.includes('erased'));
  await server.ctx.db.write(async (tx) => {
    for (const person of people) await insertPerson(tx.sql, person);
    for (const { id } of others) await deletePerson(tx.sql, id);
  });
  await api.delete(`people/${last.id}`);
  assert.deepEqual(await tracesIn(server.dataFolder, ['erased.example']), []);
});

test('someone on site stays on the fire list, through an emergency too, and is erased when they have left', async (t) => {
  const site = await testSite(t);
  const { api, server, building } = site;
  const { id, personId } = await site.signIn(ZOFIA);
  assert.equal((await api.delete(`people/${personId}`)).waitsFor, 'onSite');
  assert.deepEqual(await site.onSite(), [ZOFIA.name]);

  const emergency = await api.post('emergencies', { buildingId: building.id, message: 'Fire' });
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  assert.equal((await api.delete(`people/${personId}`)).waitsFor, 'emergency');
  const { people } = await api.get(`emergencies/${emergency.id}`);
  assert.deepEqual(
    people.map(({ name, state }) => [name, state]),
    [[ZOFIA.name, 'missing']],
  );

  await api.post(`emergencies/${emergency.id}/end`, { confirmMissing: true });
  await site.delivered();
  server.travel(MINUTE);
  await eventually(async () => (await tracesOf(server)).length === 0);
  assert.equal((await api.get(`emergencies/${emergency.id}`)).people.length, 1);
});

test('an erasure waits out an automatic sign-out that nobody saw, and can be called off meanwhile', async (t) => {
  const site = await testSite(t);
  const { api, server } = site;
  const [zofia, rui] = [await site.signIn(ZOFIA), await site.signIn('Rui Pinto')];
  server.travel('2027-01-12T01:00:00Z');
  await eventually(async () => (await site.onSite()).length === 0);
  for (const { personId } of [rui, zofia])
    assert.equal((await api.delete(`people/${personId}`)).waitsFor, 'mayBeInside');
  await api.delete(`people/${rui.personId}/erasure`);
  server.travel(12 * HOUR);
  await eventually(() => isGone(site, zofia.personId));
  assert.equal((await api.get(`people/${rui.personId}`)).erasureAskedAt, null);
});

test('a late tablet’s older sign-ins count without a name, and a new visit is a new visit', async (t) => {
  const site = await muchSeen(t);
  const { api, server, kiosk, arrival, given, invited } = site;
  const [{ token }] = (
    await kiosk.post('/device/returning', { contact: ZOFIA.email, visitorTypeId: site.visitorType.id })
  ).items;
  const late = [
    arrival({ name: 'WRÓBLEWSKA Zofia', phone: '07700 900456' }, { ...given, hostUserId: site.host.id }),
    arrival(ZOFIA.name, { returning: { token, keptFieldIds: [] } }),
    arrival(ZOFIA.name, { invitationId: invited.invitation.id }),
    arrival({ name: 'Piotr Nowak', email: 'piotr@example.org' }),
  ].map((one) => kiosk.fact('signIn', { arrival: one }));
  server.travel(HOUR);
  await api.delete(`people/${site.personId}`);
  server.travel(MINUTE);

  const results = await kiosk.sync([...late, kiosk.fact('signOut', { visitId: late[0].id })]);
  assert.ok(results.every(({ status }) => status === 'applied'));
  const visits = await Promise.all(late.map(({ id }) => api.get(`visits/${id}`)));
  assert.deepEqual(
    visits.map(({ name, status }) => `${name} ${status}`),
    ['null signedOut', 'null signedIn', 'null signedIn', 'Piotr Nowak signedIn'],
  );
  await site.delivered();
  assert.deepEqual(await tracesOf(server), []);

  const anew = await kiosk.signIn(arrival(ZOFIA));
  assert.equal(anew.name, ZOFIA.name);
  assert.equal((await api.list(`people/${anew.personId}/visits`)).length, 1);
});

test('a watchlist entry stays and is named, and a relative on the same address keeps everything', async (t) => {
  const { api, signIn, host } = await testSite(t);
  const email = 'office@example.com';
  const [ana, rui] = [await signIn({ name: 'Ana Costa', email }), await signIn({ name: 'Rui Costa', email })];
  await api.patch(`visits/${ana.id}`, { status: 'signedOut' });
  await api.post('pre-auths', { personEmail: email, personName: 'Rui Costa', hostUserId: host.id });
  const { id, name, kind } = await api.post('watch-entries', { name: 'Costa Ana' });
  assert.deepEqual((await api.delete(`people/${ana.personId}`)).watchEntries, [{ id, name, kind }]);
  assert.equal((await signIn('Ana Costa')).status, 'held');
  assert.equal((await api.get(`people/${rui.personId}`)).email, email);
  assert.equal((await api.list('pre-auths')).length, 1);
});

test('someone who was invited and never came can be erased', async (t) => {
  const site = await testSite(t);
  const { api, host } = site;
  await api.post('pre-auths', { personEmail: ZOFIA.email, hostUserId: host.id });
  await site.delivered();
  await api.delete(`people/${(await api.post('people', ZOFIA)).id}`);
  assert.deepEqual(await tracesOf(site.server), []);
});
