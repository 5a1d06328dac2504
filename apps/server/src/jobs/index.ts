export * from './job';
export * from './start-worker';
