import { button, field } from '../kiosk/door.ts';
import { expect, test } from '../support/index.ts';
import { look, threeOnSite } from './warden.ts';

test("a building's own message is offered at the start, and its list prints with no emergency", async ({
  site,
  consolePage: desk,
}) => {
  await threeOnSite(site);
  await desk.goto(`/admin/buildings?id=${site.building.id}`);
  await field(desk, 'Assembly point').fill('the quay');
  await button(desk, 'Add a message').click();
  await field(desk, 'Name of message 1').fill('Gas leak');
  await field(desk, 'Message 1').fill('Gas. Leave now.');
  await look(desk, 'building');
  await button(desk, /^Save/).click();
  await expect
    .poll(async () => (await site.api.get<any>(`buildings/${site.building.id}`)).assemblyPoint)
    .toBe('the quay');

  await desk.goto('/admin/emergency');
  await button(desk, 'Start an emergency').click();
  await expect(desk.getByRole('radio', { name: 'Fire' })).toBeChecked();
  await desk.getByRole('radio', { name: 'Gas leak' }).click();
  await expect(desk.getByRole('textbox', { name: 'Message' })).toHaveValue('Gas. Leave now.');
  await expect(desk.getByText(/People are sent to: the quay/)).toBeVisible();
  await button(desk, 'Cancel').click();
  await button(desk, 'Print the list').click();
  await expect(desk.frameLocator('iframe').locator('tbody tr')).toHaveText([
    /Ana Costa\+447700900001/,
    /Ben Okoro/,
    /Cy Dunn/,
  ]);
});
