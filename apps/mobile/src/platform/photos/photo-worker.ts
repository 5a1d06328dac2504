import { expose } from 'comlink';
import { createBlobFile } from '../files/blob-file';
import { convertToJpeg } from './convert-to-jpeg';
import { processPhoto } from './process-photo';

function processBlob(blob: Blob, name: string, isCameraCapture?: boolean) {
  return processPhoto({ ...createBlobFile(blob, name), isCameraCapture }, convertToJpeg);
}

export type ProcessBlob = typeof processBlob;

expose(processBlob);
