module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules, in which `import()` throws.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
