import sharp from 'sharp';
import { expect, kioskLink, test, viewports } from '../support/index.ts';
import { button, cutOff, field, fillIn, heading, look, signIn, storedText, visitsOf } from './door.ts';

const picture = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

test('Welcome follows the console live, but never in the middle of a form', async ({
  site,
  kioskPage: page,
}) => {
  const { api, building, visitorType } = site;
  await look(page, 'welcome');
  await fillIn(page, 'Ana Costa');
  await api.patch(`visitor-types/${visitorType.id}`, { company: 'required' });
  for (const name of ['Contractor', 'Interview', 'Auditor'])
    await api.post('visitor-types', { buildingId: building.id, name, order: 1 });
  await expect.poll(() => storedText(page)).toContain('Auditor');
  await button(page, 'Sign in').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Auditor')).toBeVisible();
  expect(await api.list<any>('visits')).toMatchObject([{ name: 'Ana Costa', flags: [] }]);

  await api.post('express-buttons', { visitorTypeId: visitorType.id, label: 'Delivery' });
  await api.patch(`kiosks/${(await api.list<any>('kiosks'))[0].id}`, { unattended: true });
  await expect(button(page, 'Delivery')).toBeVisible();
  await look(page, 'welcome-full');
  const logo = await picture(
    360,
    120,
    '<path d="M120 110 180 10l60 100z" fill="none" stroke="#fff" stroke-width="8"/>',
  );
  const background = await picture(
    1200,
    800,
    '<path d="M0 0h1200v800H0z" fill="#fff"/><path d="M0 800 450 250l250 300 150-150 350 400z" fill="#234"/>',
  );
  await api.patch('branding', {
    logoUrl: (await api.upload<any>('media', logo, 'image/png')).url,
    backgroundUrl: (await api.upload<any>('media', background, 'image/png')).url,
    primaryColor: '#1F3A68',
    textColor: '#F3D9A4',
    welcomeText: 'Welcome to Northwind',
  });
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);

  await cutOff(page);
  await page.route('**/media/**', (route) => route.abort());
  await page.setViewportSize(viewports.tabletPortrait);
  await page.reload();
  await expect(heading(page, 'Welcome to Northwind')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  await look(page, 'welcome-branded');
});

test('a language lasts for one visitor, and Arabic runs right to left', async ({ site, openKiosk }) => {
  const page = await openKiosk({ viewport: viewports.tabletPortrait, colorScheme: 'dark' });
  const greetings = {
    Español: 'bienvenida',
    Français: 'Bienvenue',
    Deutsch: 'Willkommen',
    中文: '欢迎',
    العربية: 'أهلًا',
  };
  for (const [name, greeting] of Object.entries(greetings)) {
    await page.getByRole('radio', { name }).click();
    await expect(heading(page, greeting)).toBeVisible();
  }
  await expect(heading(page, 'أهلًا')).toHaveCSS('direction', 'rtl');
  await look(page, 'welcome-arabic-dark');
  await button(page, 'تسجيل الخروج').click();
  await look(page, 'sign-out-arabic-dark');
  await button(page, 'رجوع').click();
  await expect(heading(page, 'Welcome')).toHaveCSS('direction', 'ltr');

  await site.api.delete(`visitor-types/${site.visitorType.id}`);
  await expect(page.getByText('Please see reception to sign in')).toBeVisible();
  await page.setViewportSize(viewports.phone);
  await look(page, 'welcome-empty-phone');
});

test('nothing of a visitor outlives Done, Back or an idle form', async ({ site, openPage }) => {
  const page = await openPage({ viewport: viewports.tablet });
  await page.clock.install();
  await page.goto(await kioskLink(site.api, { entryPointId: site.entryPoint.id }));
  const expectNoTrace = async () => {
    await expect(heading(page, 'Welcome')).toBeVisible();
    await expect(page).toHaveURL(/\/kiosk$/);
    await button(page, 'Guest').click();
    await expect(field(page, 'E-mail or phone')).toHaveValue('');
    await expect(field(page, 'E-mail or phone')).toHaveAttribute('autocomplete', 'off');
    await field(page, 'E-mail or phone').fill('m');
    expect(await page.locator('#root').innerHTML()).not.toMatch(/mia\b/i);
    await button(page, 'Back').click();
  };

  await signIn(page, 'Mia Wong', 'mia@example.com');
  await page.goBack();
  await expectNoTrace();
  await fillIn(page, 'Mia Two');
  await page.goBack();
  await page.goForward();
  await expectNoTrace();

  await fillIn(page, 'Mia Three');
  await page.clock.fastForward(60_000);
  await expect(page.getByText(/this screen clears in \d+ s/)).toBeVisible();
  await look(page, 'idle');
  await button(page, 'I’m still here').click();
  await expect(field(page, 'Full name')).toHaveValue('Mia Three');
  await page.clock.fastForward(60_000);
  await expect(heading(page, 'Are you still there?')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expectNoTrace();
  expect(await visitsOf(site)).toEqual(['Mia Wong: signedIn']);
});
