export * from './audio-converter';
export * from './convert-image';
