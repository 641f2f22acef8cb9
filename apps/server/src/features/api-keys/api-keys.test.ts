import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_UNAUTHORISED } from '@visitor-sign/core/live';
import { clientOf, eventually } from '../../testing/server.ts';
import { addSite, listen, testSite } from '../../testing/site.ts';

test('a key acts with its role in its account, until it is revoked', async (t) => {
  const { api, server, visitBody } = await testSite(t);
  const other = await addSite(server, { email: 'other@example.com' });
  const { id, key } = await api.post('api-keys', { name: 'Turnstile' });
  const script = clientOf(server, key, api.accountId);
  const visit = await script.post('visits', visitBody('Jo'));
  await script.patch(`visits/${visit.id}`, { status: 'signedOut' });
  assert.equal((await api.get(`visits/${visit.id}`)).events[0].byName, 'Turnstile (API key)');
  await script.refused(403, 'POST', 'buildings', { name: 'Annex', timezone: 'UTC' });
  await script.refused(403, 'GET', `/accounts/${other.api.accountId}/visits`);
  await other.api.refused(404, 'DELETE', `api-keys/${id}`);

  const stored = [
    await api.list('api-keys'),
    await server.ctx.db.read.selectFrom('api_keys').selectAll().execute(),
  ];
  assert.ok(stored[0][0].lastUsedAt && !JSON.stringify(stored).includes(key));
  const live = await listen(t, server, key);
  await api.delete(`api-keys/${id}`);
  await script.refused(401, 'GET', 'visits');
  assert.equal(await eventually(() => live.closedWith), CLOSE_UNAUTHORISED);
});

test('a key gets no more than its maker has, keeps to its buildings and makes no keys', async (t) => {
  const { api, server, as, building, entryPoint, visitBody } = await testSite(t);
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  const admin = await as('admin');
  await admin.refused(400, 'POST', 'api-keys', { name: 'Boss', role: 'owner' });
  await (await as('admin', { buildingIds: [building.id] })).refused(403, 'POST', 'api-keys', { name: 'All' });
  const keyOf = async (input) =>
    clientOf(server, (await admin.post('api-keys', { name: 'Script', ...input })).key, api.accountId);
  await (await keyOf({ buildingIds: [annex.id] })).refused(403, 'POST', 'visits', visitBody('Jo'));
  const script = await keyOf({ role: 'admin' });
  await script.refused(403, 'POST', 'api-keys', { name: 'Child' });
  assert.ok((await script.post('kiosks', { entryPointId: entryPoint.id })).pairingCode);
});

test('a key can read who is inside while the disk is full', async (t) => {
  const { api, server } = await testSite(t);
  const { key } = await api.post('api-keys', { name: 'Muster board' });
  const full = Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  t.mock.method(server.ctx.db, 'write', () => Promise.reject(full));
  assert.deepEqual(await clientOf(server, key, api.accountId).list('visits?status=onSite'), []);
});
