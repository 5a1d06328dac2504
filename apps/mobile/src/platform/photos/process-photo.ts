import type { FileSource } from '@storytelling/client';
import {
  detectMediaType,
  getMediaKind,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MEDIA_TYPE_HEAD_BYTES,
  type PhotoMetadata,
} from '@storytelling/domain';
import { imageDimensionsFromData } from 'image-dimensions';
import { hashBytes } from '../storage/hash-bytes';
import type { PickedFile, PreparePhotoResult } from '../types';
import { isImageComplete } from './image-completeness';
import { hasMultipleTiffPages } from './tiff-pages';

export const JPEG_QUALITY = 0.8;

// Every device decodes these formats up to this size, so a failure means a damaged file.
const UNIVERSAL_MIMES = new Set(['image/jpeg', 'image/png', 'image/gif', 'image/webp']);
const UNIVERSAL_MAX_PIXELS = 50_000_000;
const WEBP_EXIF_FLAG = 0x08;

/** Produces the upright, bounded JPEG. `skipped` leaves a valid file for the server to convert. */
export type ConvertToJpeg = (
  bytes: Uint8Array<ArrayBuffer>,
  mime: string,
) => Promise<{ source: FileSource; width: number; height: number } | 'undecodable' | 'skipped'>;

/** Resolves to null if the file was moved or its drive removed after it was picked. */
function tryReadBytes(file: PickedFile, end?: number) {
  return file.readBytes(0, end).catch(() => null);
}

/** Chromium ignores the Exif orientation of a WebP, which the server applies. */
function isWebpWithExif(bytes: Uint8Array, mime: string): boolean {
  const isExtended = String.fromCharCode(...bytes.subarray(12, 16)) === 'VP8X';
  return mime === 'image/webp' && isExtended && ((bytes[20] ?? 0) & WEBP_EXIF_FLAG) !== 0;
}

export async function processPhoto(
  file: PickedFile,
  convertToJpeg: ConvertToJpeg,
  readMetadata: (bytes: Uint8Array, fileName: string) => PhotoMetadata,
): Promise<PreparePhotoResult> {
  if (file.size === 0) return { ok: false, reason: 'empty' };
  const signature = await tryReadBytes(file, MEDIA_TYPE_HEAD_BYTES);
  if (!signature) return { ok: false, reason: 'corrupt' };
  const mime = detectMediaType(signature);
  if (mime === null || getMediaKind(mime) !== 'image') return { ok: false, reason: 'unsupported' };
  if (file.size > MAX_IMAGE_BYTES) return { ok: false, reason: 'tooLarge' };

  const bytes = await tryReadBytes(file);
  if (!bytes || !isImageComplete(bytes, mime)) return { ok: false, reason: 'corrupt' };
  // The server would convert only the first page.
  if (mime === 'image/tiff' && hasMultipleTiffPages(bytes))
    return { ok: false, reason: 'multiplePages' };
  const dimensions = imageDimensionsFromData(bytes);
  const pixelCount = dimensions ? dimensions.width * dimensions.height : 0;
  if (pixelCount > MAX_IMAGE_PIXELS) return { ok: false, reason: 'tooLarge' };

  const [jpeg, sourceSha256] = await Promise.all([
    isWebpWithExif(bytes, mime) ? ('skipped' as const) : convertToJpeg(bytes, mime),
    hashBytes(bytes),
  ]);
  if (jpeg === 'undecodable' && UNIVERSAL_MIMES.has(mime) && pixelCount <= UNIVERSAL_MAX_PIXELS) {
    return { ok: false, reason: 'corrupt' };
  }
  const image =
    typeof jpeg === 'string'
      ? { source: file.source, mime, width: null, height: null }
      : { ...jpeg, mime: 'image/jpeg' };
  const metadata = {
    ...readMetadata(bytes, file.name),
    ...(file.isCameraCapture && { date: null, datePrecision: null }),
  };
  return { ok: true, photo: { ...image, sourceSha256, metadata } };
}
