export type Located = { name: string; probe: boolean; file: string; line: number };

/** By the start of a library's path, what it names without asking after it. Each place has been read. */
const EXCEPTIONS: Record<string, string> = {
  // Put there by the library's own native code.
  '@shopify/react-native-skia/src/renderer': 'SkiaViewApi',
  '@shopify/react-native-skia/src/sksg': 'SkiaViewApi',
  '@shopify/react-native-skia/src/skia/Skia.ts': 'SkiaApi',
  'react-native-reanimated/src/layoutReanimation': 'requestAnimationFrameFinalizer',
  'react-native-worklets/src/memory': 'evalBytecode',
  'react-native/Libraries/Renderer': 'Node dispatchEvent',

  // Behind a test that a device fails: for the web, for Jest, for the old bridge, or for another global.
  '@shopify/react-native-skia/src/skia/types/NativeBuffer':
    'HTMLCanvasElement HTMLImageElement HTMLVideoElement ImageBitmap OffscreenCanvas SVGImageElement',
  '@tanstack/query-core/': 'removeEventListener',
  'expo-asset/build/ImageAssets.js': 'Image',
  'expo-router/build/ExpoRoot.js': 'location',
  'expo-router/build/react-navigation/elements/useFrameSize.js': 'ResizeObserver',
  'expo/build/winter/url.js': 'nativeModuleProxy',
  'react-hook-form/': 'HTMLFormElement',
  'react-native-reanimated/src/jestUtils': 'jest',
  'react-native-reanimated/src/ReanimatedModule/js-reanimated':
    'AbsoluteOrientationSensor Accelerometer GravitySensor Gyroscope Magnetometer location',
  'react-reconciler/': 'dispatchEvent',
  'react/': 'dispatchEvent',

  // In functions that the app does not call: fflate's threads, and qr's readers of canvases.
  'fflate/': 'Worker postMessage',
  'qr/decode.js': 'DOMRectReadOnly createImageBitmap document',
};

const isExcepted = (path: string, name: string) =>
  Object.entries(EXCEPTIONS).some(
    ([start, names]) => path.startsWith(start) && names.split(' ').includes(name),
  );

/** A library may use what the same file first asks after. Our own code belongs in a `.web` file instead. */
export function problemsOf(mentions: Located[]): string[] {
  const asked = new Set(mentions.filter(({ probe }) => probe).map(({ file, name }) => `${file} ${name}`));
  function excused({ file, name }: Located) {
    const [, inLibrary] = /.*node_modules\/(.*)/.exec(file) ?? [];
    return inLibrary && (asked.has(`${file} ${name}`) || isExcepted(inLibrary, name));
  }
  const relied = mentions.filter((mention) => !mention.probe && !excused(mention));
  return [...new Set(relied.map(({ file, line, name }) => `${file}:${line}: a device has no ${name}`))];
}
