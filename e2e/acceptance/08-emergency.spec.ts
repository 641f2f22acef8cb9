import { exitPlan } from '../../scripts/demo/pictures/safety.ts';
import { INBOUND_SECRET, look, markSafe, PHONES, reply, rowIn, threeOnSite } from '../emergency/warden.ts';
import { button, field, heading } from '../kiosk/door.ts';
import { PHONE } from '../phone/phone.ts';
import { expect, test } from '../support/index.ts';

test.use({ serverEnv: { VISITOR_SIGN_INBOUND_SECRET: INBOUND_SECRET } });

test('check 8: an emergency makes three visitors missing, and a reply of SAFE moves one to the safe list', async ({
  site,
  server,
  consolePage: desk,
  kioskPage: kiosk,
  openPage,
}) => {
  const { url } = await site.api.upload<{ url: string }>('media', Buffer.from(exitPlan), 'image/svg+xml');
  await site.api.patch(`buildings/${site.building.id}`, {
    exitDiagramUrl: url,
    assemblyPoint: 'the north car park',
  });
  await threeOnSite(site);

  await desk.getByRole('link', { name: 'Emergency' }).click();
  await expect(desk.getByText('3 people would be on the roll call.')).toBeVisible();
  await button(desk, 'Start an emergency').click();
  await look(desk, 'start');
  await button(desk, 'Start emergency').click();
  await expect(heading(desk, 'Missing · 3')).toBeVisible();
  for (const name of Object.keys(PHONES)) await expect(rowIn(desk, 'Missing', name)).toBeVisible();
  await server.waitForSms(PHONES['Ana Costa'], /north car park/);

  await expect(kiosk.getByRole('img', { name: 'Exit diagram' })).toBeVisible();
  await expect(kiosk.getByText('Ana Costa')).toHaveCount(0);
  await look(kiosk, 'banner');

  await reply(server.url, PHONES['Ana Costa'], 'SAFE');
  await expect(rowIn(desk, 'Safe', 'Ana Costa')).toContainText('by text');
  await expect(rowIn(desk, 'Missing', 'Ana Costa')).toHaveCount(0);
  await expect(heading(desk, 'Missing · 2')).toBeVisible();
  await reply(server.url, PHONES['Ben Okoro'], 'safe but Tom is stuck on floor 2');
  await expect(rowIn(desk, 'Missing', 'Ben Okoro')).toContainText('safe but Tom is stuck on floor 2');
  await expect(rowIn(desk, 'Missing', 'Cy Dunn')).toContainText('No phone or e-mail');

  const phone = await openPage(PHONE);
  await phone.goto((await server.waitForSms(PHONES['Ben Okoro'])).match(/http\S+/)?.[0] ?? '');
  await expect(phone.getByText('Ben Okoro, are you safe?')).toBeVisible();
  await look(phone, 'link');
  await button(phone, 'I need help').tap();
  await expect(rowIn(desk, 'Missing', 'Ben Okoro')).toContainText('Needs help');
  await look(desk, 'console');

  await button(kiosk, 'Staff: roll call').click();
  await field(kiosk, 'PIN').fill(site.owner.pin);
  await button(kiosk, 'Unlock').click();
  await markSafe(kiosk, 'Cy Dunn');
  await look(kiosk, 'tablet');
  await expect(rowIn(desk, 'Safe', 'Cy Dunn')).toContainText(site.owner.name);

  await button(desk, 'End').click();
  await expect(heading(desk, '1 person is still missing')).toBeVisible();
  await expect(button(desk, 'End and give the all-clear')).toBeDisabled();
  await desk.getByRole('checkbox').click();
  await button(desk, 'End and give the all-clear').click();
  await expect(button(kiosk, 'Sign out')).toBeVisible();
  await expect(desk.getByText('1 never found')).toBeVisible();
  await look(desk, 'standby');
  const [report] = await Promise.all([desk.waitForEvent('download'), button(desk, /^Report/).click()]);
  expect(report.suggestedFilename()).toMatch(/^roll-call-.*\.pdf$/);
  await phone.reload();
  await expect(heading(phone, 'All clear')).toBeVisible();
});
