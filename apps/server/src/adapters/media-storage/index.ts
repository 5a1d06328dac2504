import type { Config } from '../../config';
import { createDiskStorage } from './disk-storage';
import type { MediaStorage } from './media-storage';
import { createS3Storage } from './s3-storage';

export {
  ObjectNotFoundError,
  StorageFullError,
  type ByteRange,
  type MediaStorage,
} from './media-storage';

export { createDiskStorage };

export function createMediaStorage(config: Config): MediaStorage {
  return config.S3_BUCKET
    ? createS3Storage(config, config.S3_BUCKET)
    : createDiskStorage(config.MEDIA_DIRECTORY);
}
