// The tag parsers weigh about 85 KB compressed, so the web app's main bundle leaves them out. It
// imports `readPhotoMetadata` from `@storytelling/domain/photo-metadata`.
export * from './detect-media-type';
export { getFileStem } from './file-name';
export * from './file-name-date';
export type { PhotoMetadata } from './read-photo-metadata';
