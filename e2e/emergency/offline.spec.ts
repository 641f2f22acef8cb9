import { button, field, heading, openStaffMenu, signIn } from '../kiosk/door.ts';
import { untilHeld } from '../offline/held.ts';
import { PHONE, posterLink } from '../phone/phone.ts';
import { visitorAt } from '../sign-in/visitor.ts';
import { expect, test, viewports } from '../support/index.ts';
import { look, markSafe, PHONES, rowIn, threeOnSite } from './warden.ts';

test('a tablet and a phone each run a roll call with no server, and the two become one', async ({
  site,
  server,
  openKiosk,
  openConsole,
}) => {
  await threeOnSite(site);
  const kiosk = await openKiosk({ viewport: viewports.tabletPortrait });
  const phone = await openConsole(undefined, { ...PHONE, colorScheme: 'dark' });
  await phone.goto(`${server.url}/admin/emergency`);
  await expect(phone.getByText('3 people would be on the roll call.')).toBeVisible();
  await Promise.all([untilHeld(kiosk), untilHeld(phone)]);
  await server.stop();

  await signIn(kiosk, 'Dee Offline');
  await openStaffMenu(kiosk, site.owner.pin);
  await look(kiosk, 'staff-menu');
  await button(kiosk, 'Start an emergency').click();
  await button(kiosk, 'Start emergency').click();
  await expect(kiosk.getByText('Nobody has been messaged. Raise the alarm.')).toBeVisible();
  await markSafe(kiosk, 'Ana Costa');
  await markSafe(kiosk, 'Ben Okoro');
  await look(kiosk, 'tablet-offline');
  await kiosk.reload();
  await expect(button(kiosk, 'Staff: roll call')).toBeVisible();
  await look(kiosk, 'banner-offline');

  await phone.reload();
  await button(phone, 'Start an emergency').tap();
  await phone.getByRole('radio', { name: 'Drill' }).tap();
  await button(phone, 'Start drill').tap();
  await button(phone, 'More for Ben Okoro').tap();
  await look(phone, 'person');
  await button(phone, 'Needs help').tap();
  await button(phone, 'Add a person').tap();
  await field(phone, 'Name').fill('Eli Courier');
  await button(phone, 'Add as safe').tap();
  await expect(phone.getByText('1 of 4 safe')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText(/Offline\. This list is from/)).toBeVisible();
  await look(phone, 'phone-offline');

  await server.start();
  await expect(heading(phone, `Emergency at ${site.building.name}`)).toBeVisible({ timeout: 45_000 });
  await expect(phone.getByText('2 of 5 safe')).toBeVisible({ timeout: 45_000 });
  await expect(rowIn(phone, 'Missing', 'Ben Okoro')).toContainText('Needs help');
  await expect(rowIn(phone, 'Missing', 'Dee Offline')).toBeVisible();
  await expect(kiosk.getByText('Nobody has been messaged')).toHaveCount(0);
  await look(phone, 'phone');
  expect(await site.api.list('emergencies')).toHaveLength(1);
  expect(await server.waitForSms(PHONES['Ben Okoro'])).toContain(site.building.name);
});

test("a visitor's open pass turns to the alarm, and takes their answer", async ({
  site,
  openPage,
  consolePage,
}) => {
  const phone = await openPage(PHONE);
  await phone.goto(await posterLink(site));
  await visitorAt(phone).box('Full name').fill('Ana Costa');
  await button(phone, 'Sign in').tap();
  await expect(button(phone, 'Sign out')).toBeVisible();

  const { id } = await site.api.post<any>('emergencies', { buildingId: site.building.id });
  await expect(consolePage.getByText(/Emergency at .*\s·\s+1 missing/)).toBeVisible();
  await look(consolePage, 'strip');
  // Someone who needs help taps again and again.
  const asked = (await button(phone, 'I need help').boundingBox())!;
  await button(phone, 'I need help').tap();
  await expect(phone.getByText('The wardens can see that you need help')).toBeVisible();
  const safe = (await button(phone, 'I’m safe').boundingBox())!;
  expect(safe.y + safe.height).toBeLessThanOrEqual(asked.y);
  await button(phone, 'I’m safe').tap();
  await expect(phone.getByRole('status').filter({ hasText: 'You are marked safe' })).toBeFocused();
  await look(phone, 'pass');
  await site.api.post(`emergencies/${id}/end`, {});
  await expect(phone.getByText('You are marked safe')).toHaveCount(0);
});

test('the second half of a double tap on Start marks nobody safe', async ({ site, server, consolePage }) => {
  await threeOnSite(site);
  await consolePage.goto(`${server.url}/admin/emergency`);
  await button(consolePage, 'Start an emergency').click();
  // Taps as soon as the row is there, which a busy machine could not time from outside.
  const tapped = consolePage.evaluate(async () => {
    const rowOf = () => document.querySelector('[aria-label=Missing] [role=listitem]');
    while (!rowOf())
      await new Promise((resolve) =>
        new MutationObserver(resolve).observe(document.body, { childList: true, subtree: true }),
      );
    const { x, y, height } = rowOf()!.getBoundingClientRect();
    (document.elementFromPoint(x + 80, y + height / 2) as HTMLElement).click();
  });
  await button(consolePage, 'Start emergency').click();
  await tapped;
  await markSafe(consolePage, 'Cy Dunn');
  await expect(consolePage.getByText('1 of 3 safe')).toBeVisible();
});
