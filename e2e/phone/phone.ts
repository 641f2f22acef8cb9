import { readFileSync } from 'node:fs';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Poster, PosterLink } from '@visitor-sign/core/phone';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { expect, expectAccessible, type Site, screenshot, viewports } from '../support/index.ts';

// Left alone, the reader would fetch this from a CDN.
const wasm = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export const PHONE: BrowserContextOptions = { viewport: viewports.phone, hasTouch: true, isMobile: true };

/** Reads the QR code that a screen shows, from a screenshot of all of it. */
export async function photograph(page: Page, name: string | RegExp): Promise<string> {
  await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 1 });
  const codes = await readBarcodes(await page.screenshot(), { formats: ['QRCode'] });
  expect(codes).toHaveLength(1);
  return codes[0]?.text ?? '';
}

export async function posterLink({ api, entryPoint }: Site): Promise<string> {
  const { id } = await api.post<Poster>('posters', { entryPointId: entryPoint.id });
  return (await api.get<PosterLink>(`posters/${id}/link`)).url;
}

/** Waits for a heading, and holds the page to WCAG. */
export async function look(page: Page, heading: string | RegExp, picture: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, `phone-${picture}`);
}

export async function signOut(phone: Page, name = 'Sign out') {
  await phone.getByRole('button', { name, exact: true }).tap();
  await phone.getByRole('dialog').getByRole('button', { name }).tap();
  await expect(phone.getByRole('heading', { name: 'You’re signed out' })).toBeVisible();
}
