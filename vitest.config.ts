import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { TEST_WORKER_COUNT } from './scripts/test-workers.ts';

/** These mock a module, need its initial state, or load pdf.js, whose polyfills replace built-ins. */
const ISOLATED_FILES = [
  'apps/server/src/features/book/book.test.ts',
  'apps/server/src/features/book/page-breaks.test.ts',
  'apps/server/src/features/media/failures.test.ts',
  'apps/server/src/privacy/transport.test.ts',
];
const SLOW_FILE_PATTERN = /\/(book|crash|odd-requests|production|simulation)\.test\.ts$/;

/** Starts the slow files first. Without a cache of durations, Vitest orders by file size. */
class SlowFilesFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const getRank = ({ moduleId }: TestSpecification) => (SLOW_FILE_PATTERN.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((left, right) => getRank(left) - getRank(right));
  }
}

const databaseOptions = {
  globalSetup: ['apps/server/test/global-setup.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    sequence: { sequencer: SlowFilesFirstSequencer },
    projects: [
      {
        test: {
          name: 'client-and-server',
          include: ['{apps/server,packages/client,scripts}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES, '**/*.cluster.test.ts'],
          isolate: false,
          ...databaseOptions,
        },
      },
      {
        test: {
          name: 'domain',
          include: ['packages/domain/**/*.test.ts'],
          isolate: false,
          testTimeout: 30_000,
        },
      },
      { test: { name: 'isolated', include: ISOLATED_FILES, ...databaseOptions } },
    ],
  },
});
