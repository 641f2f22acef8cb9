import { addUser, expect, kioskLink, test, viewports } from '../support/index.ts';
import { button, cutOff, field, heading, look, openStaffMenu, signIn, storedText, visitsOf } from './door.ts';

test('a typed code pairs, after asking for a staff PIN where nobody has one', async ({ site, openPage }) => {
  await site.api.patch(`users/${site.owner.id}`, { pin: null });
  const { pairingCode } = await site.api.post<any>('kiosks', {
    entryPointId: site.entryPoint.id,
    label: 'Lobby',
  });
  const page = await openPage({ viewport: viewports.tablet });
  await page.goto('/kiosk?code=AAAA-AAAA');
  await expect(page.getByRole('alert')).toContainText('wrong, used or expired');
  await expect(page).toHaveURL(/\/kiosk$/);
  await look(page, 'pair');

  await field(page, 'Pairing code').fill(pairingCode.toLowerCase());
  await button(page, 'Pair').click();
  await page.getByLabel('Staff PIN', { exact: true }).fill('1357');
  await field(page, 'Staff PIN again').fill('1358');
  await button(page, 'Pair').click();
  await expect(page.getByText('The two PINs differ')).toBeVisible();
  await look(page, 'pair-pin');
  await field(page, 'Staff PIN again').fill('1357');
  await button(page, 'Pair').click();

  await openStaffMenu(page, '1357');
  await expect(heading(page, 'Lobby')).toBeVisible();
  await look(page, 'staff-menu');
  await button(page, 'Unpair').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();
  await expect(heading(page, 'Pair this tablet')).toBeVisible();
  expect(await site.api.list('kiosks')).toEqual([]);
});

test('an admin pairs on the tablet, and leaves no sign-in behind', async ({ site, server, openPage }) => {
  const reception = await addUser(site, 'reception');
  await site.api.post('entry-points', { buildingId: site.building.id, name: 'South Door' });
  const page = await openPage({ viewport: viewports.tabletPortrait });
  await page.goto('/kiosk');
  await button(page, 'Sign in as an admin').click();
  const logIn = async ({ email, password }: { email: string | null; password: string }) => {
    await field(page, 'E-mail').fill(email ?? '');
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
  };

  await server.stop();
  await logIn(site.owner);
  await expect(page.getByRole('alert')).toContainText("Can't reach sign-in");
  await look(page, 'pair-admin');
  await server.start();
  await logIn(reception);
  await expect(page.getByRole('alert')).toContainText('Only an admin');
  const login = page.waitForResponse('**/auth/login');
  await logIn(site.owner);
  const { token } = await (await login).json();
  await field(page, 'Entry point').click();
  await page.getByRole('option', { name: 'South Door' }).click();
  await look(page, 'pair-place');
  await button(page, 'Pair').click();

  await expect(page.getByText('Head Office · South Door')).toBeVisible();
  expect(await storedText(page)).toContain('kiosk-credential');
  expect(await storedText(page)).not.toContain(token);

  await page.goto('/');
  await openStaffMenu(page, site.owner.pin);
  await button(page, 'Leave kiosk mode').click();
  await expect(heading(page, 'Visitor Sign')).toBeVisible();

  // The kiosk's own page has the same ways out and back.
  await page.goto('/kiosk');
  await openStaffMenu(page, site.owner.pin);
  await button(page, 'Leave kiosk mode').click();
  await page.getByRole('button', { name: /^Kiosk/ }).click();
  await openStaffMenu(page, site.owner.pin);
  await button(page, 'Leave kiosk mode').click();
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Console/ }).click();
  await expect((await opened).getByLabel(/^Password/)).toBeVisible();
  await expect(heading(page, 'Visitor Sign')).toBeVisible();
});

test('a revoked kiosk wipes its caches, and delivers its unsent visit once paired again by camera', async ({
  site,
  kioskPage: page,
  camera,
}) => {
  const mend = await cutOff(page);
  await signIn(page, 'Ana Costa');
  expect(await storedText(page)).toContain('Hana Lee');
  const [kiosk] = await site.api.list<any>('kiosks');
  await site.api.delete(`kiosks/${kiosk.id}`);
  await expect(heading(page, 'This kiosk was revoked')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 unsent record is kept')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await look(page, 'revoked');
  expect(await storedText(page)).not.toMatch(/Hana Lee|Head Office/);

  mend();
  await camera.showQr(await kioskLink(site.api, { entryPointId: site.entryPoint.id }));
  await button(page, 'Scan the code').click();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await expect.poll(() => visitsOf(site)).toEqual(['Ana Costa: signedIn']);
});
