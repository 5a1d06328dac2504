export * from './lower-priority';
export * from './process-client';
export * from './serve-requests';
