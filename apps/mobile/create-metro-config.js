const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** MapLibre starts its web worker from a static file of the same version as the library. */
function copyMapWorker(projectRoot) {
  const { version } = require('maplibre-gl/package.json');
  cpSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    path.join(projectRoot, 'public', 'maplibre', `worker-${version}.mjs`),
  );
}

/** PDF.js loads its web worker and its image decoders in the same way. */
function copyPdfFiles(projectRoot) {
  const { version } = require('pdfjs-dist/package.json');
  for (const file of ['legacy/build/pdf.worker.min.mjs', 'wasm/jbig2.wasm', 'wasm/openjpeg.wasm']) {
    cpSync(
      require.resolve(`pdfjs-dist/${file}`),
      path.join(projectRoot, 'public', 'pdfjs', version, path.basename(file)),
    );
  }
}

/** Returns the Metro configuration that the production and the development project share. */
function createMetroConfig(projectRoot) {
  copyMapWorker(projectRoot);
  copyPdfFiles(projectRoot);
  const isExport = process.env.NODE_ENV === 'production';
  // Metro's root is part of the transform cache key, so both projects export from the same one.
  // The key of expo-router's modules also includes the router root, which dev/app.json repeats.
  const config = getDefaultConfig(isExport ? __dirname : projectRoot);
  // Assets of the web app: expo-sqlite's WebAssembly module, and the fonts.
  config.resolver.assetExts.push('wasm', 'woff2');
  config.transformer.minifierPath = require.resolve('./minifier');
  // A release bundle inlines this setting, and the transform cache key does not include it.
  if (isExport) {
    config.cacheVersion = `server:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;
  }
  return config;
}

module.exports = { createMetroConfig };
