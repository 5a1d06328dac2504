export * from './account';
export * from './auth';
export * from './endpoint';
export * from './feedback';
export * from './media';
export * from './members';
export * from './problem';
export * from './sync';
