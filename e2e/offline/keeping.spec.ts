import { kioskLink } from '../../scripts/harness/site.ts';
import {
  button,
  cutOff,
  dismiss,
  field,
  fillIn,
  heading,
  look,
  signIn,
  signOut,
  storedText,
  visitsOf,
} from '../kiosk/door.ts';
import { expect, signInVisitor, viewports } from '../support/index.ts';
import { test } from './device.ts';
import { untilHeld } from './held.ts';
import { releaseProxy } from './releases.ts';

test('an update waits for the visitor to finish, and keeps the queue', async ({ site, server, switchOn }) => {
  using proxy = await releaseProxy(server.url);
  const link = await kioskLink(site.api, { entryPointId: site.entryPoint.id });
  const page = await switchOn(link.replace(server.url, proxy.url), viewports.tablet);
  await untilHeld(page);
  await page.clock.install();
  const mend = await cutOff(page);
  await signIn(page, 'Ana Costa');
  await fillIn(page, 'Ben Ode');

  await proxy.release('next');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await page.clock.runFor(30_000);
  await button(page, 'Sign in').click();
  await dismiss(page, /You’re signed in/);
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  await page.clock.runFor(21_000);
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  expect(await visitsOf(site)).toEqual([]);
  mend();
  await expect
    .poll(() => visitsOf(site), { timeout: 45_000 })
    .toEqual(['Ana Costa: signedIn', 'Ben Ode: signedIn']);
});

test('admins see refused storage, and a full disk says so in place of Done', async ({
  site,
  server,
  switchOn,
  consolePage,
}) => {
  let page = await switchOn(
    await kioskLink(site.api, { entryPointId: site.entryPoint.id }),
    viewports.tablet,
  );
  await untilHeld(page);
  await signIn(page, 'Ana Costa');
  await expect
    .poll(async () => (await site.api.list<any>('kiosks'))[0].device)
    .toMatchObject({ storagePersisted: false, startsOffline: true });
  await consolePage.goto('/admin/diagnostics');
  await expect(consolePage.getByText('Its browser may clear what it has stored')).toBeVisible();

  // A running browser remembers how much room it had.
  page = await switchOn(`${server.url}/health`, viewports.tablet);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await page.goto(`${server.url}/kiosk`);
  await fillIn(page, 'Ben Ode');
  await button(page, 'Sign in').click();
  await expect(page.getByText('this device’s storage is full')).toBeVisible();
  await look(page, 'disk-full');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await button(page, 'Sign in').click();
  await dismiss(page, /You’re signed in/);
  await expect.poll(() => visitsOf(site)).toEqual(['Ana Costa: signedIn', 'Ben Ode: signedIn']);
});

test('an admin recovers a revoked kiosk’s visits on the tablet, which then holds nothing of them', async ({
  site,
  kioskPage: page,
}) => {
  await cutOff(page);
  await signIn(page, 'Ana Costa');
  const revokedAt = Date.now();
  const [kiosk] = await site.api.list<any>('kiosks');
  await site.api.delete(`kiosks/${kiosk.id}`);
  await expect(heading(page, 'This kiosk was revoked')).toBeVisible();
  await look(page, 'revoked-unsent');
  await button(page, 'Send now').click();
  await field(page, 'E-mail').fill(site.owner.email);
  await field(page, 'Password').fill(site.owner.password);
  await look(page, 'recover');
  await button(page, 'Send 1 record').click();
  await expect(page.getByText('1 record is on the server')).toBeVisible();
  await look(page, 'recovered');

  const [visit] = await site.api.list<any>('visits');
  expect(visit).toMatchObject({ name: 'Ana Costa', entryPointId: site.entryPoint.id, flags: [] });
  expect(Date.parse(visit.inAt)).toBeLessThan(revokedAt);
  expect(await storedText(page)).not.toMatch(/Ana Costa|Hana Lee|eyJ/);
});

test('someone who was signed out automatically can still sign out', async ({ site, openKiosk }) => {
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { autoSignOut: 'hours', autoSignOutHours: 1 });
  const visit = await signInVisitor(site, 'Ana Costa', {
    inAt: new Date(Date.now() - 7_200_000).toISOString(),
  });
  expect(visit.signedOutBy).toBe('auto');
  await signOut(await openKiosk(), 'ana', 'Ana C.');
  await expect.poll(async () => (await site.api.get<any>(`visits/${visit.id}`)).signedOutBy).toBe('kiosk');
});
