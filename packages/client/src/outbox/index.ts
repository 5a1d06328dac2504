export * from './deletion-snapshots';
export { findBlockedEntries, planCancellation, planRemoval } from './dependencies';
export * from './enqueue-mutations';
export * from './remove-entries';
