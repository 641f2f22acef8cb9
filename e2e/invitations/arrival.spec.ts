import type { Page } from '@playwright/test';
import type { Agreement } from '@visitor-sign/core/agreements';
import type { Building } from '@visitor-sign/core/buildings';
import { cutOff } from '../kiosk/door.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test, viewports } from '../support/index.ts';
import { dayAt, invite, look } from './invite.ts';

const INVITED = 'I’m invited';

/** Starts the tablet afresh, and waits until it has fetched the invitations. */
async function refreshed(kiosk: Page) {
  const fetched = kiosk.waitForResponse('**/device/invitations');
  await kiosk.reload();
  await (await fetched).finished();
}

test('with everything done on the phone beforehand, arrival is one scan, even offline', async ({
  site,
  mail,
  camera,
  openPage,
  openKiosk,
}) => {
  const nda = await site.api.post<Agreement>('agreements', {
    title: 'House rules',
    body: 'Stay with your host.',
  });
  await configure(site, [{ label: 'Car', required: true }], {
    host: 'required',
    agreementIds: [nda.id],
    signature: true,
    photo: 'required',
  });
  const ana = await invite(site, mail, 'Ana Costa', { time: '10:30', note: 'We are on the third floor.' });

  const phone = await openPage({ viewport: viewports.phone, hasTouch: true });
  const ahead = visitorAt(phone);
  await phone.goto(ana.link);
  await expect(ahead.heading('You’re invited')).toBeVisible();
  await look(phone, 'page');
  await ahead.tap('Fill in your details');
  await expect(ahead.box('Full name')).toHaveValue('Ana Costa');
  await ahead.box('Car').fill('AB12 CDE');
  await look(phone, 'page-details');
  await ahead.tap('Next');
  await ahead.tick('I agree');
  await ahead.tap('Next');
  await ahead.tap('Type instead');
  await ahead.box('Type your name as your signature').fill('Ana Costa');
  await ahead.tap('Next');
  await ahead.tap('Take photo');
  await expect(ahead.button('Retake')).toBeFocused({ timeout: 15_000 });
  await ahead.tap('Finish');
  await expect(ahead.heading('You’re all set')).toBeVisible();
  await look(phone, 'page-ready');
  expect(await site.api.list('visits')).toEqual([]);

  const [north, south] = [
    await openKiosk(),
    await openKiosk({ viewport: viewports.tabletPortrait, colorScheme: 'dark' }),
  ];
  await look(north, 'welcome');
  await look(south, 'welcome-portrait');
  await refreshed(north);
  const mend = await cutOff(north);
  const door = visitorAt(north);
  await camera.show(ana.picture);
  await door.tap(INVITED);
  await door.leave('You’re signed in, Ana');
  await door.tap(INVITED);
  await expect(door.heading('You’re already signed in')).toBeVisible();
  await mend();

  const [visit] = await visitsOf(site, 1);
  expect(visit).toMatchObject({
    person: { name: 'Ana Costa', email: 'ana@example.org' },
    hostName: 'Hana Lee',
    questions: [{ label: 'Car', answer: ['AB12 CDE'] }],
    agreements: [{ title: 'House rules' }],
    photoUrl: expect.any(String),
    signatureUrl: expect.any(String),
    flags: [],
  });
  await mail.waitFor({ to: site.host.email, subject: /Ana Costa/ });
  await visitorAt(south).tap(INVITED);
  await expect(visitorAt(south).heading('You’re already signed in')).toBeVisible();
  await look(south, 'already-in');
  await visitsOf(site, 1);
});

test('a typed address goes to what is left, names no host, and skips no screening', async ({
  site,
  mail,
  camera,
  openKiosk,
}) => {
  const fever = {
    label: 'Fever?',
    kind: 'radio',
    options: ['Yes', 'No'],
    required: true,
    rules: [{ option: 'Yes', action: 'deny', message: 'Come back when well.' }],
  };
  await configure(site, [fever], { host: 'required' });
  await site.api.post('watch-entries', { name: 'Someone Else', email: 'sam@example.org' });
  const ana = await invite(site, mail, 'Ana Costa');
  const sam = await invite(site, mail, 'Sam Reed');
  await invite(site, mail, 'Ben', { personName: null });
  const kiosk = await openKiosk();
  await refreshed(kiosk);
  const door = visitorAt(kiosk);
  async function answer(fever: string) {
    await door.answer('Fever?', fever);
    await expect(door.box('Who are you visiting?')).toBeHidden();
    await door.tap('Sign in');
  }

  await door.tap(INVITED);
  await look(kiosk, 'scan');
  await door.tap('Type your e-mail');
  await door.box('E-mail').fill('Ana@example.org');
  await door.tap('Next');
  await expect(door.heading('Are you Ana C.?')).toBeVisible();
  await look(kiosk, 'are-you');
  await door.tap('Yes, that’s me');
  await answer('Yes');
  await expect(kiosk.getByText('Come back when well.')).toBeVisible();
  await door.leave(/./);
  expect((await visitsOf(site, 1))[0]).toMatchObject({ name: null, hostName: null, status: 'denied' });
  expect(await site.api.get(`pre-auths/${ana.id}`)).toMatchObject({ status: 'expected' });

  await door.tap('Guest');
  await door.box('E-mail or phone').fill('ana@example.org');
  await door.tap('Yes, that’s me');
  await look(kiosk, 'what-is-left');
  await answer('No');
  await expect(door.heading('You’re signed in, Ana')).toBeVisible();
  await expect(kiosk.getByText('Hana')).toBeHidden();
  await door.leave();

  await door.tap('Guest');
  await door.box('E-mail or phone').fill('ben@example.org');
  await door.tap('Next');
  await door.box('Full name').fill('Ben Okafor');
  await answer('No');
  await door.leave();

  await cutOff(kiosk);
  await camera.show(sam.picture);
  await door.tap(INVITED);
  await answer('No');
  await expect(door.heading('Please wait for reception')).toBeVisible();
  const hosts = (await visitsOf(site, 3)).map(({ hostName }) => hostName);
  expect(hosts).toEqual([null, 'Hana Lee', 'Hana Lee']);
});

test('a code that is no good says why, and offers the ordinary sign-in', async ({
  site,
  mail,
  camera,
  openKiosk,
}) => {
  const works = await site.api.post<Building>('buildings', { name: 'The Works', timezone: 'Europe/London' });
  const cancelled = await invite(site, mail, 'Cy Bell');
  await site.api.delete(`pre-auths/${cancelled.id}`);
  const today = await invite(site, mail, 'Ana Costa');
  const cases = [
    [cancelled, 'This invitation was cancelled'],
    [
      await invite(site, mail, 'Di Ng', { validFrom: dayAt(site, 30), validTo: null }),
      'This invitation is for another day',
    ],
    [await invite(site, mail, 'Ed Roy', { buildingId: works.id }), 'This invitation is for another building'],
  ] as const;
  const kiosk = await openKiosk();
  const door = visitorAt(kiosk);
  await door.tap(INVITED);
  await camera.showQr('https://example.org');
  await expect(kiosk.getByText('That isn’t an invitation.')).toBeVisible();
  for (const [{ picture }, title] of cases) {
    await camera.show(picture);
    await expect(door.heading(title)).toBeVisible();
    await look(kiosk, title.replace(/.* /, ''));
    await camera.showNothing();
    await door.tap('Try again');
  }

  await cutOff(kiosk);
  await kiosk.clock.setSystemTime(Date.parse(dayAt(site, 4)));
  await kiosk.reload();
  await camera.show(today.picture);
  await door.tap(INVITED);
  await expect(door.heading('This invitation has expired')).toBeVisible();
  await door.tap('Sign in without it');
  await expect(door.box('E-mail or phone')).toBeVisible();
  expect(await site.api.list('visits')).toEqual([]);
});

test('an invitation in Arabic opens in Arabic on an English phone, until the visitor picks another language', async ({
  site,
  mail,
  openPage,
}) => {
  const { link } = await invite(site, mail, 'Layla Hassan', { language: 'ar', time: '10:30' });
  const phone = await openPage({ viewport: viewports.phone, hasTouch: true, locale: 'en-GB' });
  await phone.goto(link);
  await expect(phone.getByRole('heading', { level: 1 })).toHaveText(/\p{Script=Arabic}/u);
  await look(phone, 'page-arabic');
  await phone.getByRole('button', { name: /العربية/ }).tap();
  await phone.getByRole('dialog').getByText('English').tap();
  await expect(phone.getByRole('heading', { name: 'You’re invited' })).toBeVisible();
});
