import { configure, visitorAt } from '../sign-in/visitor.ts';
import { expect, expectAccessible, screenshot, test } from '../support/index.ts';

test('check 3: the host gets an e-mail and an SMS with the answers and the entry point', async ({
  site,
  openKiosk,
  consolePage,
  mail,
  server,
}) => {
  const { host } = site;
  await configure(site, [
    { label: 'Reason', required: true },
    { label: 'Lunch', kind: 'radio', options: ['Soup', 'Salad'] },
  ]);
  const gate = await site.api.post('entry-points', { buildingId: site.building.id, name: 'Quay Gate' });
  const visitor = visitorAt(await openKiosk({ entryPointId: gate.id }));

  await visitor.startAs('Inés Muñoz');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.box('Reason').fill('Quarterly audit');
  await visitor.answer('Lunch', 'Salad');
  await visitor.tap('Sign in');
  await visitor.leave();

  const email = await mail.waitFor({ to: host.email });
  const sms = await server.waitForSms(host.phone);
  for (const text of [email.text, sms]) {
    for (const part of ['Inés Muñoz', 'Quay Gate', 'Quarterly audit', 'Salad']) expect(text).toContain(part);
    expect(text).not.toMatch(/North Door|Soup/);
  }

  // The console was open before she came, and is never reloaded.
  const row = consolePage.getByRole('row', { name: /Inés Muñoz/ });
  await expect(row).toContainText('Hana Lee');
  await expectAccessible(consolePage);
  await screenshot(consolePage, 'first-visitor');

  await visitor.tap('Sign out');
  await visitor.box('Your name').fill('munoz');
  await visitor.tap(/^Inés M\./);
  await expect(row).toBeHidden();
  await mail.waitFor({ to: host.email, subject: /left|signed out/i });
  await server.waitForSms(host.phone, /left|signed out/i);
  expect(mail.messages).toHaveLength(2);
  expect(server.sms()).toHaveLength(2);
});
