import { expect, openFromSideBar, test } from '../support/index.ts';
import { button, choose, dialog, look, pick, save, textbox } from './controls.ts';

test('an admin adds a building, its entry point and a kiosk, then pairs and revokes it', async ({
  consolePage: page,
  site,
  openPage,
}) => {
  await openFromSideBar(page, 'Settings', 'Buildings');
  await expect(button(page, 'Head Office')).toBeVisible();
  await look(page, 'buildings');

  await button(page, 'Add building').click();
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveText('Europe/London');
  await choose(page, 'Time zone', 'Europe/Amsterdam', 'amster');
  await expect(page.getByRole('combobox', { name: 'Country' })).toHaveText('Netherlands');
  await textbox(page, 'Monday opens').fill('730');
  await textbox(page, 'Monday closes').fill('late');
  await button(page, 'Save').click();
  await expect(page.getByText('Must not be empty')).toBeVisible();
  await expect(page.getByText('Must be a time such as 18:30')).toBeVisible();
  await expect(textbox(page, 'Monday closes')).toHaveValue('late');
  await look(page, 'building-invalid');

  await textbox(page, 'Name').fill('Harbour Depot');
  await textbox(page, 'Monday closes').fill('16.30');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await save(page);
  const depot = (await site.api.list<any>('buildings')).find(({ name }) => name === 'Harbour Depot');
  expect(depot).toMatchObject({ timezone: 'Europe/Amsterdam', country: 'NL' });
  expect(depot.openingHours.map(({ day }: any) => day)).toEqual([1, 2, 3, 4]);
  expect(depot.openingHours[0]).toEqual({ day: 1, from: '07:30', to: '16:30' });
  await expect(page.getByText('No entry point', { exact: true })).toBeVisible();
  await expect(page.getByText('Visitors cannot sign in here yet')).toBeVisible();
  const type = await site.api.post<any>('visitor-types', { buildingId: depot.id, name: 'Driver' });
  await site.api.post('express-buttons', { visitorTypeId: type.id, label: 'Delivery' });

  await button(page, 'Add entry point').click();
  await textbox(dialog(page, 'New entry point'), 'Name').fill('Gate 2');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Add kiosk at Gate 2')).toBeVisible();
  await expect(page.getByText('Visitors cannot sign in here yet')).toHaveCount(0);
  await look(page, 'building');
  await button(page, 'Add kiosk at Gate 2').click();
  await textbox(page, 'Label').fill('Gate tablet');
  await button(page, 'Create pairing code').click();
  const code = page.getByTestId('pairing-code');
  const first = await code.innerText();
  await button(page, 'New code').click();
  await expect(code).not.toHaveText(first);
  await look(page, 'kiosk-pairing');

  const kiosk = await openPage();
  await kiosk.goto(`/kiosk?code=${await code.innerText()}`);
  await expect(button(kiosk, 'Driver')).toBeVisible();
  await expect(page.getByText(/^Paired on/)).toBeVisible();
  await expect(button(kiosk, 'Delivery')).toBeHidden();
  await pick(page, 'Unattended mode', 'On');
  await save(page);
  await expect(button(kiosk, 'Delivery')).toBeVisible();
  await look(page, 'kiosk');

  await page.goto(`/admin/buildings?id=${depot.id}`);
  await button(page, 'Delete').click();
  const question = dialog(page, 'Delete “Harbour Depot”?');
  await button(question, 'Delete').click();
  await expect(question.getByRole('alert')).toContainText('Gate tablet');
  await look(page, 'building-in-use');

  await site.api.patch(`users/${site.owner.id}`, { pin: null });
  await page.goto('/admin/kiosks');
  await expect(page.getByText('Nobody has a staff PIN')).toBeVisible();
  await look(page, 'kiosks');
  await button(page, 'Gate tablet').click();
  await button(page, 'Revoke').click();
  await button(dialog(page, 'Revoke “Gate tablet”?'), 'Revoke').click();
  await expect(page.getByText('No kiosks yet')).toBeVisible();
  await expect(button(kiosk, 'Driver')).toBeHidden();
  await look(page, 'kiosks-empty');
});

test('unsaved edits outlast another record, the side bar, a reload and a server that is down', async ({
  consolePage: page,
  site,
  server,
}) => {
  await page.goto(`/admin/buildings?id=${site.building.id}`);
  const name = textbox(page, 'Name');
  await name.fill('Main House');
  await button(page, 'Add building').click();
  await button(dialog(page, 'Discard your changes?'), 'Keep editing').click();

  await page.getByRole('link', { name: 'Fields' }).click();
  await expect(page.getByText('No fields yet')).toBeVisible();
  await page.getByRole('link', { name: 'Buildings' }).click();
  await expect(name).toHaveValue('Main House');
  await expect(page.getByText('You left these changes unsaved.')).toBeVisible();

  const asked = page
    .waitForEvent('dialog')
    .then((question) => question.dismiss().then(() => question.type()));
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect(await asked).toBe('beforeunload');

  await site.api.patch(`buildings/${site.building.id}`, { receptionPhone: '020 7946 0123' });
  await server.stop();
  await button(page, 'Save').click();
  await expect(page.getByRole('form').getByRole('alert')).toContainText("Can't reach the server");
  await server.start();
  await save(page);
  await expect(name).toHaveValue('Main House');
  await expect(textbox(page, 'Reception phone')).toHaveValue('020 7946 0123');
});
