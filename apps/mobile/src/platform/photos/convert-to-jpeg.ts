import { getMimeExtension, MAX_IMAGE_EDGE_PX } from '@storytelling/domain';
import type { File } from 'expo-file-system';
import { imageDimensionsFromData } from 'image-dimensions';
import { Image, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { withTemporaryFile } from '../storage/phone-files';
import { detectStorageFull } from '../storage/storage-full';
import { stripJpegMetadata } from './jpeg-segments';
import { JPEG_QUALITY, type ConvertToJpeg } from './process-photo';

const OPAQUE_MIMES = new Set(['image/jpeg', 'image/heic', 'image/heif']);

async function compressToBase64({ uri }: File): Promise<string | null> {
  try {
    // On iOS the compressor aborts the process when it cannot load its input.
    if (!((await Image.getSize(uri)).width > 0)) return null;
    return await ImageCompressor.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: MAX_IMAGE_EDGE_PX,
      maxHeight: MAX_IMAGE_EDGE_PX,
      quality: JPEG_QUALITY,
      output: 'jpg',
      // With `uri` it returns the unconverted input whenever the JPEG is the larger file.
      returnableOutputType: 'base64',
    });
  } catch {
    return null;
  }
}

export const convertToJpeg: ConvertToJpeg = async (bytes, mime) => {
  // Android's encoder turns transparent pixels black. The server puts white behind them.
  if (Platform.OS === 'android' && !OPAQUE_MIMES.has(mime)) return 'skipped';

  // The compressor cannot open every `content:` URI or file name, so it gets a copy.
  const convertCopy = async (file: File) => {
    file.write(bytes);
    const base64 = await compressToBase64(file);
    if (!base64) return 'undecodable';
    file.write(base64.replace(/\s/g, ''), { encoding: 'base64' });
    // On iOS the output keeps the input's Exif data, with its coordinates and orientation.
    const content = stripJpegMetadata(await file.bytes());
    const dimensions = imageDimensionsFromData(content);
    if (!dimensions) return 'undecodable';
    return { source: { content }, width: dimensions.width, height: dimensions.height };
  };
  const fileName = `photo.${getMimeExtension(mime)}`;
  return detectStorageFull(() => withTemporaryFile(fileName, convertCopy), bytes.length);
};
