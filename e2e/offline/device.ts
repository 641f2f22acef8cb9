import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { watchForFaults } from '../support/checks.ts';
import { test as base, expect } from '../support/index.ts';

type Viewport = { width: number; height: number };

/** `switchOn` starts a browser on the device's one profile folder, after ending any that is running. */
export const test = base.extend<{ switchOn(url: string, viewport: Viewport): Promise<Page> }>({
  async switchOn({ launchOptions, camera: _ }, use) {
    const profile = mkdtempSync(join(tmpdir(), 'visitor-sign-profile-'));
    const faults: string[] = [];
    let context: BrowserContext | undefined;
    await use(async (url, viewport) => {
      await context?.close();
      // What the browser's ordinary cache happens to hold must not stand in for the app's own copy.
      rmSync(join(profile, 'Default', 'Cache'), { recursive: true, force: true });
      const options = { ...launchOptions, viewport, hasTouch: true, permissions: ['camera'] };
      context = await chromium.launchPersistentContext(profile, options);
      watchForFaults(context, url, faults);
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await context?.close();
    rmSync(profile, { recursive: true });
    expect(faults).toEqual([]);
  },
});
