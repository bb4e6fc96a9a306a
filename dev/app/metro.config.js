const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads Skia and SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
