import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { keptSources } from '../notices/sources.ts';
import { filesUnder } from './files.ts';
import { appDir, root } from './paths.ts';

/** Visitors' pages, and pictures for parts of the router that the app does not use. */
const NOT_HELD = /^\/(_?slim\/|metadata\.json$|assets\/__node_modules\/expo-router\/)/;
const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

/**
 * Adds the worker that keeps a web build on the device, and gives its sources. Its bytes change whenever any of
 * the build's files does.
 */
export async function buildServiceWorker(folder: string): Promise<string[]> {
  const files = filesUnder(folder)
    .toSorted()
    .map((file) => ({ file, url: `/${relative(folder, file).split(sep).join('/')}` }))
    .filter(({ url }) => !NOT_HELD.test(url))
    .map(({ file, url }) => {
      const hash = createHash('sha256').update(readFileSync(file)).digest();
      const revision = NAMED_BY_CONTENT.test(url) ? null : hash.toString('hex');
      // The check keeps a proxy's error page, or half of a newer build, out of the cache.
      return { url, revision, integrity: `sha256-${hash.toString('base64')}` };
    });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: [join(appDir, 'src', 'service-worker', 'worker.web.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: ['es2022', 'safari16'],
    define: { 'process.env.NODE_ENV': '"production"', APP_FILES: JSON.stringify(files) },
    metafile: true,
    logLevel: 'error',
  });
  return keptSources(metafile);
}
