import { defaultExclude, defineConfig } from 'vitest/config';

const databaseOptions = {
  globalSetup: ['apps/server/test/global-setup.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    projects: [
      { test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'client', include: ['packages/client/**/*.test.ts'], ...databaseOptions } },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'scripts/**/*.test.ts'],
          exclude: [...defaultExclude, '**/*.cluster.test.ts'],
          ...databaseOptions,
        },
      },
    ],
  },
});
