import { button, dismiss, field, fillIn } from '../kiosk/door.ts';
import { untilHeld } from '../offline/held.ts';
import { expect, test } from '../support/index.ts';

test('check 9: a visit made in airplane mode is listed, and its alerts go, when the network is back', async ({
  site,
  server,
  mail,
  consolePage,
  kioskPage: kiosk,
}) => {
  await untilHeld(kiosk);
  await kiosk.context().setOffline(true);
  await kiosk.reload();
  await fillIn(kiosk, 'Ana Costa');
  await field(kiosk, 'Who are you visiting').fill('hana');
  await button(kiosk, /Hana Lee/).click();
  await button(kiosk, 'Sign in').click();
  await dismiss(kiosk, /You’re signed in/);
  await expect(kiosk.getByText('Offline. Sign-in still works.')).toBeVisible();
  expect(await site.api.list('visits')).toEqual([]);

  await kiosk.context().setOffline(false);
  await expect(kiosk.getByText('Back online. Everything is sent.')).toBeVisible();
  await expect(kiosk.getByText('Offline. Sign-in still works.')).toBeHidden();
  await expect(consolePage.getByRole('row', { name: /Ana Costa/ })).toBeVisible();
  await mail.waitFor({ to: site.host.email, subject: /Ana Costa/ });
  await server.waitForSms(site.host.phone, /Ana Costa/);
  expect(await site.api.list('notifications')).toHaveLength(2);
});
