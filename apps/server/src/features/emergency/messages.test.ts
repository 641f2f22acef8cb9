import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ALLOW_LOOPBACK, siteWithMail, testReceiver } from '../../testing/outside.ts';
import { eventually } from '../../testing/server.ts';
import { listen } from '../../testing/site.ts';

test('the alarm and the all-clear go out by e-mail, push and chat', async (t) => {
  const chat = await testReceiver(t);
  const { api, server, building, as, signIn, pairKiosk, mailTo } = await siteWithMail(t, {
    env: ALLOW_LOOPBACK,
  });
  const plan = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const exitDiagramUrl = (await api.post('media', plan)).url;
  await api.patch(`buildings/${building.id}`, { assemblyPoint: 'the quay', exitDiagramUrl });
  await signIn({ name: 'Ana Costa', email: 'ana@example.org' });
  const [employee, warden] = [await as('employee'), await as('reception')];
  await (await pairKiosk()).signIn({ employeeUserId: employee.user.id });
  for (const user of [employee, warden]) await user.put('/me/push-device');
  const [inside, away] = [await listen(t, server, employee.token), await listen(t, server, warden.token)];
  await api.patch('integrations', {
    slackWebhookUrl: `${chat.url}/slack`,
    teamsWebhookUrl: `${chat.url}/teams`,
  });
  const pushed = (live, title) => eventually(() => live.ofType('push').find((push) => push.title === title));
  const posted = (path, pattern) =>
    eventually(() => chat.requests.find((request) => request.path === path && pattern.test(request.body)));

  const { id } = await api.post('emergencies', { buildingId: building.id, message: 'Fire.' });
  const { text, html, attachments } = await mailTo('ana@example.org', /^EMERGENCY: Head office$/);
  assert.match(text, /^Fire\. Go to: the quay\./);
  assert.equal(text.match(/\/s\/[\w-]+/g).length, 1);
  assert.match(html, /I’m safe, or I need help[\s\S]*alt="Exit diagram"/);
  assert.equal(attachments.length, 1);
  assert.equal((await pushed(inside, 'EMERGENCY: Head office')).body, 'Fire. Go to: the quay.');
  assert.match((await pushed(away, 'Emergency at Head office')).body, /^Fire\. Olive Owner started it/);
  await posted('/slack', /Emergency at Head office\. Fire\./);
  await posted('/teams', /Emergency at Head office.*Attention.*\/admin\/emergency/);

  await api.post(`emergencies/${id}/end`, { confirmMissing: true });
  await mailTo('ana@example.org', /^ALL CLEAR/);
  await pushed(inside, 'ALL CLEAR: Head office');
  await posted('/slack', /All clear at Head office/);
});
