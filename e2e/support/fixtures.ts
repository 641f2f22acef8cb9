import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { chromiumOptions, viewports } from '../../scripts/harness/chromium.ts';
import { ServerProcess } from '../../scripts/harness/server-process.ts';
import { kioskLink, type Site, seedSite } from '../../scripts/harness/site.ts';
import { FakeCamera } from './camera.ts';
import { watchForFaults } from './checks.ts';
import { Mailbox } from './mail.ts';

type Login = { email: string; password: string };
type KioskOptions = BrowserContextOptions & { entryPointId?: string; kiosk?: object };

type Fixtures = {
  /** Settings for the server, over the defaults. */
  serverEnv: NodeJS.ProcessEnv;
  mail: Mailbox;
  server: ServerProcess;
  site: Site;
  camera: FakeCamera;
  /** A blank page on a device of its own. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  openConsole(login?: Login, options?: BrowserContextOptions): Promise<Page>;
  openKiosk(options?: KioskOptions): Promise<Page>;
  consolePage: Page;
  kioskPage: Page;
};

export const test = base.extend<Fixtures, { workerCamera: FakeCamera }>({
  workerCamera: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-camera-'));
      await use(new FakeCamera(join(folder, 'camera.y4m')));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ workerCamera }, use) => use(chromiumOptions(...workerCamera.flags)),
    { scope: 'worker' },
  ],
  async camera({ workerCamera }, use) {
    await workerCamera.showPortrait();
    await use(workerCamera);
  },

  serverEnv: [{}, { option: true }],
  async mail({}, use) {
    await using mailbox = await Mailbox.open();
    await use(mailbox);
  },
  async server({ mail, serverEnv }, use, info) {
    await using server = await ServerProcess.launch({ SMTP_URL: mail.url, ...serverEnv });
    await use(server);
    if (info.status !== info.expectedStatus) await info.attach('server output', { body: server.output });
  },
  site: async ({ server }, use) => use(await seedSite(server.setupUrl)),

  async openPage({ browser, server, camera: _ }, use) {
    const faults: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: viewports.desktop,
        permissions: ['camera'],
        ...options,
      });
      watchForFaults(context, server.url, faults);
      return context.newPage();
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },
  page: async ({ openPage }, use) => use(await openPage()),

  openConsole: ({ openPage, site }, use) =>
    use(async (login = site.owner, options = {}) => {
      const page = await openPage(options);
      await page.goto('/admin');
      await page.getByRole('textbox', { name: /^E-mail/ }).fill(login.email);
      const password = page.getByLabel(/^Password/);
      await password.fill(login.password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(password).toBeHidden();
      return page;
    }),
  consolePage: async ({ openConsole }, use) => use(await openConsole()),

  openKiosk: ({ openPage, site }, use) =>
    use(async ({ entryPointId = site.entryPoint.id, kiosk, ...options } = {}) => {
      const page = await openPage({ viewport: viewports.tablet, hasTouch: true, ...options });
      await page.goto(await kioskLink(site.api, { entryPointId, ...kiosk }));
      await expect(page.getByRole('button', { name: 'Sign out' }), 'the kiosk pairs').toBeVisible();
      return page;
    }),
  kioskPage: async ({ openKiosk }, use) => use(await openKiosk()),
});
