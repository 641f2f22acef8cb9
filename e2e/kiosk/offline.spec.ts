import { untilHeld } from '../offline/held.ts';
import { expect, test } from '../support/index.ts';
import {
  button,
  cutOff,
  dismiss,
  field,
  fillIn,
  heading,
  look,
  openStaffMenu,
  signIn,
  signOut,
  visitsOf,
} from './door.ts';

test('two kiosks work with the server down, through a restart, and agree when it returns', async ({
  site,
  server,
  openKiosk,
}) => {
  const [a, b] = [await openKiosk(), await openKiosk()];
  await untilHeld(a);
  await server.kill();
  await expect(a.getByText('Offline. Sign-in still works.')).toBeVisible();
  await look(a, 'welcome-offline');
  await signIn(a, 'Ana Costa', 'ana@example.com');
  await signIn(a, 'Ben Ode');
  await signIn(b, 'Ana Costa', 'ana@example.com');
  await signIn(b, 'Cy Twomey');

  await a.reload();
  const mends = [await cutOff(a), await cutOff(b)];
  await server.start();
  await signOut(a, 'ben', 'Ben O.');
  await fillIn(a, 'ana costa', 'ANA@example.com');
  await button(a, 'Sign in').click();
  await expect(heading(a, 'Sign out first?')).toBeVisible();
  await button(a, 'Stay signed in').click();
  await openStaffMenu(a, site.owner.pin);
  await button(a, 'Unpair').click();
  await expect(a.getByRole('alert')).toContainText('Not unpaired');
  await expect(a.getByText('3 records')).toBeVisible();
  expect(await visitsOf(site)).toEqual([]);

  const reconnectedAt = Date.now();
  for (const mend of mends) mend();
  await Promise.all([button(a, 'Sync now').click(), b.reload()]);
  await expect
    .poll(() => visitsOf(site))
    .toEqual(['Ana Costa: signedIn', 'Ben Ode: signedOut', 'Cy Twomey: signedIn']);
  for (const { inAt, outAt } of await site.api.list<any>('visits'))
    expect(Date.parse(outAt ?? inAt)).toBeLessThan(reconnectedAt);

  await button(a, 'Back').click();
  await signOut(a, 'cy t', 'Cy T.');
  await signOut(b, 'ana', 'Ana C.');
  await expect.poll(() => site.api.list('visits?status=onSite')).toEqual([]);
});

test('two taps and a lost answer make one visit and one alert per channel', async ({
  site,
  kioskPage: page,
}) => {
  let deliveries = 0;
  await page.route('**/device/sync', async (route) => {
    if (route.request().postDataJSON().facts.length === 0 || ++deliveries > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await fillIn(page, 'Ana Costa');
  await field(page, 'Who are you visiting').fill('hana');
  await button(page, /Hana Lee/).click();
  await button(page, 'Sign in').dblclick({ delay: 25 });
  await expect.poll(() => deliveries).toBe(2);
  await expect(page.getByText('We’re letting Hana Lee know')).toBeVisible();
  await look(page, 'done');
  expect(await visitsOf(site)).toEqual(['Ana Costa: signedIn']);
  expect((await site.api.list<any>('notifications')).map(({ channel }) => channel).sort()).toEqual([
    'email',
    'sms',
  ]);
});

test('two tabs of one kiosk never use a sequence number twice', async ({ site, kioskPage: first }) => {
  const second = await first.context().newPage();
  await second.goto('/kiosk');
  const numbers = new Map<string, number>();
  first.context().on('request', (request) => {
    if (!request.url().endsWith('/device/sync')) return;
    for (const { seq, arrival } of request.postDataJSON().facts) numbers.set(arrival.person.name, seq);
  });
  await first.bringToFront();
  await signIn(first, 'Ana');
  await second.bringToFront();
  await signIn(second, 'Ben');
  await first.bringToFront();
  await first.reload();
  await signIn(first, 'Cy');
  await expect.poll(() => Object.fromEntries(numbers)).toEqual({ Ana: 1, Ben: 2, Cy: 3 });
  await expect.poll(() => visitsOf(site)).toHaveLength(3);
});

test('someone held while offline gets reception’s number, and later its answer', async ({
  site,
  server,
  openKiosk,
}) => {
  await site.api.patch(`buildings/${site.building.id}`, { receptionPhone: '+44 20 7946 0000' });
  await site.api.post('watch-entries', { name: "Dara O'Keane" });
  const page = await openKiosk({ colorScheme: 'dark' });
  await server.stop();
  await fillIn(page, 'dara  o’keane ');
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Please wait for reception')).toBeVisible();
  await expect(page.getByText('+44 20 7946 0000')).toBeVisible();
  await look(page, 'held-offline-dark');

  await server.start();
  await expect(page.getByText('+44 20 7946 0000')).toBeHidden();
  const [visit] = await site.api.list<any>('visits?status=held');
  await site.api.patch(`visits/${visit.id}`, { status: 'signedIn' });
  await dismiss(page, /You’re signed in/);
});
