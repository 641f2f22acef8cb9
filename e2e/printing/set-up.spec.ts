import type { Page } from '@playwright/test';
import { startPrinter } from '../../apps/server/src/testing/printer.ts';
import { configure, visitorAt } from '../sign-in/visitor.ts';
import { expect, expectAccessible, screenshot, signInVisitor, test } from '../support/index.ts';

async function choose(page: Page, label: string, option: RegExp) {
  await page.getByRole('combobox', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('option', { name: option }).click();
}

test('an admin sets up a printer, tests it, and picks a layout by its exact dots', async ({
  site,
  consolePage: page,
  server,
}) => {
  await using printer = await startPrinter();
  await configure(site, [{ label: 'Vehicle registration' }], { photo: 'optional' });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await page.goto(`${server.url}/admin/buildings?id=${site.building.id}`);
  await page
    .getByRole('button', { name: /North Door/ })
    .first()
    .click();
  const dialog = page.getByRole('dialog');
  const address = dialog.getByRole('textbox', { name: /^Printer address/ });
  await address.fill(`http://${printer.host}`);
  await button('Ping badge printer').click();
  await expect(dialog).toContainText('Must be a name or IP address');
  await address.fill(printer.host);
  await choose(page, 'Roll', /black and red/);
  await button('Ping badge printer').click();
  await expect(dialog).toContainText('The printer answers.');
  await button('Test print on badge printer').click();
  await expect(dialog).toContainText('Sent. This printer cannot confirm');
  expect(printer.jobs.map(({ bytes }) => bytes.includes(Buffer.of(0x1b, 0x69, 0x4b, 0x09)))).toEqual([true]);
  await expectAccessible(page);
  await screenshot(page, 'printing-entry-point');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();

  await page.goto(`${server.url}/admin/visitor-types?id=${site.visitorType.id}`);
  await page.getByRole('switch', { name: /^Print a badge/ }).click();
  await page.getByRole('textbox', { name: 'Try a name' }).fill('陈美玲');
  await expect(page.getByText(/88 × 59 mm at 300 dpi/)).toBeVisible();
  await screenshot(page, 'printing-layout');
  await page.getByRole('radio', { name: 'Upright' }).click();
  await expect(page.getByText(/59 × 88 mm at 300 dpi/)).toBeVisible();
  await choose(page, 'Gate slip', /^At sign-in$/);
  await page.getByRole('group', { name: 'Answers on the slip' }).getByRole('checkbox').click();
  await button('See every dot: entry slip').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, 'printing-slip');
  await button('Save').click();
  await expect(page.getByText(/Guest.*saved|Saved.*Guest/i)).toBeVisible();

  await signInVisitor(site, 'Ana Costa');
  await expect.poll(() => printer.jobs).toHaveLength(3);
  await page.goto(`${server.url}/admin/diagnostics`);
  await printer.switchOff();
  await button(/^Ping North Door/).click();
  await expect(page.getByText('The printer does not answer')).toBeVisible();
  await screenshot(page, 'printing-diagnostics');
});

test('any other printer gets the badge through the print dialog, at the kiosk or the desk', async ({
  site,
  openKiosk,
  consolePage,
}) => {
  await site.api.patch(`entry-points/${site.entryPoint.id}`, { printerModel: 'dialog' });
  await configure(site, [], { badge: true });
  const pictureIn = (page: Page) => page.frameLocator('iframe').locator('img');
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);
  await visitor.startAs('Ana Costa');
  await visitor.tap('Sign in');
  await expect(pictureIn(kiosk)).toHaveJSProperty('naturalWidth', 1040);

  await signInVisitor(site, 'Ben Adler');
  const row = consolePage.getByRole('row', { name: /Ben Adler/ });
  await expect(row).toContainText('Badge to print');
  await consolePage.setViewportSize({ width: 390, height: 844 });
  await consolePage.emulateMedia({ colorScheme: 'dark' });
  const print = consolePage.getByRole('button', { name: 'Print badge for Ben Adler' });
  await expect(print).toBeVisible();
  await screenshot(consolePage, 'printing-phone');
  await print.click();
  await expect(pictureIn(consolePage)).toHaveJSProperty('naturalWidth', 1040);
  await expect.poll(() => site.api.list('print-jobs')).toEqual([]);
  await expect(consolePage.getByText('Badge to print')).toBeHidden();
});
