import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses a button, and gives the file that the browser then saves. */
export async function downloadBy(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
