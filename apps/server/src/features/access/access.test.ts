import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSite, testSite } from '../../testing/site.ts';

test("another account's records cannot be reached through one's own", async (t) => {
  const { server, signIn, building, host, entryPoint } = await testSite(t);
  const other = await addSite(server, { email: 'other@example.com' });
  const visit = await signIn('Jo');
  for (const path of [`visits/${visit.id}`, `buildings/${building.id}`, `users/${host.id}`]) {
    await other.api.refused(404, 'GET', path);
    await other.api.refused(404, 'PATCH', path, {});
  }
  await other.api.refused(400, 'POST', 'visits', other.visitBody('Jo', { entryPointId: entryPoint.id }));
  await other.api.refused(400, 'POST', 'visits', other.visitBody('Jo', { hostUserId: host.id }));
  await other.api.refused(409, 'POST', 'visits', other.visitBody('Jo', { id: visit.id }));
});

test('staff of one building see and change nothing of another', async (t) => {
  const { api, as, signIn, host, building, visitBody } = await testSite(t);
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  const admin = await as('admin', { buildingIds: [annex.id] });
  const visit = await signIn('Jo', { hostUserId: host.id });
  for (const path of ['visits', 'entry-points', 'visitor-types', 'forms', 'notifications'])
    assert.deepEqual(await admin.list(path), [], path);
  await admin.refused(403, 'GET', `visits/${visit.id}`);
  await admin.refused(403, 'PATCH', `visits/${visit.id}`, { status: 'signedOut' });
  await admin.refused(403, 'POST', 'visits', visitBody('Jo'));
  await admin.refused(403, 'POST', 'entry-points', { buildingId: building.id, name: 'Mine' });
  assert.equal((await api.list('entry-points')).length, 1);
});

test('an employee sees only the visits that they host', async (t) => {
  const { as, signIn, host } = await testSite(t);
  const employee = await as('employee');
  const signature = { kind: 'typed', text: 'Jo' };
  const mine = await signIn('Mine', { hostUserId: employee.user.id, signature });
  const theirs = await signIn('Theirs', { hostUserId: host.id, signature });
  assert.deepEqual(
    (await employee.list('visits')).map(({ name }) => name),
    ['Mine'],
  );
  await employee.get(mine.signatureUrl);
  await employee.refused(403, 'GET', theirs.signatureUrl);
  await employee.refused(403, 'GET', `visits/${theirs.id}`);
});

test('a new role holds from the next request, and a refused write shows in Diagnostics', async (t) => {
  const { api, as } = await testSite(t);
  const admin = await as('admin');
  await api.patch(`users/${admin.user.id}`, { role: 'reception' });
  assert.equal((await admin.refused(403, 'POST', 'fields', { label: 'Reason' })).message, 'Not permitted');
  const [{ actor, action }] = await admin.list('refusals');
  assert.deepEqual([actor, action], ['Rae admin', 'POST /fields']);
});
