export * from './detect-media-type';
export { getFileStem } from './file-name';
export * from './file-name-date';
export * from './read-photo-metadata';
