export * from './create-id';
export * from './errors';
export * from './services';
export type * from './types';
