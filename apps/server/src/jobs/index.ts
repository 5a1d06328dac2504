export * from './bulk-job-client';
export * from './job';
export * from './start-worker';
