import assert from 'node:assert/strict';
import { test } from 'node:test';
import { URI } from 'otpauth';
import { clientOf } from '../../testing/server.ts';
import { PASSWORD, testSite } from '../../testing/site.ts';

const STEP = 30_000;
const confirmed = { currentPassword: PASSWORD };

async function enrolled(t) {
  const site = await testSite(t);
  const { server } = site;
  const rae = await site.as('admin');
  const logIn = async (code?, password = PASSWORD) => {
    const { body } = await clientOf(server).send('POST', '/auth/login', {
      email: rae.user.email,
      password,
      code,
    });
    return body.token ? 'in' : body.code;
  };
  const { uri, secret } = await rae.post('/me/two-step', confirmed);
  const codeAt = (steps = 0) => URI.parse(uri).generate({ timestamp: server.now + steps * STEP });
  assert.equal(await logIn(), 'in', 'an enrolment that is not finished asks for nothing');
  await rae.refused(400, 'POST', '/me/two-step/on', { code: codeAt(5) });
  const { codes } = await rae.post('/me/two-step/on', { code: codeAt() });
  return { ...site, rae, logIn, codeAt, codes, secret };
}

test('a code is needed on top of the password, and is taken once', async (t) => {
  const { server, logIn, codeAt } = await enrolled(t);
  assert.equal(await logIn(), 'code_required');
  assert.equal(await logIn(codeAt()), 'wrong_code');
  server.travel(5 * STEP);
  assert.equal(await logIn(codeAt(), 'not the password'), 'wrong_credentials');
  assert.equal(await logIn(codeAt(-2)), 'wrong_code');
  assert.deepEqual((await Promise.all([logIn(codeAt(-1)), logIn(codeAt(-1))])).sort(), ['in', 'wrong_code']);
  assert.equal(await logIn(codeAt()), 'in');
});

test('five wrong codes stop even the right one', async (t) => {
  const { logIn, codeAt } = await enrolled(t);
  for (let tries = 0; tries < 5; tries++) assert.equal(await logIn('é12345'), 'wrong_code');
  assert.equal(await logIn(codeAt(1)), 'rate_limited');
});

test('a recovery code works once, and new codes end the old', async (t) => {
  const { rae, logIn, codes } = await enrolled(t);
  assert.equal(await logIn(codes[0].toLowerCase().replace('-', ' ')), 'in');
  assert.equal(await logIn(codes[0]), 'wrong_code');
  assert.equal((await rae.get('/me/security')).recoveryCodesLeft, 9);
  const fresh = await rae.post('/me/recovery-codes', confirmed);
  assert.equal(await logIn(codes[1]), 'wrong_code');
  assert.equal(await logIn(fresh.codes[1]), 'in');
});

test('the database holds neither the secret nor a recovery code', async (t) => {
  const { server, secret, codes } = await enrolled(t);
  const stored = JSON.stringify(await server.ctx.db.read.selectFrom('user_security').selectAll().execute());
  for (const plain of [secret, ...codes[0].split('-')]) assert.ok(!stored.includes(plain));
});

test('a reset link leaves the second step in place, and only the password or an owner removes it', async (t) => {
  const { server, api, rae, logIn } = await enrolled(t);
  await rae.refused(409, 'POST', '/me/two-step', confirmed);
  await rae.refused(400, 'POST', '/me/two-step/off', { currentPassword: 'not it' });
  await rae.refused(403, 'DELETE', `users/${rae.user.id}/two-step`);
  await api.refused(409, 'DELETE', `users/${(await api.get('/me')).user.id}/two-step`);
  const token = new URL((await api.post(`users/${rae.user.id}/invite`)).link).searchParams.get('token');
  await clientOf(server).post('/auth/password', { token, password: PASSWORD });
  assert.equal(await logIn(), 'code_required');
  await api.delete(`users/${rae.user.id}/two-step`);
  assert.equal(await logIn(), 'in');
});
