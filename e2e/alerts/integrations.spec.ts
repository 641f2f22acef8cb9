import { freePort } from '../../scripts/lib/free-port.ts';
import { expect, expectAccessible, screenshot, test, viewports } from '../support/index.ts';

test.use({ serverEnv: { SMTP_URL: '' } });

test('an admin sets up e-mail, sees why it fails, and makes a webhook and a key', async ({
  consolePage: page,
  mail,
  site,
}) => {
  const box = (name: string) => page.getByRole('textbox', { name, exact: true });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  const choose = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  await page.goto('/admin/integrations');
  await press('Microsoft 365');
  await expect(box('Mail server')).toHaveValue('smtp.office365.com');
  await expectAccessible(page);
  await screenshot(page, 'integrations-email');

  await box('Mail server').fill('127.0.0.1');
  await box('Port').fill(`${await freePort()}`);
  await box('Sender address').fill('desk@example.com');
  await choose('Encryption', 'None');
  await choose('Method', 'None');
  await press('Save');
  await press('Test');
  await expect(page.getByText(/ECONNREFUSED/).first()).toBeVisible();
  await screenshot(page, 'integrations-email-failed');
  await box('Port').fill(new URL(mail.url).port);
  await press('Save');
  await press('Test');
  expect((await mail.waitFor({ to: site.owner.email })).from?.text).toContain('desk@example.com');

  await page.reload();
  await press(/^Webhooks/);
  await press('Add a webhook');
  await box('Name').fill('Turnstiles');
  await box('Address').fill('http://127.0.0.1/never-called');
  await press('Save');
  await expect(page.getByText(/^whsec_/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'integrations-secret');
  await press('Done');

  await press(/^API keys/);
  await press('Make a key');
  await box('Name').fill('Badge reader');
  await press('Save');
  const headers = { authorization: `Bearer ${await page.getByText(/^vsk_/).textContent()}` };
  const status = async () => (await fetch(site.api.url('visits'), { headers })).status;
  expect(await status()).toBe(200);
  await press('Done');
  await screenshot(page, 'integrations-keys');
  await press('Revoke Badge reader');
  await press('Revoke');
  await expect.poll(status).toBe(401);

  await page.reload();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(viewports.phone);
  for (const [name, picture] of [
    [/^SMS/, 'sms'],
    [/^Hosts/, 'answers'],
    [/^Webhooks/, 'webhooks'],
  ] as const) {
    await press('Back to all integrations');
    await press(name);
    await expectAccessible(page);
    await screenshot(page, `integrations-phone-${picture}`);
  }
});
