export * from './audio-converter';
export * from './convert-image';
export { getInputArguments, streamProgramOutput } from './ffmpeg';
export { listImageSegments, stripJpegMetadata } from './strip-jpeg-metadata';
