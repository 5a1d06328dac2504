import { Readable } from 'node:stream';
import {
  countArchiveParts,
  getArchivePartRange,
  importParamsSchema,
  toTimestamp,
} from '@storytelling/domain';
import { RandomAccessReader } from 'yauzl';
import { z } from 'zod';
import type { MediaStorage } from '../../../adapters/media-storage';
import { defineJob } from '../../../jobs';

const MAX_CACHED_PARTS = 6;

export const getPartPrefix = (importId: string) => `imports/${importId}/`;
export const getPartKey = (importId: string, partIndex: number) =>
  `${getPartPrefix(importId)}${partIndex}`;

/** A failure of the media store, which unlike an error of the ZIP parser calls for a retry. */
export class PartReadError extends Error {
  override name = 'PartReadError';
}

/** Reads the stored parts as one file, with no copy on the worker's disk. */
export class UploadedArchiveReader extends RandomAccessReader {
  // The ZIP parser makes several small reads per entry.
  readonly #cachedParts = new Map<number, Promise<Buffer>>();

  constructor(
    private readonly mediaStorage: MediaStorage,
    readonly upload: { id: string; bytes: number },
  ) {
    super();
  }

  #readPart(partIndex: number): Promise<Buffer> {
    const part =
      this.#cachedParts.get(partIndex) ??
      this.mediaStorage
        .getObject(getPartKey(this.upload.id, partIndex))
        .then(async (content) => Buffer.concat((await content.toArray()) as Buffer[]))
        .catch((cause: unknown) => {
          throw new PartReadError(`Reading partIndex ${partIndex} failed`, { cause });
        });
    this.#cachedParts.set(partIndex, part);
    const [oldestIndex = partIndex] = this.#cachedParts.keys();
    if (this.#cachedParts.size > MAX_CACHED_PARTS) this.#cachedParts.delete(oldestIndex);
    return part;
  }

  async *#readRange(start: number, end: number): AsyncGenerator<Buffer> {
    for (let offset = start; offset < Math.min(end, this.upload.bytes);) {
      const partIndex = countArchiveParts(offset + 1) - 1;
      const range = getArchivePartRange(this.upload.bytes, partIndex);
      yield (await this.#readPart(partIndex)).subarray(offset - range.start, end - range.start);
      offset = range.end;
    }
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.#readRange(start, end), { objectMode: false });
  }
}

/** A trigger enqueues it by name when an import ends or is deleted. */
export const deleteUploadedArchiveJob = defineJob({
  name: 'delete_uploaded_archive',
  payloadSchema: importParamsSchema,
  run: ({ mediaStorage }, { importId }) => mediaStorage.deleteObjects(getPartPrefix(importId)),
});

export const purgeExpiredImportsJob = defineJob({
  name: 'purge_expired_imports',
  payloadSchema: z.object({}),
  schedule: '41 * * * *',
  async run({ clock, database: { db } }) {
    await db
      .deleteFrom('archiveImport')
      .where('expiresAt', '<=', toTimestamp(clock.now()))
      .execute();
  },
});
