import { readFile, stat } from 'node:fs/promises';
import { MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS } from '@storytelling/domain';
import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { isSystemErrorMessage, type Rejection } from './rejection';
import { isSrgbProfile } from './srgb-profile';
import { stripJpegMetadata } from './strip-jpeg-metadata';

const PREVIEW_EDGE_PX = 1_280;
const THUMBNAIL_EDGE_PX = 400;
const THUMB_HASH_EDGE_PX = 32;
const MAX_UNCHANGED_JPEG_BYTES = 16 * 1024 * 1024;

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

const fitWithin = (image: Sharp, edgePx: number) =>
  image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
const toBitmap = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });
const openBitmap = ({ data, info: { width, height, channels } }: Bitmap) =>
  sharp(data, { raw: { width, height, channels } });
const encodeJpeg = (bitmap: Bitmap, quality: number) =>
  openBitmap(bitmap).jpeg({ quality }).toBuffer();

async function openHeic(filePath: string): Promise<Sharp> {
  const { default: heicDecode } = await import('heic-decode');
  const images = await heicDecode.all({ buffer: await readFile(filePath) });
  try {
    const [image] = images;
    if (!image) throw new Error('HEIC file holds no image');
    if (image.width * image.height > MAX_IMAGE_PIXELS) throw new Error('exceeds pixel limit');
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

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

async function convertFile({ filePath, mime }: ImageInput): Promise<ImageVariants> {
  const image =
    mime === 'image/heic'
      ? await openHeic(filePath)
      : sharp(filePath, { failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS });
  const [metadata, { size }] = await Promise.all([image.metadata(), stat(filePath)]);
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
