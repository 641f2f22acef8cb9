import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseSync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { keptSources } from '../notices/sources.ts';
import { pageOptions, standIn } from './page-build.ts';
import { appDir } from './paths.ts';

const FOLDER = 'assets/kiosk';

/** Where each of a module's constants is worked out by a call. */
function callsIn(source: string) {
  const tree = parseSync(source, { configFile: false, parserOpts: { plugins: ['typescript'] } });
  return (tree?.program.body ?? [])
    .map((statement) => (statement.type === 'ExportNamedDeclaration' ? statement.declaration : statement))
    .flatMap((statement) => (statement?.type === 'VariableDeclaration' ? statement.declarations : []))
    .flatMap(({ init }) =>
      init?.type === 'CallExpression' || init?.type === 'ObjectExpression' ? init : [],
    );
}

/** Making a schema has no effect but takes time, so those that only share a file with what is used are left out. */
const pureSchemas: Plugin = {
  name: 'pure-schemas',
  setup({ onLoad }) {
    onLoad({ filter: /\.schema\.ts$/ }, async ({ path }) => {
      let contents = await readFile(path, 'utf8');
      for (const { start, end } of callsIn(contents).toReversed())
        if (start && end)
          contents = `${contents.slice(0, start)}/* @__PURE__ */ (() => (${contents.slice(start, end)}))()${contents.slice(end)}`;
      return { contents, loader: 'ts' };
    });
  },
};

/**
 * Adds the page that a browser gets for `/kiosk`, without the console and the router, and gives the files that
 * went into it. It is one classic script, which Chromium compiles whole as the service worker stores it.
 */
export async function buildKioskPage(folder: string): Promise<string[]> {
  const { metafile } = await build({
    ...pageOptions(standIn(/^expo-router$/, 'src/slim/kiosk-router.web.ts'), pureSchemas),
    entryPoints: ['src/slim/kiosk.web.ts'],
    outdir: join(folder, FOLDER),
    publicPath: `/${FOLDER}`,
    format: 'iife',
  });
  const addresses = (ending: string) =>
    Object.keys(metafile.outputs).flatMap((file) =>
      file.endsWith(ending) ? `/${FOLDER}/${basename(file)}` : [],
    );
  const tags = [
    ...addresses('.js').map((script) => `<script src="${script}" defer></script>`),
    // Welcome is then laid out once, and not first in the system's fonts.
    ...addresses('.ttf').map((font) => `<link rel="preload" href="${font}" as="font" crossorigin />`),
  ];
  const template = await readFile(join(appDir, 'public', 'index.html'), 'utf8');
  const page = template.replace('</head>', `${tags.join('')}$&`);
  await writeFile(join(folder, 'kiosk.html'), page);
  return keptSources(metafile, appDir);
}
