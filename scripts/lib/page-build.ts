import type { BuildOptions, Plugin } from 'esbuild';
import { appDir } from './paths.ts';

/** The app's modules do nothing by being imported, so whatever a page does not use of a feature is left out. */
const pureModules: Plugin = {
  name: 'pure-modules',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^(@\/|\.|react-native-safe-area-context$)/ }, async (request) => {
      const { path, kind, resolveDir, importer, pluginData } = request;
      if (pluginData || kind !== 'import-statement' || importer.includes('node_modules')) return undefined;
      return {
        ...(await resolve(path, { kind, resolveDir, importer, pluginData: true })),
        sideEffects: false,
      };
    });
  },
};

/** How esbuild bundles a page of the app that does without Metro, with `router` standing in for expo-router. */
export const pageOptions = (router: string, plugin: Plugin) =>
  ({
    absWorkingDir: appDir,
    entryNames: '[hash]',
    bundle: true,
    minify: true,
    metafile: true,
    jsx: 'automatic',
    target: ['es2022', 'safari16'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    alias: { 'react-native': 'react-native-web', 'expo-router': router },
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false', global: 'globalThis' },
    loader: { '.js': 'jsx', '.ttf': 'file', '.wasm': 'file' },
    plugins: [plugin, pureModules],
    logLevel: 'error',
  }) satisfies BuildOptions;
