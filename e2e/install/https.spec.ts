import { once } from 'node:events';
import { request } from 'node:https';
import { ReverseProxy } from '../../scripts/harness/proxy.ts';
import { ServerProcess } from '../../scripts/harness/server-process.ts';
import { seedSite } from '../../scripts/harness/site.ts';
import { freePort } from '../../scripts/lib/free-port.ts';
import { serverCommand } from '../../scripts/package/server-build.ts';
import { expect, expectAccessible, screenshot, signInVisitor, test, viewports } from '../support/index.ts';

/** The browser trusts neither authority. The server's own tests check the certificates. */
const untrusted = { ignoreHTTPSErrors: true };

async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

const socketIsReady = async (page) =>
  (await page.waitForEvent('websocket')).waitForEvent('framereceived', ({ payload }) =>
    payload.includes('ready'),
  );

test('behind Caddy, the console hears of a visit by its socket, and each client has its own limit', async ({
  browser,
}) => {
  const port = await freePort();
  const url = `https://127.0.0.1:${port}`;
  await using server = await ServerProcess.launch({
    VISITOR_SIGN_URL: url,
    VISITOR_SIGN_PROXY_NETWORKS: '127.0.0.1/32',
  });
  await using proxy = await ReverseProxy.launch([server.url], { port, https: true });
  const site = await seedSite(server.setupUrl);

  await using page = await browser.newPage({ ...untrusted, viewport: viewports.desktop });
  await page.goto(`${url}/admin`);
  await Promise.all([socketIsReady(page), signIn(page, site.owner)]);

  await signInVisitor(site, 'Inés Muñoz');
  await expect(page.getByRole('row', { name: /Inés Muñoz/ })).toBeVisible();

  await page.goto(`${url}/admin/kiosks`);
  await expect(page.getByText(`It points to ${url}, which works only on this computer.`)).toBeVisible();
  await screenshot(page, 'phone-code-warning');

  // Only Linux answers on every loopback address.
  if (process.platform !== 'linux') return;
  const wrongCode = async (localAddress, claimed) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': claimed };
    const call = request(`${url}/pair`, {
      method: 'POST',
      ca: proxy.authority(),
      localAddress,
      headers,
      agent: false,
    });
    const [response] = await once(call.end('{"code":"AAAA-AAAA"}'), 'response');
    return response.resume().statusCode;
  };
  const statuses = [];
  for (let attempt = 0; attempt < 21; attempt++)
    statuses.push(await wrongCode('127.0.0.2', `10.0.0.${attempt}`));
  expect(statuses.indexOf(429), 'a made-up header does not renew the limit').toBe(20);
  expect(await wrongCode('127.0.0.3', '127.0.0.2')).toBe(statuses[0]);
});

test('with --lan, the plain page suits the device and leads to the console over HTTPS', async ({
  browser,
}) => {
  await using server = await ServerProcess.launch({}, [serverCommand, '--lan']);
  const secure = server.url.replace('http:', 'https:');
  const userAgent = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.0 Safari/605.1.15';
  await using page = await browser.newPage({ ...untrusted, userAgent, viewport: viewports.tablet });
  await page.goto(`${server.url}/?scanned`);
  await expect(page.getByText('Certificate Trust Settings')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'trust-tablet');
  const fingerprint = (await page.locator('code').innerText()).replaceAll('\n', ' ');
  expect(server.output).toContain(`fingerprint: ${fingerprint}\n`);

  await page.setViewportSize(viewports.phone);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('link', { name: 'Android' }).click();
  await expect(page.getByText('Install anyway')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'trust-phone');

  const owner = { name: 'Olive Okafor', email: 'olive@example.com', password: 'correct horse battery' };
  const token = new URL(server.setupUrl).searchParams.get('token');
  expect(server.output).toContain(`${secure}/setup?token=`);
  await expect(
    await page.request.post(`${secure}/setup`, { data: { token, accountName: 'Northwind', ...owner } }),
  ).toBeOK();
  await page.getByRole('link', { name: 'Open the console' }).click();
  await Promise.all([socketIsReady(page), signIn(page, owner)]);
  expect(page.url()).toContain(secure);
});
