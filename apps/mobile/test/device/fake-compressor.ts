import { Platform } from 'react-native';
import sharp from 'sharp';
import { File } from './fake-file-system';

// react-native-compressor over sharp. Like Android before version 9, it cannot decode HEIC.

async function compress(uri, { maxWidth = 1_280, maxHeight = 1_280, returnableOutputType }) {
  if (returnableOutputType !== 'base64') return uri;
  const image = sharp(new File(uri).path)
    .rotate()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: Platform.OS === 'ios' ? 'white' : 'black' })
    .jpeg();
  if (Platform.OS === 'ios') return (await image.keepMetadata().toBuffer()).toString('base64');
  return (await image.toBuffer()).toString('base64').replace(/.{76}/g, '$&\n');
}

export const Image = { compress: jest.fn(compress) };
