import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, screenshot } from '../support/index.ts';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string) => scope.getByRole('button', { name, exact: true });
export const textbox = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const toggle = (scope: Scope, name: string) => scope.getByRole('switch', { name, exact: true });
export const dialog = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
export const preview = (page: Page) => page.getByRole('region', { name: 'Preview' });

export async function choose(page: Page, label: string, option: string, search?: string) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  if (search) await dialog(page, label).getByRole('textbox').fill(search);
  await page.getByRole('option', { name: new RegExp(`^${option}`) }).click();
}

export const pick = (scope: Scope, group: string, option: string) =>
  scope
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name: option, exact: true })
    .click();

/** Saves the editor that stands on the page, and waits until nothing is left to save. */
export async function save(page: Page, label = 'Save') {
  await button(page, label).click();
  await expect(button(page, 'Save')).toBeDisabled();
}

export async function upload(page: Page, label: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function look(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, `admin-${name}`);
}

export const LOGO = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="240" height="120"><circle cx="120" cy="60" r="52" fill="#E3C78A"/></svg>',
);
