const { transformSync } = require('esbuild');

/** Creates a Jest transformer for libraries that need nothing of Babel but the `platform` name. */
function createTransformer({ platform }) {
  return {
    process: (source, filePath) =>
      transformSync(source, {
        loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        // As in Babel, a class field that only declares a type assigns nothing.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      }),
  };
}

module.exports = { createTransformer };
