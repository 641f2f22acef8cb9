import { basename } from 'node:path';
import { FONTS, type FontName, fontModule } from '@visitor-sign/core/fonts';

export const LOOKS_BESIDE_ITSELF = /\bimport\.meta\b|\b__(dirname|filename)\b|\bcreateRequire\b/;

/** The bundled files that match `LOOKS_BESIDE_ITSELF`, and why each still works. */
export const REVIEWED = [
  // The bundle lies as deep as `src`, so the web app and the speech model are where this expects them.
  'apps/server/src/settings.ts',
  // What these look for is among the assets below.
  'apps/server/src/adapters/canvaskit.ts',
  'apps/server/src/adapters/fonts.ts',
  'onnxruntime-web/dist/ort.node.min.mjs',
  'unicode-properties/binaryTrie.node.js',
  // Only for what the server does not use: log transports, SNMP's MIB files, PDF/A and PDF's standard fonts.
  'pino/lib/transport.js',
  'thread-stream/index.js',
  'net-snmp/index.js',
  'pdfkit/js/pdfkit.node.mjs',
  // A default title, which the server replaces.
  '@fastify/swagger/lib/util/read-package-json.js',
  // It requires only Node's own modules.
  'fflate/esm/index.mjs',
];

const fonts = (Object.keys(FONTS) as FontName[]).flatMap((name) => [
  fontModule(name, 'regular'),
  fontModule(name, 'bold'),
]);

const foundByName = [
  ...fonts,
  ...['package.json', 'bin/canvaskit.js', 'bin/canvaskit.wasm'].map((file) => `canvaskit-wasm/${file}`),
];

const foundBesideTheCode = [
  'onnxruntime-web/dist/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
  'unicode-properties/data.trie',
];

/** The few files that the server reads of packages that come to over 300 MB. */
export const assets = [
  ...foundByName.map((file) => ({ from: `node_modules/${file}`, to: `node_modules/${file}` })),
  ...foundBesideTheCode.map((file) => ({ from: `node_modules/${file}`, to: basename(file) })),
];
