import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@visitor-sign/core/time';
import { clientOf, eventually } from '../../testing/server.ts';
import { listen, PASSWORD, testSite } from '../../testing/site.ts';

test("signing out ends that token and its socket for good, and leaves the user's other devices in", async (t) => {
  const { server, api } = await testSite(t);
  const logIn = async () => {
    const login = { email: 'olive@example.com', password: PASSWORD };
    return clientOf(server, (await clientOf(server).post('/auth/login', login)).token);
  };
  const laptop = await logIn();
  const live = await listen(t, server, laptop.token);
  await laptop.post('/auth/logout');
  assert.equal(await eventually(() => live.closedWith), 4401);
  await api.get('/me');

  server.travel(13 * DAY);
  await (await logIn()).post('/auth/logout');
  await laptop.refused(401, 'GET', '/me');
  server.travel(DAY);
  await api.refused(401, 'GET', '/me');
});

test('a common password, or one made of a known name, is refused wherever a password is chosen', async (t) => {
  const { server, api, host } = await testSite(t);
  const token = new URL((await api.post(`users/${host.id}/invite`)).link).searchParams.get('token');
  for (const password of ['Password1', 'qwertyuiop', 'abababababab', 'HarbourWorks2027!', 'visitor-sign-1']) {
    const refusals = [
      await api.refused(400, 'PUT', '/me/password', { currentPassword: PASSWORD, password }),
      await api.refused(400, 'POST', 'users', { name: 'Jo', email: 'jo@example.com', password }),
      await api.refused(400, 'PATCH', `users/${host.id}`, { password }),
      await clientOf(server).refused(400, 'POST', '/auth/password', { token, password }),
    ];
    for (const { fields } of refusals) assert.match(fields.password, /unrelated words/);
  }
  await api.refused(400, 'PATCH', `users/${host.id}`, { password: 'Hana.Lee.1990' });
  await api.patch(`users/${host.id}`, { password: 'hana likes long walks' });
});
