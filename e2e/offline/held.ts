import type { Page } from '@playwright/test';

/** Waits until the browser holds the whole app, so that the page can be loaded with no server. */
export async function untilHeld(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
