import { Api, addUser, expect, expectAccessible, openFromSideBar, test } from '../support/index.ts';

test('check 12: an employee is refused the Buildings screen, and the API behind it', async ({
  site,
  server,
  consolePage,
  openConsole,
}) => {
  const employee = await addUser(site, 'employee');
  const page = await openConsole(employee);
  await page.goto('/admin/buildings');
  await expect(page.getByText('Not permitted').first()).toBeVisible();
  await expect(page.getByText(site.building.name)).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Buildings' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(0);
  await expectAccessible(page);

  const api = await Api.login(server.url, employee);
  const building = `buildings/${site.building.id}`;
  const calls = [
    api.send('GET', 'buildings'),
    api.send('POST', 'buildings', { name: 'Annex', timezone: 'Europe/Paris' }),
    api.send('PATCH', building, { name: 'Mine' }),
    api.send('DELETE', building),
  ];
  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([403, 403, 403, 403]);

  // The same screen opens for the owner, and shows the building untouched.
  await openFromSideBar(consolePage, 'Settings', 'Buildings');
  await expect(consolePage.getByRole('row', { name: site.building.name })).toBeVisible();
});
