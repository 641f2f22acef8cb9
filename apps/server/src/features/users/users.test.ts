import assert from 'node:assert/strict';
import { test } from 'node:test';
import { user as userSchema } from '@visitor-sign/core/users';
import { simpleParser } from 'mailparser';
import { clientOf, eventually } from '../../testing/server.ts';
import { PASSWORD, testSite } from '../../testing/site.ts';

test('hosts are found whatever the case, accents or word order', async (t) => {
  const { api } = await testSite(t);
  for (const name of ['Inés Muñoz', 'Łukasz Sørensen', '陈美玲']) await api.post('users', { name });
  const search = async (q) => (await api.list(`users?q=${encodeURIComponent(q)}`)).map(({ name }) => name);
  for (const q of ['munoz', 'MUÑOZ']) assert.deepEqual(await search(q), ['Inés Muñoz']);
  assert.deepEqual(await search('sorensen lukasz'), ['Łukasz Sørensen']);
  assert.deepEqual(await search('美玲'), ['陈美玲']);
});

test('a change leaves the other fields alone, and no secret is ever sent back', async (t) => {
  const { api, host } = await testSite(t);
  const changed = await api.patch(`users/${host.id}`, { department: 'Design', pin: '1234' });
  assert.deepEqual(userSchema.strict().parse(changed), { ...host, department: 'Design', hasPin: true });
  assert.equal(changed.phone, '+447700900123');
});

test('bad users are refused by their field', async (t) => {
  const { api } = await testSite(t);
  const faults = {
    email: 'hana',
    phone: '12',
    role: 'king',
    password: 'short',
    pin: 'abcd',
    buildingIds: ['nothing'],
    name: ' ',
  };
  for (const [field, value] of Object.entries(faults))
    assert.deepEqual(
      Object.keys((await api.refused(400, 'POST', 'users', { name: 'Jo', [field]: value })).fields),
      [field],
    );
  assert.equal(
    (await api.refused(409, 'POST', 'users', { name: 'Jo', email: 'HANA@example.com' })).code,
    'email_taken',
  );
});

test('the last owner cannot be removed, demoted or locked out', async (t) => {
  const { api } = await testSite(t);
  const path = `users/${(await api.get('/me')).user.id}`;
  for (const [method, body] of [['DELETE'], ['PATCH', { role: 'admin' }], ['PATCH', { password: null }]])
    assert.equal((await api.refused(409, method, path, body)).code, 'last_owner');
});

test("an owner sets a user's security question, which a reset then asks, and only owners see it", async (t) => {
  const { api, server, host, as } = await testSite(t);
  const asked = { securityQuestion: 'First boat?', securityAnswer: 'Otter' };
  const jo = await api.post('users', { name: 'Jo', email: 'jo@example.com', password: PASSWORD, ...asked });
  assert.equal(userSchema.strict().parse(jo).securityQuestion, 'First boat?');
  assert.deepEqual(await api.patch(`users/${jo.id}`, jo), jo);
  assert.deepEqual(await api.list('users?q=jo'), [jo]);
  assert.equal('securityQuestion' in (await (await as('admin')).get(`users/${jo.id}`)), false);

  await clientOf(server).post('/auth/forgotten', { email: jo.email });
  const mail = await simpleParser((await eventually(async () => (await server.outbox('email'))[0])).text);
  const reset = { token: /token=([\w.-]+)/.exec(mail.text)[1], password: 'a new long password' };
  await clientOf(server).refused(400, 'POST', '/auth/password', { ...reset, answer: 'Seal' });
  await clientOf(server).post('/auth/password', { ...reset, answer: 'otter' });

  const faultsOf = async (id, body) =>
    Object.keys((await api.refused(400, 'PATCH', `users/${id}`, body)).fields);
  assert.deepEqual(await faultsOf(host.id, { securityQuestion: 'School?' }), ['securityAnswer']);
  assert.deepEqual(await faultsOf((await api.get('/me')).user.id, asked), ['securityQuestion']);
  assert.equal((await api.patch(`users/${jo.id}`, { securityQuestion: null })).securityQuestion, null);
});

test('an API key manages users, and can give nobody a way to sign in', async (t) => {
  const { api, server, host, as } = await testSite(t);
  const key = clientOf(
    server,
    (await api.post('api-keys', { name: 'HR', role: 'owner' })).key,
    api.accountId,
  );
  const { user } = await as('admin');
  const asked = { securityQuestion: 'First boat?', securityAnswer: 'Otter' };
  for (const login of [{ password: PASSWORD }, asked]) {
    await key.refused(403, 'POST', 'users', { name: 'Jo', email: 'jo@example.com', ...login });
    await key.refused(403, 'PATCH', `users/${host.id}`, login);
  }
  await key.refused(403, 'PATCH', `users/${user.id}`, { email: 'elsewhere@example.com' });
  await key.patch(`users/${user.id}`, { email: user.email.toUpperCase(), department: 'Legal' });
  await key.patch(`users/${host.id}`, { email: 'elsewhere@example.com' });
  assert.equal((await key.patch(`users/${user.id}`, { password: null })).hasPassword, false);
});
