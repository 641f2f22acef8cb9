import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expoExport } from './expo.ts';
import { filesUnder } from './files.ts';
import { appDir, root } from './paths.ts';
import { withProgress } from './progress.ts';
import { runOrFail } from './run.ts';
import { buildServiceWorker } from './service-worker-build.ts';
import { buildSlimPages } from './slim-build.ts';
import { unlessUpToDate } from './stamp.ts';

const dist = join(appDir, 'dist');
const notBundled = /^(\..*|node_modules|dist|ios|android|testing|expo-env\.d\.ts|.*\.(test\.tsx?|log))$/;
const compressible = /\.(html|js|css|json|svg|wasm|ttf|ico)$/;

/** Writes `.br` and `.gz` twins, which the server sends as they are. */
async function compress(file: string) {
  const bytes = await readFile(file);
  // Quality 11 is much slower, and saves little more.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function build() {
  const { command, options, folder } = expoExport('web');
  await runOrFail(command, options);
  await buildSlimPages(folder);
  await buildServiceWorker(folder);
  const files = filesUnder(folder).filter((file) => compressible.test(file));
  await Promise.all(files.map(compress));
  // The old build stays in place until the new one is whole.
  await rm(dist, { recursive: true, force: true });
  await rename(folder, dist);
}

/** Builds the web app into apps/app/dist, unless what is there was built from the same sources. */
export function buildWebApp() {
  const sources = [appDir, join(root, 'packages', 'core')].flatMap((dir) => filesUnder(dir, notBundled));
  const recipes = [
    join(root, 'package-lock.json'),
    ...filesUnder(import.meta.dirname).filter((file) => file.endsWith('-build.ts')),
  ];
  return unlessUpToDate(join(dist, '.built'), [...sources, ...recipes], () =>
    withProgress('Building the web app', build),
  );
}
