import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { simpleParser } from 'mailparser';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { testSmtp } from '../../testing/smtp.ts';

const emailOnce = (api, check) =>
  eventually(async () =>
    (await api.list('notifications')).find((message) => message.channel === 'email' && check(message)),
  );

test('a deferred e-mail gets three attempts, fails with its reason, and can be sent again', async (t) => {
  const smtp = await testSmtp(t);
  const { api, server, signIn, host } = await testSite(t, { env: { SMTP_URL: smtp.url } });
  smtp.refuseWith = 451;
  await signIn('Jo', { hostUserId: host.id });
  for (const attempts of [1, 2]) {
    assert.equal((await emailOnce(api, (message) => message.attempts === attempts)).status, 'queued');
    server.travel(MINUTE);
  }
  const failed = await emailOnce(api, ({ attempts }) => attempts === 3);
  assert.equal(failed.status, 'failed');
  assert.match(failed.error, /451 Not now/);
  assert.deepEqual(await api.get('messaging').then(({ failed, waiting }) => ({ failed, waiting })), {
    failed: 1,
    waiting: 1,
  });

  smtp.refuseWith = 0;
  await api.post(`notifications/${failed.id}/retry`);
  await emailOnce(api, ({ status }) => status === 'sent');
  assert.equal(smtp.messages.length, 1);
});

test('a refused e-mail fails at once', async (t) => {
  const smtp = await testSmtp(t);
  const { api, signIn, host } = await testSite(t, { env: { SMTP_URL: smtp.url } });
  smtp.refuseWith = 550;
  await signIn('Jo', { hostUserId: host.id });
  assert.equal((await emailOnce(api, ({ status }) => status === 'failed')).attempts, 1);
});

test('with no SMTP server, an e-mail waits in the outbox until its file is collected', async (t) => {
  const { api, server, signIn, host } = await testSite(t);
  await signIn('Zoë', { hostUserId: host.id });
  await emailOnce(api, ({ status }) => status === 'waiting');
  const [file] = await server.outbox('email');
  assert.equal((await simpleParser(file.text)).subject, 'Zoë has arrived');
  await rm(file.path);
  server.travel(1);
  await emailOnce(api, ({ status }) => status === 'sent');
  assert.equal(
    (await eventually(async () => (await api.list('notifications?status=waiting'))[0])).channel,
    'sms',
  );
});

test('a message that a dead process was sending is sent after all', async (t) => {
  const { api, server, signIn, host, delivered } = await testSite(t);
  await signIn('Jo', { hostUserId: host.id });
  await delivered();
  await server.ctx.db.write(({ sql }) =>
    sql
      .updateTable('notifications')
      .set({ status: 'queued', leasedUntil: server.now + MINUTE })
      .execute(),
  );
  await server.stop();
  await server.start();
  assert.equal((await emailOnce(api, ({ attempts }) => attempts === 2)).status, 'waiting');
  assert.equal((await server.outbox('email')).length, 1);
});
