export * from './albums';
export * from './feed';
export { listLinks, selectEventMemories, selectMemoryEvents } from './links';
export * from './members';
export * from './memories';
export * from './prompts';
export * from './timeline';
