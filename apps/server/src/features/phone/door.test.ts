import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@visitor-sign/core/time';
import { kioskCode, posterCode, scan } from '../../testing/phone.ts';
import { clientOf } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const refusalOf = async (site, code) =>
  (await clientOf(site.server).send('GET', `/phone/doors/${code}`)).body.code;

test("a kiosk's code binds the visit to its entry point, goes stale, and hurries nobody who has started", async (t) => {
  const site = await testSite(t, { type: { followUpTemplate: 'For staff to edit' } });
  const side = await site.api.post('entry-points', { buildingId: site.building.id, name: 'Side Door' });
  const code = await kioskCode(await site.pairKiosk(side.id), site.server.now);
  const phone = await scan(site, code);
  assert.equal(phone.door.place, 'Head office · Side Door');
  assert.equal(phone.door.forms[0].type.followUpTemplate, null);

  site.server.travel(5 * MINUTE);
  assert.equal(await refusalOf(site, code), 'code_stale');
  site.server.travel(3 * HOUR);
  const { pass } = await phone.signIn('Ana Costa', { entryPointId: site.entryPoint.id });
  const visit = await site.api.get(`visits/${pass.visitId}`);
  assert.deepEqual([visit.entryPointId, visit.channel, pass.inTime], [side.id, 'phone', '12:05']);

  site.server.travel(9 * HOUR);
  assert.equal((await phone.refused(401, 'POST', '/phone/visits', phone.body('Bo Chen'))).code, 'code_stale');
});

test('a code that is cut short, changed or from far ahead opens nothing', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  const code = await kioskCode(kiosk, site.server.now);
  for (const wrong of ['hello', code.slice(0, -1), code.replace(/^k\w+?_/, 'p0_'), code.replace('k', 'k1')])
    assert.equal(await refusalOf(site, wrong), 'code_unknown');
  assert.equal(await refusalOf(site, await kioskCode(kiosk, site.server.now + HOUR)), 'code_stale');
});

test('revoking a kiosk or a poster ends its codes and its scans, and leaves passes alone', async (t) => {
  const site = await testSite(t);
  const kiosk = await site.pairKiosk();
  const poster = await posterCode(site);
  const sources = {
    [`kiosks/${kiosk.id}`]: await kioskCode(kiosk, site.server.now),
    [`posters/${poster.id}`]: poster.code,
  };
  for (const [path, code] of Object.entries(sources)) {
    const phone = await scan(site, code);
    const { api } = await phone.signIn('Ana Costa');
    await site.api.delete(path);
    assert.equal(await refusalOf(site, code), 'code_revoked');
    await phone.refused(410, 'POST', '/phone/visits', phone.body('Bo Chen'));
    assert.equal((await api.post('/phone/pass/sign-out')).status, 'signedOut');
  }
});

test('a poster lasts until its building turns phones off, and only admins get its address', async (t) => {
  const site = await testSite(t, { env: { VISITOR_SIGN_URL: 'https://visit.example.com' } });
  const { id, code } = await posterCode(site);
  assert.equal((await site.api.get(`posters/${id}/link`)).url, `https://visit.example.com/v/${code}`);
  assert.equal((await (await site.pairKiosk()).get('/device/config')).publicUrl, 'https://visit.example.com');
  await (await site.as('reception')).refused(403, 'GET', `posters/${id}/link`);
  site.server.travel(10 * 24 * HOUR);
  await scan(site, code);
  await site.api.patch(`buildings/${site.building.id}`, { phoneSignIn: false });
  assert.equal(await refusalOf(site, code), 'code_revoked');
});

test("host search needs a few letters, and gives five names of this building's staff at most", async (t) => {
  const site = await testSite(t);
  const other = await site.api.post('buildings', { name: 'Works', timezone: 'UTC' });
  await site.api.post('users', { name: 'Hank Away', email: 'away@example.com', buildingIds: [other.id] });
  for (let n = 0; n < 7; n++)
    await site.api.post('users', { name: `Pat Number${n}`, email: `p${n}@example.com`, department: 'Legal' });
  const phone = await scan(site);
  const search = (q) => phone.list(`/phone/hosts?q=${encodeURIComponent(q)}`);
  assert.deepEqual(await search('han'), [{ id: site.host.id, name: 'Hana Lee' }]);
  assert.equal((await search('pat')).length, 5);
  for (const q of ['', 'ha', '%%%', 'example', 'hana@example.com', 'legal'])
    assert.deepEqual(await search(q), []);
});

test('a name that is typed in Arabic finds its host by sound, within the same bounds', async (t) => {
  const site = await testSite(t);
  const other = await site.api.post('buildings', { name: 'Works', timezone: 'UTC' });
  await site.api.post('users', { name: 'Anjali Away', buildingIds: [other.id] });
  const anjali = await site.api.post('users', { name: 'Anjali Rao', department: 'Legal' });
  for (let n = 0; n < 7; n++) await site.api.post('users', { name: `Samir Number${n}` });
  const phone = await scan(site);
  const search = (q) => phone.list(`/phone/hosts?q=${encodeURIComponent(q)}`);
  assert.deepEqual(await search('أنجالي'), [{ id: anjali.id, name: 'Anjali Rao' }]);
  assert.equal((await search('سمير')).length, 5);
  assert.deepEqual(await search('سم'), []);
});

test('a coach party behind one address signs in, while copying the staff list is stopped', async (t) => {
  const site = await testSite(t);
  const { code } = await posterCode(site);
  const passenger = async (n) => {
    const phone = await scan(site, code);
    for (const q of ['han', 'hana', 'hana l']) await phone.get(`/phone/hosts?q=${q}`);
    await phone.signIn(`Passenger ${n}`);
  };
  await Promise.all(Array.from({ length: 80 }, (_, n) => passenger(n)));
  assert.equal((await site.onSite()).length, 80);

  const statuses = new Set();
  for (const round of ['a', 'b']) {
    const phone = await scan(site, code);
    for (let n = 0; n < 100; n++)
      statuses.add((await phone.send('GET', `/phone/hosts?q=${round}x${n}`)).status);
  }
  assert.deepEqual([...statuses], [200, 429]);
  await passenger(80);
});

test("a phone's tokens open no other door", async (t) => {
  const site = await testSite(t);
  const phone = await scan(site);
  const { api, memory } = await phone.signIn('Ana Costa');
  for (const client of [phone, api, clientOf(site.server, memory, phone.accountId)])
    for (const path of ['visits', 'users', 'watch-entries', '/device/staff', '/device/watchlist', '/me'])
      await client.refused(401, 'GET', path);
  await phone.refused(401, 'GET', '/phone/pass');
  await api.refused(401, 'GET', '/phone/hosts?q=hana');
  await phone.refused(400, 'POST', '/phone/visits', phone.body(null, { employeeUserId: site.host.id }));
});
