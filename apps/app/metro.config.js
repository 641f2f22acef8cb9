const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR reader's WebAssembly ships with the app, so that no browser fetches it from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
