import type { Notification } from '@visitor-sign/core/notifications';
import { photograph } from '../phone/phone.ts';
import { expect, signInVisitor, test } from '../support/index.ts';
import { configure, visitorAt, visitsOf } from './visitor.ts';

test('each of a group signs for themselves, and the host gets one alert', async ({
  site,
  mail,
  openKiosk,
}) => {
  await configure(site, [], { signature: true });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);
  const signAs = async (name: string) => {
    await visitor.tap('Next');
    await visitor.tap('Type instead');
    await expect(visitor.box('Type your name as your signature')).toBeEmpty();
    await visitor.box('Type your name as your signature').fill(name);
  };

  await visitor.startAs('Sukarti');
  await visitor.box('Company').fill('Acme');
  await visitor.pickHost('LEE', 'Hana Lee');
  await signAs('Sukarti');
  await visitor.tap('Add another person');
  await expect(kiosk.getByText('Sukarti is signed in.')).toBeVisible();
  await visitor.inspect('Been here before?', 'group');
  await visitsOf(site, 1);

  await visitor.tap('Skip');
  await visitor.box('Full name').fill('王');
  await signAs('王');
  await visitor.tap('Sign in');
  await visitor.tap('王');
  await visitor.inspect('2 of you are signed in', 'group-done');
  const [first, second] = await visitsOf(site, 2);
  expect(await photograph(kiosk, 'Sign-out code for 王')).toBe(`vs:visit:${second?.id}`);
  await visitor.tap('Sukarti');
  expect(await photograph(kiosk, 'Sign-out code for Sukarti')).toBe(`vs:visit:${first?.id}`);
  expect(second).toMatchObject({ person: { name: '王', company: 'Acme' }, hostName: 'Hana Lee', flags: [] });
  expect([typeof first?.groupId, second?.groupId]).toEqual(['string', first?.groupId]);

  const { text } = await mail.waitFor({ to: 'hana@example.com' });
  expect(text).toMatch(/Sukarti[\s\S]*王/);
  const alerts = await site.api.list<Notification>('notifications');
  expect(alerts.map(({ channel }) => channel).sort()).toEqual(['email', 'sms']);
});

test('a returning visitor with a host and a photo taps four times', async ({ site, openKiosk }) => {
  await configure(site, [], { host: 'required', photo: 'required' });
  const person = { name: 'Ana Costa', email: 'ana@example.com' };
  const earlier = await signInVisitor(site, person.name, { person, hostUserId: site.host.id });
  await site.api.patch(`visits/${earlier.id}`, { status: 'signedOut' });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);

  await visitor.tap('Guest');
  await visitor.box('E-mail or phone').fill(person.email);
  await visitor.tap('Yes, that’s me');
  await expect(kiosk.getByText('Picking your host takes you to the next step.')).toBeVisible();
  await visitor.inspect('Welcome back', 'host-goes-on');
  await visitor.pickHost('hana', 'Hana Lee');
  await expect(visitor.button('Retake')).toBeVisible();
  await visitor.tap('Sign in');
  expect((await visitsOf(site, 2))[1]).toMatchObject({ hostName: 'Hana Lee', photoUrl: expect.any(String) });
});

test('a second person on one address gets nothing of the first', async ({ site, openKiosk }) => {
  const [plate = '', purpose = ''] = await configure(site, [
    { label: 'Number plate' },
    { label: 'Purpose', kind: 'radio', options: ['Meeting', 'Tour'] },
  ]);
  const person = { name: 'Ana Costa', email: 'office@example.com', phone: '020 7946 0123', company: 'Acme' };
  const ana = await signInVisitor(site, person.name, {
    person,
    answers: { [plate]: 'AB12', [purpose]: 'Tour' },
  });
  await site.api.patch(`visits/${ana.id}`, { status: 'signedOut' });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);

  await visitor.tap('Guest');
  await visitor.box('E-mail or phone').fill('office@example.com');
  await visitor.tap('Yes, that’s me');
  await visitor.box('Full name').fill('Rui Costa');
  await expect(visitor.box('Company')).toBeEmpty();
  await visitor.tap('Sign in');
  await visitor.leave();
  const [, rui] = await visitsOf(site, 2);
  expect([rui?.answers, rui?.person]).toEqual([
    {},
    { ...person, name: 'Rui Costa', phone: null, company: null },
  ]);

  await visitor.tap('Guest');
  await visitor.box('E-mail or phone').fill('o');
  await expect(visitor.box('E-mail or phone')).toHaveAttribute('autocomplete', 'off');
  expect(await kiosk.content()).not.toMatch(/Rui|Costa|office@/);
  await visitor.box('E-mail or phone').fill('office@example.com');
  await visitor.inspect('Are you one of these people?', 'several');
  await visitor.tap('Ana C.');
  await visitor.tap('Sign in');
  expect((await visitsOf(site, 3)).slice(1)).toMatchObject([
    { name: 'Rui Costa', status: 'signedIn' },
    { name: 'Ana Costa', status: 'signedIn', answers: { [plate]: 'AB12' } },
  ]);
});

test('an answer holds or denies, and a check-only one never leaves the tablet', async ({
  site,
  openKiosk,
}) => {
  const question = (label: string, action: string, message: string) => ({
    label,
    kind: 'radio',
    options: ['Yes', 'No'],
    required: true,
    rules: [{ option: 'Yes', action, message }],
  });
  const [tools = '', fever = ''] = await configure(site, [
    question('Bringing tools?', 'hold', 'Tools need a permit.'),
    question('Do you have a fever?', 'deny', 'Come back when you are well.'),
  ]);
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);
  const sent: string[] = [];
  kiosk.on('request', (request) => sent.push(request.postData() ?? ''));

  await visitor.startAs('Ana Costa');
  await visitor.answer('Bringing tools?', 'Yes');
  await visitor.answer('Do you have a fever?', 'No');
  await visitor.tap('Add another person');
  await expect(kiosk.getByText('Tools need a permit.')).toBeVisible();
  await visitor.inspect('Please wait for reception', 'held-member');

  await visitor.tap('Next person');
  await visitor.tap('Skip');
  await visitor.box('Full name').fill('Ben Okoro');
  await visitor.answer('Bringing tools?', 'No');
  await visitor.answer('Do you have a fever?', 'Yes');
  await visitor.tap('Sign in');
  await expect(kiosk.getByText('Come back when you are well.')).toBeVisible();

  const [held, denied] = await visitsOf(site, 2);
  expect([held?.status, held?.answers]).toEqual(['held', { [tools]: 'Yes' }]);
  expect(denied).toMatchObject({ status: 'denied', name: null, person: null, groupId: null, questions: [] });
  expect(sent.join()).toContain('Ana Costa');
  expect(sent.join()).not.toMatch(new RegExp(`Okoro|${fever}`));
});

test('a group whose last member is held or turned away still gets its sign-out codes', async ({
  site,
  openKiosk,
}) => {
  await site.api.post('watch-entries', { name: 'Sam Reed' });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);
  await visitor.startAs('Ana Costa');
  await visitor.tap('Add another person');
  await expect(kiosk.getByText('Next person, please.')).toBeVisible();
  await visitor.tap('Skip');
  await visitor.box('Full name').fill('Sam Reed');
  await visitor.tap('Sign in');
  await visitor.inspect('Sam, please wait for reception', 'group-held');
  await expect(kiosk.getByText('Ana is signed in')).toBeVisible();
  const [ana, sam] = await visitsOf(site, 2);
  expect(await photograph(kiosk, /^Sign-out code for Ana/)).toBe(`vs:visit:${ana?.id}`);

  await site.api.patch(`visits/${sam?.id}`, { status: 'denied' });
  await expect(visitor.heading('We can’t sign you in')).toBeVisible();
  await expect(kiosk.getByRole('img', { name: /^Sign-out code for Ana/ })).toBeVisible();
});
