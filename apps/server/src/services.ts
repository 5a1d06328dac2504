import { systemClock, type Clock } from '@storytelling/domain';
import type { Logger } from 'pino';
import { createMailer, type Mailer } from './adapters/mailer';
import { ffmpegAudioConverter, type AudioConverter } from './adapters/media-conversion';
import { createMediaStorage, type MediaStorage } from './adapters/media-storage';
import { createStoreLoaders, type StoreLoaders } from './adapters/stores';
import type { Config } from './config';
import { createDatabase, type Database } from './database';
import type { BulkJobClient } from './jobs/bulk-job-client';
import { createLogger } from './logger';

export interface ServerServices {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  audioConverter: AudioConverter;
  storeLoaders: StoreLoaders;
  /** Without it bulk jobs run in this process, as they must for `overrides` to apply to them. */
  runBulkJob?: BulkJobClient;
}

/** Creates the real services. Tests and the development entry point pass `overrides`. */
export function createServices(
  config: Config,
  overrides: Partial<ServerServices> = {},
): ServerServices {
  const logger = overrides.logger ?? createLogger(config);
  return {
    config,
    clock: systemClock,
    logger,
    database: createDatabase({
      url: config.DATABASE_URL,
      poolSize: config.DATABASE_POOL_SIZE,
      onError: (error) => logger.warn({ err: error }, 'Database connection failed'),
    }),
    mailer: createMailer(config),
    mediaStorage: createMediaStorage(config),
    audioConverter: ffmpegAudioConverter,
    storeLoaders: createStoreLoaders(config),
    ...overrides,
  };
}
