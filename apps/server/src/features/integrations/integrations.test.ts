import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testSite } from '../../testing/site.ts';

test("the integrations name the directory's host, which can be removed there and not redirected", async (t) => {
  const { api, as, building } = await testSite(t);
  const login = { bindDn: 'cn=reader', baseDn: 'dc=example', password: 'secret' };
  await api.put('integrations/ldap', { ldapHost: '127.0.0.1', ...login });
  const read = await api.get('integrations');
  assert.deepEqual([read.ldapHost, read.ldapVerifiedAt], ['127.0.0.1', null]);
  assert.deepEqual(await api.patch('integrations', read), read);
  assert.match((await api.refused(400, 'PATCH', 'integrations', { ldapHost: 'localhost' })).message, /PUT/);

  const local = await as('admin', { buildingIds: [building.id] });
  assert.equal('ldapHost' in (await local.get('integrations')), false);
  await local.refused(403, 'PATCH', 'integrations', { buildingId: building.id, ldapHost: null });
  assert.equal((await api.patch('integrations', { ldapHost: null })).ldapHost, null);
  assert.equal((await api.get('integrations/ldap')).settings, null);
});
