import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, signInVisitor, test } from '../support/index.ts';

test('check 5: the same e-mail prefills the form, and four taps sign in', async ({ site, openKiosk }) => {
  const [purpose = '', plate = ''] = await configure(site, [
    { label: 'Purpose', kind: 'dropdown', options: ['Meeting', 'Tour'], required: true },
    { label: 'Number plate', required: true },
  ]);
  const oldest = await signInVisitor(site, 'Ana Costa', {
    person: { name: 'Ana Costa', email: 'ana@example.com', company: 'Former Ltd' },
    answers: { [purpose]: 'Meeting', [plate]: 'ZZ99 ZZZ' },
  });
  await site.api.patch(`visits/${oldest.id}`, { status: 'signedOut' });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);

  // She changes what is prefilled, so that the next visit can tell the last one from an older one.
  await visitor.tap('Guest');
  await visitor.box('E-mail or phone').fill('ana@example.com');
  await visitor.tap('Yes, that’s me');
  await expect(visitor.box('Company')).toHaveValue('Former Ltd');
  await visitor.box('Company').fill('Acme');
  await visitor.box('Phone').fill('020 7946 0123');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.choose('Purpose', 'Tour');
  await visitor.box('Number plate').fill('AB12 CDE');
  await visitor.tap('Sign in');
  await visitor.leave();
  await visitor.tap('Sign out');
  await visitor.box('Your name').fill('Ana Costa');
  await visitor.tap(/Ana C\./);
  await visitor.leave(/You.re signed out/);
  await expect.poll(async () => (await visitsOf(site, 2))[1]?.status).toBe('signedOut');

  // Only the keyboard is used between these four taps.
  await visitor.tap('Guest');
  await expect(visitor.box('E-mail or phone')).toBeFocused();
  await kiosk.keyboard.type('ANA@example.com');
  await visitor.inspect('Are you Ana C.?', 'are-you');
  await visitor.tap('Yes, that’s me');

  await expect(visitor.box('Full name')).toHaveValue('Ana Costa');
  await expect(visitor.box('Company')).toHaveValue('Acme');
  await expect(kiosk.getByRole('combobox', { name: 'Purpose' })).toHaveText('Tour');
  await expect(visitor.box('Phone')).toHaveAttribute('placeholder', '•••• 23');
  expect(await kiosk.content()).not.toMatch(/AB12 CDE|7946 ?0123/);
  await visitor.inspect('Welcome back', 'prefilled');

  await expect(visitor.box('Who are you visiting?')).toBeFocused();
  await kiosk.keyboard.type('hana');
  await visitor.tap('Hana Lee');
  await visitor.tap('Sign in');
  await expect(visitor.heading(/You.re signed in/)).toBeVisible();

  expect((await visitsOf(site, 3))[2]).toMatchObject({
    personId: oldest.personId,
    person: { email: 'ana@example.com', phone: '+442079460123' },
    answers: { [purpose]: 'Tour', [plate]: 'AB12 CDE' },
    hostName: 'Hana Lee',
    flags: [],
  });
});
