import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';
import { testSmtp } from '../../testing/smtp.ts';

test("a tablet sees and retries its own building's failed messages, and learns no address", async (t) => {
  const smtp = await testSmtp(t);
  smtp.refuseWith = 550;
  const { api, host, signIn, pairKiosk } = await testSite(t, { env: { SMTP_URL: smtp.url } });
  const annexe = await api.post('buildings', { name: 'Annexe', timezone: 'Europe/London' });
  const kiosk = await pairKiosk();
  const other = await pairKiosk((await api.post('entry-points', { buildingId: annexe.id, name: 'Gate' })).id);
  await signIn('Ana Costa', { hostUserId: host.id });

  const failed = await eventually(async () => (await kiosk.list('/device/failed-messages'))[0]);
  assert.deepEqual(Object.keys(failed), ['id', 'channel', 'at']);
  const retry = `/device/failed-messages/${failed.id}/retry`;
  assert.deepEqual(await other.list('/device/failed-messages'), []);
  await other.refused(404, 'POST', retry);
  smtp.refuseWith = 0;
  await kiosk.post(retry);
  await eventually(() => smtp.messages.length === 1);
});

test('a tablet that pings a printer it does not have is told so', async (t) => {
  const kiosk = await (await testSite(t)).pairKiosk();
  assert.equal((await kiosk.refused(409, 'POST', '/device/printer-ping')).code, 'no_printer');
});
