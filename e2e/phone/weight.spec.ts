import { gzipSync } from 'node:zlib';
import { visitorAt, visitsOf } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';
import { look, PHONE, posterLink } from './phone.ts';

test('the first question needs at most 200 kB of gzipped JavaScript', async ({ site, openPage }) => {
  const link = await posterLink(site);
  const html = await (await fetch(link)).text();
  const scripts = new Set(html.match(/\/[\w/-]+\.js(?=")/g));
  const sizes = [...scripts].map(
    async (path) => gzipSync(await (await fetch(new URL(path, link))).bytes()).length,
  );
  expect((await Promise.all(sizes)).reduce((sum, size) => sum + size)).toBeLessThanOrEqual(200_000);

  // No script that the page does not name may be needed.
  const phone = await openPage(PHONE);
  await phone.route(
    ({ pathname }) => pathname.endsWith('.js') && !scripts.has(pathname),
    (route) => route.abort(),
  );
  await phone.goto(link);
  await phone.getByRole('textbox', { name: 'Full name' }).fill('Ana Costa');
  await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeEnabled();
});

test('a later step whose script could not be fetched comes once the connection is back', async ({
  site,
  openPage,
}) => {
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { signature: true, photo: 'required' });
  const link = await posterLink(site);
  const html = await (await fetch(link)).text();
  const phone = await openPage(PHONE);
  const ana = visitorAt(phone);
  await phone.route(
    ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname),
    (route) => route.abort(),
  );
  await phone.goto(link);
  await ana.box('Full name').fill('Ana Costa');
  await ana.tap('Next');
  await expect(ana.button('Try again')).toBeVisible();
  await phone.unrouteAll();
  await ana.tap('Try again');
  await ana.tap('Type instead');
  await phone.getByRole('textbox').fill('Ana Costa');
  await ana.tap('Next');
  await expect(ana.button('Retake')).toBeVisible();
  await look(phone, /photo/i, 'photo');
  await ana.tap('Sign in');
  await expect(ana.heading('You’re signed in')).toBeVisible();
  const [visit] = await visitsOf(site, 1);
  expect([visit!.signatureUrl, visit!.photoUrl]).not.toContain(null);
});
