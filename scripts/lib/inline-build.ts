import { createHash } from 'node:crypto';
import { build, type Plugin } from 'esbuild';
import { keptSources } from '../notices/sources.ts';
import { COMPILE_AT_ONCE, pageOptions } from './page-build.ts';
import { appDir } from './paths.ts';

const PACKAGES = ['react', 'react-dom', 'react-dom/client'];

/** Has a page's other scripts take React from the inline one. */
export const inlineReact: Plugin = {
  name: 'inline-react',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: new RegExp(`^(${PACKAGES.join('|')})$`) }, ({ path }) => ({
      path,
      namespace: 'inline',
    }));
    onLoad({ filter: /./, namespace: 'inline' }, ({ path }) => ({
      contents: `module.exports = inlined['${path}'];`,
    }));
  },
};

/**
 * React as a script inside a page. The link would stand idle from the page's arrival until its scripts' first
 * bytes, which on a slow one is long enough to carry this. The content security policy allows it by its hash.
 */
export async function buildInlineReact() {
  const { outputFiles, metafile } = await build({
    ...pageOptions(),
    stdin: {
      contents: `globalThis.inlined = {${PACKAGES.map((name) => `'${name}': require('${name}')`)}};`,
      resolveDir: appDir,
    },
    banner: COMPILE_AT_ONCE,
    outfile: 'inline.js',
    write: false,
  });
  const script = outputFiles.at(-1)?.text ?? '';
  const hash = `sha256-${createHash('sha256').update(script).digest('base64')}`;
  return { script, hash, sources: keptSources(metafile, appDir) };
}
