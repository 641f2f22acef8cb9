import { visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';
import { dosed, euPass, MESSAGE, ministry, requirePass, watchForLeaks } from '../vaccination/passes.ts';

test('check 6: a dose 200 days ago is denied at a tolerance of 180, and no pass leaves a trace', async ({
  site,
  server,
  camera,
  openKiosk,
}) => {
  await requirePass(site);
  await camera.showNothing();
  const kiosk = await openKiosk();
  const expectNoTrace = watchForLeaks(kiosk, server);
  const door = visitorAt(kiosk);
  const [outdated, recent] = [dosed(site, 200, { family: 'Quillfeather' }), dosed(site, 170)];

  await door.startAs('Ana Quillfeather');
  await door.pickHost('hana', 'Hana Lee');
  await door.tap('Next');
  await door.inspect('Your vaccination pass', 'pass');
  await camera.showQr(euPass(ministry, outdated));
  await expect(kiosk.getByText(MESSAGE)).toBeVisible();
  await door.inspect('Denied', 'pass-denied');
  await camera.showQr('hello');
  await door.leave('Denied');

  await door.startAs('Ana Costa');
  await door.tap('Next');
  await expect(kiosk.getByText('Code not recognised')).toBeVisible();
  await door.inspect('Your vaccination pass', 'pass-unrecognised');
  await expect(kiosk.getByText('You can try 3 more times.')).toBeVisible();
  await camera.showQr(euPass(ministry, recent));
  await door.inspect('Allowed', 'pass-allowed');
  await door.tap('Sign in');
  await door.leave();

  expect(await visitsOf(site, 2)).toMatchObject([
    { status: 'denied', person: null, hostName: null, questions: [] },
    { status: 'signedIn', person: { name: 'Ana Costa' }, flags: [] },
  ]);
  await expectNoTrace(['Quillfeather', ...outdated.doses, ...recent.doses], 'Ana Costa');
});
