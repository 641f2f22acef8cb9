import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@visitor-sign/core/time';
import { clientOf, eventually } from '../../testing/server.ts';
import { listen, PASSWORD, testSite } from '../../testing/site.ts';
import { testSmtp } from '../../testing/smtp.ts';

const NEW = 'a new long password';
const tokenIn = (text) => /\/password\?token=([\w.-]+)/.exec(text)[1];

async function mailingSite(t) {
  const smtp = await testSmtp(t);
  const site = await testSite(t, { env: { SMTP_URL: smtp.url } });
  const anyone = clientOf(site.server);
  const mailedToken = async () => tokenIn((await eventually(() => smtp.messages.shift())).text);
  async function forget(email) {
    await anyone.post('/auth/forgotten', { email });
    return mailedToken();
  }
  return { ...site, anyone, mailedToken, forget };
}

test('an invited user chooses a password and a question by a link that works once', async (t) => {
  const { api, host, anyone, mailedToken, forget } = await mailingSite(t);
  assert.equal((await api.post(`users/${host.id}/invite`)).emailed, true);
  assert.ok((await api.get(`users/${host.id}/security`)).invitedUntil);
  const token = await mailedToken();
  assert.equal((await anyone.post('/auth/link', { token })).kind, 'invite');
  const body = { token, password: NEW, newQuestion: { question: 'First boat?', answer: 'Otter' } };
  const both = await Promise.all([1, 2].map(() => anyone.send('POST', '/auth/password', body)));
  assert.deepEqual(both.map(({ status }) => status).sort(), [204, 403]);
  await anyone.post('/auth/login', { email: host.email, password: NEW });
  assert.equal(
    (await anyone.post('/auth/link', { token: await forget(host.email) })).question,
    'First boat?',
  );
});

test('a link dies with time, a change of address, and deactivation', async (t) => {
  const { server, api, host } = await testSite(t);
  const invite = async () => {
    const { link, emailed } = await api.post(`users/${host.id}/invite`);
    assert.equal(emailed, false);
    return { token: tokenIn(link) };
  };
  for (const spoil of [
    () => server.travel(7 * DAY),
    () => api.patch(`users/${host.id}`, { email: 'other@example.com' }),
    () => api.delete(`users/${host.id}`).then(() => api.post(`users/${host.id}/reactivate`)),
  ]) {
    const link = await invite();
    await clientOf(server).post('/auth/link', link);
    await spoil();
    assert.equal((await clientOf(server).refused(403, 'POST', '/auth/link', link)).code, 'link_invalid');
  }
});

test('a reset takes the link and the answer, however it is spelt, and ends every session', async (t) => {
  const { server, as, anyone, forget } = await mailingSite(t);
  const rae = await as('reception');
  await rae.put('/me/question', { currentPassword: PASSWORD, question: 'School?', answer: 'St. Zoë’s' });
  const token = await forget(rae.user.email);
  for (const answer of [undefined, 'St Mary'])
    assert.ok(
      (await anyone.refused(400, 'POST', '/auth/password', { token, password: NEW, answer })).fields.answer,
    );
  await anyone.refused(403, 'POST', '/auth/password', { token: rae.token, password: NEW, answer: 'st zoes' });
  await anyone.post('/auth/password', { token, password: NEW, answer: ' ST zoes' });
  await rae.refused(401, 'GET', '/me');
  await anyone.post('/auth/login', { email: rae.user.email, password: NEW });

  const late = await forget(rae.user.email);
  server.travel(HOUR);
  await anyone.refused(403, 'POST', '/auth/link', { token: late });
});

test('guessing the answer is stopped after five tries', async (t) => {
  const { api, anyone, forget } = await mailingSite(t);
  await api.put('/me/question', { currentPassword: PASSWORD, question: 'Pet?', answer: 'Rex' });
  const body = { token: await forget('olive@example.com'), password: NEW };
  for (let tries = 0; tries < 5; tries++)
    await anyone.refused(400, 'POST', '/auth/password', { ...body, answer: 'Tom' });
  await anyone.refused(429, 'POST', '/auth/password', { ...body, answer: 'Rex' });
});

test('asking for a reset gives one answer for every address, and mails only those with a password', async (t) => {
  const { server, host, messages } = await testSite(t);
  for (const email of ['nobody@example.com', host.email, 'olive@example.com']) {
    const { status, body } = await clientOf(server).send('POST', '/auth/forgotten', { email });
    assert.deepEqual([status, body.length], [204, 0]);
  }
  await eventually(async () => (await messages()).length > 0);
  assert.deepEqual(await messages(), ['passwordLink email olive@example.com']);
});

test('changing your password or PIN takes the current password, which no API key has', async (t) => {
  const { server, api } = await testSite(t);
  await api.put('/me/pin', { pin: '1234' });
  for (const currentPassword of [undefined, 'not it']) {
    await api.refused(400, 'PUT', '/me/pin', { pin: '4321', currentPassword });
    await api.refused(400, 'PUT', '/me/password', { password: NEW, currentPassword });
  }
  await api.refused(400, 'PATCH', `users/${(await api.get('/me')).user.id}`, { password: NEW });
  await api.put('/me/pin', { pin: '4321', currentPassword: PASSWORD });
  const key = clientOf(server, (await api.post('api-keys', { name: 'Payroll', role: 'admin' })).key);
  await key.refused(403, 'PUT', '/me/pin', { pin: '1111' });
  await key.refused(403, 'POST', '/me/two-step', { currentPassword: PASSWORD });

  const { token } = await api.put('/me/password', { password: NEW, currentPassword: PASSWORD });
  await api.refused(401, 'GET', '/me');
  await clientOf(server, token).get('/me');
});

test('signing out everywhere, by oneself or by the owner, closes live sockets too', async (t) => {
  const { server, api, as } = await testSite(t);
  for (const end of [(rae) => rae.post('/me/sign-out'), (rae) => api.post(`users/${rae.user.id}/sign-out`)]) {
    const rae = await as('reception');
    const live = await listen(t, server, rae.token);
    await end(rae);
    assert.equal(await eventually(() => live.closedWith), 4401);
    await rae.refused(401, 'GET', '/me');
  }
});

test('a deactivated user is listed, and comes back without their old session unless their address is taken', async (t) => {
  const { server, api, as } = await testSite(t);
  const { user, refused } = await as('admin');
  await api.delete(`users/${user.id}`);
  assert.deepEqual(
    (await api.list('users?status=deactivated')).map(({ id }) => id),
    [user.id],
  );
  const namesake = await api.post('users', { name: 'Other', email: user.email });
  assert.equal((await api.refused(409, 'POST', `users/${user.id}/reactivate`)).code, 'email_taken');
  await api.delete(`users/${namesake.id}`);
  assert.equal((await api.post(`users/${user.id}/reactivate`)).deactivatedAt, undefined);
  await refused(401, 'GET', '/me');
  await clientOf(server).post('/auth/login', { email: user.email, password: PASSWORD });
});

test('only an owner renames the account, and kiosks get the new name', async (t) => {
  const { api, as, pairKiosk } = await testSite(t);
  const path = `/accounts/${api.accountId}`;
  await (await as('admin')).refused(403, 'PATCH', path, { name: 'Quay' });
  assert.equal((await api.patch(path, { name: 'Quay' })).name, 'Quay');
  assert.match(JSON.stringify(await (await pairKiosk()).get('/device/config')), /"Quay"/);
});
