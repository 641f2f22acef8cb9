import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { visitorAt } from '../sign-in/visitor.ts';
import { expect, expectAccessible, openFromSideBar, screenshot, test } from '../support/index.ts';

test.use({ serverEnv: { VISITOR_SIGN_WEBHOOK_NETWORKS: '127.0.0.1/32' } });

test('check 4: with a Slack webhook set, a sign-in is posted to the channel', async ({
  consolePage: page,
  openKiosk,
  server,
}) => {
  const posted: unknown[] = [];
  await using slack = createServer(async (request, response) => {
    if (request.url !== '/services/the-right-token') return response.writeHead(404).end('no_service');
    posted.push(await json(request));
    return response.end('ok');
  });
  await once(slack.listen(0, '127.0.0.1'), 'listening');
  const hooks = `http://127.0.0.1:${(slack.address() as AddressInfo).port}/services`;

  async function connect(action: string, url: string) {
    await page.getByRole('button', { name: `${action}: All buildings` }).click();
    await page.getByRole('textbox', { name: 'Webhook address' }).fill(url);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('button', { name: 'Test All buildings' }).click();
  }
  await openFromSideBar(page, 'Settings', 'Integrations');
  await page.getByRole('button', { name: /^Slack/ }).click();
  await connect('Connect', `${hooks}/a-mistyped-token`);
  await expect(page.getByText('Slack answered 404: no_service').first()).toBeVisible();
  await screenshot(page, 'integrations-slack');
  await connect('Change', `${hooks}/the-right-token`);
  await expect(page.getByText(/The test was accepted/)).toBeVisible();
  await expectAccessible(page);

  const visitor = visitorAt(await openKiosk());
  await visitor.startAs('Jo Park');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.tap('Sign in');
  await expect
    .poll(() => posted[1])
    .toEqual({ text: expect.stringMatching(/^Arrival: Jo Park for H\. Lee at North Door \d\d:\d\d$/) });
  expect(server.output + (await page.content())).not.toContain('the-right-token');
});
