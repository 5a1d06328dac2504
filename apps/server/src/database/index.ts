export * from './backup-snapshot';
export * from './database';
export * from './errors';
export * from './migrate';
export * from './story-lock';
