import type { Page } from '@playwright/test';
import {
  addUser,
  expect,
  expectAccessible,
  screenshot,
  signInVisitor,
  test,
  viewports,
} from '../support/index.ts';

const row = (page: Page, name: string) => page.getByRole('row').filter({ hasText: name });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('two consoles follow arrivals, a sign-out and its undoing, and keep their filters in the address', async ({
  site,
  consolePage: desk,
  openConsole,
}) => {
  const phone = await openConsole(await addUser(site, 'reception'), {
    viewport: viewports.phone,
    colorScheme: 'dark',
  });
  await expect(desk.getByText('Nobody is on site')).toBeVisible();
  await expectAccessible(desk);

  const southDoor = await site.api.post('entry-points', { buildingId: site.building.id, name: 'South Door' });
  await signInVisitor(site, 'Inés Muñoz');
  await signInVisitor(site, 'Ben Adler', { entryPointId: southDoor.id });
  await expect(row(desk, 'Inés Muñoz')).toContainText('Hana Lee');
  await expect(desk.getByText('2 people on site')).toBeVisible();
  await expect(phone.getByText('Ben Adler')).toBeVisible();
  await expectAccessible(phone);

  await button(phone, 'Sign out Ben Adler').click();
  await expect(row(desk, 'Ben Adler')).toBeHidden();
  await expectAccessible(phone);
  await button(phone, 'Undo').click();
  await expect(row(desk, 'Ben Adler')).toBeVisible();

  await desk.getByRole('button', { name: 'Name' }).click();
  await expect(desk.getByRole('row').nth(1)).toContainText('Ben Adler');
  await desk.getByRole('textbox', { name: 'Search' }).pressSequentially('munoz');
  await expect(desk).toHaveURL(/q=munoz/);
  await desk.reload();
  await expect(row(desk, 'Inés Muñoz')).toBeVisible();
  await expect(row(desk, 'Ben Adler')).toBeHidden();
  await expectAccessible(desk);

  await desk.getByRole('combobox', { name: 'Entry point' }).click();
  await desk.getByRole('option', { name: 'South Door' }).click();
  await expect(desk.getByText('Nobody matches')).toBeVisible();
  await button(desk, 'Show everyone').click();
  await expect(desk.getByRole('textbox', { name: 'Search' })).toHaveValue('');
  await expect(desk).toHaveURL(/\/admin\?sort=name$/);

  await button(phone, 'Menu').click();
  await expectAccessible(phone);
  await phone.getByRole('link', { name: 'Review' }).click();
  await expect(phone.getByText('Nothing to review')).toBeVisible();
});

test('the list says that it is stale while the server is down, and catches up with what it missed', async ({
  site,
  server,
  consolePage: desk,
}) => {
  const ana = await signInVisitor(site, 'Ana Costa');
  await expect(row(desk, 'Ana Costa')).toBeVisible();
  await expect(desk.getByText('Live', { exact: true })).toBeVisible();

  await server.kill();
  const stale = desk.getByText('This page may be out of date');
  await expect(stale).toBeVisible();
  await button(desk, 'Sign out Ana Costa').click();
  await expect(desk.getByText("Can't reach the server")).toBeVisible();
  await expect(row(desk, 'Ana Costa')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'stale');

  // Cut off, so that these changes happen in the gap and not over the socket.
  await desk.context().setOffline(true);
  await server.start();
  await site.api.patch(`visits/${ana.id}`, { status: 'signedOut' });
  await signInVisitor(site, 'Cy Dunn');
  await desk.context().setOffline(false);

  await expect(row(desk, 'Cy Dunn')).toBeVisible({ timeout: 20_000 });
  await expect(row(desk, 'Ana Costa')).toBeHidden();
  await expect(stale).toBeHidden();
});

test('reception signs someone in once despite a lost answer, and corrects the visit', async ({
  site,
  openConsole,
}) => {
  const field = await site.api.post('fields', { label: 'Car registration' });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { fieldIds: [field.id] });
  const earlier = await signInVisitor(site, 'Ana Costa', {
    person: { name: 'Ana Costa', email: 'ana@example.com' },
  });
  const desk = await openConsole(await addUser(site, 'reception'));
  const input = (name: string) => desk.getByRole('textbox', { name: new RegExp(`^${name}`) });

  await button(desk, 'Sign someone in').click();
  await expect(input('Full name')).toBeFocused();
  await expect(button(desk, 'Sign in')).toBeDisabled();
  await input('Full name').fill('Ana Costa');
  await input('E-mail').fill('ana@example.com');
  await input('Who are you visiting').fill('hana');
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: /^Hana Lee/ })
    .click();
  await input('Car registration').fill('AB12 CDE');
  await expectAccessible(desk);
  await screenshot(desk, 'desk-sign-in');
  await button(desk, 'Sign in').click();

  await expect(desk.getByRole('heading', { name: 'Sign out first?' })).toBeVisible();
  await desk.route('**/visits', async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(desk, 'Sign out and continue').click();
  await expect(desk.getByText("Can't reach the server")).toBeVisible();
  await button(desk, 'Sign in').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  expect(await site.api.list('visits')).toMatchObject([
    { status: 'signedIn', channel: 'desk', hostName: 'Hana Lee' },
    { id: earlier.id, status: 'signedOut' },
  ]);

  const opener = row(desk, 'Costa').getByRole('button').first();
  await opener.press('Enter');
  const panel = desk.getByRole('region', { name: 'Visit' });
  await expect(panel).toContainText('AB12 CDE');
  await expect(panel).toContainText(/E-mail to hana@example.com\s*Sent/);
  await expect(panel).toContainText(/SMS to \+447700900123\s*Waiting in the outbox/);
  await expectAccessible(desk);

  await button(desk, 'Correct details').click();
  await input('Full name').fill('Anna Costa');
  await input('Car registration').fill('XY34 ZZZ');
  await desk.keyboard.press('Escape');
  await expect(button(desk, 'Keep editing')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save').click();
  await expect(row(desk, 'Anna Costa')).toBeVisible();
  await expect(panel).toContainText('XY34 ZZZ');
  await expect(panel).toContainText('Corrected by Robin reception');
  await desk.keyboard.press('Escape');
  await expect(panel).toBeHidden();
  await expect(opener).toBeFocused();
});

test('at the desk an answer can hold a visitor, and a check-only answer never leaves the browser', async ({
  site,
  consolePage: desk,
}) => {
  const question = (label: string, option: string, action: string) =>
    site.api.post('fields', { label, kind: 'radio', options: ['No', option], rules: [{ option, action }] });
  const fields = [await question('Hot work?', 'Welding', 'hold'), await question('Unwell?', 'Fever', 'deny')];
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { fieldIds: fields.map(({ id }) => id) });
  const answer = async (name: string, option: string) => {
    await button(desk, 'Sign someone in').click();
    await desk.getByRole('textbox', { name: /^Full name/ }).fill(name);
    await desk.getByRole('radio', { name: option }).click();
  };

  await answer('Ana Costa', 'Fever');
  const sent = desk.waitForRequest((request) => request.method() === 'POST');
  await button(desk, 'Record as turned away').click();
  expect((await sent).postData()).not.toMatch(/Ana|Fever/);
  await expect(desk.getByText('Entry is denied')).toBeVisible();

  await answer('Ben Adler', 'Welding');
  await button(desk, 'Sign in').click();
  const alert = desk.getByRole('alert', { name: 'Held visitors' });
  await expect(alert).toContainText('Answered "Welding" to: Hot work?');
  await alert.getByRole('button', { name: 'Deny' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Deny' }).click();
  await expect(desk.getByText('Nobody is on site')).toBeVisible();
  expect(await site.api.list('visits?status=denied')).toHaveLength(2);

  await site.api.post('watch-entries', { name: 'Sam Reed', kind: 'blocked' });
  await answer('sam reed', 'Fever');
  await button(desk, 'Record as turned away').click();
  await expect(alert).toContainText('Blocked on the watchlist: Sam Reed');
  expect(await site.api.list('visits?status=held')).toMatchObject([{ name: 'sam reed' }]);
  expect(JSON.stringify(await site.api.list('visits'))).not.toContain('Fever');
});

test('an employee sees only the visitors that they host, and their own PIN and pass', async ({
  site,
  openConsole,
}) => {
  const employee = await addUser(site, 'employee');
  await signInVisitor(site, 'Ben Adler');
  const page = await openConsole(employee);
  await expect(page.getByText('Nobody is visiting you')).toBeVisible();
  await signInVisitor(site, 'Cy Dunn');
  await signInVisitor(site, 'Ana Costa', { hostUserId: employee.id });
  await expect(row(page, 'Ana Costa')).toBeVisible();
  await expect(page.getByText(/Ben Adler|Cy Dunn/)).toHaveCount(0);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'My visitors',
    'My invitations',
    /^My profile/,
  ]);
  await expect(button(page, 'Sign out Ana Costa')).toBeHidden();

  await page.getByRole('link', { name: 'My profile' }).click();
  await expect(page.getByRole('img', { name: 'QR pass of Robin employee' })).toBeVisible();
  await page.getByLabel('New PIN').fill('1357');
  await page.getByLabel('PIN again').fill('1358');
  await button(page, 'Save PIN').click();
  await expect(page.getByText('Must be the same PIN')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('PIN again').fill('1357');
  await button(page, 'Save PIN').click();
  await expect(page.getByText('PIN saved')).toBeVisible();
  expect(await site.api.get(`users/${employee.id}`)).toMatchObject({ hasPin: true });

  await page.goto('/admin/review');
  await expect(page.getByText('Not permitted')).toBeVisible();
  await expectAccessible(page);
});
