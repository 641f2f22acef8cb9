import { turnAt, writeDoorCode } from '@visitor-sign/core/phone';
import { pairKiosk } from '../../scripts/harness/site.ts';
import { cutOff, storedText } from '../kiosk/door.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, expectAccessible, openFromSideBar, screenshot, test, viewports } from '../support/index.ts';
import { look, PHONE, photograph, posterLink, signOut } from './phone.ts';

const KIOSK_CODE = 'Code for signing in on your phone';

test("a phone reads the kiosk's code, signs in and out, and next time only confirms", async ({
  site,
  mail,
  openPage,
  kioskPage: kiosk,
}) => {
  const nda = await site.api.post<any>('agreements', { title: 'Confidentiality', body: 'Keep it quiet.' });
  const [car] = await configure(site, [{ label: 'Car', required: true }], { agreementIds: [nda.id] });
  const first = await photograph(kiosk, KIOSK_CODE);
  await screenshot(kiosk, 'phone-kiosk');
  const phone = await openPage(PHONE);
  const ana = visitorAt(phone);
  await phone.goto(first);
  await ana.box('Full name').fill('Ana Costa');
  await ana.box('Company').fill('Acme');
  // The rules for phone numbers load while the visitor types.
  await expect(async () => {
    await ana.box('Phone').clear();
    await ana.box('Phone').fill('+44 770 09');
    await expect(phone.getByText(/check.*Phone/i)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
  await ana.box('Phone').fill('07700 900456');
  await ana.pickHost('han', 'Hana Lee');
  await ana.box('Car').fill('AB12 CDE');
  await look(phone, /details/i, 'details');
  await ana.tap('Next');
  await ana.tick('I agree');
  await ana.tap('Sign in');

  await look(phone, 'You’re signed in', 'pass');
  const [visit] = await visitsOf(site, 1);
  const answers = { [car!]: 'AB12 CDE' };
  expect(visit).toMatchObject({ channel: 'phone', entryPointId: site.entryPoint.id, answers, flags: [] });
  await mail.waitFor({ to: site.host.email, subject: /Ana Costa/ });
  await phone.reload();
  expect(await photograph(phone, 'Your pass')).toContain(`vs:visit:${visit!.id}`);
  await signOut(phone);
  await look(phone, 'You’re signed out', 'signed-out');

  // Offline, and a turn later, the kiosk has made another code by itself.
  await cutOff(kiosk);
  await kiosk.setViewportSize(viewports.tabletPortrait);
  await kiosk.clock.setFixedTime(Date.now() + 60_000);
  await expect.poll(() => photograph(kiosk, KIOSK_CODE)).not.toBe(first);
  await screenshot(kiosk, 'phone-kiosk-upright');
  await phone.goto(await photograph(kiosk, KIOSK_CODE));
  await look(phone, 'Welcome back, Ana Costa', 'welcome-back');
  await ana.tap('Sign in');
  await expect(ana.heading('You’re signed in')).toBeVisible();
  expect((await visitsOf(site, 2))[1]).toMatchObject({
    personId: visit!.personId,
    hostName: 'Hana Lee',
    answers,
    agreementVersions: { [nda.id]: 1 },
    flags: [],
  });

  await ana.tap('Forget this phone');
  await signOut(phone);
  await phone.goto(await posterLink(site));
  await expect(ana.box('Full name')).toHaveValue('');
});

test('a held visitor waits on their pass until reception admits them', async ({
  site,
  openPage,
  consolePage,
}) => {
  await site.api.patch(`buildings/${site.building.id}`, { receptionPhone: '020 7946 0100' });
  await site.api.post('watch-entries', { name: 'Sam Reed', kind: 'blocked' });
  const phone = await openPage({ ...PHONE, colorScheme: 'dark' });
  await phone.goto(await posterLink(site));
  await visitorAt(phone).box('Full name').fill('Sam Reed');
  await visitorAt(phone).tap('Sign in');
  await look(phone, 'Please wait for reception', 'held');
  await phone.reload();
  await expect(visitorAt(phone).heading('Please wait for reception')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Your pass' })).toHaveCount(0);

  await consolePage
    .getByRole('alert', { name: 'Held visitors' })
    .getByRole('button', { name: 'Admit' })
    .click();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Admit' }).click();
  await look(phone, 'You’re signed in', 'admitted');
});

test('reloads and a dropped connection lose nothing, and claim nothing', async ({ site, openPage }) => {
  const rules = [{ option: 'Feverish', action: 'deny', message: 'Come back when you are well.' }];
  const question = { label: 'Health', kind: 'radio', options: ['Well', 'Feverish'], required: true, rules };
  const [health] = await configure(site, [question]);
  const phone = await openPage(PHONE);
  const ana = visitorAt(phone);
  await phone.goto(await posterLink(site));
  await ana.answer('Health', 'Well');
  await ana.box('Full name').fill('Ana Costa');
  await expect.poll(() => storedText(phone)).toContain('Ana Costa');
  expect(await storedText(phone)).not.toContain(`"${health}":`);

  // The code has gone stale meanwhile, which does not stop someone who has started.
  const stale = { status: 410, json: { code: 'code_stale', message: 'Stale' } };
  await phone.route('**/phone/doors/*', (route) => route.fulfill(stale));
  await phone.reload();
  await expect(ana.box('Full name')).toHaveValue('Ana Costa');
  await ana.answer('Health', 'Well');

  await phone.context().setOffline(true);
  await ana.tap('Sign in');
  await look(phone, 'Not delivered yet', 'undelivered');
  expect(await site.api.list('visits')).toEqual([]);

  // Now the server gets it, and its answer is lost.
  await phone.route('**/phone/visits', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.context().setOffline(false);
  await visitsOf(site, 1);
  await phone.reload();
  await expect(ana.heading('Not delivered yet')).toBeVisible();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(ana.heading('You’re signed in')).toBeVisible();
  await visitsOf(site, 1);

  await phone.context().setOffline(true);
  await expect(phone.getByText('This pass may be out of date')).toBeVisible();
  await ana.tap('Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(phone.getByRole('alert')).toContainText('hasn’t been confirmed');
  await look(phone, 'You’re signed in', 'pass-offline');
  await phone.context().setOffline(false);
  await signOut(phone);
});

test('one phone signs a group in and out, and keeps no trace of a check-only denial', async ({
  site,
  openPage,
}) => {
  const rules = [{ option: 'Yes', action: 'deny', message: 'Come back when you are well.' }];
  await configure(site, [{ label: 'Fever?', kind: 'radio', options: ['Yes', 'No'], rules }]);
  const phone = await openPage({ ...PHONE, viewport: { width: 320, height: 568 } });
  const guide = visitorAt(phone);
  await phone.goto(await posterLink(site));
  await guide.box('Full name').fill('Ana Costa');
  await guide.tap('Add another person');
  await expect(phone.getByText(/Ana C\..* signed in/)).toBeVisible();
  await screenshot(phone, 'phone-small-details');
  await guide.box('Full name').fill('Cy Unwell');
  await guide.answer('Fever?', 'Yes');
  await guide.tap('Add another person');
  await expect(phone.getByText('Come back when you are well.')).toBeVisible();
  await guide.tap(/next person/i);
  await guide.box('Full name').fill('Bo Chen');
  await guide.tap('Sign in');
  await look(phone, 'You’re signed in', 'group');
  await guide.choose('Pass for', 'Ana Costa');
  await signOut(phone, 'Sign everyone out');
  expect((await visitsOf(site, 3)).map(({ name, status }) => [name, status])).toEqual([
    ['Ana Costa', 'signedOut'],
    [null, 'denied'],
    ['Bo Chen', 'signedOut'],
  ]);
  expect(await storedText(phone)).not.toContain('Cy Unwell');
});

test("a code that was photographed earlier is refused kindly, in the phone's language", async ({
  site,
  openPage,
}) => {
  const { kiosk, doorKey } = await (await pairKiosk(site.api, site.entryPoint.id)).get<any>('/device/config');
  const codeAt = (time: number) =>
    writeDoorCode(doorKey, { source: 'kiosk', id: kiosk.id, turn: turnAt(time) });
  const phone = await openPage({ ...PHONE, locale: 'de-AT' });
  await phone.goto(`/v/${codeAt(Date.now() - 600_000)}`);
  await look(phone, 'Dieser Code ist abgelaufen', 'stale');
  await phone.getByRole('button', { name: /^Deutsch/ }).tap();
  await expectAccessible(phone);
  await screenshot(phone, 'phone-languages');
  await phone.getByRole('button', { name: 'العربية' }).tap();
  await look(phone, 'انتهت صلاحية هذا الرمز', 'stale-arabic');

  await phone.goto(`/v/${codeAt(Date.now())}`);
  await phone.getByRole('textbox').first().fill('ليلى حداد');
  await phone.getByRole('button').last().tap();
  await look(phone, 'تم تسجيل دخولك', 'pass-arabic');
  expect(await visitsOf(site, 1)).toMatchObject([{ language: 'ar' }]);
});

test('an admin prints a poster, and revokes it', async ({ openPage, consolePage: admin }) => {
  await openFromSideBar(admin, 'Settings', 'Posters');
  await admin.getByRole('button', { name: 'Add poster' }).first().click();
  await admin.getByRole('textbox', { name: /^Name/ }).fill('Loading bay');
  await admin.getByRole('button', { name: 'Create poster' }).click();
  const link = await photograph(admin, 'The poster’s QR code');
  await look(admin, 'Loading bay', 'posters');

  await admin.getByRole('button', { name: 'Print poster' }).click();
  const phone = await openPage({ viewport: { width: 700, height: 1000 } });
  await phone.setContent((await admin.locator('iframe').getAttribute('srcdoc'))!);
  await screenshot(phone, 'phone-poster');
  expect(await photograph(phone, /QR/)).toBe(link);
  await phone.goto(link);
  await expect(phone.getByRole('banner')).toContainText('North Door');

  await admin.getByRole('button', { name: 'Revoke' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(admin.getByText('No posters yet')).toBeVisible();
  await phone.reload();
  await look(phone, 'This code is no longer in use', 'revoked');
});

test('at the kiosk a pass signs its visitor out, and next time fills in their form', async ({
  site,
  camera,
  openPage,
  kioskPage,
}) => {
  await configure(site, [{ label: 'Car' }]);
  const phone = await openPage(PHONE);
  await phone.goto(await posterLink(site));
  const given = { 'Full name': 'Ana Costa', 'E-mail': 'ana@example.com', Car: 'AB12 CDE' };
  for (const [label, value] of Object.entries(given)) await visitorAt(phone).box(label).fill(value);
  await visitorAt(phone).tap('Sign in');
  await camera.showQr(await photograph(phone, 'Your pass'));

  const kiosk = visitorAt(kioskPage);
  await kiosk.tap('Sign out');
  await kiosk.tap(/scan/i);
  await kiosk.leave('You’re signed out');
  await expect(visitorAt(phone).heading('You’re signed out')).toBeVisible();
  await kiosk.tap('Guest');
  await screenshot(kioskPage, 'phone-kiosk-returning');
  await kiosk.tap('Show the pass on your phone');
  for (const [label, value] of Object.entries(given)) await expect(kiosk.box(label)).toHaveValue(value);
});
