import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ALLOW_LOOPBACK,
  listenSmtp,
  notificationWith,
  siteWithMail,
  testReceiver,
} from '../../testing/outside.ts';
import { testSite } from '../../testing/site.ts';

const relay = (port, more = {}) => ({
  host: '127.0.0.1',
  port,
  security: 'none',
  from: 'desk@example.com',
  ...more,
});
const sendTest = (api) => api.post('integrations/test', { channel: 'email', to: 'olive@example.com' });

test("the console's mail server replaces SMTP_URL, and Test gives that server's own error", async (t) => {
  const port = await listenSmtp(t, {
    onAuth: ({ password }, _session, done) =>
      password === 'the-right-one'
        ? done(null, { user: 'desk' })
        : done(new Error(`No such password: ${password}`)),
  });
  const { api, signIn, host, smtp, mail } = await siteWithMail(t);
  await api.put('integrations/smtp', relay(port, { login: 'password', password: 'the-wrong-one' }));
  assert.deepEqual(await sendTest(api), {
    status: 'failed',
    error: 'Invalid login: 535 No such password: [hidden]',
  });
  await api.put(
    'integrations/smtp',
    relay(port, { login: 'password', password: 'the-right-one', security: 'starttls' }),
  );
  assert.match((await sendTest(api)).error, /STARTTLS/);
  await api.put('integrations/smtp', relay(port, { login: 'password', password: 'the-right-one' }));
  await signIn('Jo', { hostUserId: host.id });
  await notificationWith(api, { channel: 'email', status: 'sent' });
  assert.equal(smtp.messages.length, 0);

  await api.delete('integrations/smtp');
  await sendTest(api);
  assert.equal((await mail(0)).subject, 'A test from Visitor Sign');
});

test('OAuth2 fetches one token for many messages, and says why it got none', async (t) => {
  const tokens = await testReceiver(t);
  const logins = [];
  const port = await listenSmtp(t, {
    authMethods: ['XOAUTH2'],
    onAuth({ username, accessToken }, _session, done) {
      logins.push(`${username} ${accessToken}`);
      done(null, { user: username });
    },
  });
  const { api } = await testSite(t, { env: ALLOW_LOOPBACK });
  const client = {
    login: 'oauth2',
    tokenUrl: tokens.url,
    clientId: 'app',
    clientSecret: 's3cret',
    scope: 'mail',
  };
  await api.put('integrations/smtp', relay(port, client));
  tokens.answer = (response) =>
    response.writeHead(401).end('{"error":"invalid_client","error_description":"s3cret has expired"}');
  assert.equal((await sendTest(api)).error, 'The token service answered 401: [hidden] has expired');
  tokens.answer = (response) => response.end('{"access_token":"t0ken","expires_in":3599}');
  assert.deepEqual([(await sendTest(api)).status, (await sendTest(api)).status], ['sent', 'sent']);
  assert.equal(logins[0], 'desk@example.com t0ken');
  assert.equal(tokens.requests.length, 2);
  assert.equal(
    tokens.requests[1].body,
    'client_id=app&client_secret=s3cret&grant_type=client_credentials&scope=mail',
  );
});

test('secrets are in no answer and not readable in the database, and do not follow a new address', async (t) => {
  const { api, server, as } = await testSite(t);
  const login = relay(2525, { login: 'password' });
  const answers = [
    await api.put('integrations/smtp', { ...login, password: 'hush-mail' }),
    await api.put('integrations/twilio', {
      accountSid: `AC${'0'.repeat(32)}`,
      authToken: 'hush-twilio',
      from: 'Harbour',
    }),
    await api.patch('integrations', { slackWebhookUrl: 'https://hooks.slack.test/hush-slack' }),
    (await api.post('webhooks', { name: 'Door', url: 'https://door.test/hush-door' })).id,
    await api.get('webhooks'),
    await server.ctx.db.read.selectFrom('config_records').selectAll().execute(),
  ];
  assert.doesNotMatch(JSON.stringify(answers), /hush-|whsec_/);
  assert.equal((await api.put('integrations/smtp', { ...login, user: 'desk' })).smtp.hasPassword, true);
  const moved = await api.refused(400, 'PUT', 'integrations/smtp', { ...login, host: 'elsewhere.test' });
  assert.deepEqual(moved.fields, { password: 'Is required' });
  await (await as('reception')).refused(403, 'GET', 'integrations');
});

test('with nothing set up, Test says that the message only waits', async (t) => {
  const { api } = await testSite(t);
  assert.equal((await sendTest(api)).status, 'waiting');
  assert.equal(
    (await api.post('integrations/test', { channel: 'sms', to: '07700 900123' })).status,
    'waiting',
  );
  assert.equal((await api.post('integrations/test', { channel: 'teams' })).error, 'Teams is not set up');
});
