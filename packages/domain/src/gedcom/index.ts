export type { TreeEventKind } from './event-kinds';
export * from './list-tree-events';
export * from './parse-family-tree';
export * from './rank-individuals';
