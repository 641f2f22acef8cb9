import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { HOUR } from '@visitor-sign/core/time';
import { readDirectory } from '../../adapters/ldap.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { withoutSlapd as skip, startSlapd } from '../../testing/slapd.ts';

const LDAP = 'integrations/ldap';

async function connected(t, people) {
  const [site, slapd] = await Promise.all([testSite(t), startSlapd(people)]);
  t.after(slapd.stop);
  const use = (changes = {}) => site.api.put(LDAP, { ...slapd.connection, ...changes });
  await use();
  return {
    ...site,
    slapd,
    use,
    sync: (body = {}) => site.api.post(`${LDAP}/sync`, body),
    find: async (number) => (await site.api.list(`users?q=p${number}example`))[0],
    async tryWith(changes) {
      await use(changes);
      return site.api.post(`${LDAP}/test`);
    },
  };
}

/** Stands between client and directory, and hangs up once this many bytes have been answered. */
async function brokenLine(t, port, bytes) {
  const line = createServer((client) => {
    const directory = connect(port, '127.0.0.1');
    client
      .on('error', () => {})
      .pipe(directory)
      .on('error', () => {})
      .pipe(client);
    client.on('close', () => directory.destroy());
    directory.on('data', () => directory.bytesRead > bytes && client.destroy());
  }).listen(0, '127.0.0.1');
  await once(line, 'listening');
  t.after(() => line.close());
  return (line.address() as any).port;
}

test('Test counts 1,200 people over plain LDAP, LDAPS and StartTLS, or names the stage that failed', {
  skip,
}, async (t) => {
  const { api, slapd, tryWith } = await connected(t, 1200);
  const { securePort, caCertificate, connection } = slapd;
  for (const way of [
    { kind: 'ldap' },
    { security: 'ldaps', port: securePort, caCertificate },
    { security: 'starttls', caCertificate },
  ])
    assert.deepEqual(await tryWith(way), { people: 1200, failure: null });
  const saved = await api.get(LDAP);
  assert.equal(saved.ldapVerifiedAt, '2027-01-11T09:00:00.000Z');
  assert.ok(!JSON.stringify(saved).includes(connection.password));

  const faults = [
    [{ security: 'ldaps', port: securePort }, 'tls', /self.signed/],
    [{ security: 'starttls' }, 'tls', /self.signed/],
    [{ security: 'ldaps', caCertificate }, 'tls', /Check the port/],
    [{ password: 'not-the-password' }, 'bind', /password is wrong/],
    [{ baseDn: 'ou=Nobody,dc=example,dc=test' }, 'search', /base does not exist/],
    [{ filter: '(cn=Nobody)' }, 'search', /Nobody was found/],
    [{ bindDn: slapd.limitedDn }, 'search', /size limit/],
  ] as const;
  for (const [fault, stage, message] of faults) {
    const { failure } = await tryWith(fault);
    assert.equal(failure.stage, stage, failure.message);
    assert.match(failure.message, message);
    assert.equal((await api.get(LDAP)).ldapVerifiedAt, null);
  }
  await slapd.stop();
  assert.equal((await tryWith({})).failure.stage, 'connect');
});

test('an empty password never binds, and a stored one never goes to another server', { skip }, async (t) => {
  const { api, slapd, use } = await connected(t, 1);
  const refusal = async (changes) =>
    (await api.refused(400, 'PUT', LDAP, { ...slapd.connection, ...changes })).fields;
  assert.match((await refusal({ password: '' })).password, /empty/);
  assert.match((await refusal({ password: undefined, port: slapd.securePort })).password, /Enter it again/);
  assert.match((await refusal({ filter: '(cn=User (5)' })).filter, /Must be a filter/);

  const { settings } = await use({ password: undefined, kind: 'ldap' });
  assert.equal((await api.post(`${LDAP}/test`)).people, 1);
  const failure = await readDirectory({ ...settings, password: '' }, t.signal, () =>
    assert.fail('read as nobody'),
  );
  assert.equal(failure.stage, 'bind');
});

test('a sync brings people, follows them, and touches only its own', { skip }, async (t) => {
  const { api, slapd, sync, find } = await connected(t, 1200);
  const byHand = await api.post('users', { name: 'By Hand', email: 'p1@example.test' });
  assert.equal((await sync({ dryRun: true })).changes.added.count, 1199);
  assert.equal(await find(2), undefined);
  await sync();
  const second = await find(2);
  assert.deepEqual(
    [second.name, second.phone, second.department],
    ['Zoë Weiß 2', '+447700900002', 'Research'],
  );

  const owner = await api.patch(`users/${(await find(4)).id}`, { role: 'owner' });
  const leaver = await find(3);
  await api.delete(`users/${(await find(5)).id}`);
  await slapd.set(2, 'mail', 'married@example.test');
  await slapd.rename(2, 9999);
  for (const number of [1, 3, 4]) await slapd.set(number, 'userAccountControl', '514');
  const { changes } = await sync();
  assert.deepEqual([changes.added.count, changes.changed.count, changes.removed.count], [0, 1, 1]);
  assert.equal((await api.get(`users/${second.id}`)).email, 'married@example.test');
  assert.deepEqual(await Promise.all([1, 3, 4, 5].map(find)), [byHand, undefined, owner, undefined]);

  await slapd.set(3, 'userAccountControl', '512');
  await sync();
  assert.deepEqual(await find(3), leaver);
});

test('a partial, empty or much smaller read removes nobody', { skip }, async (t) => {
  const { api, slapd, use, sync } = await connected(t, 1200);
  await sync();
  for (const partial of [
    { bindDn: slapd.limitedDn },
    { port: await brokenLine(t, slapd.connection.port, 100_000) },
  ]) {
    await use(partial);
    assert.equal((await sync({ removals: 1200 })).changes, null);
    assert.equal((await api.get(LDAP)).lastRun.failure.stage, 'search');
  }
  const going = async (removals) => {
    const { changes } = await sync({ removals });
    return [changes.removed.count, changes.withheld.count];
  };
  await use({ filter: '(cn=Nobody)' });
  assert.deepEqual(await going(1200), [0, 1200]);
  await use({ filter: '(department=Sales)' });
  assert.deepEqual(await going(0), [0, 600]);
  assert.deepEqual(await going(599), [0, 600]);
  assert.deepEqual(await going(600), [600, 0]);
  assert.equal((await api.list('users?limit=1000')).length, 602);
});

test('an owner schedules the sync, which outlives a restart and keeps admins from redirecting it', {
  skip,
}, async (t) => {
  const { api, server, slapd, find, as } = await connected(t, 3);
  const admin = await as('admin');
  await api.refused(409, 'PUT', `${LDAP}/schedule`, { everyHours: 1 });
  await admin.put(LDAP, slapd.connection);
  await admin.post(`${LDAP}/test`);
  await admin.refused(403, 'PUT', `${LDAP}/schedule`, { everyHours: 1 });
  await admin.refused(403, 'POST', `${LDAP}/sync`, {});
  await api.put(`${LDAP}/schedule`, { everyHours: 1 });
  await admin.refused(403, 'PUT', LDAP, slapd.connection);

  await server.stop();
  server.now += HOUR;
  await server.start();
  const lastRun = await eventually(async () => (await api.get(LDAP)).lastRun);
  assert.equal(lastRun.changes.added.count, 3);
  assert.equal((await api.get(LDAP)).nextSyncAt, '2027-01-11T11:00:00.000Z');

  await api.delete(LDAP);
  assert.ok(await find(1));
});
