export * from './test-client';
export * from './test-network';
