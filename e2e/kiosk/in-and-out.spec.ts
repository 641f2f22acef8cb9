import { expect, signInVisitor, test, viewports } from '../support/index.ts';
import { button, dismiss, field, look, signIn, signOut, visitsOf } from './door.ts';

test('sign-out finds short names, look-alikes and namesakes, and lists nobody', async ({
  site,
  kioskPage: page,
}) => {
  for (const name of ['Li', 'O', 'Ana Costa', 'Ana Cruz']) await signInVisitor(site, name);
  const earlier = await signInVisitor(site, 'Jo Park', {
    inAt: new Date(Date.now() - 120_000).toISOString(),
  });
  const later = await signInVisitor(site, 'Jo Park');
  await signIn(page, '王');

  await button(page, 'Sign out').click();
  await field(page, 'Your name').fill('ana');
  await expect(page.getByText('Keep typing')).toBeVisible();
  await expect(page.getByText(/Ana C/)).toBeHidden();
  await field(page, 'Your name').fill('jo park');
  await expect(button(page, /Jo P\. ?Arrived at/)).toHaveCount(2);
  await look(page, 'sign-out');
  await button(page, /Jo P\./)
    .last()
    .click();
  await dismiss(page, 'You’re signed out');
  for (const name of ['王', 'Li', 'O']) await signOut(page, name, name);
  await signOut(page, 'ana cr', 'Ana C.');

  const inside = async () =>
    (await site.api.list<any>('visits?status=onSite')).map(({ name }) => name).sort();
  await expect.poll(inside).toEqual(['Ana Costa', 'Jo Park']);
  expect((await site.api.get<any>(`visits/${earlier.id}`)).status).toBe('signedIn');
  expect((await site.api.get<any>(`visits/${later.id}`)).status).toBe('signedOut');
});

test('a wrong code gives one error, and the right one then signs out with the camera still open', async ({
  site,
  openKiosk,
  camera,
}) => {
  const visit = await signInVisitor(site, 'Ana Costa');
  const page = await openKiosk({ viewport: viewports.tabletPortrait });
  await camera.showQr('hello');
  await button(page, 'Sign out').click();
  await button(page, 'Scan your code').click();
  await expect(page.getByRole('alert')).toHaveText(/Code not recognised/);
  await look(page, 'scan');
  await camera.showQr(`vs:visit:${visit.id}`);
  await dismiss(page, 'You’re signed out');
  await expect.poll(() => visitsOf(site)).toEqual(['Ana Costa: signedOut']);
});

test('an employee signs in by name and PIN, and out by pass', async ({ site, openKiosk, camera }) => {
  await site.api.patch(`buildings/${site.building.id}`, { employeePin: true });
  const ines = await site.api.post<any>('users', { name: 'Inés Muñoz', department: 'Finance', pin: '9753' });
  const page = await openKiosk();
  await button(page, 'I’m an employee').click();
  await field(page, 'Your name').fill('munoz');
  await look(page, 'employee');
  await button(page, /Inés Muñoz/).click();
  await field(page, 'PIN').fill(site.owner.pin);
  await button(page, 'Sign in').click();
  await expect(page.getByText('That PIN is not right')).toBeVisible();
  await look(page, 'employee-pin');
  await field(page, 'PIN').fill('9753');
  await button(page, 'Sign in').click();
  await dismiss(page, 'You’re signed in, Inés');
  await expect.poll(() => visitsOf(site)).toEqual(['Inés Muñoz: signedIn']);

  await camera.showQr((await site.api.get<any>(`users/${ines.id}/pass`)).code);
  await button(page, 'I’m an employee').click();
  await button(page, 'Scan your pass').click();
  await dismiss(page, 'You’re signed out');
  await expect.poll(() => visitsOf(site)).toEqual(['Inés Muñoz: signedOut']);
});

test('express buttons appear with unattended mode, and take one tap or a name', async ({
  site,
  kioskPage: page,
  mail,
}) => {
  await site.api.post('express-buttons', {
    visitorTypeId: site.visitorType.id,
    label: 'Delivery',
    notifyUserIds: [site.host.id],
  });
  const [kiosk] = await site.api.list<any>('kiosks');
  await site.api.patch(`kiosks/${kiosk.id}`, { unattended: true });
  await button(page, 'Delivery').click();
  await dismiss(page, 'Thank you');
  await mail.waitFor({ to: 'hana@example.com', subject: /Delivery/ });

  await button(page, 'Ring and leave your name').click();
  await field(page, 'Your name').fill('Kit');
  await look(page, 'express');
  await button(page, 'Delivery').click();
  await dismiss(page, 'Thank you');
  await expect
    .poll(async () => (await site.api.list<any>('visits')).map(({ name }) => name))
    .toEqual(['Kit', null]);
  await site.api.patch(`kiosks/${kiosk.id}`, { unattended: false });
  await expect(button(page, 'Delivery')).toBeHidden();
});
