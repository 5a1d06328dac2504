export * from './detect-media-type';
export * from './file-name-date';
export * from './read-photo-metadata';
