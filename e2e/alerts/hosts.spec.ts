import type { Poster, PosterLink } from '@visitor-sign/core/phone';
import { visitorAt } from '../sign-in/visitor.ts';
import {
  addUser,
  expect,
  expectAccessible,
  screenshot,
  signInVisitor,
  test,
  viewports,
} from '../support/index.ts';

const linkIn = (text: string | undefined, label: string) =>
  new RegExp(`${label}: (\\S+)`).exec(text ?? '')?.[1] ?? '';

test("a host's one tap reaches the kiosk and reception, and opening the link answers nothing", async ({
  site,
  openKiosk,
  openPage,
  consolePage,
  mail,
}) => {
  const [kiosk, phone] = [await openKiosk(), await openPage({ viewport: viewports.phone })];
  const visitor = visitorAt(kiosk);
  await kiosk.bringToFront();
  await visitor.startAs('Jo Park');
  await visitor.box('Company').fill('Kestrel Avionics');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.tap('Sign in');
  await expect(async () => {
    await visitor.tap(/^Keep/);
    await expect(visitor.button(/^Keep/)).toBeHidden({ timeout: 300 });
  }).toPass();

  const email = await mail.waitFor({ to: site.host.email });
  await phone.goto(linkIn(email.text, 'Five minutes'));
  await expect(phone.getByRole('heading', { name: 'Jo Park has arrived' })).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'alert-page');
  await expect(phone.getByText('Not sent yet')).toBeVisible();
  expect(await site.api.list('visits')).toMatchObject([{ hostReply: null }]);

  await phone.getByRole('button', { name: 'Five minutes' }).click();
  await expect(phone.getByText('Hana Lee answered: Five minutes')).toBeVisible();
  await expect(kiosk.getByText('Hana Lee will be with you in about five minutes.')).toBeVisible();
  await expectAccessible(kiosk);
  await screenshot(kiosk, 'done-with-reply');
  const row = consolePage.getByRole('row', { name: /Jo Park/ });
  await expect(row).toContainText(/five minutes/i);
  await row.getByText('Jo Park').click();
  await expect(consolePage.getByText('Hana Lee: Five minutes')).toBeVisible();
  await screenshot(consolePage, 'desk-with-reply');

  await phone.getByRole('switch', { name: 'By SMS' }).click();
  await expect
    .poll(() => site.api.get(`users/${site.host.id}/alerts`))
    .toMatchObject({ channels: ['email', 'push'] });
  await screenshot(phone, 'alert-page-answered');
  await phone.setContent(email.html || '');
  await expectAccessible(phone);
  await screenshot(phone, 'alert-email');
});

test("a visitor's phone pass shows the host's answer", async ({ site, openPage }) => {
  const poster = await site.api.post<Poster>('posters', { entryPointId: site.entryPoint.id, label: 'Gate' });
  const phone = await openPage({ viewport: viewports.phone, hasTouch: true });
  await phone.goto((await site.api.get<PosterLink>(`posters/${poster.id}/link`)).url);
  const visitor = visitorAt(phone);
  await visitor.box('Full name').fill('Jo Park');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.tap('Sign in');
  await expect.poll(() => site.api.list('visits')).toHaveLength(1);
  const [visit] = await site.api.list<{ id: string }>('visits');
  await site.api.post(`visits/${visit?.id}/reply`, { answer: 'onMyWay' });
  await expect(phone.getByText('Olive Okafor is on the way.')).toBeVisible();
  await screenshot(phone, 'pass-with-reply');
});

test('an employee names a deputy, turns on notifications and gets a push', async ({ site, openConsole }) => {
  const employee = await addUser(site, 'employee');
  const page = await openConsole(employee);
  // A browser with no screen shows no notifications, so the test takes their place.
  await page.addInitScript(() => {
    const raised: string[] = [];
    const Notification = Object.assign(
      class {
        constructor(title: string) {
          raised.push(title);
        }
      },
      { permission: 'granted' },
    );
    Object.assign(window, { raised, Notification });
  });
  await page.goto('/admin/profile');
  await page.getByRole('button', { name: 'Show alerts on this device' }).click();
  await expect(page.getByRole('switch', { name: 'In the app' })).toBeChecked();
  await page.getByLabel('Deputy', { exact: true }).fill('hana');
  await page.getByRole('button', { name: /Hana Lee/ }).click();
  await expect(page.getByRole('switch', { name: 'Away' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'profile-alerts');

  await signInVisitor(site, 'Jo Park', { hostUserId: employee.id });
  await expect
    .poll(() => site.api.list('notifications?status=sent'))
    .toContainEqual(expect.objectContaining({ channel: 'push' }));
  expect(await page.evaluate('raised')).toContain('Jo Park has arrived');
});

test('a follow-up is previewed, sent on sign-out, and can be stopped from its link', async ({
  site,
  consolePage: page,
  openPage,
  mail,
}) => {
  await page.goto(`/admin/visitor-types?id=${site.visitorType.id}`);
  await page
    .getByRole('textbox', { name: 'Follow-up e-mail' })
    .fill('Dear {firstName},\n\nThank you for seeing {host}.');
  const preview = page.getByRole('region', { name: 'Preview of the e-mail' });
  await expect(preview).toContainText('Thank you for seeing Hana Lee.');
  await preview.scrollIntoViewIfNeeded();
  await screenshot(page, 'follow-up-editor');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await expect
    .poll(() => site.api.list('visitor-types'))
    .toMatchObject([{ followUpTemplate: expect.any(String) }]);

  const { id } = await signInVisitor(site, '', { person: { name: 'Jo Park', email: 'jo@example.com' } });
  await site.api.patch(`visits/${id}`, { status: 'signedOut' });
  const { text } = await mail.waitFor({ to: 'jo@example.com', text: /^Dear Jo,/ });
  const phone = await openPage({ viewport: viewports.phone });
  await phone.goto(linkIn(text, 'Unsubscribe'));
  await phone.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(phone.getByRole('heading', { name: /You.re unsubscribed/ })).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'unsubscribed');
});
