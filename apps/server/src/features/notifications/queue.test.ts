import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import {
  ALLOW_LOOPBACK,
  listenSmtp,
  notificationWith,
  siteWithMail,
  testReceiver,
} from '../../testing/outside.ts';
import { eventually } from '../../testing/server.ts';
import { addSite, testSite } from '../../testing/site.ts';
import { listTopic, PRIORITY, queueMessages, withdrawMessages } from './index.ts';

/** Queues messages of a kind that says whatever its payload holds. */
function queueOf({ server, api }) {
  const { ctx } = server;
  ctx.features = [...ctx.features, { composers: { plain: async (_ctx, row) => JSON.parse(row.payload) } }];
  const shared = {
    accountId: api.accountId,
    kind: 'plain',
    topic: 'fire',
    payload: { subject: 'Fire', lead: 'Leave.' },
  };
  return {
    queue: (outgoing, addressees) =>
      ctx.db.write((tx) => queueMessages(ctx, tx, { ...shared, ...outgoing }, addressees)),
    withdraw: (personKeys?) => ctx.db.write((tx) => withdrawMessages(ctx, tx, 'fire', personKeys)),
    statuses: async () =>
      (await listTopic(ctx.db.read, 'fire')).map((row) => `${row.personKey} ${row.status}`).sort(),
  };
}

const text = (personKey) => ({ channel: 'sms', recipient: '+447700900001', userId: null, personKey });
const email = (recipient) => ({ channel: 'email', recipient, userId: null });

test("emergency texts sort first in the modem's folder, one for each person, and can be taken back", async (t) => {
  const site = await testSite(t);
  const { server, signIn, host, delivered } = site;
  const { queue, withdraw, statuses } = queueOf(site);
  await signIn('Jo', { hostUserId: host.id });
  server.travel(MINUTE);
  await queue({ priority: PRIORITY.emergency, onePending: true }, ['ana', 'ben', 'ana'].map(text));
  await delivered();
  await queue({ priority: PRIORITY.emergencyRepeat, onePending: true }, ['ana', 'cy'].map(text));
  await delivered();
  const files = await server.outbox('sms');
  assert.deepEqual(
    files.map(({ name }) => name.slice(0, 4)),
    ['OUTA', 'OUTA', 'OUTB', 'OUTU'],
  );

  await withdraw(['ana']);
  await eventually(async () => (await server.outbox('sms')).length === 3);
  await rm(files[2].path);
  await withdraw();
  await eventually(
    async () => (await server.outbox('sms')).length === 1 && (await statuses()).includes('cy sent'),
  );
  assert.deepEqual(await statuses(), ['ana withdrawn', 'ben withdrawn', 'cy sent']);
});

test('an emergency overtakes a backlog, and every row of a large batch is its own', async (t) => {
  const site = await siteWithMail(t);
  const { queue } = queueOf(site);
  const many = Array.from({ length: 230 }, (_, index) => email(`p${index}@example.com`));
  await queue({ dueAt: site.server.now + 1 }, many);
  await queue({ dueAt: site.server.now + 2, priority: PRIORITY.emergency }, [email('first@example.com')]);
  site.server.travel(2);
  await eventually(() => site.smtp.messages.length === 231, 60_000);
  const order = site.smtp.messages.map(({ to }) => to.text);
  assert.equal(new Set(order).size, 231);
  assert.ok(order.indexOf('first@example.com') < 100);
});

test('a persistent message is tried past three attempts, until it gets through', async (t) => {
  const site = await siteWithMail(t);
  site.smtp.refuseWith = 451;
  await queueOf(site).queue({ persistent: true }, [email('ana@example.com')]);
  for (const attempts of [1, 2, 3, 4]) {
    await notificationWith(site.api, { attempts, status: 'queued' });
    if (attempts === 4) site.smtp.refuseWith = 0;
    site.server.travel(MINUTE);
  }
  await notificationWith(site.api, { attempts: 5, status: 'sent' });
});

test('an e-mail carries its language, calendar part and attachments', async (t) => {
  const site = await siteWithMail(t);
  const calendar = { method: 'REQUEST', content: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n' };
  const attachments = [{ filename: 'map.txt', content: 'Left', contentType: 'text/plain' }];
  await queueOf(site).queue(
    { payload: { subject: 'دعوة', lead: 'أهلاً', language: 'ar', calendar, attachments } },
    [email('ana@example.com')],
  );
  const mail = await site.mail(0);
  assert.match(mail.html, /<html lang="ar" dir="rtl">/);
  const types = mail.attachments.map(({ contentType }) => contentType);
  assert.ok(types.includes('text/calendar') && types.includes('text/plain'));
});

test('a hanging recipient, channel or account holds up no other', async (t) => {
  const [taken, hanging] = [[], []];
  const port = await listenSmtp(t, {
    authOptional: true,
    onRcptTo({ address }, _session, done) {
      if (address.startsWith('slow')) return void hanging.push(done);
      taken.push(address);
      done();
    },
  });
  const slack = await testReceiver(t);
  slack.answer = () => {};
  const site = await testSite(t, { env: { SMTP_URL: `smtp://127.0.0.1:${port}`, ...ALLOW_LOOPBACK } });
  const { queue, withdraw } = queueOf(site);
  const other = await addSite(site.server, { email: 'other@example.com' });
  await site.api.patch('integrations', { slackWebhookUrl: slack.url });
  await queue({}, Array(60).fill(email('slow@example.com')));
  await queue(
    { accountId: other.api.accountId },
    Array.from({ length: 30 }, (_, index) => email(`slow${index}@example.com`)),
  );
  await eventually(() => hanging.length === 9 + 19);

  for (const name of ['Jo', 'Ben']) await site.signIn(name, { hostUserId: site.host.id });
  await eventually(() => taken.length === 2 && slack.requests.length === 1);
  assert.equal(hanging.length, 9 + 19);
  await withdraw();
  for (const done of hanging) done();
});

test('stopping in the middle of a post uses no attempt, and it is made again after the restart', async (t) => {
  const slack = await testReceiver(t);
  slack.answer = () => {};
  const { api, server, signIn } = await testSite(t, { env: ALLOW_LOOPBACK });
  await api.patch('integrations', { slackWebhookUrl: slack.url });
  await signIn('Jo');
  await eventually(() => slack.requests.length === 1);
  await server.stop();
  slack.answer = (response) => response.end('ok');
  await server.start();
  await notificationWith(api, { status: 'sent', attempts: 1 });
});
