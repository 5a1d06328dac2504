export type { TreeEventKind } from './event-kinds';
export * from './list-tree-events';
export { listSearchTerms } from './names';
export type * from './parse-family-tree';
export * from './rank-individuals';
