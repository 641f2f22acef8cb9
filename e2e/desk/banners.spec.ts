import { button } from '../admin/controls.ts';
import { expect, expectAccessible, signInVisitor, test, viewports } from '../support/index.ts';

test('a visitor held in another building shows above a roll call, and is admitted from there', async ({
  site,
  openConsole,
}) => {
  const annex = await site.api.post<{ id: string }>('buildings', {
    name: 'Annex',
    timezone: 'Europe/London',
  });
  await site.api.post('watch-entries', { name: 'Sam Reed', note: 'Call Facilities.' });
  await site.api.post('emergencies', { buildingId: annex.id, drill: true });
  const phone = await openConsole(undefined, { viewport: viewports.phone });
  await phone.goto('/admin/emergency');
  const rollCall = phone.getByLabel('Search the roll call');
  await expect(rollCall).toBeVisible();

  await signInVisitor(site, 'Sam Reed');
  const banner = phone.getByRole('alert', { name: 'Held visitors' });
  await expect(banner).toBeVisible();
  expect((await banner.boundingBox())?.height).toBeLessThan(60);
  await button(banner, 'Sam Reed is waiting for reception').click();
  await expect(banner).toContainText(/Call Facilities\..*Head Office/);
  await expectAccessible(phone);

  await button(banner, 'Admit').click();
  await button(phone.getByRole('dialog'), 'Admit').click();
  await expect(banner).toHaveCount(0);
  await expect(rollCall).toBeVisible();
});
