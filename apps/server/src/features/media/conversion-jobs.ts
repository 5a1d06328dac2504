import { createReadStream } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getMediaKind, MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import { convertImage, convertImageAtLowPriority } from '../../adapters/media-conversion';
import type { Connection } from '../../database';
import { defineJob, enqueueJob, type Job } from '../../jobs';
import type { ServerServices } from '../../services';
import { withTemporaryDirectory } from '../../temporary-directory';
import { deleteMediaObjectsJob } from './deletion-jobs';
import { findMediaFile, mediaPayloadSchema, type MediaPayload } from './job-payload';
import { advanceStatus, type MediaFileResult } from './media-file-status';
import { getUploadKey, getVariantKey, type StoredMediaFile } from './storage-keys';
import { detectContentMime } from './verify-content';

interface ConversionOptions {
  signal: AbortSignal;
  isLowPriority?: boolean;
}

/** Stores the variants of `file`. A result without `rejectionReason` makes the row ready. */
type VariantWriter = (
  services: ServerServices,
  file: StoredMediaFile,
  source: { filePath: string; mime: string } & ConversionOptions,
) => Promise<MediaFileResult>;

const writeImageVariants: VariantWriter = async ({ mediaStorage }, file, source) => {
  const convert = source.isLowPriority ? convertImageAtLowPriority : convertImage;
  const result = await convert({ filePath: source.filePath, mime: source.mime });
  if ('rejectionReason' in result) return result;
  const { thumbnail, preview, full, ...measurements } = result;
  const fullKey = getVariantKey(file, 'full');
  await Promise.all([
    mediaStorage.putObject(getVariantKey(file, 'thumbnail'), thumbnail),
    mediaStorage.putObject(getVariantKey(file, 'preview'), preview),
    full
      ? mediaStorage.putObject(fullKey, full)
      : mediaStorage.copyObject(getUploadKey(file), fullKey),
  ]);
  return measurements;
};

const writeAudioVariant: VariantWriter = ({ audioConverter, mediaStorage }, file, source) =>
  withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'full.m4a');
    const result = await audioConverter.convertAudio({ ...source, outputPath });
    if ('rejectionReason' in result) return result;
    const output = createReadStream(outputPath);
    await mediaStorage
      .putObject(getVariantKey(file, 'full'), output)
      .finally(() => output.destroy());
    return result;
  });

/** Stores the variants of a file whose upload is stored, and resolves to its measurements. */
export function writeVariants(
  services: ServerServices,
  file: StoredMediaFile,
  options: ConversionOptions,
) {
  const write = getMediaKind(file.mime) === 'image' ? writeImageVariants : writeAudioVariant;
  return services.mediaStorage.withLocalFile(
    getUploadKey(file),
    async (filePath): Promise<MediaFileResult> => {
      const headBytes = await buffer(
        createReadStream(filePath, { end: MEDIA_TYPE_HEAD_BYTES - 1 }),
      );
      const mime = detectContentMime(headBytes, file.mime);
      if (!mime) return { rejectionReason: 'unsupported' };
      return write(services, file, { ...options, filePath, mime });
    },
  );
}

const runConversion: Job<MediaPayload>['run'] = async (services, payload, context) => {
  const file = await findMediaFile(services.database, payload);
  // An earlier attempt may have written variants after the row was purged.
  if (!file) return deleteMediaObjectsJob.run(services, payload, context);
  if (file.status !== 'uploaded') return;

  const result = await writeVariants(services, file, context);
  const status = result.rejectionReason ? 'rejected' : 'ready';
  await services.database.runAsSystem((transaction) =>
    advanceStatus(transaction, file, { from: 'uploaded', to: status, ...result }),
  );
};

export const convertImageJob = defineJob({
  name: 'convert_image',
  payloadSchema: mediaPayloadSchema,
  // The jobs beyond the core count keep the decoder busy while others wait for the store.
  maxConcurrency: availableParallelism() + 2,
  isCrashIsolated: true,
  run: runConversion,
});

export const convertAudioJob = defineJob({
  name: 'convert_audio',
  payloadSchema: mediaPayloadSchema,
  maxConcurrency: Math.max(2, Math.floor(availableParallelism() / 2)),
  isCrashIsolated: true,
  run: runConversion,
});

export function enqueueConversion(
  transaction: Connection,
  { storyId, memoryId, id, mime }: StoredMediaFile,
): Promise<void> {
  const job = getMediaKind(mime) === 'image' ? convertImageJob : convertAudioJob;
  return enqueueJob(transaction, job, { storyId, memoryId, mediaId: id });
}
