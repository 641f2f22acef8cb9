import assert from 'node:assert/strict';
import { test } from 'node:test';
import { user as userSchema } from '@visitor-sign/core/users';
import { testSite } from '../../testing/site.ts';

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
