import { expect, test, viewports } from '../support/index.ts';
import { button, LOGO, look, pick, preview, save, textbox, upload } from './controls.ts';

test('branding shows in the preview at once, and on a kiosk when it is saved', async ({
  consolePage: page,
  kioskPage: kiosk,
}) => {
  await page.goto('/admin/branding');
  await textbox(page, 'Welcome text').fill('Good to see you');
  await expect(preview(page)).toContainText('Good to see you');
  await textbox(page, 'Brand colour').fill('blue');
  await button(page, 'Save').click();
  await expect(page.getByText('Must be a colour such as #12382B')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Navy' }).click();
  await textbox(page, 'Greeting colour').fill('123');
  await expect(page.getByText(/^Hard to read on the brand colour/)).toBeVisible();
  await look(page, 'branding');
  await page.getByRole('checkbox', { name: 'Gold' }).click();
  await upload(page, 'Upload logo', 'logo.svg', LOGO);
  await expect(button(page, 'Replace logo')).toBeVisible();
  await pick(page, 'Orientation', 'Portrait');
  await look(page, 'branding-portrait');

  await expect(kiosk.getByRole('heading', { level: 1 })).toHaveText('Welcome');
  await save(page);
  await expect(kiosk.getByRole('heading', { name: 'Good to see you' })).toHaveCSS(
    'color',
    'rgb(227, 199, 138)',
  );
  await expect(kiosk.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 40, 75)');
  await expect(kiosk.getByRole('img', { name: 'Northwind' }).first()).toBeVisible();
});

test('every configuration screen works on a phone, in the dark', async ({ openConsole, site }) => {
  const rules = [{ option: 'Yes', action: 'hold' }];
  await site.api.post('fields', { label: 'Hot work today?', kind: 'radio', options: ['No', 'Yes'], rules });
  await site.api.post('agreements', { title: 'Site rules', body: 'Wear a hard hat.' });
  await site.api.post('watch-entries', { name: 'Sam Reed' });
  await site.api.post('kiosks', { entryPointId: site.entryPoint.id, label: 'Lobby tablet' });
  const page = await openConsole(site.owner, { viewport: viewports.phone, colorScheme: 'dark' });
  const records = {
    buildings: 'Head Office',
    kiosks: 'Lobby tablet',
    'visitor-types': 'Guest',
    fields: 'Hot work today?',
    agreements: 'Site rules',
    watchlist: 'Sam Reed',
    users: 'Hana Lee',
  };
  for (const [path, name] of Object.entries(records)) {
    await page.goto(`/admin/${path}`);
    const row = page.getByRole('listitem').getByRole('button', { name });
    await expect(row).toBeVisible();
    await look(page, `phone-${path}`);
    await row.click();
    await expect(page.getByRole('heading', { name, level: 2 })).toBeVisible();
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await look(page, `phone-${path}-editor`);
    await button(page, 'Back to the list').click();
    await expect(row).toBeVisible();
  }
  await page.goto('/admin/branding');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await look(page, 'phone-branding');
});
