import { chromiumLaunchOptions, findHeadlessChromium } from '../../scripts/chromium';

/** Only the full browser can install an app, or deny the camera and the microphone. */
export const fullBrowserOptions = {
  ...chromiumLaunchOptions,
  args: [
    ...chromiumLaunchOptions.args,
    // A page lives for seconds, which is too short for optimized code to repay its compilation.
    '--js-flags=--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering',
    // Drawing in software costs less than emulating a GPU. WebGL still works.
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
  ],
};

export const headlessShellOptions = {
  executablePath: findHeadlessChromium(),
  args: [...fullBrowserOptions.args, '--use-fake-ui-for-media-stream'],
};
