import { expect, expectAccessible, screenshot, test, viewports } from '../support/index.ts';

test('check 1: from no data, an admin sets up a building, a door and a type, and a paired kiosk shows the type', async ({
  server,
  page,
  openPage,
}) => {
  async function step(heading: string, fields: Record<string, string>, button = 'Continue') {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    for (const [label, value] of Object.entries(fields)) {
      await page.getByLabel(new RegExp(`^${label}`)).fill(value);
    }
    await page.getByRole('button', { name: button }).click();
  }

  await page.goto(server.setupUrl);
  await step(
    'Create your account',
    {
      'Company name': 'Northwind',
      'Your name': 'Olive Okafor',
      'E-mail': 'olive@example.com',
      Password: 'correct horse battery',
    },
    'Create account',
  );
  await step('Where do visitors come?', { 'Building name': 'Harbour House' });
  await step('Which door do they use?', { 'Entry point name': 'North Door' });
  await step('Who comes to see you?', { 'Visitor type name': 'Auditor' });
  await step('Who are they visiting?', { 'Host name': 'Hana Lee', 'Host e-mail': 'hana@example.com' });
  await step('Choose your staff PIN', { 'New PIN': '2468', 'PIN again': '2468' }, 'Save PIN');
  await step('How long do you keep names?', {});
  const code = await page.getByTestId('pairing-code').innerText();
  await expectAccessible(page);

  const tablet = await openPage({ viewport: viewports.tablet, hasTouch: true });
  await tablet.goto('/kiosk');
  await tablet.getByRole('textbox', { name: 'Pairing code' }).fill(code);
  await tablet.getByRole('button', { name: 'Pair', exact: true }).click();

  await expect(tablet.getByRole('button', { name: 'Auditor' })).toBeVisible();
  await expect(tablet.getByText(/Harbour House.*North Door/i)).toBeVisible();
  await expectAccessible(tablet);
  await screenshot(tablet, 'first-welcome');
  await expect(page.getByRole('heading', { name: 'Your front desk is open' })).toBeVisible();

  await tablet.reload();
  await expect(tablet.getByRole('button', { name: 'Auditor' })).toBeVisible();

  const latecomer = await openPage();
  await latecomer.goto(server.setupUrl);
  await expect(latecomer.getByText('This link has been used')).toBeVisible();
});
