export * from './backup-snapshot';
export { defineStatement, type Connection, type Statement } from './connection';
export * from './database';
export * from './errors';
export * from './migrate';
export * from './story-lock';
