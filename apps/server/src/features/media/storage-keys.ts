import {
  getMediaKind,
  getMimeExtension,
  type MediaFile,
  type MediaVariant,
} from '@storytelling/domain';

type MediaLocation = Pick<MediaFile, 'storyId' | 'memoryId' | 'id'>;
export type StoredMediaFile = MediaLocation & Pick<MediaFile, 'mime'>;

/** Everything under this prefix is deleted with the story. */
export function getStoryPrefix(storyId: string): string {
  return `stories/${storyId}/`;
}

/** The prefix of a media file's upload and of all its variants. */
export function getMediaPrefix({ storyId, memoryId, id }: MediaLocation): string {
  return `${getStoryPrefix(storyId)}${memoryId ?? 'cover'}/${id}.`;
}

/** The bytes that the row's `sha256` describes. An uploaded image can hold GPS data. */
export function getUploadKey(file: StoredMediaFile): string {
  return getMediaPrefix(file) + getMimeExtension(file.mime);
}

/** The type of every variant of a file that was declared as `mime`. */
export function getVariantMime(mime: string): string {
  return getMediaKind(mime) === 'image' ? 'image/jpeg' : 'audio/mp4';
}

export function getVariantFileName(mime: string, variant: MediaVariant): string {
  return `${variant}.${getMimeExtension(getVariantMime(mime))}`;
}

export function hasVariant(mime: string, variant: MediaVariant): boolean {
  return variant === 'full' || getMediaKind(mime) === 'image';
}

/** The object exists once the row's status is `ready`. */
export function getVariantKey(file: StoredMediaFile, variant: MediaVariant): string {
  return getMediaPrefix(file) + getVariantFileName(file.mime, variant);
}
