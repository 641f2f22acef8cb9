import { button, dialog, look, pick, upload } from '../admin/controls.ts';
import { expect, test } from '../support/index.ts';

const STAFF = `Staff list, January

Name;E-Mail;Mobile;Department;Role;Cost centre
Jörg Weiß; JOERG@example.com ;4.42079E+11;Engineering;reception;410
Hana Lee;hana@example.com;;Legal;;200
Ana Costa;ana@example.com;07700 900456;Sales;;300
Ana Costa-Reyes;ana@example.com;;Sales;;300
`;

test('the owner previews a staff file, sees its problems, imports it, and a second time adds nobody', async ({
  consolePage: page,
}) => {
  await page.goto('/admin/users');
  await button(page, 'Import file').click();
  const importing = dialog(page, 'Import staff');
  await look(page, 'import-start');
  await upload(page, 'Choose a file', 'notes.csv', Buffer.from('Ana Costa,ana@example.com'));
  await expect(importing.getByRole('alert')).toContainText('No row of headings was found');

  const file = Buffer.from(STAFF, 'latin1');
  await upload(page, 'Choose another', 'staff.csv', file);
  await expect(importing).toContainText('“4.42079E+11” has lost digits');
  await expect(importing).toContainText('Rows 6 and 7 have the e-mail address ana@example.com');
  await expect(importing).toContainText('Ignored: Cost centre');
  await look(page, 'import-preview');
  await importing.getByRole('tab', { name: 'New (1)' }).click();
  await expect(importing.getByRole('listitem')).toContainText(/Jörg Weiß.*employee/);
  await importing.getByRole('checkbox', { name: 'Set roles from the file' }).click();
  await expect(importing.getByRole('listitem')).toContainText(/Jörg Weiß.*reception/);

  await button(page, 'Import 2 people').click();
  await expect(importing).toContainText('Imported: 1 new, 1 changed');
  await button(page, 'Done').click();
  await expect(page.getByRole('row', { name: /Jörg Weiß/ })).toContainText('joerg@example.com');

  await button(page, 'Import file').click();
  await upload(page, 'Choose a file', 'staff.csv', file);
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('files fill the watchlist and a list of invitations', async ({ consolePage: page, mail }) => {
  await page.goto('/admin/watchlist');
  await button(page, 'Import file').click();
  await upload(page, 'Choose a file', 'board.csv', Buffer.from('First name,Last name\nHelena,Castellan'));
  await pick(page, 'Where the file names no kind, list people as', 'VIP');
  await expect(page.getByRole('listitem').filter({ hasText: 'Helena' })).toContainText('VIP');
  await button(page, 'Import 1 person').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('row', { name: /Helena Castellan/ })).toContainText('VIP');

  const [soon, later] = [2, 3].map((days) =>
    new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10),
  );
  const guests = `Name,Email,Date\nAna Costa,ana@example.com,${soon}\nBo Berg,bo@example.com,${later}\nCy Dale,cy@example.com,01/02/2031`;
  await page.goto('/admin/invitations');
  await page
    .getByRole('button', { name: /^Invite/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'A list' }).first().click();
  await button(page, 'Add from a file').click();
  await upload(page, 'Choose a file', 'guests.csv', Buffer.from(guests));
  await expect(dialog(page, 'Invite from a file')).toContainText('can mean 2031-02-01 or 2031-01-02');
  await look(page, 'import-invitees');
  await button(page, 'Add 1 person').click();
  await page.getByRole('button', { name: /^Send/ }).click();
  const message = await mail.waitFor({ to: 'ana@example.com' });
  expect(message.attachments.map(({ content }) => String(content)).join()).toContain(
    soon?.replaceAll('-', ''),
  );
});
