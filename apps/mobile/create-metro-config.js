const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the production and the development project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Assets of the web app: expo-sqlite's WebAssembly module, and the fonts.
  config.resolver.assetExts.push('wasm', 'woff2');
  // A release bundle inlines this setting, and the transform cache key does not include it.
  if (process.env.NODE_ENV === 'production') {
    config.cacheVersion = `server:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;
  }
  return config;
}

module.exports = { createMetroConfig };
