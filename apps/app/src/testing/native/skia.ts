const WEB = '@shopify/react-native-skia/lib/commonjs/skia';

/** React Native Skia's own API, on the WebAssembly build that it uses in browsers. Empty until `loadSkia`. */
export const skia = { ...require(`${WEB}/types`), Skia: {} };

export async function loadSkia() {
  Object.assign(skia.Skia, require(`${WEB}/web`).JsiSkApi(await require('canvaskit-wasm')()));
}
