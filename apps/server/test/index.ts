export * from '../dev/api-caller';
export { installFakeStore } from '../dev/fake-store';
export { getGazetteerTemplate } from './gazetteer-template';
export * from './server-process';
export * from './test-environment';
export * from './test-exports';
export * from './test-media';
export * from './test-server';
export * from './test-user';
