import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import { clientOf, testServer } from '../../testing/server.ts';
import { PASSWORD, testSite } from '../../testing/site.ts';
import { setupLink } from './setup.service.ts';

const OWNER = { accountName: 'Harbour Works', name: 'Olive', email: 'Olive@Example.com', password: PASSWORD };
const tokenOf = async (server) => new URL(await setupLink(server.ctx)).searchParams.get('token');

test('the set-up link makes one account and its owner, and then no other', async (t) => {
  const server = await testServer(t);
  const anyone = clientOf(server);
  const token = await tokenOf(server);
  assert.equal(
    (await anyone.refused(403, 'POST', '/setup', { ...OWNER, token: 'guess' })).code,
    'setup_link_invalid',
  );
  const answers = await Promise.all([1, 2].map(() => anyone.send('POST', '/setup', { ...OWNER, token })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  assert.equal(await setupLink(server.ctx), null);

  const session = await anyone.post('/auth/login', { email: ' olive@example.COM', password: PASSWORD });
  const { user, account } = await clientOf(server, session.token).get('/me');
  assert.deepEqual([user.role, user.email, account.name], ['owner', 'olive@example.com', 'Harbour Works']);
  const { passwordHash } = await server.ctx.db.read.selectFrom('users').selectAll().executeTakeFirst();
  assert.match(passwordHash, /^\$argon2id\$/);
});

test('a set-up link expires, and is no session', async (t) => {
  const server = await testServer(t);
  const token = await tokenOf(server);
  await clientOf(server, token).refused(401, 'GET', '/me');
  server.travel(2 * DAY);
  await clientOf(server).refused(403, 'POST', '/setup', { ...OWNER, token });
});

test('guesses are throttled, and good sign-ins are not', async (t) => {
  const anyone = clientOf((await testSite(t)).server);
  const logIn = (password, email = 'olive@example.com') =>
    anyone.send('POST', '/auth/login', { email, password });
  for (let tries = 0; tries < 10; tries++) assert.equal((await logIn(PASSWORD)).status, 200);
  assert.deepEqual(
    (await logIn('x', 'nobody@example.com')).body,
    (await logIn('x', 'hana@example.com')).body,
  );
  for (let tries = 0; tries < 8; tries++) assert.equal((await logIn('wrong')).status, 401);
  const throttled = await logIn(PASSWORD);
  assert.equal(throttled.status, 429);
  assert.ok(Number(throttled.headers.get('retry-after')) > 0);
});

test('a session ends with time, a new password or the user', async (t) => {
  const { api, server, as } = await testSite(t);
  const [changed, removed] = [await as('admin'), await as('admin')];
  await api.patch(`users/${changed.user.id}`, { password: 'another long password' });
  await api.delete(`users/${removed.user.id}`);
  await changed.refused(401, 'GET', '/me');
  await removed.refused(401, 'GET', '/me');
  server.travel(15 * DAY);
  await api.refused(401, 'GET', '/me');
});
