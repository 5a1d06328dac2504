import { defineConfig } from '@playwright/test';
import { headlessShellOptions } from './e2e/support/launch-options';
import { TEST_WORKER_COUNT } from './scripts/test-workers';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './apps/server/test/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: TEST_WORKER_COUNT,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone', 'camera'],
    // Precaching costs seconds per browser context, so only the tests of offline start allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: headlessShellOptions,
  },
});
