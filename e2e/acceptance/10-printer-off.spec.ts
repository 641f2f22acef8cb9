import { readBrotherJob, scan } from '../../apps/server/src/testing/labels.ts';
import { startPrinter } from '../../apps/server/src/testing/printer.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, expectAccessible, screenshot, test } from '../support/index.ts';

test('check 10: with the printer off the sign-in completes, and the list offers a reprint', async ({
  site,
  openKiosk,
  consolePage,
  camera,
}) => {
  await using printer = await startPrinter();
  await printer.switchOff();
  await site.api.patch(`entry-points/${site.entryPoint.id}`, { printerHost: printer.host });
  await configure(site, [], { badge: true });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);

  await visitor.startAs('Zoë Nguyễn-Šimić');
  await visitor.tap('Sign in');
  await expect(visitor.heading(/You.re signed in/)).toBeVisible();
  await Promise.all(
    [kiosk.getByText(/^Badge not printed\./), consolePage.getByText(/^Badge not printed\./)].map((toast) =>
      expect(toast).toBeVisible(),
    ),
  );
  await screenshot(kiosk, 'printing-toast');
  await visitor.leave();

  const row = consolePage.getByRole('row', { name: /Zoë Nguyễn-Šimić/ });
  await expect(row).toContainText('Badge not printed');
  await expect(row.getByRole('button', { name: /^Reprint badge/ })).toBeEnabled();
  expect(await visitsOf(site, 1)).toMatchObject([{ status: 'signedIn' }]);
  await screenshot(consolePage, 'printing-on-site');
  await consolePage.getByRole('link', { name: /^Diagnostics/ }).click();
  await expect(consolePage.getByText('1 label not printed')).toBeVisible();
  await consolePage.getByRole('link', { name: 'On site now' }).click();
  await row.getByText('Zoë Nguyễn-Šimić').click();
  const labels = consolePage.getByRole('group', { name: 'Badge and slips' });
  await expect(labels).toContainText('The printer does not answer');
  await expectAccessible(consolePage);
  await screenshot(consolePage, 'printing-panel');

  await printer.switchOn();
  await row.getByRole('button', { name: /^Reprint badge/ }).click();
  await expect(labels).toContainText('Badge sent to the printer');
  await expect(row).not.toContainText('Badge not printed');
  const codes = printer.jobs.map(({ bytes }) => scan(readBrotherJob(bytes)));
  expect(codes).toEqual((await visitsOf(site, 1)).map(({ id }) => `vs:visit:${id}`));

  // What the badge's code says signs her out.
  await camera.showQr(codes.join());
  await visitor.tap('Sign out');
  await visitor.tap(/^Scan/);
  await expect(row).toBeHidden();
});
