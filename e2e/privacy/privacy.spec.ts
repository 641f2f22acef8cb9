import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { tracesIn } from '../../apps/server/src/testing/traces.ts';
import { button, cutOff, field, fillIn, heading, signIn, signOut, storedText } from '../kiosk/door.ts';
import { PHONE, posterLink } from '../phone/phone.ts';
import {
  expect,
  expectAccessible,
  openFromSideBar,
  screenshot,
  signInVisitor,
  test,
  viewports,
} from '../support/index.ts';

test.use({ serverEnv: { SMTP_URL: '' } });

const DAY = 24 * 60 * 60 * 1000;

async function look(page: Page, name: string) {
  await screenshot(page, `privacy-${name}`);
  await expectAccessible(page);
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await file.path());
}

test('an admin corrects, merges, exports and erases a visitor, and neither the server nor the tablet keeps her', async ({
  site,
  server,
  kioskPage: kiosk,
  consolePage: page,
}) => {
  const email = 'zofia@kestrel.example';
  await signIn(kiosk, 'Zofia Wroblewska', email);
  await site.api.post('pre-auths', {
    personEmail: email,
    personName: 'Zofia Wroblewska',
    hostUserId: site.host.id,
  });
  const person = { name: 'Wroblewska Zofia', phone: '07700 900456' };
  const twice = await signInVisitor(site, person.name, { person });
  const rui = await signInVisitor(site, 'Rui Pinto');
  await expect.poll(() => storedText(kiosk)).toContain(twice.id);

  await page.getByRole('link', { name: 'People' }).click();
  await expect(page.getByRole('row', { name: /Rui Pinto/ })).toBeVisible();
  await look(page, 'people');
  await page.getByRole('row', { name: /Zofia Wroblewska/ }).click();
  await expect(button(page, 'Merge Wroblewska Zofia into this person')).toBeVisible();
  await look(page, 'person');
  const dialog = page.getByRole('dialog');
  await button(page, 'Merge Wroblewska Zofia into this person').click();
  await dialog.getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByText('Nobody else has this name')).toBeVisible();

  await button(page, 'Correct').click();
  await field(page, 'Full name').fill('Zofia Wróblewska');
  await button(page, 'Save').click();
  await expect(heading(page, /^Zofia Wróblewska/)).toBeVisible();
  expect(String(await download(page, 'Export their data'))).toContain('+447700900456');

  await site.api.post('watch-entries', { name: 'Z. W.', email, kind: 'vip' });
  await button(page, 'Erase').click();
  await expect(dialog).toContainText('The watchlist entry stays');
  await look(page, 'erase');
  await button(page, 'Erase when they have left').click();
  await expect(page.getByText('This person will be erased')).toBeVisible();
  await page.setViewportSize(viewports.phone);
  await page.emulateMedia({ colorScheme: 'dark' });
  await look(page, 'waiting-phone-dark');
  await button(page, 'Call off').click();

  await signOut(kiosk, 'Zofia', /Zofia/);
  await expect.poll(async () => (await site.api.list('visits?status=onSite')).length).toBe(1);
  expect(await storedText(kiosk)).toMatch(/Zofia/);
  await button(page, 'Erase').click();
  await button(page, 'Erase for good').click();
  await expect(page.getByText('Erased. The watchlist entry stays.')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('Zofia');
  for (const device of [kiosk, page])
    await expect.poll(() => storedText(device)).not.toMatch(/Zofia|blewska|kestrel|7700900456/i);
  expect(await tracesIn(server.dataDir, ['Zofia Wróblewska', 'blewska', '7700900456'])).toEqual([]);
  expect(await storedText(kiosk)).toContain('Rui Pinto');

  await site.api.patch(`visits/${rui.id}`, { status: 'signedOut' });
  await page.goto(`/admin/log?visit=${rui.id}`);
  await button(page, 'Erase this visit').click();
  await look(page, 'erase-visit');
  await dialog.getByRole('button', { name: 'Erase' }).click();
  await expect(page.getByText('The visit is erased')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('Rui');
  await expect.poll(() => storedText(kiosk)).not.toContain('Rui Pinto');
});

test('retention says what it will touch, and visitors read the notice at an offline kiosk and on a phone', async ({
  site,
  openPage,
  kioskPage: kiosk,
  consolePage: page,
}) => {
  await signInVisitor(site, 'Old Timer', { inAt: new Date(Date.now() - 200 * DAY).toISOString() });
  await openFromSideBar(page, 'Settings', 'Privacy');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByText('1 visit is older than this')).toBeVisible();
  await field(page, 'Text of the notice').fill(
    'We keep a log of who is here.\n\nAsk reception for a <b>copy</b>.',
  );
  await look(page, 'settings');
  await button(page, 'Save notice').click();
  await button(page, 'Save retention').click();
  await button(page, 'Anonymise').click();
  await expect.poll(async () => (await site.api.list<any>('visits'))[0].name).toBeNull();
  expect((await download(page, 'Export everything')).toString('hex', 0, 2)).toBe('1f8b');

  const kept = 'Your details are removed 90 days after your visit.';
  await expect.poll(() => storedText(kiosk)).toMatch(/retentionDays\W+(v\W+)?90/);
  await cutOff(kiosk);
  await look(kiosk, 'welcome');
  await button(kiosk, 'Privacy notice').click();
  await expect(kiosk.getByText('Ask reception for a <b>copy</b>.')).toBeVisible();
  await look(kiosk, 'kiosk');
  await button(kiosk, 'Back').click();
  await fillIn(kiosk, 'Ana Costa');
  await button(kiosk, 'Privacy notice').click();
  await expect(kiosk.getByRole('dialog')).toContainText(kept);
  await button(kiosk, 'Close').click();
  await expect(field(kiosk, 'Full name')).toHaveValue('Ana Costa');
  await look(kiosk, 'details');

  const phone = await openPage(PHONE);
  await phone.goto(await posterLink(site));
  await button(phone, 'Privacy notice').click();
  await expect(phone.getByRole('dialog')).toContainText(kept);
  await look(phone, 'phone');
});
