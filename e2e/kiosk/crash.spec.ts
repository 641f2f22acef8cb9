import { expect, expectAccessible, test } from '../support/index.ts';

test('a kiosk that crashes says so in its visitor’s language, and starts again in English', async ({
  kioskPage: page,
}) => {
  // This error is the test's own, and not a fault.
  await page.evaluate(() => addEventListener('error', (error) => error.preventDefault(), { once: true }));
  await page.route('**/device/returning', (route) => route.fulfill({ json: { items: [{ name: null }] } }));
  await page.getByText('Deutsch').tap();
  await page.getByRole('button', { name: 'Anmelden', exact: true }).tap();
  await page.getByRole('textbox').fill('ana@example.com');
  await expect(page.getByText('Diese Anzeige funktioniert nicht mehr')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button').tap();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
