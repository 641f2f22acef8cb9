import { Api, addUser, expect, expectAccessible, screenshot, signInVisitor, test } from '../support/index.ts';

test('Diagnostics shows what failed, waits or was refused, and a retry delivers', async ({
  site,
  server,
  mail,
  consolePage: desk,
}) => {
  await desk.getByRole('link', { name: 'Diagnostics' }).click();
  await expect(desk.getByText('No message has failed.')).toBeVisible();

  mail.unknown.add('hana@example.com');
  await signInVisitor(site, 'Ana Costa');
  await expect(desk.getByText(/550 No such user/)).toBeVisible();
  await expect(desk.getByRole('link', { name: /^Diagnostics\s*1$/ })).toBeVisible();
  await expect(desk.getByText('SMS to +447700900123')).toBeVisible();
  await expect(desk.getByRole('link', { name: '1 message waits in the outbox' })).toBeVisible();

  const reception = await Api.login(server.url, await addUser(site, 'reception'));
  expect((await reception.send('POST', 'fields', { label: 'Shoe size' })).status).toBe(403);
  await expect(desk.getByText(/^Robin reception\s/)).toBeVisible();

  const { pairingCode: code } = await site.api.post('kiosks', {
    entryPointId: site.entryPoint.id,
    label: 'Lobby iPad',
  });
  const tablet = new Api(server.url, await site.api.post('/pair', { code }));
  const sentAt = Date.now() - 10.5 * 60_000;
  await tablet.post('/device/sync', { sentAt, facts: [], device: { queueLength: 3 } });
  await desk.reload();
  await expect(desk.getByText('Last sync just now · Queue 3 · Clock 10 min slow')).toBeVisible();
  await expect(desk.getByText(/Turn on automatic date and time/)).toBeVisible();
  await expect(desk.getByText('The first is made a few minutes after the server starts.')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'diagnostics');

  mail.unknown.clear();
  await desk.getByRole('button', { name: 'Retry the message to hana@example.com' }).click();
  await mail.waitFor({ to: 'hana@example.com', subject: /Ana Costa/ });
  await expect(desk.getByText('No message has failed.')).toBeVisible();
});
