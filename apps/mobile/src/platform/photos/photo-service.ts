import { readPhotoMetadata } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import type { PhotoService } from '../types';
import { convertToJpeg } from './convert-to-jpeg';
import { openPhotoLibrary } from './image-picker';
import { processPhoto } from './process-photo';

// One decoded photo can take hundreds of megabytes.
const mutex = new Mutex();

export const photos: PhotoService = {
  pickPhotos: openPhotoLibrary,
  preparePhoto: (file) =>
    mutex.runExclusive(() => processPhoto(file, convertToJpeg, readPhotoMetadata)),
};
