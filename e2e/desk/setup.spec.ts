import { expect, expectAccessible, openFromSideBar, screenshot, test } from '../support/index.ts';

test.use({ serverEnv: { SMTP_URL: '' } });

test('the set-up link works once, and the guided start resumes until a tablet has paired', async ({
  server,
  openPage,
}) => {
  const page = await openPage({ timezoneId: 'Europe/Berlin', locale: 'en-US' });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const reach = async (name: string) => {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `setup-${name.replace(/\W+/g, '-')}`);
  };
  const createAccount = async (link: string) => {
    await page.goto(link);
    await page.getByLabel('Company name').fill('Northwind');
    await page.getByLabel('Your name').fill('Olive Okafor');
    await page.getByLabel('E-mail').fill('olive@example.com');
    await page.getByLabel('Password').fill('correct horse battery');
    await press('Create account');
  };
  const link = server.setupUrl;

  await createAccount('/setup?token=wrong');
  await expect(page.getByText('This set-up link is wrong or has expired')).toBeVisible();
  await reach('Create your account');
  await createAccount(link);
  await reach('Where do visitors come?');
  await expect(page).toHaveURL(/\/setup$/);

  await press('Finish later');
  await expect(page.getByRole('link', { name: 'E-mail and SMS are not set up' })).toBeVisible();
  await press('Start set-up');
  await expect(page.getByRole('main')).toContainText(/Berlin.*Germany/);
  await press('Continue');
  await reach('Which door do they use?');
  await page.reload();
  await page.getByLabel('Entry point name').press('Enter');
  await reach('Who comes to see you?');
  await press('Continue');
  await reach('Who are they visiting?');
  await page.getByLabel('Host name').fill('Hana Lee');
  await page.getByLabel('Host phone').fill('12');
  await press('Continue');
  await expect(page.getByLabel('Host phone')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Host phone').fill('0151 23456789');
  await press('Continue');
  await reach('Choose your staff PIN');
  await page.getByLabel('New PIN').fill('2468');
  await page.getByLabel('PIN again').fill('2468');
  await press('Save PIN');
  await reach('How long do you keep names?');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByText('No visit is that old yet.')).toBeVisible();
  await press('Continue');

  const code = page.getByText(/^\w{4}-\w{4}$/);
  await expect(code).toBeVisible();
  await page.reload();
  await expect(code).toBeVisible();
  await reach('Pair your kiosk');
  const [kiosk] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByText('Use this browser as the kiosk').click(),
  ]);
  await expect(kiosk.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await reach('Your front desk is open');
  await press('Open the console');
  await openFromSideBar(page, 'Settings', 'Kiosks');
  await expect(page.getByRole('main').getByText(/Main entrance/)).toHaveCount(1);

  await page.goto(link);
  await reach('This link has been used');
});
