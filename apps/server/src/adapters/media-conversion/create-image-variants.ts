import { readFile, stat } from 'node:fs/promises';
import { MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { isSystemErrorMessage, type Rejection } from './rejection';
import { isSrgbProfile } from './srgb-profile';
import { stripJpegMetadata } from './strip-jpeg-metadata';

const PREVIEW_EDGE_PX = 1_280;
const THUMBNAIL_EDGE_PX = 400;
const THUMB_HASH_EDGE_PX = 32;
const MAX_UNCHANGED_JPEG_BYTES = 16 * 1024 * 1024;
const MAX_CONCURRENT_IMAGE_PIXELS = 25_000_000;

/** Some decoders hold a whole image in memory, so large images decode one at a time. */
const largeImageMutex = new Mutex();

export interface ImageInput {
  filePath: string;
  /** The type of the content, from `detectMediaType`. */
  mime: string;
}

export interface ImageVariants {
  width: number;
  height: number;
  thumbHash: string;
  thumbnail: Uint8Array;
  preview: Uint8Array;
  /** Null when the input file serves as it is. */
  full: Uint8Array | null;
}

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

// The cubic kernel is faster, and only `full` needs the sharpness of Lanczos.
const fitWithin = (image: Sharp, edgePx: number) =>
  image.resize(edgePx, edgePx, {
    fit: 'inside',
    withoutEnlargement: true,
    kernel: edgePx === MAX_IMAGE_EDGE_PX ? 'lanczos3' : 'cubic',
  });
const toBitmap = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });
const openBitmap = ({ data, info: { width, height, channels } }: Bitmap) =>
  sharp(data, { raw: { width, height, channels } });
const encodeJpeg = (bitmap: Bitmap, quality: number) =>
  openBitmap(bitmap).jpeg({ quality }).toBuffer();

function isDisplayReadyJpeg({ format, width, height, orientation = 1, space, icc }: Metadata) {
  return (
    format === 'jpeg' &&
    orientation === 1 &&
    Math.max(width, height) <= MAX_IMAGE_EDGE_PX &&
    (space === 'srgb' || space === 'b-w') &&
    (!icc || isSrgbProfile(icc))
  );
}

async function createSmallVariants(previewBitmap: Bitmap) {
  const thumbnailBitmap = await toBitmap(fitWithin(openBitmap(previewBitmap), THUMBNAIL_EDGE_PX));
  const [thumbnail, { data, info }] = await Promise.all([
    encodeJpeg(thumbnailBitmap, 80),
    toBitmap(fitWithin(openBitmap(thumbnailBitmap), THUMB_HASH_EDGE_PX).ensureAlpha()),
  ]);
  const thumbHash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
  return { thumbnail, thumbHash };
}

async function encodeVariants(
  image: Sharp,
  metadata: Metadata,
  filePath: string,
): Promise<ImageVariants> {
  const { size } = await stat(filePath);
  const strippedJpeg =
    isDisplayReadyJpeg(metadata) && size <= MAX_UNCHANGED_JPEG_BYTES
      ? stripJpegMetadata(await readFile(filePath))
      : null;
  // The one decode reads the whole file, so it also finds a truncated one.
  const bitmap = await toBitmap(
    fitWithin(image.autoOrient(), strippedJpeg ? PREVIEW_EDGE_PX : MAX_IMAGE_EDGE_PX)
      .flatten({ background: 'white' })
      .toColorspace('srgb'),
  );
  const previewBitmap = strippedJpeg
    ? bitmap
    : await toBitmap(fitWithin(openBitmap(bitmap), PREVIEW_EDGE_PX));
  const [full, preview, smallVariants] = await Promise.all([
    strippedJpeg ?? encodeJpeg(bitmap, 88),
    encodeJpeg(previewBitmap, 80),
    createSmallVariants(previewBitmap),
  ]);
  const { width, height } = strippedJpeg ? metadata : bitmap.info;
  const isUnchanged = strippedJpeg?.length === size;
  return { width, height, ...smallVariants, preview, full: isUnchanged ? null : full };
}

async function convertFile({ filePath, mime }: ImageInput): Promise<ImageVariants> {
  if (mime === 'image/heic') {
    return largeImageMutex.runExclusive(async () => {
      const image = await (await import('./open-heic')).openHeic(filePath);
      return encodeVariants(image, await image.metadata(), filePath);
    });
  }
  // Many cameras write JPEGs with harmless warnings, on which sharp fails by default.
  const image = sharp(filePath, { failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS });
  const metadata = await image.metadata();
  const encode = () => encodeVariants(image, metadata, filePath);
  const isLarge = metadata.width * metadata.height > MAX_CONCURRENT_IMAGE_PIXELS;
  return isLarge ? largeImageMutex.runExclusive(encode) : encode();
}

export async function createImageVariants(input: ImageInput): Promise<ImageVariants | Rejection> {
  try {
    return await convertFile(input);
  } catch (error) {
    if (!(error instanceof Error) || 'code' in error || isSystemErrorMessage(error.message)) {
      throw error;
    }
    return { rejectionReason: error.message.includes('pixel limit') ? 'too_large' : 'corrupt' };
  }
}
