import { button, dialog, look, preview, save, textbox, toggle, upload } from '../admin/controls.ts';
import { visitorAt } from '../sign-in/visitor.ts';
import { expect, signInVisitor, test } from '../support/index.ts';
import { MESSAGE, ministry, STAFF } from './passes.ts';

test('turning the check on needs a choice of trust, and a sample admits only in the preview', async ({
  site,
  camera,
  consolePage: page,
  openKiosk,
}) => {
  await page.goto(`/admin/visitor-types?building=${site.building.id}&id=${site.visitorType.id}`);
  await toggle(page, 'Check a vaccination pass').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a trust list or the date alone')).toBeVisible();

  await page.getByRole('radio', { name: /^Signed by an issuer/ }).click();
  await expect(page.getByText('No trust list is loaded')).toBeVisible();
  await upload(page, 'Load a trust list', 'staff.csv', Buffer.from('name,email'));
  await expect(page.getByText('This is not a trust list')).toBeVisible();
  await upload(page, 'Load a trust list', 'ministry.pem', Buffer.from(ministry.pem));
  await expect(page.getByText(/PEM certificates\s·\s1 key/)).toBeVisible();
  await textbox(page, 'Message after a denial').fill(MESSAGE);

  const inPreview = preview(page);
  async function trySample(name: string) {
    await textbox(inPreview, 'Full name').fill('Ana Costa');
    await button(inPreview, 'Next').click();
    await expect(button(inPreview, name)).toBeVisible();
    await look(page, 'vaccination');
    await button(inPreview, name).click();
  }
  await trySample('Outdated dose');
  await expect(inPreview.getByText(MESSAGE)).toBeVisible();
  await button(inPreview, 'Back').click();
  await trySample('Recent dose');
  await expect(inPreview.getByRole('heading', { name: 'Allowed' })).toBeVisible();

  await page.getByRole('radio', { name: /^The date alone/ }).click();
  await expect(page.getByText('Not checked: the signature')).toBeVisible();
  await save(page);
  await button(page, 'Show sample codes').click();
  await look(page, 'vaccination-samples');
  await camera.show(
    await dialog(page, 'Sample codes').getByRole('img', { name: 'Recent dose' }).screenshot(),
  );
  const door = visitorAt(await openKiosk());
  await door.startAs('Ana Costa');
  await door.tap('Next');
  await expect(door.heading(STAFF)).toBeVisible();

  await page.goto('/admin');
  await page.getByRole('button', { name: 'Sign someone in' }).click();
  await expect(page.getByText('This visitor type needs a vaccination check')).toBeVisible();
  await look(page, 'vaccination-desk');

  await site.api.post('watch-entries', { name: 'Sam Reed' });
  await signInVisitor(site, 'Sam Reed');
  await page.reload();
  await expect(page.getByText('Before you admit them, check their vaccination pass')).toBeVisible();
  await look(page, 'vaccination-held');
});
