import { existsSync } from 'node:fs';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const DISABLED_FEATURES = [
  // Each of these starts an unused renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // `--disable-features` replaces Playwright's own list, so this repeats what applies from it.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Returns CHROMIUM_PATH if it is set, or else the path of an installed Chromium or Chrome. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [
        ...COMMAND_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []),
        ...APPLICATION_PATHS,
      ];
  return candidates.find((candidate) => existsSync(candidate));
}

/** As `findChromium`, but prefers the build without a browser window, which needs less CPU time. */
export function findHeadlessChromium(): string | undefined {
  const shellPath = which.sync('chromium-headless-shell', { nothrow: true });
  return shellPath && !process.env.CHROMIUM_PATH ? shellPath : findChromium();
}

/** Playwright launch options: a synthetic microphone and camera, and no host but loopback. */
export const chromiumLaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
