import { expect, expectAccessible, test } from '../support/index.ts';

test('a page that crashes leaves the way to Emergency, and trying again brings it back', async ({
  consolePage: page,
}) => {
  const crashed = page.getByText('This page stopped working');
  await page.route(/\/refusals\?/, (route) => route.fulfill({ json: { items: [null], next: null } }));
  await page.getByRole('link', { name: 'Diagnostics' }).click();
  await expect(crashed).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Emergency' }).click();
  await expect(page.getByRole('button', { name: /^Start an emergency/ })).toBeVisible();

  await page.getByRole('link', { name: 'Diagnostics' }).click();
  await expect(crashed).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Nothing has been refused.')).toBeVisible();
});
