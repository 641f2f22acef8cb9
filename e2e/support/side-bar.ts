import type { Page } from '@playwright/test';

/** Goes to a page of the side bar, opening its group first if that is folded. */
export async function openFromSideBar(page: Page, group: 'Records' | 'Settings', name: string) {
  const bar = page.getByRole('navigation');
  const fold = bar.getByRole('button', { name: group });
  if ((await fold.getAttribute('aria-expanded')) === 'false') await fold.click();
  await bar.getByRole('link', { name, exact: true }).click();
}
