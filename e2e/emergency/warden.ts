import type { Page } from '@playwright/test';
import { expect, expectAccessible, type Site, screenshot, signInVisitor } from '../support/index.ts';

export const INBOUND_SECRET = 'a-secret-for-the-sms-gateway-0123456789';
export const PHONES = { 'Ana Costa': '+447700900001', 'Ben Okoro': '+447700900002', 'Cy Dunn': null };

export async function threeOnSite(site: Site) {
  for (const [name, phone] of Object.entries(PHONES))
    await signInVisitor(site, name, { person: { name, phone } });
}

export const rowIn = (page: Page, list: 'Missing' | 'Safe', name: string) =>
  page.getByRole('list', { name: list }).getByRole('listitem').filter({ hasText: name });

/** Taps again if the first tap came so soon after another that it was taken for a double tap. */
export async function markSafe(page: Page, name: string) {
  const row = rowIn(page, 'Missing', name);
  await expect(async () => {
    if (await row.count()) await row.getByText(name).click({ timeout: 2000 });
    await expect(page.getByText(`${name}: Safe`)).toBeVisible({ timeout: 1000 });
  }).toPass();
}

export async function reply(serverUrl: string, from: string, body: string) {
  const response = await fetch(`${serverUrl}/inbound/sms`, {
    method: 'POST',
    headers: { authorization: `Bearer ${INBOUND_SECRET}`, 'content-type': 'application/json' },
    body: JSON.stringify({ from, body }),
  });
  expect(response.ok).toBe(true);
}

export async function look(page: Page, name: string) {
  await screenshot(page, `emergency-${name}`);
  await expectAccessible(page);
}
