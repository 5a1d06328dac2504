export * from './database';
export * from './draft-store';
export * from './file-directory';
export * from './migrations';
export * from './preference-store';
export * from './record-index';
export * from './record-table';
