import { addUser, expect, expectAccessible, screenshot, test } from '../support/index.ts';

test('signing in explains each failure, keeps the deep link, and returns when the session ends', async ({
  site,
  server,
  page,
}) => {
  const user = await addUser(site, 'reception');
  const password = page.getByLabel('Password');
  const signIn = async (email: string, secret: string) => {
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await password.fill(secret);
    await password.press('Enter');
  };

  await page.goto('/admin/diagnostics');
  await signIn('reception@example.com', 'not the password');
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'login');

  await server.stop();
  await signIn('reception@example.com', user.password);
  await expect(page.getByText("Can't reach sign-in")).toBeVisible();
  await server.start();

  const guess = { email: 'nobody@example.com', password: 'a guess' };
  await expect
    .poll(async () => (await site.api.send('POST', '/auth/login', guess)).status, { intervals: [0] })
    .toBe(429);
  await signIn(guess.email, guess.password);
  await expect(page.getByRole('status')).toContainText(
    /Too many attempts\s*Try again in \d+ (second|minute)/,
  );

  await signIn('reception@example.com', user.password);
  await expect(page.getByRole('heading', { name: 'Diagnostics' })).toBeVisible();

  await site.api.patch(`users/${user.id}`, { role: 'employee' });
  await expect(page.getByText('Not permitted', { exact: true })).toBeVisible();
  await site.api.delete(`users/${user.id}`);
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await signIn(site.owner.email, site.owner.password);
  await expect(page.getByRole('heading', { name: 'Failed messages' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out of the console' }).click();
  await expect(password).toBeVisible();
  await page.reload();
  await expect(password).toBeVisible();
});
