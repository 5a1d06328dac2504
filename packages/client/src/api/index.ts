export * from './connection';
export * from './send-request';
