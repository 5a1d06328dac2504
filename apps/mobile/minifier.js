const remapping = require('@jridgewell/remapping');
const { minifySync } = require('@swc/core');

/** Metro's minifier interface over SWC, which takes Terser's options and is many times faster. */
module.exports = function minifyModule({ code, map, reserved, config }) {
  const { output, ...options } = config;
  const result = minifySync(code, {
    ...options,
    format: output,
    mangle: { ...config.mangle, reserved },
    sourceMap: true,
  });
  // SWC's own composition, `sourceMap.content`, gives columns beyond the end of a line.
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
