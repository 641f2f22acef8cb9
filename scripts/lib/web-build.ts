import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { notices } from '../notices/notices.ts';
import { takeMappedSources } from '../notices/sources.ts';
import { compressBuild } from './compress-build.ts';
import { expoExport } from './expo.ts';
import { filesUnder } from './files.ts';
import { buildKioskPage } from './kiosk-build.ts';
import { appDir, root } from './paths.ts';
import { withProgress } from './progress.ts';
import { runOrFail } from './run.ts';
import { buildServiceWorker } from './service-worker-build.ts';
import { buildSlimPages } from './slim-build.ts';
import { unlessUpToDate } from './stamp.ts';
import { buildWorklet } from './worklet-build.ts';

const dist = join(appDir, 'dist');
const notBundled = /^(\..*|node_modules|dist|ios|android|testing|expo-env\.d\.ts|.*\.(test\.tsx?|log))$/;

async function build() {
  const { command, options, folder } = expoExport('web');
  await runOrFail(command, options);
  const sources = [...takeMappedSources(folder), ...(await buildSlimPages(folder))];
  sources.push(...(await buildKioskPage(folder)));
  await buildWorklet(folder);
  sources.push(...(await buildServiceWorker(folder)));
  await writeFile(join(folder, 'NOTICES.txt'), notices(sources));
  await compressBuild(folder, dist);
  // The old build stays in place until the new one is whole.
  await rm(dist, { recursive: true, force: true });
  await rename(folder, dist);
}

/** Builds the web app into apps/app/dist, unless what is there was built from the same sources. */
export function buildWebApp() {
  const sources = [appDir, join(root, 'packages', 'core')].flatMap((dir) => filesUnder(dir, notBundled));
  const recipes = [
    join(root, 'package-lock.json'),
    ...filesUnder(join(root, 'scripts', 'notices'), notBundled),
    ...filesUnder(import.meta.dirname).filter((file) => file.endsWith('-build.ts')),
  ];
  return unlessUpToDate(join(dist, '.built'), [...sources, ...recipes], () =>
    withProgress('Building the web app', build),
  );
}
