import type { Page } from '@playwright/test';
import { configure } from '../sign-in/visitor.ts';
import { addUser, expect, signInVisitor, test, viewports } from '../support/index.ts';
import { invite, look } from './invite.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const row = (page: Page, name: string) =>
  page.getByRole('row').or(page.getByRole('main').getByRole('listitem')).filter({ hasText: name });

test('an employee invites a pasted list from a phone, then changes and cancels', async ({
  site,
  mail,
  openConsole,
}) => {
  await site.api.post('watch-entries', { name: 'Sam Reed' });
  const desk = await openConsole(await addUser(site, 'reception'));
  const phone = await openConsole(await addUser(site, 'employee'), {
    viewport: viewports.phone,
    hasTouch: true,
  });
  await button(phone, /menu/i).click();
  const links = phone.getByRole('navigation').getByRole('link');
  await expect(links).toHaveText(['My visitors', 'My invitations', /profile/i]);
  await links.nth(1).click();
  await expect(phone.getByText('No upcoming invitations')).toBeVisible();

  await button(phone, 'Invite').click();
  await phone.getByRole('radio', { name: 'A list' }).click();
  const people = phone.getByRole('textbox', { name: 'People' });
  const list = 'Costa, Ana <ana@example.org>; Sam Reed <sam@example.org>\nBen Okafor\tben@example';
  await people.fill(list);
  await expect(phone.getByText('Line 2: “ben@example” is not an e-mail address.')).toBeVisible();
  await expect(button(phone, 'Send 2 invitations')).toBeDisabled();
  await look(phone, 'phone-list');
  await people.fill(`${list}.org`);
  await button(phone, 'Next month').click();
  await button(phone, /^\w+ 10 /)
    .first()
    .click();
  await phone.getByRole('radio', { name: 'Several days' }).click();
  await button(phone, /^\w+ 12 /)
    .first()
    .click();
  await look(phone, 'phone-days');
  await button(phone, 'Send 3 invitations').click();
  await mail.waitFor({ to: 'ben@example.org', subject: /10\s?–\s?12 / });

  await expect(desk.getByText('Sam Reed is invited, and is on the watchlist')).toBeVisible();
  await expect(row(phone, 'Sam Reed')).toBeVisible();
  await look(phone, 'phone-invitations');
  await row(phone, 'Sam Reed').click();
  await expect(button(phone, 'Change')).toBeVisible();
  await expect(phone.getByText(/watchlist/i)).toHaveCount(0);
  await look(phone, 'phone-open');
  await button(phone, 'Change').click();
  await phone.getByRole('textbox', { name: 'Time' }).fill('930');
  await button(phone, 'Save and tell them').click();
  await mail.waitFor({ to: 'sam@example.org', subject: /^Changed/, text: /09:30/ });

  await row(phone, 'Ben Okafor').click();
  await button(phone, 'Cancel invitation').click();
  await phone
    .getByRole('dialog', { name: 'Cancel this invitation?' })
    .getByRole('button', { name: 'Cancel invitation' })
    .click();
  await mail.waitFor({ to: 'ben@example.org', subject: /^Cancelled/ });
  await expect(row(phone, 'Ben Okafor')).toBeHidden();

  await desk.getByRole('link', { name: 'Invitations' }).click();
  await expect(row(desk, 'Sam Reed')).toContainText('Watchlist');
  await look(desk, 'desk-invitations');
  await button(desk, 'Acknowledge').click();
  await expect(desk.getByText('is on the watchlist')).toBeHidden();
  await button(desk, 'Invite').click();
  await expect(desk.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await look(desk, 'desk-invite');
});

test("reception's Expected list is live, and signs someone in with one tap", async ({
  site,
  mail,
  openConsole,
}) => {
  const desk = await openConsole(await addUser(site, 'reception'), { colorScheme: 'dark' });
  await desk.getByRole('link', { name: 'Expected' }).click();
  await expect(desk.getByText('Nobody is expected today')).toBeVisible();
  await invite(site, mail, 'Ana Costa', { time: '10:30', company: 'Tagus Marine' });
  await invite(site, mail, 'Ben Okafor');
  await invite(site, mail, 'Cy Bell');

  await button(desk, 'Sign in Ana Costa').click();
  await expect(row(desk, 'Ana Costa')).toContainText('Arrived');
  await signInVisitor(site, 'Ben Okafor', { person: { name: 'Ben Okafor', email: 'ben@example.org' } });
  await expect(row(desk, 'Ben Okafor')).toContainText('Arrived');
  await expect(desk.getByText('1 of 3 still to come today')).toBeVisible();
  await look(desk, 'expected');

  const [purpose = ''] = await configure(site, [{ label: 'Purpose', required: true }]);
  await desk.setViewportSize(viewports.phone);
  await desk.reload();
  await expect(button(desk, 'Sign in Cy Bell')).toBeVisible();
  await look(desk, 'expected-phone');
  await button(desk, 'Sign in Cy Bell').click();
  await desk.getByRole('textbox', { name: 'Purpose' }).fill('Audit');
  await button(desk, 'Sign in').click();
  await expect(row(desk, 'Cy Bell')).toContainText('Arrived');
  const [visit] = await site.api.list('visits');
  expect(visit).toMatchObject({
    person: { email: 'cy@example.org' },
    hostName: 'Hana Lee',
    answers: { [purpose]: 'Audit' },
  });
});
