export * from './process-client';
export * from './serve-requests';
