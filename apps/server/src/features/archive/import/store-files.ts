import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { getMediaKind, MAX_STORY_BYTES } from '@storytelling/domain';
import { listImageSegments } from '../../../adapters/media-conversion';
import { ProblemError } from '../../../http';
import type { ServerServices } from '../../../services';
import type { AttemptContext } from '../../exports';
import { getUploadKey, getVariantKey, verifyContent, writeVariants } from '../../media';
import { listFiles, type ManifestEntry, type ManifestFile } from '../manifest';
import { ArchiveError, checkLimit } from './archive-error';
import type { OpenArchive } from './open-archive';
import type { RowMapper } from './row-mapper';

const CONCURRENCY = 4;
/** An image is held in memory, and no exported one comes near this. */
const MAX_ARCHIVED_IMAGE_BYTES = 32 * 1024 * 1024;

interface ImportContext extends AttemptContext {
  services: ServerServices;
  archive: OpenArchive;
  rowMapper: RowMapper;
}

interface ImportedFile {
  file: ManifestFile;
  memoryId: string | null;
  /** The entry that becomes the row's upload. */
  source: ManifestEntry;
}

async function* readVerifiedEntry({ archive }: ImportContext, entry: ManifestEntry) {
  try {
    yield* verifyContent(archive.readFile(entry), entry);
  } catch (error) {
    throw error instanceof ProblemError
      ? new ArchiveError('damaged', error.message, entry.path)
      : error;
  }
}

/** Removing the metadata that the export added restores the stored JPEG byte for byte. */
async function storeImage(context: ImportContext, key: string, entry: ManifestEntry) {
  checkLimit('Image size', entry.bytes, MAX_ARCHIVED_IMAGE_BYTES);
  // `buffer` of node:stream/consumers would copy the file three times.
  const chunks = (await Readable.from(readVerifiedEntry(context, entry)).toArray()) as Buffer[];
  const segments = listImageSegments((chunks.length === 1 && chunks[0]) || Buffer.concat(chunks));
  if (!segments) throw new ArchiveError('damaged', 'The entry is not a JPEG', entry.path);
  await context.services.mediaStorage.putObject(key, Readable.from(segments));
  const hash = createHash('sha256');
  for (const segment of segments) hash.update(segment);
  return {
    bytes: segments.reduce((sum, { length }) => sum + length, 0),
    sha256: hash.digest('hex'),
  };
}

async function storeAudio(context: ImportContext, key: string, entry: ManifestEntry) {
  await context.services.mediaStorage.putObject(key, readVerifiedEntry(context, entry));
  return { bytes: entry.bytes, sha256: entry.sha256 };
}

/** Stores a file's objects, and resolves to its row. */
async function storeFile(context: ImportContext, { file, memoryId, source }: ImportedFile) {
  const { services, rowMapper, signal } = context;
  const { content, original: _original, missingReason: _missingReason, ...fields } = file;
  const row = {
    ...rowMapper.toRow(fields),
    memoryId: rowMapper.mapId(memoryId),
    mime: source.mime,
  };
  const isImage = getMediaKind(source.mime) === 'image';
  const digest = await (isImage ? storeImage : storeAudio)(context, getUploadKey(row), source);
  if (!isImage && content) {
    await storeAudio(context, getVariantKey(row, 'full'), content);
    return { ...row, ...digest, status: 'ready' };
  }
  const result = await writeVariants(services, row, { signal, isLowPriority: true });
  if (isImage && result.rejectionReason) {
    throw new ArchiveError('damaged', `The image is ${result.rejectionReason}`, source.path);
  }
  return { ...row, ...digest, ...result, status: result.rejectionReason ? 'rejected' : 'ready' };
}

export type MediaFileRow = Awaited<ReturnType<typeof storeFile>>;

/** Verifies and stores every file that the archive holds. No write is in progress when it settles. */
export async function storeFiles(context: ImportContext): Promise<MediaFileRow[]> {
  const files = listFiles(context.archive.manifest).flatMap(({ file, memoryId }) => {
    const source = file.original ?? file.content;
    return source ? [{ file, memoryId, source }] : [];
  });
  const totalBytes = files.reduce((sum, { source }) => sum + source.bytes, 0);
  checkLimit('Story size', totalBytes, MAX_STORY_BYTES);

  const rows: MediaFileRow[] = [];
  const queue = files.values();
  const failure = new AbortController();
  const signal = AbortSignal.any([context.signal, failure.signal]);
  let storedBytes = 0;
  async function drainQueue(): Promise<void> {
    for (const file of queue) {
      signal.throwIfAborted();
      rows.push(await storeFile({ ...context, signal }, file));
      storedBytes += file.source.bytes;
      context.reportProgress(storedBytes / totalBytes);
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENCY }, () =>
      drainQueue().catch((error: unknown) => failure.abort(error)),
    ),
  );
  failure.signal.throwIfAborted();
  return rows;
}
