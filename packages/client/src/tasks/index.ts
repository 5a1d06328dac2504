export * from './backoff-timer';
export * from './coalesce-task';
export * from './emitter';
export * from './retry-schedule';
export * from './task-scope';
