import { chromium } from '@playwright/test';
import type { Figure } from '../bench/support/figure.ts';
import { runMainJob } from '../e2e/install/main-job.ts';
import { chromiumOptions } from '../scripts/harness/chromium.ts';
import { InstalledPackage } from '../scripts/harness/installed-package.ts';

export async function measure(): Promise<Figure[]> {
  const start = performance.now();
  using installed = await InstalledPackage.fromGit();
  const seconds = (performance.now() - start) / 1000;
  await using browser = await chromium.launch(chromiumOptions());
  await runMainJob(installed, browser);
  return [{ name: 'Install from a git URL, which then runs the main job', value: seconds, unit: 's' }];
}
