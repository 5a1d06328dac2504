import { getMediaKind, getMimeExtension, type MediaStatus } from '@storytelling/domain';
import { ObjectNotFoundError, type MediaStorage } from '../../../adapters/media-storage';
import { getUploadKey, getVariantKey, getVariantMime } from '../../media';
import type { ManifestEntry, ManifestFile } from '../manifest';
import type { PlannedFile } from './entry-paths';
import { insertJpegMetadata } from './jpeg-metadata';
import type { EntryWriter } from './write-zip';

const MISSING_REASONS: Record<MediaStatus, ManifestFile['missingReason']> = {
  pending: 'not_uploaded',
  uploaded: 'not_converted',
  rejected: 'unreadable',
  ready: 'not_found',
};

/** Writes what the store has of a file. An image's upload stays out, since it can hold GPS data. */
export async function writeMediaFile(
  mediaStorage: MediaStorage,
  writeEntry: EntryWriter,
  { file, memory, pathStem, originalPathStem }: PlannedFile,
): Promise<ManifestFile> {
  const isImage = getMediaKind(file.mime) === 'image';
  const metadata = {
    caption: memory?.title ?? null,
    date: memory?.date ?? null,
    datePrecision: memory?.datePrecision ?? null,
    rotationDegrees: file.rotationDegrees,
  };

  async function copyObject(
    key: string,
    stem: string,
    mime: string,
  ): Promise<ManifestEntry | null> {
    const object = await mediaStorage.getObject(key).catch((error: unknown) => {
      if (error instanceof ObjectNotFoundError) return null;
      throw error;
    });
    if (!object) return null;
    try {
      const content = isImage ? insertJpegMetadata(object, metadata) : object;
      const path = `${stem}.${getMimeExtension(mime)}`;
      return { mime, ...(await writeEntry(path, content, { compress: false })) };
    } finally {
      object.destroy();
    }
  }

  const content =
    file.status === 'ready'
      ? await copyObject(getVariantKey(file, 'full'), pathStem, getVariantMime(file.mime))
      : null;
  const original = isImage
    ? null
    : await copyObject(getUploadKey(file), originalPathStem, file.mime);
  return {
    id: file.id,
    content,
    original,
    missingReason: content ? null : MISSING_REASONS[file.status],
    pageIndex: file.pageIndex,
    rotationDegrees: file.rotationDegrees,
    width: file.width,
    height: file.height,
    durationSec: file.durationSec,
    waveformPeaks: file.waveformPeaks,
    sourceSha256: file.sourceSha256 ?? file.sha256,
    createdAt: file.createdAt,
    updatedAt: file.updatedAt,
  };
}
