import { readPhotoMetadata } from '@storytelling/domain/photo-metadata';
import { expose } from 'comlink';
import { createBlobFile } from '../files/blob-file';
import { convertToJpeg } from './convert-to-jpeg';
import { processPhoto } from './process-photo';

function processBlob(blob: Blob, name: string, isCameraCapture?: boolean) {
  const file = { ...createBlobFile(blob, name), isCameraCapture };
  return processPhoto(file, convertToJpeg, readPhotoMetadata);
}

export type ProcessBlob = typeof processBlob;

expose(processBlob);
