const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads Skia and SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// On two cores, Metro's default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

const { getTransformOptions } = config.transformer;
// Metro calls this once for each bundle, so a phone build with no server fails here, not at launch.
config.transformer.getTransformOptions = async (entryPoints, options, getDependencies) => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (options.platform !== 'web' && !/^https?:\/\/./.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is "${serverUrl}": set it to the server's address, like https://radar.example.com.`,
    );
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
