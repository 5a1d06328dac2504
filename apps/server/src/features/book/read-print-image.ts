import { readFile } from 'node:fs/promises';
import type { MediaFile, MediaVariant } from '@storytelling/domain';
import { ObjectNotFoundError, type MediaStorage } from '../../adapters/media-storage';
import { getVariantKey } from '../media';
import { POINTS_PER_INCH } from './layout/page-geometry';
import type { JpegImage } from './pdf/stream-pdf';

/** The largest size at which the 1,280 px `preview` variant still has 300 pixels per inch. */
const MAX_PREVIEW_EDGE_PT = 4.25 * POINTS_PER_INCH;

async function readVariant(mediaStorage: MediaStorage, file: MediaFile, variant: MediaVariant) {
  const { JpegEmbedder } = await import('pdf-lib');
  try {
    const content = await mediaStorage.withLocalFile(getVariantKey(file, variant), (filePath) =>
      readFile(filePath),
    );
    const header = await JpegEmbedder.for(content).catch(() => null);
    return (
      header && {
        width: header.width,
        height: header.height,
        colorSpace: header.colorSpace,
        content,
      }
    );
  } catch (error) {
    if (error instanceof ObjectNotFoundError) return null;
    throw error;
  }
}

/** Reads the smallest variant that prints at full quality. Null when it is absent or not a JPEG. */
export async function readPrintImage(
  mediaStorage: MediaStorage,
  file: MediaFile,
  longEdgePt: number,
): Promise<JpegImage | null> {
  const preview =
    longEdgePt <= MAX_PREVIEW_EDGE_PT ? await readVariant(mediaStorage, file, 'preview') : null;
  return preview ?? readVariant(mediaStorage, file, 'full');
}
