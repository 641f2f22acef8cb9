import { expect, expectAccessible, screenshot, test } from '../support/index.ts';

test("a tablet's staff menu finds a blocked camera and a lost server, and the console hears of the camera", async ({
  site,
  server,
  openKiosk,
  consolePage: desk,
}) => {
  const kiosk = await openKiosk({ permissions: [] });
  const press = (name: string | RegExp) => kiosk.getByRole('button', { name }).click();
  await press(/^Staff/);
  await kiosk.getByLabel(/PIN/).fill(site.owner.pin);
  await press('Unlock');
  await press('Test: Camera');
  await expect(kiosk.getByText(/^Allow the camera/)).toBeVisible();
  await press('Test: Server');
  await expect(kiosk.getByText(/^Answered in \d+ ms/)).toBeVisible();
  await screenshot(kiosk, 'security-tablet');
  await expectAccessible(kiosk);

  await expect.poll(async () => (await site.api.list('kiosks'))[0].device.camera).toBe('denied');
  await desk.getByRole('link', { name: 'Diagnostics' }).click();
  await expect(desk.getByText(/^Its camera is not allowed/)).toBeVisible();
  await expect(desk.getByText(/^Answered in \d+ ms/)).toBeVisible();
  await screenshot(desk, 'security-diagnostics');

  await server.stop();
  await press('Test: Server');
  await expect(kiosk.getByText(/Check this tablet’s Wi-Fi/)).toBeVisible();
  await expect(desk.getByText(/^Live updates do not get through|^The server does not answer/)).toBeVisible();
});
