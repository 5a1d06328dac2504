export * from './create-client';
export * from './create-id';
export * from './errors';
export * from './mutation-builders';
export * from './selectors';
export * from './services';
export { createEmitter } from './tasks';
export type * from './types';
