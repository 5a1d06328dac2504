export * from './test-environment';
export * from './test-server';
export * from './test-user';
