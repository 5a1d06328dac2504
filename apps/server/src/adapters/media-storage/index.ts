import type { Config } from '../../config';
import { createDiskStorage } from './disk-storage';
import type { MediaStorage } from './media-storage';

export {
  ObjectNotFoundError,
  StorageFullError,
  type ByteRange,
  type MediaStorage,
} from './media-storage';
export { createDiskStorage };

export function createMediaStorage(config: Config): MediaStorage {
  return createDiskStorage(config.MEDIA_DIRECTORY);
}
