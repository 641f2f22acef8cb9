import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kioskConfig } from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';
import { passHash, pinHash } from '@visitor-sign/core/users';
import { readCode } from '@visitor-sign/core/visits';
import { clientOf, eventually } from '../../testing/server.ts';
import { listen, testSite } from '../../testing/site.ts';

test('a code pairs once, however it is typed, and only once someone has a staff PIN', async (t) => {
  const { api, server, entryPoint } = await testSite(t);
  const { pairingCode } = await api.post('kiosks', { entryPointId: entryPoint.id });
  const tablet = clientOf(server);
  const code = pairingCode.toLowerCase().replace('-', ' ');
  assert.equal((await tablet.refused(409, 'POST', '/pair', { code })).code, 'pin_required');
  const { token } = await tablet.post('/pair', { code, pin: '4821' });
  assert.equal((await tablet.refused(400, 'POST', '/pair', { code })).code, 'pairing_code_invalid');

  const kiosk = clientOf(server, token);
  const config = kioskConfig.strict().parse(await kiosk.get('/device/config'));
  assert.deepEqual(
    config.forms.map(({ type }) => type.name),
    ['Guest'],
  );
  const keyholder = (await kiosk.list('/device/staff')).find(({ canUnlock }) => canUnlock);
  assert.equal(keyholder.pinHash, pinHash(config.hashKey, keyholder.id, '4821'));
});

test('the staff list is sent again only once it has changed', async (t) => {
  const { api, host, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  const again = `/device/staff?held=${(await kiosk.get('/device/staff')).version}`;
  assert.equal((await kiosk.send('GET', again)).status, 204);
  await api.patch(`users/${host.id}`, { name: 'Hana Park' });
  assert.equal((await kiosk.list(again))[0].name, 'Hana Park');
});

test('a code expires, and a new one can be had', async (t) => {
  const { api, server, entryPoint } = await testSite(t);
  const { id, pairingCode } = await api.post('kiosks', { entryPointId: entryPoint.id });
  server.travel(16 * MINUTE);
  await clientOf(server).refused(400, 'POST', '/pair', { code: pairingCode, pin: '4821' });
  await clientOf(server).post('/pair', {
    code: (await api.post(`kiosks/${id}/code`)).pairingCode,
    pin: '4821',
  });
  assert.equal((await api.refused(409, 'POST', `kiosks/${id}/code`)).code, 'already_paired');
});

test("a code comes with the kiosk's page at the public address, if the server has one", async (t) => {
  for (const [env, expected] of [
    [{ VISITOR_SIGN_URL: 'https://visitors.example.com/' }, 'https://visitors.example.com/kiosk'],
    [{}, null],
  ] as const) {
    const { api, entryPoint } = await testSite(t, { env });
    assert.equal((await api.post('kiosks', { entryPointId: entryPoint.id })).kioskUrl, expected);
  }
});

test('guessing at codes is throttled', async (t) => {
  const tablet = clientOf((await testSite(t)).server);
  for (let tries = 0; tries < 20; tries++) await tablet.refused(400, 'POST', '/pair', { code: 'AAAA-AAAA' });
  await tablet.refused(429, 'POST', '/pair', { code: 'AAAA-AAAA' });
});

test("revoking ends a kiosk's credential and its socket at once", async (t) => {
  const { api, server, pairKiosk } = await testSite(t);
  const kiosk = await pairKiosk();
  const live = await listen(t, server, kiosk.token);
  await api.delete(`kiosks/${kiosk.id}`);
  assert.equal(await eventually(() => live.closedWith), 4401);
  assert.equal((await kiosk.refused(401, 'GET', '/device/config')).code, 'kiosk_revoked');
  assert.deepEqual(await api.list('kiosks'), []);
});

test("a tablet holds its building's staff with no contacts, and knows a pass until it is replaced", async (t) => {
  const { api, host, pairKiosk } = await testSite(t);
  const annex = await api.post('buildings', { name: 'Annex', timezone: 'UTC' });
  await api.post('users', { name: 'Elsewhere', buildingIds: [annex.id] });
  const kiosk = await pairKiosk();
  const { hashKey } = await kiosk.get('/device/config');
  const first = await api.get(`users/${host.id}/pass`);
  assert.deepEqual(await api.get(`users/${host.id}/pass`), first);
  const second = await api.post(`users/${host.id}/pass`);
  assert.notDeepEqual(second, first);
  const staff = await kiosk.list('/device/staff');
  assert.deepEqual(
    staff.map(({ name }) => name),
    ['Hana Lee', 'Olive Owner'],
  );
  assert.deepEqual(staff[0], {
    id: host.id,
    name: 'Hana Lee',
    passHash: passHash(hashKey, readCode(second.code).value),
  });
});
