import type { Page } from '@playwright/test';
import { expect, expectAccessible, type Site, screenshot } from '../support/index.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByLabel(new RegExp(`^${name}`));
export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

export async function look(page: Page, name: string) {
  await screenshot(page, `kiosk-${name}`);
  await expectAccessible(page);
}

/** Reads the Done screen and returns to Welcome. */
export async function dismiss(page: Page, title: string | RegExp) {
  await expect(heading(page, title)).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'I’m an employee')).toBeVisible();
}

/** Fills in the seeded visitor type's form, up to its last tap. */
export async function fillIn(page: Page, name: string, email?: string) {
  await button(page, 'Guest').click();
  if (email) await field(page, 'E-mail or phone').fill(email);
  await button(page, email ? 'Next' : 'Skip').click();
  await field(page, 'Full name').fill(name);
}

export async function signIn(page: Page, name: string, email?: string) {
  await fillIn(page, name, email);
  await button(page, 'Sign in').click();
  await dismiss(page, /You’re signed in/);
}

export async function signOut(page: Page, typed: string, label: string | RegExp) {
  await button(page, 'Sign out').click();
  await field(page, 'Your name').fill(typed);
  await button(page, label).click();
  await dismiss(page, 'You’re signed out');
}

export async function openStaffMenu(page: Page, pin: string) {
  await button(page, 'Staff menu').click();
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
}

/** Cuts the tablet off from the API while its page can still be loaded. Gives the function that mends it. */
export async function cutOff(page: Page) {
  let cut = true;
  await page.route('**/device/**', (route) => (cut ? route.abort() : route.fallback()));
  return () => {
    cut = false;
  };
}

export const visitsOf = async ({ api }: Site) =>
  (await api.list<any>('visits')).map(({ name, status }) => `${name}: ${status}`).sort();

/** All that the page has stored, as text. */
export const storedText = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
