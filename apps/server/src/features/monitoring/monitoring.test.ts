import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { notificationWith } from '../../testing/outside.ts';
import { clientOf } from '../../testing/server.ts';
import { listen, testSite } from '../../testing/site.ts';
import { testSmtp } from '../../testing/smtp.ts';

const TOKEN = 'a token for the scraper';
const METRICS_ON = { VISITOR_SIGN_METRICS_TOKEN: TOKEN, VISITOR_SIGN_LOG: 'error' };

const scrape = async (server) => String(await clientOf(server, TOKEN).get('/metrics'));

test('metrics are off by default', async (t) => {
  const { server, api } = await testSite(t);
  for (const client of [clientOf(server), clientOf(server, TOKEN), api])
    await client.refused(401, 'GET', '/metrics');
});

test('metrics need their own token, and show what is stuck without saying whose it is', async (t) => {
  const smtp = await testSmtp(t);
  smtp.refuseWith = 550;
  const site = await testSite(t, { env: { ...METRICS_ON, SMTP_URL: smtp.url } });
  const { server, api, host, building } = site;
  for (const client of [clientOf(server), clientOf(server, `${TOKEN}!`), api])
    await client.refused(401, 'GET', '/metrics');
  await site.signIn('Ana Costa', { hostUserId: host.id });
  await notificationWith(api, { channel: 'email', status: 'failed' });
  await (await site.pairKiosk()).post('/device/sync', {
    sentAt: server.now,
    facts: [],
    device: { queueLength: 3 },
  });
  server.now += 4 * MINUTE;
  await (await site.pairKiosk()).sync([]);
  await listen(t, server, api.token);
  await clientOf(server).send('GET', '/accounts/ana-costa');

  const text = await scrape(server);
  const lines = text.split('\n');
  for (const line of [
    'database_up 1',
    'sockets 1',
    'messages{status="failed",channel="email"} 1',
    'kiosks{state="in_touch"} 1',
    'kiosks{state="silent"} 1',
    'kiosk_records{state="queued"} 3',
    'emergencies_running 0',
    'backup_last_timestamp_seconds 0',
    'requests_total{method="POST",route="/accounts/:accountId/visits",status="201"} 1',
  ])
    assert.ok(lines.includes(`visitor_sign_${line}`), line);
  assert.match(text, /^visitor_sign_disk_free_bytes\{folder="data"\} [1-9]/m);
  assert.match(text, /^process_resident_memory_bytes [1-9]/m);
  assert.doesNotMatch(text, new RegExp(`costa|hana|${api.accountId}`, 'i'));

  await api.post('emergencies', { buildingId: building.id, message: 'Fire. Leave now.' });
  assert.match(await scrape(server), /^visitor_sign_emergencies_running 1$/m);
});

test('without its database the server is alive and not ready, and its metrics say so', async (t) => {
  const { server } = await testSite(t, { env: METRICS_ON });
  const nobody = clientOf(server);
  assert.deepEqual(await nobody.get('/health'), { status: 'ok' });
  await server.ctx.jobs.stop();
  await server.ctx.db.read.destroy();
  assert.equal((await nobody.refused(503, 'GET', '/health')).code, 'database_down');
  assert.deepEqual(await nobody.get('/health/live'), { status: 'ok' });
  const text = await scrape(server);
  assert.match(text, /^visitor_sign_database_up 0$/m);
  assert.doesNotMatch(text, /visitor_sign_kiosks/);
});
