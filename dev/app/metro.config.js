const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads Skia and SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// On two cores, Metro's default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
