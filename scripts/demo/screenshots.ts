import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Browser, chromium, type Page } from '@playwright/test';
import type { EmergencyDetail } from '@visitor-sign/core/emergency';
import type { PosterLink } from '@visitor-sign/core/phone';
import type { Visit } from '@visitor-sign/core/visits';
import sharp from 'sharp';
import { chromiumOptions, viewports } from '../harness/chromium.ts';
import { MailSink } from '../harness/mail-sink.ts';
import { kioskLink } from '../harness/site.ts';
import { logins, PASSWORD } from './seeds/users.ts';
import { VIP_VISITOR } from './seeds/watchlist.ts';
import { startDemo } from './start.ts';

type Demo = Awaited<ReturnType<typeof startDemo>>;
type Size = { width: number; height: number };

/** Every picture is this high, and the screens have two shapes, so that the README's rows are level. */
const HEIGHT = 1230;
const PHONE = { width: 378, height: viewports.tablet.height };
const DESKTOP = { width: 1440, height: 1000 };

async function open(browser: Browser, viewport: Size, url: string) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: HEIGHT / viewport.height,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(120_000);
  await page.goto(url);
  return page;
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** With round corners and a hairline, which set it off from a page of any colour. */
async function save(page: Page, file: string) {
  await page.mouse.move(0, 0);
  await page.evaluate(
    'Promise.all([document.fonts.ready, ...[...document.images].map((image) => image.decode())])',
  );
  const picture = sharp(await page.screenshot({ animations: 'disabled' }));
  const { width, height } = await picture.metadata();
  const frame = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="24" ${paint}/></svg>`,
    );
  await picture
    .composite([
      { input: frame(''), blend: 'dest-in' },
      { input: frame('fill="none" stroke="#8888" stroke-width="2"') },
    ])
    .webp({ quality: 85, smartSubsample: true })
    .toFile(file);
}

async function kiosk(browser: Browser, { api, lobby }: Demo) {
  const page = await open(browser, viewports.tablet, await kioskLink(api, { entryPointId: lobby.id }));
  await button(page, 'Contractor').waitFor();
  await page.locator('img[src^="blob:"]').nth(1).waitFor({ state: 'attached' });
  return page;
}

async function phone(browser: Browser, { api, poster }: Demo) {
  const page = await open(browser, PHONE, (await api.get<PosterLink>(`posters/${poster.id}/link`)).url);
  await button(page, 'Guest').click();
  await box(page, 'Full name').fill('Ana Costa');
  await box(page, 'Company').fill('Tagus Marine');
  await box(page, 'E-mail').fill('ana@tagus.example');
  await box(page, 'Who are you visiting?').fill('Owen');
  await page.getByRole('button', { name: logins.employee.name }).click();
  await page.getByRole('combobox', { name: 'Purpose of visit' }).click();
  await page.getByRole('option', { name: 'Meeting' }).click();
  await page.getByRole('heading', { name: 'Your details' }).click();
  return page;
}

/** The demo starts with alerts for reception, whose banners would cover every page. */
async function settleAlerts({ api }: Demo) {
  for (const { id } of await api.list<Visit>('visits?status=held'))
    await api.patch(`visits/${id}`, { status: 'denied' });
  for (const { id } of await api.list<{ id: string }>('pre-auths?flagged=true'))
    await api.post(`pre-auths/${id}/acknowledge`);
}

async function signedIn(browser: Browser, viewport: Size, url: string) {
  const page = await open(browser, viewport, url);
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(logins.reception.email);
  await page.getByLabel(/^Password/).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await page.getByText('Live', { exact: true }).waitFor();
  return page;
}

async function onSite(browser: Browser, { url }: Demo) {
  const page = await signedIn(browser, DESKTOP, `${url}/admin`);
  await page.getByText(VIP_VISITOR).first().waitFor();
  return page;
}

async function rollCall(browser: Browser, { api, lobby, url }: Demo) {
  const { id } = await api.post<EmergencyDetail>('emergencies', { buildingId: lobby.buildingId });
  const { people } = await api.get<EmergencyDetail>(`emergencies/${id}`);
  const [first, ...others] = people;
  const mark = (personId: string | undefined, state: string) =>
    api.post(`emergencies/${id}/marks`, { personId, state });
  await mark(first?.id, 'needsHelp');
  for (const person of others.slice(4)) await mark(person.id, 'safe');
  const page = await signedIn(browser, PHONE, `${url}/admin/emergency`);
  const missing = page.getByRole('list', { name: 'Missing' });
  await missing.getByText('Needs help').waitFor();
  // A row shows a monogram until its photo has come.
  const photos = people.slice(0, 5).filter(({ hasPhoto }) => hasPhoto).length;
  if (photos > 0)
    await missing
      .locator('img')
      .nth(photos - 1)
      .waitFor({ state: 'attached' });
  return page;
}

/** Writes the README's pictures, from a demo of its own. */
export async function takeScreenshots(folder: string) {
  await using stack = new AsyncDisposableStack();
  const dataDir = await mkdtemp(join(tmpdir(), 'visitor-sign-pictures-'));
  stack.defer(() => rm(dataDir, { recursive: true }));
  const mail = stack.use(await MailSink.open());
  const demo = await startDemo(dataDir, 0, { SMTP_URL: mail.url });
  stack.defer(demo.close);
  const browser = stack.use(await chromium.launch(chromiumOptions()));

  await mkdir(folder, { recursive: true });
  await settleAlerts(demo);
  for (const [name, show] of Object.entries({ kiosk, phone, 'on-site': onSite, 'roll-call': rollCall })) {
    const page = await show(browser, demo);
    await save(page, join(folder, `${name}.webp`));
    await page.close();
  }
}
