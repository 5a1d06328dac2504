import { readFile } from 'node:fs/promises';
import { MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS } from '@storytelling/domain';
import heicDecode from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { isSrgbProfile } from './srgb-profile';

const ICC_SEGMENT_HEADER = '\xFF\xE2\0\0ICC_PROFILE\0\x01\x01';
const MAX_PROFILE_BYTES = 0xffff - ICC_SEGMENT_HEADER.length;

/** sharp converts colors only from a profile that is embedded in its input. */
async function assignProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  const jpeg = await image
    .resize(MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimizeCoding: false })
    .toBuffer();
  const header = Buffer.from(ICC_SEGMENT_HEADER, 'latin1');
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return sharp(Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]));
}

/** sharp reads the HEIC container but has no decoder for its pixels, and heic-decode the reverse. */
export async function openHeic(filePath: string): Promise<Sharp> {
  const metadata = await sharp(filePath, { unlimited: true })
    .metadata()
    .catch(() => null);
  const images = await heicDecode.all({ buffer: await readFile(filePath) });
  try {
    const primary = images[metadata?.pagePrimary ?? 0];
    if (!primary) throw new Error('The HEIC file has no primary image');
    if (primary.width * primary.height > MAX_IMAGE_PIXELS) {
      throw new RangeError(`The HEIC image exceeds pixel limit ${MAX_IMAGE_PIXELS}`);
    }
    const { data, width, height } = await primary.decode();
    const image = sharp(data, { raw: { width, height, channels: 4 } });
    const profile = metadata?.icc;
    const isWideGamut = profile && profile.length <= MAX_PROFILE_BYTES && !isSrgbProfile(profile);
    return isWideGamut ? await assignProfile(image, profile) : image;
  } finally {
    images.dispose();
  }
}
