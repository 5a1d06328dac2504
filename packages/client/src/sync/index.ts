export * from './remove-story';
export * from './sync-engine';
