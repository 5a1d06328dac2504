export { createPlatformServices } from './create-platform-services';
export type * from './types';
