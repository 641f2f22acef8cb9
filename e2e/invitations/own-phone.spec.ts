import { PHONE, posterLink } from '../phone/phone.ts';
import { configure, visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';
import { invite, look } from './invite.ts';

test('the phone that opened the invitation signs in at the door with only what is left', async ({
  site,
  mail,
  openPage,
}) => {
  const [car = ''] = await configure(site, [{ label: 'Car', required: true }], { host: 'required' });
  const ana = await invite(site, mail, 'Ana Costa');
  const poster = await posterLink(site);
  const phone = await openPage(PHONE);
  const visitor = visitorAt(phone);
  await phone.goto(ana.link);
  await visitor.tap('Fill in your details');
  await visitor.box('Car').fill('AB12 CDE');
  await visitor.tap('Finish');
  await expect(visitor.heading('You’re all set')).toBeVisible();

  await phone.goto(poster);
  await expect(visitor.heading('Welcome, Ana Costa')).toBeVisible();
  await look(phone, 'own-phone');
  await visitor.tap('Sign in');
  await expect(visitor.heading(/You.re signed in/)).toBeVisible();
  const [visit] = await visitsOf(site, 1);
  const registered = {
    channel: 'phone',
    hostName: 'Hana Lee',
    person: { email: ana.personEmail },
    flags: [],
  };
  expect(visit).toMatchObject({ ...registered, answers: { [car]: 'AB12 CDE' } });
  await site.api.patch(`visits/${visit?.id}`, { status: 'signedOut' });

  const parcel = await site.api.post('fields', { label: 'Parcels', required: true, askEveryVisit: true });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { fieldIds: [car, parcel.id] });
  await phone.goto(await posterLink(site));
  await visitor.tap('Continue');
  await visitor.box('Parcels').fill('Two');
  await expect(phone.getByRole('textbox')).toHaveCount(1);
  await visitor.tap('Sign in');
  await expect(visitor.heading(/You.re signed in/)).toBeVisible();
  const [, again] = await visitsOf(site, 2);
  expect(again).toMatchObject({ ...registered, answers: { [car]: 'AB12 CDE', [parcel.id]: 'Two' } });
});
