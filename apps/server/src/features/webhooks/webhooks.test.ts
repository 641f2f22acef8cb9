import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { Webhook } from 'standardwebhooks';
import { ALLOW_LOOPBACK, notificationWith, testReceiver } from '../../testing/outside.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

async function siteWithWebhook(t, input = {}, env: object = ALLOW_LOOPBACK) {
  const receiver = await testReceiver(t);
  const site = await testSite(t, { env, now: new Date().toISOString(), type: { autoSignOut: 'never' } });
  const webhook = await site.api.post('webhooks', { name: 'Door', url: receiver.url, ...input });
  return { ...site, receiver, webhook };
}

test('the reference library accepts each event, and a retry keeps its id under a new signature', async (t) => {
  const { api, server, signIn, host, receiver, webhook, delivered } = await siteWithWebhook(t);
  receiver.answer = (response) => response.writeHead(503).end();
  const { id } = await signIn('Zoë', { hostUserId: host.id });
  await notificationWith(api, {
    channel: 'webhook',
    attempts: 1,
    error: `127.0.0.1:${receiver.port} answered 503`,
  });
  receiver.answer = (response) => response.writeHead(204).end();
  server.travel(MINUTE);
  await delivered();
  await api.post(`visits/${id}/reply`, { answer: 'onMyWay' });
  await api.patch(`visits/${id}`, { status: 'signedOut' });
  await eventually(() => receiver.requests.length === 4);

  const events = receiver.requests.map(({ body, headers }) =>
    new Webhook(webhook.secret).verify(body, headers),
  );
  assert.deepEqual(
    events.map(({ type }) => type),
    ['visit.signed_in', 'visit.signed_in', 'visit.host_replied', 'visit.signed_out'],
  );
  assert.deepEqual([events[0].data.name, 'answers' in events[0].data], ['Zoë', false]);
  const [first, retry] = receiver.requests.map(({ headers }) => headers);
  assert.equal(retry['webhook-id'], first['webhook-id']);
  assert.equal(retry['webhook-timestamp'] - first['webhook-timestamp'], 60);
});

test('a held visitor is not reported as signed in until they are admitted', async (t) => {
  const { api, signIn, receiver, delivered } = await siteWithWebhook(t, { events: ['visit.signed_in'] });
  await api.post('watch-entries', { name: 'Sam Reed' });
  const { id } = await signIn('Sam Reed');
  await delivered();
  assert.equal(receiver.requests.length, 0);
  await api.patch(`visits/${id}`, { status: 'signedIn' });
  await eventually(() => receiver.requests.length === 1);
});

test('410 turns the webhook off', async (t) => {
  const { api, signIn, receiver, messages } = await siteWithWebhook(t);
  receiver.answer = (response) => response.writeHead(410).end();
  await signIn('Jo');
  await notificationWith(api, { status: 'failed', attempts: 1 });
  await signIn('Ben');
  assert.equal((await api.list('webhooks'))[0].enabled, false);
  assert.deepEqual(await messages(), ['visit.signed_in webhook Door']);
});

test('a private address is refused unless the operator allows it, and Test says how', async (t) => {
  const { api, webhook, receiver } = await siteWithWebhook(t, {}, {});
  assert.match(
    (await api.post(`webhooks/${webhook.id}/test`)).error,
    /private address.*VISITOR_SIGN_WEBHOOK_NETWORKS/,
  );
  assert.equal(receiver.requests.length, 0);
});
