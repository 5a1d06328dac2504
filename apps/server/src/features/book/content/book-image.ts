import { getMediaKind, MAX_IMAGE_EDGE_PX, type MediaFile } from '@storytelling/domain';
import type { BookImage } from '../layout/blocks';
import { POINTS_PER_INCH } from '../layout/page-geometry';
import type { Manuscript } from './manuscript';

const MIN_PIXELS_PER_INCH = 200;

/** Returns null unless `file` is an image that is in the store. */
export function toBookImage(file: MediaFile, { storedFileIds }: Manuscript): BookImage | null {
  const { id, mime, width, height, rotationDegrees } = file;
  if (!storedFileIds.has(id) || getMediaKind(mime) !== 'image' || !width || !height) return null;
  const [widthPx, heightPx] = rotationDegrees % 180 === 0 ? [width, height] : [height, width];
  const variantScale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
  return {
    mediaId: id,
    rotationDegrees,
    aspectRatio: widthPx / heightPx,
    maxWidth: (widthPx * variantScale * POINTS_PER_INCH) / MIN_PIXELS_PER_INCH,
  };
}
