import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { type BrowserContext, expect, type Page } from '@playwright/test';
import { cacheDir } from '../../scripts/lib/paths.ts';

/** Fails on any WCAG 2.2 A or AA finding on the page as it is now. */
export async function expectAccessible(page: Page) {
  // Text that is still fading in has too little contrast.
  await page.evaluate(() => {
    const finite = document.getAnimations().filter((it) => it.effect?.getTiming().iterations !== Infinity);
    return Promise.allSettled(finite.map((animation) => animation.finished)).then(() => {});
  });
  const { violations } = await new AxeBuilder({ page })
    // The other mode opens a blank page for each check, which only pages with frames need.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
  expect(findings, `accessibility findings on ${page.url()}`).toEqual([]);
}

/** With SCREENSHOTS=1, saves a picture to look at under .cache/screenshots. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  await page.screenshot({ path: join(cacheDir, 'screenshots', `${name}.png`), animations: 'disabled' });
}

/** Notes what no page of ours may do: throw, or call anyone but its own server. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  context.on('weberror', (fault) => faults.push(`Page error: ${fault.error().stack}`));
  const checkAddress = (address: string) => {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && host !== new URL(origin).host) {
      faults.push(`A request left the origin: ${address}`);
    }
  };
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
}
