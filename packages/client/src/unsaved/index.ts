export * from './build-unsaved-commit';
export * from './record-unsaved-items';
