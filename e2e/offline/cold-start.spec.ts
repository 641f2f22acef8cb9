import { writeCode } from '@visitor-sign/core/visits';
import { kioskLink } from '../../scripts/harness/site.ts';
import { button, dismiss, heading, storedText } from '../kiosk/door.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, screenshot, signInVisitor, viewports } from '../support/index.ts';
import { test } from './device.ts';
import { untilHeld } from './held.ts';

test('a browser kiosk starts with no server, takes a photo and a signature, and sends it all later', async ({
  site,
  server,
  camera,
  switchOn,
}) => {
  const nda = await site.api.post<any>('agreements', { title: 'House rules', body: 'Keep it to yourself.' });
  await configure(site, [], { agreementIds: [nda.id], signature: true, photo: 'required' });
  await site.api.post('express-buttons', { visitorTypeId: site.visitorType.id, label: 'Delivery' });
  const early = await signInVisitor(site, 'Ben Ode');
  const link = await kioskLink(site.api, { entryPointId: site.entryPoint.id, unattended: true });
  let page = await switchOn(link, viewports.tablet);
  await untilHeld(page);
  await server.kill();

  page = await switchOn(`${server.url}/kiosk`, viewports.tablet);
  await expect(page.getByText('Offline. Sign-in still works.')).toBeVisible();
  expect(await page.evaluate(async () => (await document.fonts.load('20px Newsreader')).length)).toBe(1);
  const visitor = visitorAt(page);
  await visitor.startAs('Ana Costa');
  await visitor.pickHost('han', 'Hana Lee');
  await visitor.tap('Next');
  await visitor.tick('I agree');
  await visitor.tap('Next');
  await expect(visitor.button('Type instead')).toBeVisible();
  await page.mouse.move(450, 380);
  await page.mouse.down();
  await page.mouse.move(650, 420, { steps: 12 });
  await page.mouse.up();
  await visitor.tap('Next');
  await expect(visitor.button('Retake')).toBeVisible();
  await visitor.tap('Sign in');
  await expect(heading(page, /You’re signed in/)).toBeVisible();

  page = await switchOn(server.url, viewports.tablet);
  await button(page, 'Delivery').click();
  await button(page, 'Done').click();
  await camera.showQr(writeCode({ kind: 'visit', value: early.id }));
  await button(page, 'Sign out').click();
  await button(page, /^Scan/).click();
  await dismiss(page, 'You’re signed out');

  await server.start();
  await expect(page.getByText('Back online. Everything is sent.')).toBeVisible({ timeout: 45_000 });
  await screenshot(page, 'offline-caught-up');
  const [ben, ana, delivery] = await visitsOf(site, 3);
  expect([ben?.status, ana?.status, ana?.flags, delivery?.kind]).toEqual([
    'signedOut',
    'signedIn',
    [],
    'express',
  ]);
  expect(await (await site.api.send('GET', ana?.signatureUrl ?? '')).text()).toContain('<path d="M');
  expect((await site.api.send('GET', ana?.photoUrl ?? '')).headers.get('content-type')).toMatch(/^image\//);
});

test('the console opens with no server, keeps no answer of the API, and forgets who signed out', async ({
  site,
  server,
  switchOn,
}) => {
  let page = await switchOn(`${server.url}/admin`, viewports.desktop);
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(site.owner.email);
  await page.getByLabel(/^Password/).fill(site.owner.password);
  await button(page, 'Sign in').click();
  await untilHeld(page);
  await server.kill();

  page = await switchOn(`${server.url}/admin/profile`, viewports.desktop);
  await expect(page.getByText(site.owner.email).first()).toBeVisible();
  await screenshot(page, 'offline-console');
  const held = await page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(held.filter((path) => !/^\/(_expo|assets)\//.test(path)).sort()).toEqual([
    '/icon.svg',
    '/index.html',
    '/kiosk.html',
    '/microphone-worklet.js',
  ]);

  await button(page, 'Sign out of the console').click();
  await expect.poll(() => storedText(page)).not.toContain(site.owner.email);
});
