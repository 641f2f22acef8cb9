import { createHash } from 'node:crypto';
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
  // The page has React inside it.
  const page = gzipSync(html).length;
  expect((await Promise.all(sizes)).reduce((sum, size) => sum + size, page)).toBeLessThanOrEqual(200_000);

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

test('the page may run the script inside it and no other, and keeps the other rules', async ({ site }) => {
  const rulesOf = async (url: string) => {
    const response = await fetch(url);
    const names = [
      'content-security-policy',
      'x-frame-options',
      'strict-transport-security',
      'referrer-policy',
    ];
    return { html: await response.text(), rules: names.map((name) => response.headers.get(name)) };
  };
  const { html, rules } = await rulesOf(await posterLink(site));
  const [, script = ''] = /<script>(.*)<\/script><\/body>/s.exec(html) ?? [];
  const allowed = ` 'sha256-${createHash('sha256').update(script).digest('base64')}'`;
  expect(rules[0]).toContain(allowed);
  expect(rules.map((rule) => rule?.replace(allowed, '') ?? null)).toEqual(
    (await rulesOf(site.api.origin)).rules,
  );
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
