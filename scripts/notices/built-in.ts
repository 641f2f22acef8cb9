export type Part = { name: string; holder: string; licence: string };

const part = (name: string, holder: string, licence: string): Part => ({ name, holder, licence });

/** For packages with no licence file, whose source names another holder than their `author`. */
export const HOLDERS: [names: RegExp, holder: string][] = [
  [/^(@react-native\/|metro-)/, 'Meta Platforms, Inc. and affiliates'],
  [/^onnxruntime-/, 'Microsoft Corporation'],
];

const EMSCRIPTEN = [
  part('Emscripten', 'the Emscripten authors', 'MIT'),
  part('musl', 'Rich Felker and others', 'MIT'),
];

/**
 * Others' work that a package has compiled in, and whose notices it does not carry. No tool can read these
 * from a package, so they follow what each project says that it is built from.
 */
export const BUILT_IN: Record<string, { parts?: Part[]; note?: string }> = {
  'canvaskit-wasm': {
    parts: [
      part('FreeType', 'The FreeType Project (www.freetype.org)', 'FTL'),
      part('HarfBuzz', 'Google, Inc., Behdad Esfahbod and others', 'MIT-Modern-Variant'),
      part('ICU', 'Unicode, Inc.', 'Unicode-3.0'),
      part('libjpeg-turbo', 'Thomas G. Lane, Guido Vollbeding and others', 'IJG'),
      part('libpng', 'the PNG Reference Library Authors', 'libpng-2.0'),
      part('libwebp', 'Google Inc.', 'BSD-3-Clause'),
      part('Wuffs', 'the Wuffs Authors', 'Apache-2.0'),
      part('Brotli', 'the Brotli Authors', 'MIT'),
      part('zlib', 'Jean-loup Gailly and Mark Adler', 'Zlib'),
      ...EMSCRIPTEN,
    ],
    note: 'This software is based in part on the work of the FreeType Team and of the Independent JPEG Group.',
  },
  'onnxruntime-web': {
    parts: [
      part('ONNX Runtime, GSL and SafeInt', 'Microsoft Corporation', 'MIT'),
      part('ONNX', 'the ONNX Project Contributors', 'Apache-2.0'),
      part('Abseil and FlatBuffers', 'Google Inc.', 'Apache-2.0'),
      part('Protocol Buffers and RE2', 'Google Inc.', 'BSD-3-Clause'),
      part('JSON for Modern C++', 'Niels Lohmann', 'MIT'),
      part('Eigen', 'the Eigen authors', 'MPL-2.0'),
      ...EMSCRIPTEN,
    ],
    note: `Eigen's source is at https://gitlab.com/libeigen/eigen. The makers' whole list is ThirdPartyNotices.txt
at https://github.com/microsoft/onnxruntime.`,
  },
  'zxing-wasm': {
    parts: [
      part('zxing-cpp', 'the ZXing authors, Axel Waggershauser and others', 'Apache-2.0'),
      ...EMSCRIPTEN,
    ],
  },
  'expo-router': {
    parts: [
      part('React Navigation', 'React Navigation Contributors', 'MIT'),
      part('react-helmet-async', 'The New York Times Company', 'Apache-2.0'),
    ],
  },
  'unicode-properties': { parts: [part('The Unicode Character Database', 'Unicode, Inc.', 'Unicode-3.0')] },
};
