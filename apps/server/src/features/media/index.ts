import type { Feature } from '../../feature';
import { convertAudioJob, convertImageJob } from './conversion-jobs';
import {
  deleteMediaObjectsJob,
  deleteStoryObjectsJob,
  purgeIncompleteWritesJob,
} from './deletion-jobs';
import { registerDownloadRoutes } from './download-routes';
import { registerUploadRoutes } from './upload-routes';

export { writeVariants } from './conversion-jobs';
export { startRecovery } from './lost-objects';
export { sendStoredObject } from './send-stored-object';
export {
  createSignedUrl,
  signedQuerySchema,
  verifyDownloadUrl,
  verifySignedUrl,
} from './signed-url';
export {
  getStoryPrefix,
  getUploadKey,
  getVariantKey,
  getVariantMime,
  hasVariant,
  type StoredMediaFile,
} from './storage-keys';
export { createUploadUrls } from './upload-routes';
export { createLengthMismatchError, verifyContent } from './verify-content';

export const mediaFeature: Feature = {
  registerRoutes(api, services) {
    registerUploadRoutes(api, services);
    registerDownloadRoutes(api, services);
  },
  jobs: [
    convertImageJob,
    convertAudioJob,
    deleteMediaObjectsJob,
    deleteStoryObjectsJob,
    purgeIncompleteWritesJob,
  ],
};
