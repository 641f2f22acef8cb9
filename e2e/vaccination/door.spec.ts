import { invite } from '../invitations/invite.ts';
import { cutOff } from '../kiosk/door.ts';
import { look, PHONE, posterLink } from '../phone/phone.ts';
import { visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test, viewports } from '../support/index.ts';
import {
  divocPass,
  dosed,
  euPass,
  healthCard,
  icaoSeal,
  MESSAGE,
  ministry,
  requirePass,
  STAFF,
  stranger,
  watchForLeaks,
} from './passes.ts';

test('with a trust list and no network, a kiosk checks each member of a group, and an invited visitor', async ({
  site,
  mail,
  camera,
  openKiosk,
}) => {
  test.slow();
  await requirePass(site, { vaccTrust: 'list', email: 'off', phone: 'off' });
  await site.api.upload('trust-lists', Buffer.from(ministry.pem), 'application/octet-stream');
  const cy = await invite(site, mail, 'Cy Dunn');
  const kiosk = await openKiosk({ viewport: viewports.tabletPortrait, colorScheme: 'dark' });
  const fetched = kiosk.waitForResponse('**/device/invitations');
  await kiosk.reload();
  await (await fetched).finished();
  const mend = await cutOff(kiosk);
  const door = visitorAt(kiosk);
  async function arrive(name: string) {
    await camera.showNothing();
    await door.box('Full name').fill(name);
    await door.tap('Next');
  }
  async function turnedAway(heading: string) {
    await expect(door.heading(heading)).toBeVisible();
    await door.tap('Next person');
  }

  await door.tap('Guest');
  await arrive('Ana Costa');
  const [first = '', second = ''] = healthCard(ministry, dosed(site, 30), 2);
  await camera.showQr(second);
  await expect(kiosk.getByText('Codes read: 1 of 2.')).toBeVisible();
  await door.inspect('Your vaccination pass', 'pass-chunks');
  await camera.showQr(first);
  await door.tap('Add another person');

  await arrive('Rui Costa');
  await camera.showQr(euPass(ministry, dosed(site, 30)));
  await turnedAway(STAFF);
  await arrive('Rui Costa');
  await camera.showQr(euPass(stranger, dosed(site, 30, { given: 'Rui' })));
  await turnedAway(STAFF);
  await arrive('Rui Costa');
  await camera.showQr([...Buffer.from(divocPass(dosed(site, 200, { given: 'Rui' })), 'latin1')]);
  await turnedAway('Denied');
  await arrive('Bo Chen');
  await camera.showQr(euPass(ministry, dosed(site, 30, { given: 'Bo', family: 'Chen' })));
  await door.tap('Sign in');
  await door.leave(/signed in/);

  await camera.show(cy.picture);
  await door.tap('I’m invited');
  await expect(door.heading('Your vaccination pass')).toBeVisible();
  for (const [at, words] of ['3 more times', '2 more times', 'once more'].entries()) {
    await camera.showQr(`hello ${at}`);
    await expect(kiosk.getByText(words)).toBeVisible();
  }
  await camera.showQr('hello again');
  await door.inspect(STAFF, 'pass-staff');

  mend();
  // A restart sends at once, where the queue would wait out its backoff.
  await kiosk.reload();
  const visits = await visitsOf(site, 6);
  expect(visits.map(({ status, person }) => person?.name ?? status)).toEqual([
    'Ana Costa',
    ...['denied', 'denied', 'denied'],
    'Bo Chen',
    'denied',
  ]);
});

test('a phone judges the pass itself, and keeps and sends nothing of it', async ({
  site,
  server,
  camera,
  openPage,
}) => {
  await requirePass(site);
  await site.api.upload('trust-lists', Buffer.from(ministry.pem), 'application/octet-stream');
  const [outdated, recent] = [dosed(site, 200, { family: 'Quillfeather' }), dosed(site, 170)];
  const link = await posterLink(site);
  async function arrive(name: string) {
    await camera.showNothing();
    const phone = await openPage(PHONE);
    const expectNoTrace = watchForLeaks(phone, server);
    const visitor = visitorAt(phone);
    await phone.goto(link);
    await visitor.box('Full name').fill(name);
    await visitor.tap('Next');
    await expect(phone.locator('video')).toBeAttached();
    return { phone, visitor, expectNoTrace };
  }

  const first = await arrive('Ana Quillfeather');
  await look(first.phone, 'Your vaccination pass', 'pass-check');
  await camera.showQr(euPass(ministry, outdated));
  await look(first.phone, 'Denied', 'pass-check-denied');
  await expect(first.phone.getByText(MESSAGE)).toBeVisible();
  await expect(() => first.expectNoTrace(['Quillfeather', ...outdated.doses], 'denied')).toPass();

  const second = await arrive('Ana Costa');
  await camera.showQr(icaoSeal(ministry, recent));
  await look(second.phone, 'Allowed', 'pass-check-allowed');
  await second.visitor.tap('Sign in');
  await expect(second.visitor.heading('You’re signed in')).toBeVisible();
  await second.expectNoTrace(recent.doses, 'Ana Costa');
  expect(await visitsOf(site, 2)).toMatchObject([{ status: 'denied', person: null }, { status: 'signedIn' }]);
});
