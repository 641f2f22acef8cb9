import { Api, expect, test } from '../support/index.ts';
import { button, dialog, look, pick, save, textbox } from './controls.ts';

test('the owner adds a receptionist, finds them among many, and takes their password away', async ({
  consolePage: page,
  site,
  server,
}) => {
  await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      site.api.post('users', { name: `Staff ${100 + index}`, department: 'Sales' }),
    ),
  );
  await page.goto('/admin/users');
  await expect(button(page, 'Hana Lee')).toBeVisible();
  await look(page, 'users');
  await button(page, 'Hana Lee').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, 'Staff 159')).toBeVisible({ timeout: 300 });
  }, 'scrolling loads the next page').toPass();

  await button(page, 'Add user').click();
  await textbox(page, 'Name').fill('Zoë Muñoz');
  await textbox(page, 'E-mail').fill('hana@example.com');
  await pick(page, 'Role', 'Reception');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByLabel('PIN', { exact: true }).fill('12');
  await button(page, 'Save').click();
  await expect(page.getByText('Must be 4 to 8 digits')).toBeVisible();
  await page.getByLabel('PIN', { exact: true }).fill('1357');
  await button(page, 'Save').click();
  await expect(textbox(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await look(page, 'user-invalid');
  await textbox(page, 'E-mail').fill('zoe@example.com');
  await save(page);
  const login = { email: 'zoe@example.com', password: 'a long password' };
  const { user } = await (await Api.login(server.url, login)).get<any>('/me');
  expect(user).toMatchObject({ name: 'Zoë Muñoz', role: 'reception', hasPin: true });

  await textbox(page, 'Search users').fill('munoz');
  await expect(page.getByRole('listitem').filter({ hasText: /Staff|Zoë/ })).toHaveText([/Zoë Muñoz/]);
  await page.reload();
  await expect(textbox(page, 'Search users')).toHaveValue('munoz');
  await page.getByRole('checkbox', { name: 'Remove their password' }).click();
  await save(page);
  expect((await new Api(server.url).send('POST', '/auth/login', login)).status).toBe(401);

  const pass = await site.api.get(`users/${user.id}/pass`);
  await button(page, 'Show pass').click();
  await button(page, 'Replace pass').click();
  await button(dialog(page, 'Replace the pass of Zoë Muñoz?'), 'Replace pass').click();
  await expect(page.getByText('Pass replaced')).toBeVisible();
  expect(await site.api.get(`users/${user.id}/pass`)).not.toEqual(pass);
  await look(page, 'user-pass');
});

test('someone put on the watchlist is held at a kiosk that is already running', async ({
  consolePage: page,
  kioskPage: kiosk,
  site,
}) => {
  await page.goto('/admin/watchlist');
  await expect(page.getByText('Nobody is on the watchlist')).toBeVisible();
  await look(page, 'watchlist-empty');
  await button(page, 'Add person').click();
  await textbox(page, 'Full name').fill('Sam Reed');
  await textbox(page, 'E-mail').fill('sam@');
  await textbox(page, 'Note').fill('Call security.');
  await textbox(page, 'Who to alert').fill('okafor');
  await page.getByRole('button', { name: /^Olive Okafor olive@/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Must be an e-mail address/)).toBeVisible();
  await textbox(page, 'E-mail').fill('sam@example.com');
  const fetched = kiosk.waitForResponse('**/device/watchlist');
  await save(page);
  await look(page, 'watch-entry');
  expect(await site.api.list('watch-entries')).toMatchObject([
    { kind: 'blocked', note: 'Call security.', notifyUserIds: [site.owner.id] },
  ]);

  await fetched;
  await button(kiosk, 'Sign in').click();
  await button(kiosk, 'Skip').click();
  await textbox(kiosk, 'Full name').fill('sam reed');
  await button(kiosk, 'Sign in').click();
  await expect(kiosk.getByRole('heading', { name: 'Please wait for reception' })).toBeVisible();
});
