export type * from './account-context';
export { deleteConfirmedRows, listStaleRows, markRowsStale } from './confirmed-rows';
export * from './records';
export { createReplica } from './replica';
export { toStoryTables, type RowMaps } from './row-maps';
export { listSummaries } from './story-summary';
export { createStoryRecord, type StoryTransaction } from './story-transaction';
