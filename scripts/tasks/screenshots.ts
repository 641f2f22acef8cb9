import { join } from 'node:path';
import { takeScreenshots } from '../demo/screenshots.ts';
import { root } from '../lib/paths.ts';
import { withProgress } from '../lib/progress.ts';
import { setUpSpeechModel } from '../lib/speech-model.ts';
import { buildWebApp } from '../lib/web-build.ts';

export async function run() {
  await buildWebApp();
  await setUpSpeechModel();
  await withProgress('Taking pictures of the demo', () => takeScreenshots(join(root, 'docs', 'pictures')));
  return 0;
}
