import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { build, type Plugin } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { root, serverEntry } from '../lib/paths.ts';
import { TaskError } from '../lib/run.ts';
import { notices } from '../notices/notices.ts';
import { keptSources } from '../notices/sources.ts';
import { assets, LOOKS_BESIDE_ITSELF, REVIEWED } from './assets.ts';

const WORKER = /new URL\(\s*'(\.[^']+\.ts)',\s*import\.meta\.url,?\s*\)/g;
const PACKAGE_ON_DEMAND = /(?<!typeof )\bimport\(\s*'[^.'][^']*'\s*\)(?!\.[A-Z])/g;

/** For the CommonJS packages among the ES modules. */
const REQUIRE =
  "import{createRequire as __createRequire}from'node:module';const require=__createRequire(import.meta.url);";

const workerName = (file: string) => relative(root, file).replace(/\.ts$/, '').replaceAll(/[\\/]/g, '-');

/** Loaded on demand, a CommonJS package has only a default export in a bundle. Node also gives its names. */
const withNamedExports = (source: string) =>
  source.replace(PACKAGE_ON_DEMAND, '$&.then((loaded) => ({ ...loaded.default, ...loaded }))');

/** Points each worker's URL at its bundle, and adds it to the entries that are still to be built. */
const ownSources = (entries: Map<string, string>): Plugin => ({
  name: 'own-sources',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: 'ts',
      contents: withNamedExports(readFileSync(path, 'utf8')).replace(WORKER, (_, target: string) => {
        const file = resolve(dirname(path), target);
        entries.set(workerName(file), file);
        return `new URL('./${workerName(file)}.js', import.meta.url)`;
      }),
    }));
  },
});

/** Importing node:http reads each of its exports, and one of them loads Node's whole fetch client. */
const requiredHttp: Plugin = {
  name: 'required-http',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^node:http$/ }, ({ kind }) =>
      kind === 'import-statement' ? { path: 'http', namespace: 'required' } : undefined,
    );
    onLoad({ filter: /./, namespace: 'required' }, () => ({
      contents: "module.exports = require('node:http')",
    }));
  },
};

/** esbuild leaves wide characters in regular expressions, and one makes V8 hold the file at twice its size. */
const narrowed = (code: string) =>
  code.replace(/[\u0100-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

function refuseUnknownPaths(sources: string[]) {
  const unknown = sources.filter(
    (file) =>
      !REVIEWED.some((known) => file.endsWith(known)) &&
      LOOKS_BESIDE_ITSELF.test(readFileSync(join(root, file), 'utf8').replace(WORKER, '')),
  );
  if (unknown.length === 0) return;
  throw new TaskError(`These files look for others by their own path, which bundling changes:
  ${unknown.join('\n  ')}
Start a worker with new URL('./NAME.worker.ts', import.meta.url). For anything else, see that the bundle
has what it needs, and list the file in scripts/package/assets.ts.`);
}

/**
 * Writes the server, each worker that it can start, and their assets into one flat folder. Only the root
 * package's dependencies, which are native code, are left for npm to install.
 */
export async function bundleServer(folder: string, main = serverEntry) {
  const outdir = `${folder}.${process.pid}`;
  const entries = new Map([['main', main]]);
  const sources = new Set<string>();
  await mkdir(outdir, { recursive: true });
  try {
    // One build each, so that the server loads nothing that only a worker needs. The map grows on the way.
    for (const [name, file] of entries) {
      const { metafile, outputFiles } = await build({
        absWorkingDir: root,
        entryPoints: { [name]: file },
        outdir,
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node24',
        external: Object.keys(manifest.dependencies),
        banner: { js: REQUIRE },
        // Names stay, for stack traces. Node keeps all source in memory, so the rest is squeezed.
        minifyWhitespace: true,
        minifySyntax: true,
        legalComments: 'none',
        lineLimit: 200,
        metafile: true,
        plugins: [ownSources(entries), requiredHttp],
        write: false,
      });
      for (const { path, text } of outputFiles) writeFileSync(path, narrowed(text));
      for (const source of keptSources(metafile)) if (!source.startsWith('required:')) sources.add(source);
    }
    refuseUnknownPaths([...sources]);
    for (const { from, to } of assets) cpSync(join(root, from), join(outdir, to));
    writeFileSync(join(outdir, 'NOTICES.txt'), notices([...sources, ...assets.map(({ from }) => from)]));
    await rm(folder, { recursive: true, force: true });
    await rename(outdir, folder);
  } finally {
    await rm(outdir, { recursive: true, force: true });
  }
}
