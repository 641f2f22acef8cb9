import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import {
  addUser,
  expect,
  expectAccessible,
  openFromSideBar,
  screenshot,
  test,
  viewports,
} from '../support/index.ts';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const linkIn = (text = '') => /http\S+\/password\?token=[\w.-]+/.exec(text)?.[0] ?? '';

async function look(page: Page, name: string) {
  await screenshot(page, `security-${name}`);
  await expectAccessible(page);
}

async function signIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await press(page, 'Sign in');
}

async function choosePassword(page: Page, password: string) {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Password again').fill(password);
}

test('a host is invited, resets their password, is deactivated and brought back, and the log shows it', async ({
  site,
  consolePage: owner,
  openPage,
  mail,
}) => {
  const email = site.host.email ?? '';
  await owner.goto(`/admin/users?id=${site.host.id}`);
  await press(owner, 'Invite by e-mail');
  await expect(owner.getByText(/^Invited\./)).toBeVisible();
  await look(owner, 'invited');

  const page = await openPage({ viewport: viewports.phone, colorScheme: 'dark' });
  const invitation = linkIn((await mail.waitFor({ to: email, subject: /Your login/ })).text);
  await page.goto(invitation);
  await choosePassword(page, 'her first password');
  await page.getByLabel(/^Security question/).fill('What was my first boat called?');
  await page.getByLabel(/^Answer/).fill('Sea Otter');
  await look(page, 'invitation');
  await press(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Your password is set' })).toBeVisible();
  await page.goto(invitation);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();

  await press(page, 'Go to sign-in');
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await press(page, 'Forgotten your password?');
  await press(page, 'Send the link');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await look(page, 'forgotten');
  await page.goto(linkIn((await mail.waitFor({ to: email, subject: /Reset your password/ })).text));
  await page.getByLabel('What was my first boat called?').fill('Seal');
  await choosePassword(page, 'her second password');
  await press(page, 'Save password');
  await expect(page.getByLabel('What was my first boat called?')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('What was my first boat called?').fill('sea otter');
  await press(page, 'Save password');
  await press(page, 'Go to sign-in');
  await signIn(page, email, 'her second password');
  await expect(page.getByRole('heading', { name: 'My visitors' })).toBeVisible();

  await press(owner, 'Deactivate');
  await owner.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  const row = owner.getByRole('row', { name: /Hana Lee.*Deactivated/ });
  await expect(row).toBeVisible();
  await look(owner, 'users');
  await row.click();
  await look(owner, 'deactivated');
  await press(owner, 'Reactivate');
  await expect(owner.getByText('They sign in with a password.')).toBeVisible();

  await openFromSideBar(owner, 'Settings', 'Account');
  await owner.getByLabel('Company name').fill('Quay Works');
  await press(owner, 'Save name');
  await expect(owner.getByText('Quay Works')).toBeVisible();
  await look(owner, 'account');

  await openFromSideBar(owner, 'Records', 'Audit log');
  await expect(owner.getByRole('row', { name: /Deactivated a user.*Hana Lee/ })).toBeVisible();
  await look(owner, 'audit');
  await owner.goto('/admin/audit?category=logins');
  await expect(owner.getByRole('row', { name: /Wrong security answer.*Hana Lee/ })).toBeVisible();
  await expect(owner.getByRole('row', { name: /Deactivated/ })).toBeHidden();
  await owner.setViewportSize(viewports.phone);
  await look(owner, 'audit-phone');
});

test('two-step sign-in is asked in the console and on a tablet, and a new password ends other sessions', async ({
  site,
  openConsole,
  openPage,
}) => {
  const admin = await addUser(site, 'admin');
  const page = await openConsole(admin);
  await page.getByRole('link', { name: 'My profile' }).click();
  await press(page, 'Turn on');
  await page.getByLabel('Current password').fill(admin.password);
  await press(page, 'Continue');
  const secret = (await page.getByText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  const totp = new TOTP({ secret });
  await page.getByLabel('Code from the app').fill(totp.generate());
  await look(page, 'enrol');
  await press(page, 'Turn on');
  const [recoveryCode = ''] = (await page.getByText(/^\w{5}-\w{5}\s/).innerText()).split('\n');
  await look(page, 'recovery-codes');
  await press(page, 'Done');
  await expect(page.getByText('10 recovery codes are left.')).toBeVisible();
  await look(page, 'profile');

  const other = await openPage();
  await other.goto('/admin');
  await signIn(other, admin.email, admin.password);
  await other.getByLabel('Code').fill(totp.generate({ timestamp: Date.now() + 30_000 }));
  await look(other, 'second-step');
  await press(other, 'Sign in');
  await expect(other.getByRole('heading', { name: 'On site now' })).toBeVisible();

  const tablet = await openPage({ viewport: viewports.tablet });
  await tablet.goto('/kiosk');
  await tablet.getByRole('button', { name: /admin/ }).click();
  await signIn(tablet, admin.email, admin.password);
  await tablet.getByLabel('Two-step code').fill(recoveryCode);
  await press(tablet, 'Sign in');
  await expect(tablet.getByText('North Door')).toBeVisible();

  await press(page, 'Change password');
  await page.getByLabel('Current password').fill(admin.password);
  await choosePassword(page, 'a newer password');
  await press(page, 'Save');
  await expect(other.getByText(/Your session has ended/)).toBeVisible();
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('9 recovery codes are left.')).toBeVisible();
  await press(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(page.getByRole('heading', { name: 'Front desk' })).toBeVisible();
});
