import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { STOP_LIMITS_MS } from './shutdown.ts';
import { ALLOW_LOOPBACK, notificationWith, testReceiver } from './testing/outside.ts';
import { eventually } from './testing/server.ts';
import { listen, testSite } from './testing/site.ts';

/** A sign-in whose head the server has read, and whose body is yet to come. */
async function begunSignIn({ server, api }) {
  const call = request(`${server.url}/accounts/${api.accountId}/visits`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${api.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  return call;
}

test('a stopping server tells its sockets, finishes its requests, and records the delivery that is on its way', async (t) => {
  const receiver = await testReceiver(t);
  const site = await testSite(t, { env: ALLOW_LOOPBACK });
  const { server, api } = site;
  const webhook = await api.post('webhooks', { name: 'Door', url: receiver.url });
  receiver.answer = (response) => once(server.ctx.messenger.closing, 'abort').then(() => response.end());
  await site.signIn('Ana Costa');
  await eventually(() => receiver.requests.length === 1);
  await api.delete(`webhooks/${webhook.id}`);
  const live = await listen(t, server, api.token);
  const call = await begunSignIn(site);

  const stopped = server.stop();
  assert.equal(await eventually(() => live.closedWith), 1001);
  const [response] = await once(call.end(JSON.stringify(site.visitBody('Ben Late'))), 'response');
  assert.equal(response.resume().statusCode, 201);
  await stopped;

  await server.start();
  assert.deepEqual(await site.onSite(), ['Ana Costa', 'Ben Late']);
  await notificationWith(api, { channel: 'webhook', status: 'sent', attempts: 1 });
  assert.equal(receiver.requests.length, 1);
});

test('a request and a job that never end do not keep the server from stopping', async (t) => {
  const site = await testSite(t, { env: { VISITOR_SIGN_LOG: 'error' } });
  const { server } = site;
  t.mock.property(STOP_LIMITS_MS, 'requests', 50);
  t.mock.property(STOP_LIMITS_MS, 'jobs', 500);
  const stopJobs = server.ctx.jobs.stop.bind(server.ctx.jobs);
  t.mock.method(server.ctx.jobs, 'stop', () => stopJobs().then(() => new Promise(() => {})), { times: 1 });
  const cut = once(await begunSignIn(site), 'error');
  await server.stop();
  assert.equal((await cut)[0].code, 'ECONNRESET');
  await server.start();
  assert.deepEqual(await site.onSite(), []);
});
