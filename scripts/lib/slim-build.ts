import { existsSync, globSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import { keptSources } from '../notices/sources.ts';
import { buildInlineReact, inlineReact } from './inline-build.ts';
import { COMPILE_AT_ONCE, pageOptions, standIn } from './page-build.ts';
import { appDir } from './paths.ts';

const EARLY = 'src/slim/early.web.ts';
const MAIN = 'main';
const FOLDER = '_slim';

const router = standIn(/^expo-router$/, 'src/slim/router.web.ts');
const latePhoneNumbers = standIn(/^\.\.\/phone-numbers\/index\.ts$/, 'src/slim/phone-numbers.web.ts');

/** The scripts that run before a page's own, in order. */
const earlyScripts = (route: string) =>
  [`src/slim/first/${dirname(route)}.web.ts`, EARLY].filter((file) => existsSync(join(appDir, file)));

function bundle(folder: string, route: string) {
  return build({
    ...pageOptions(router, latePhoneNumbers, inlineReact),
    entryPoints: earlyScripts(route),
    stdin: {
      contents: `import Page from '@/app/${route}'; import { show } from '@/slim/main.web'; show(Page);`,
      resolveDir: appDir,
      sourcefile: MAIN,
    },
    outdir: join(folder, FOLDER),
    publicPath: `/${FOLDER}`,
    chunkNames: '[hash]',
    splitting: true,
    format: 'esm',
    charset: 'utf8',
    banner: COMPILE_AT_ONCE,
  });
}

/** A script with all that must load before it runs. */
function withImports(outputs: Metafile['outputs'], file: string): string[] {
  const imports = outputs[file]?.imports.filter(({ kind }) => kind === 'import-statement') ?? [];
  return [file, ...imports.flatMap(({ path }) => withImports(outputs, path))];
}

async function buildPage(folder: string, route: string, template: string): Promise<string[]> {
  const { metafile } = await bundle(folder, route);
  const { outputs } = metafile;
  const entries = [...earlyScripts(route), MAIN].flatMap((entry) =>
    Object.keys(outputs).filter((file) => outputs[file]?.entryPoint === entry),
  );
  // A browser fetches six at a time, and the largest take longest.
  const size = (file: string) => outputs[file]?.bytes ?? 0;
  const scripts = new Set(
    entries.flatMap((entry) => withImports(outputs, entry)).sort((a, b) => size(b) - size(a)),
  );
  const address = (file: string) => `/${FOLDER}/${basename(file)}`;
  const tags = [
    '<meta name="robots" content="noindex" />',
    ...[...scripts].map((script) => `<link rel="modulepreload" href="${address(script)}" />`),
    ...entries.map((entry) => `<script type="module" src="${address(entry)}"></script>`),
  ];
  const page = template.replace('</head>', `${tags.join('')}$&`);
  await writeFile(join(folder, 'slim', `${dirname(route)}.html`), page);
  return keptSources(metafile, appDir);
}

/**
 * Adds the pages for visitors' phones, the routes `/{prefix}/{token}`, to a web build. Metro keeps unused code
 * and the router doubles the load time, so each is bundled by itself, into few files. A page names all of its
 * scripts, which then load side by side. Gives the files that went into them.
 */
export async function buildSlimPages(folder: string): Promise<string[]> {
  const appPage = await readFile(join(appDir, 'public', 'index.html'), 'utf8');
  const react = await buildInlineReact();
  // Nothing here measures a notch, so the browser is left to keep the page clear of it.
  const template = appPage
    .replace('viewport-fit=cover, ', '')
    .replace('</body>', () => `<script>${react.script}</script></body>`);
  await mkdir(join(folder, 'slim'), { recursive: true });
  await writeFile(join(folder, 'slim', 'script-hash.txt'), react.hash);
  const sources = [...react.sources];
  for (const route of globSync('*/[[]token].tsx', { cwd: join(appDir, 'src', 'app') }))
    sources.push(...(await buildPage(folder, route, template)));
  return sources;
}
