import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { clientOf, eventually } from '../../testing/server.ts';
import { addSite, PASSWORD, testSite } from '../../testing/site.ts';

const lines = async (api, query = '') =>
  (await api.list(`audit?${query}`)).map(({ actorName, action, targetName, fields, role }) =>
    [actorName, action, targetName, ...fields, role].filter(Boolean).join(' '),
  );

test('changes are logged with who, what and which fields, and never a value', async (t) => {
  const { server, api, building, host } = await testSite(t);
  const key = clientOf(
    server,
    (await api.post('api-keys', { name: 'Payroll', role: 'admin' })).key,
    api.accountId,
  );
  await key.patch(`buildings/${building.id}`, { country: 'IE' });
  await api.patch(`users/${host.id}`, { role: 'reception', password: 'a secret of hers' });
  await api.delete(`users/${host.id}`);
  assert.deepEqual(await lines(api, 'limit=4'), [
    'Olive Owner users.remove Hana Lee',
    'Olive Owner users.change Hana Lee role password reception',
    'Payroll (API key) buildings.change Head office country',
    'Olive Owner api-keys.create Payroll admin',
  ]);
  assert.doesNotMatch(JSON.stringify(await api.list('audit')), /secret of hers/);
});

test('a change and its entry commit together or not at all', async (t) => {
  const { server, api, building } = await testSite(t);
  const before = await lines(api);
  await api.refused(409, 'DELETE', `users/${(await api.get('/me')).user.id}`);
  assert.deepEqual(await lines(api), before);

  server.ctx.log.level = 'silent';
  await server.ctx.db.write((tx) => sql`drop table audit_entries`.execute(tx.sql));
  await api.refused(500, 'PATCH', `buildings/${building.id}`, { name: 'Unlogged' });
  assert.equal((await api.get(`buildings/${building.id}`)).name, 'Head office');
});

test('requests that share a commit each get their own entry', async (t) => {
  const { api, as, signIn } = await testSite(t);
  const admin = await as('admin');
  await Promise.all(
    [api, admin, api, admin].flatMap((caller, index) => [
      caller.post('fields', { label: `Field ${index}`, kind: 'text' }),
      signIn(`Visitor ${index}`),
    ]),
  );
  assert.deepEqual((await lines(api, 'q=field')).sort(), [
    'Olive Owner fields.create Field 0',
    'Olive Owner fields.create Field 2',
    'Rae admin fields.create Field 1',
    'Rae admin fields.create Field 3',
  ]);
});

test('decisions on held visitors are logged by id, and no visitor is ever named', async (t) => {
  const { server, api, signIn } = await testSite(t);
  for (const [name, status] of [
    ['Ana Costa', 'signedIn'],
    ['Bo Costa', 'denied'],
  ]) {
    await api.post('watch-entries', { name, kind: 'blocked' });
    const visit = await signIn(name);
    await api.patch(`visits/${visit.id}`, { status });
    assert.equal((await api.list(`audit?targetId=${visit.id}`)).length, 1);
  }
  assert.deepEqual(await lines(api, 'category=decisions'), [
    'Olive Owner visits.denied',
    'Olive Owner visits.admitted',
  ]);
  const rows = await server.ctx.db.read.selectFrom('audit_entries').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(rows), /costa/i);
});

test('sign-ins and failures are logged with their address, and can be found by time', async (t) => {
  const { server, api } = await testSite(t);
  const email = 'olive@example.com';
  await clientOf(server).refused(401, 'POST', '/auth/login', { email, password: 'wrong' });
  await eventually(async () => (await lines(api, 'category=logins')).length === 1);
  server.travel('2027-01-12T09:00:00Z');
  await clientOf(server).post('/auth/login', { email, password: PASSWORD });
  const [entry, ...others] = await api.list('audit?since=2027-01-12T00:00:00Z');
  assert.deepEqual([entry.action, entry.address, others], ['login.password', '127.0.0.1', []]);
  assert.deepEqual(await lines(api, 'category=logins&until=2027-01-12T00:00:00Z'), [
    'Olive Owner login.failed',
  ]);
  await api.refused(400, 'GET', 'audit?since=2027-02-01T00:00:00Z&until=2027-01-01T00:00:00Z');
});

test('only admins of every building read the log, and only their own account’s', async (t) => {
  const { server, as, building } = await testSite(t);
  await (await as('reception')).refused(403, 'GET', 'audit');
  await (await as('admin', { buildingIds: [building.id] })).refused(403, 'GET', 'audit');
  const other = await addSite(server, { email: 'other@example.com' });
  assert.deepEqual(await lines(other.api, 'q=rae'), []);
});

test('an export is logged without its search, and a refused one is not', async (t) => {
  const { api, signIn } = await testSite(t);
  await signIn('Ana Costa');
  await api.refused(400, 'GET', 'visits.csv?from=2027-02-01&to=2027-01-01');
  assert.match(String(await api.get('visits.csv?q=costa')), /Ana Costa/);
  await eventually(async () => (await lines(api, 'category=exports')).length > 0);
  assert.deepEqual(await lines(api, 'category=exports'), ['Olive Owner visits.csv.export']);
});

test('an erasure is logged by the id of the person who is gone', async (t) => {
  const { api, signIn } = await testSite(t);
  const { id, personId } = await signIn('Ana Costa');
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  await api.delete(`people/${personId}`);
  assert.deepEqual(await lines(api, `category=privacy&targetId=${personId}`), ['Olive Owner people.remove']);
});

test('an erasure that must wait is logged as asked for, and as done only when it is', async (t) => {
  const { api, server, signIn } = await testSite(t);
  const { id, personId } = await signIn('Ana Costa');
  const logged = () => lines(api, `category=privacy&targetId=${personId}`);
  await api.delete(`people/${personId}`);
  assert.deepEqual(await logged(), ['Olive Owner people.remove.asked']);
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  server.travel(10_000);
  await eventually(async () => (await logged()).length > 1);
  assert.deepEqual((await logged()).sort(), ['Olive Owner people.remove.asked', 'Server people.remove']);
});
