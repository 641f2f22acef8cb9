// What the app finds on a device. Read from the source of Hermes 260318099 (lib/VM/JSLib, lib/InternalJavaScript,
// API/hermes/extensions, doc/IntlAPIs.md), and from what React Native and Expo install. Read them again for a new Hermes.

export const HERMES_RELEASE = '260318099';

const words = (text: string) => text.trim().split(/\s+/);

const ENGINE = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError
  FinalizationRegistry Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array
  Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TextDecoder TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray
  WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval
  globalThis isFinite isNaN parseFloat parseInt undefined unescape
`);

const REACT_NATIVE = words(`
  AbortController AbortSignal Blob CustomEvent ErrorUtils Event EventTarget File FileReader FormData Headers Request
  Response WebSocket XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window
`);

const EXPO = words(`
  DOMException ReadableStream TextDecoderStream TextEncoderStream TransformStream URL URLSearchParams WritableStream
  expo structuredClone
`);

export const GLOBALS = new Set([...ENGINE, ...REACT_NATIVE, ...EXPO]);

/** Objects that have only these members. */
export const ONLY: Record<string, string[]> = {
  Intl: words('Collator DateTimeFormat NumberFormat getCanonicalLocales'),
  navigator: ['product'],
};

export const LACKING_STATICS = new Set(
  words(`
    Array.fromAsync JSON.isRawJSON JSON.rawJSON Math.f16round RegExp.escape Symbol.asyncDispose Symbol.dispose
    Uint8Array.fromBase64 Uint8Array.fromHex
  `),
);

/** Known by name alone, whatever they are called on. iOS has `formatToParts` for dates but not for numbers. */
export const LACKING_METHODS = new Set(
  words(`
    formatRange formatRangeToParts formatToParts getFloat16 getOrInsert getOrInsertComputed setFloat16
    setFromBase64 setFromHex toSorted transferToFixedLength
  `),
);
