export * from './json-body';
export * from './problem';
export * from './rate-limit';
export * from './register-endpoint';
export * from './request-log';
export * from './security-headers';
export * from './streaming-body';
