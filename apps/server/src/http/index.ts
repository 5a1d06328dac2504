export * from './problem';
export * from './rate-limit';
export * from './register-endpoint';
