import { join } from 'node:path';
import { HOUR } from '@visitor-sign/core/time';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import { portrait } from '../../scripts/demo/pictures/portrait.ts';
import { button } from '../kiosk/door.ts';
import { PHONE } from '../phone/phone.ts';
import { expect, signInVisitor, test } from '../support/index.ts';
import { look, markSafe, PHONES, rowIn, threeOnSite } from './warden.ts';

test("a warden's phone shows names however it is held, with photos, a search of both lists and tap to call", async ({
  site,
  server,
  openConsole,
}) => {
  await threeOnSite(site);
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { photo: 'optional' });
  const photo = (await sharp(Buffer.from(portrait())).jpeg().toBuffer()).toString('base64');
  await signInVisitor(site, 'Abe Stone', { photo });
  await site.api.post('emergencies', { buildingId: site.building.id, drill: true });
  const phone = await openConsole(undefined, PHONE);
  await phone.goto(`${server.url}/admin/emergency`);
  await expect(rowIn(phone, 'Missing', 'Abe Stone').locator('img')).toHaveAttribute('src', /^(blob|data):/);

  for (const [width, height] of [
    [740, 360],
    [360, 640],
  ] as const) {
    await phone.setViewportSize({ width, height });
    await expect(button(phone, 'Mark safe: Ana Costa')).toBeInViewport({ ratio: 1 });
    await look(phone, `phone-${width}`);
  }

  await markSafe(phone, 'Abe Stone');
  await expect(phone.locator(':focus'), 'the next person has the focus').toHaveText(/^ACAna Costa/);
  const search = phone.getByLabel('Search the roll call');
  await search.fill('stone');
  await expect(phone.getByText('Under Safe: Abe Stone.')).toBeVisible();
  await search.fill('');

  // Chromium here has no dialler to hand the number to.
  await phone.evaluate(() => {
    window.open = (url) => {
      document.title = String(url);
      return null;
    };
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      document.title = event.destination.url;
    });
  });
  await button(phone, 'Call Ben Okoro').tap();
  await expect(phone).toHaveTitle(`tel:${PHONES['Ben Okoro']}`);
  await expect(phone.getByText('1 of 4 safe')).toBeVisible();
});

test('a start that syncs late asks staff, and alarms the kiosk only once they say so', async ({
  site,
  server,
  openConsole,
  openKiosk,
}) => {
  await threeOnSite(site);
  // Nothing can have started before its account was made.
  await server.stop();
  const database = new Database(join(server.dataDir, 'visitor-sign.db'));
  database.prepare('update accounts set createdAt = ?').run(Date.now() - 3 * HOUR);
  database.close();
  await server.start();
  const kiosk = await openKiosk();
  const start = { kind: 'emergencyStart', buildingId: site.building.id, message: 'Fire.', drill: false };
  const facts = [{ ...start, id: crypto.randomUUID(), seq: 1, at: Date.now() - 2 * HOUR }];
  await site.api.post(`roll-calls/sync?device=${crypto.randomUUID()}`, { sentAt: Date.now(), facts });
  const phone = await openConsole(undefined, PHONE);
  await phone.goto(`${server.url}/admin/emergency`);
  await expect(phone.getByText('Is this still going on?')).toBeVisible();
  await look(phone, 'late-start');
  await expect(button(kiosk, 'Sign out')).toBeVisible();

  await button(phone, 'Raise the alarm').tap();
  await phone.getByRole('dialog').getByRole('button', { name: 'Raise the alarm' }).tap();
  await expect(button(kiosk, 'Staff: roll call')).toBeVisible();
  await server.waitForSms(PHONES['Ana Costa'], /EMERGENCY/);
});
