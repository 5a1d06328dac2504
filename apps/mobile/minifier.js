const { minifySync } = require('@swc/core');

/** Metro's minifier interface over SWC, which takes Terser's options and is many times faster. */
module.exports = function minifyModule({ code, map, filename, reserved, config }) {
  const { output, ...options } = config;
  const result = minifySync(code, {
    ...options,
    format: output,
    mangle: { ...config.mangle, reserved },
    sourceMap: { content: JSON.stringify(map) },
  });
  return { code: result.code, map: { ...JSON.parse(result.map), sources: [filename] } };
};
