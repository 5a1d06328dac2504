export * from './test-environment';
export * from './test-media';
export * from './test-server';
export * from './test-user';
