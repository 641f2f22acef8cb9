import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeIssuer } from '../../../../../packages/core/src/testing/issuers.ts';
import { posterCode, scan } from '../../testing/phone.ts';
import { clientOf } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const [ministry, clinic] = [makeIssuer('ministry'), makeIssuer('clinic')];
const jwks = (...keys) => Buffer.from(JSON.stringify({ keys }));

test('a loaded list reaches the kiosks and phones that need it, until it is replaced or removed', async (t) => {
  const site = await testSite(t);
  const { api } = site;
  const kiosk = await site.pairKiosk();
  const phone = await scan(site, (await posterCode(site)).code);
  const idsOf = (keys) => keys?.flatMap(({ ids }) => ids);
  const atKiosk = async () => idsOf((await kiosk.get('/device/config')).trustKeys);

  const list = await api.post('trust-lists?name=Region', jwks(ministry.jwk, { kty: 'oct' }));
  assert.deepEqual([list.name, list.format, list.keyCount, list.skipped], ['Region', 'jwks', 1, 1]);
  assert.equal(await atKiosk(), undefined);

  await api.patch(`visitor-types/${site.visitorType.id}`, { vaccCheck: true });
  assert.deepEqual(await atKiosk(), [ministry.jwk.kid]);
  const rules = await phone.get('/phone/pass-rules');
  assert.deepEqual(idsOf(rules.keys), [ministry.jwk.kid]);
  assert.deepEqual((await api.get(`buildings/${site.building.id}/pass-rules`)).keys, rules.keys);

  const newer = await api.post('trust-lists?name=Region', Buffer.from(clinic.pem));
  assert.deepEqual((await api.get('trust-lists')).items, [newer]);
  assert.deepEqual(await atKiosk(), [clinic.jwk.kid]);

  await api.delete(`trust-lists/${newer.id}`);
  assert.deepEqual(await atKiosk(), []);
  await api.refused(404, 'DELETE', `trust-lists/${newer.id}`);
});

test('a file that is no list is refused with its cause, and the list of that name stays', async (t) => {
  const { api, server } = await testSite(t);
  const list = await api.post('trust-lists', Buffer.from(ministry.pem));
  const files = {
    unknown_format: Buffer.from('name,email'),
    no_keys: jwks({ kty: 'oct' }),
    too_many_keys: jwks(...Array(10_001).fill({})),
  };
  for (const [code, file] of Object.entries(files))
    assert.equal((await api.refused(400, 'POST', 'trust-lists', file)).code, code);
  assert.deepEqual((await api.get('trust-lists')).items, [list]);
  await clientOf(server).refused(401, 'GET', '/phone/pass-rules');
});
