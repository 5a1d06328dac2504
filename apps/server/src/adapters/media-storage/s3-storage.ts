import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import type { Config } from '../../config';
import { withTemporaryDirectory } from '../../temporary-directory';
import {
  ObjectNotFoundError,
  StorageFullError,
  validateKey,
  type MediaStorage,
} from './media-storage';

// S3 allows 10,000 parts, which must hold the export of a story of MAX_STORY_BYTES.
const PART_BYTES = 16 * 1024 * 1024;
// A download holds its socket for as long as the listener plays the recording.
const MAX_SOCKETS = 4_096;

async function connectToStore(config: Config) {
  const [sdk, { Upload }] = await Promise.all([
    import('@aws-sdk/client-s3'),
    import('@aws-sdk/lib-storage'),
  ]);
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = config;
  const client = new sdk.S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: accessKeyId ? { accessKeyId, secretAccessKey } : undefined,
    // Not every S3-compatible store implements the SDK's default checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10 * SECOND_MS,
      socketTimeout: 2 * MINUTE_MS,
      httpAgent: { maxSockets: MAX_SOCKETS },
      httpsAgent: { maxSockets: MAX_SOCKETS },
    },
  });
  return { client, Upload, paginateObjects: sdk.paginateListObjectsV2 };
}

function hasHttpStatus(error: unknown, status: number): boolean {
  return (
    (error as { $metadata?: { httpStatusCode?: number } }).$metadata?.httpStatusCode === status
  );
}

/** The SDK loads on first use. */
export function createS3Storage(config: Config, bucket: string): MediaStorage {
  let connection: ReturnType<typeof connectToStore> | undefined;
  const getConnection = () => (connection ??= connectToStore(config));
  const getLocation = (key: string) => ({ Bucket: bucket, Key: validateKey(key) });

  async function* listPages(prefix: string) {
    const { client, paginateObjects } = await getConnection();
    const pages = paginateObjects({ client }, { Bucket: bucket, Prefix: validateKey(prefix) });
    for await (const { Contents = [] } of pages) {
      yield Contents.map(({ Key = '', Size = 0 }) => ({ key: Key, bytes: Size }));
    }
  }

  const storage: MediaStorage = {
    async putObject(key, content) {
      const { client, Upload } = await getConnection();
      const Body =
        content instanceof Uint8Array ? content : Readable.from(content, { objectMode: false });
      const params = { ...getLocation(key), Body };
      try {
        await new Upload({ client, params, partSize: PART_BYTES, queueSize: 2 }).done();
      } catch (error) {
        const isFull = hasHttpStatus(error, 507) || /QuotaExceeded/.test((error as Error).name);
        throw isFull ? new StorageFullError(error) : error;
      }
    },

    async copyObject(sourceKey, key) {
      const { client } = await getConnection();
      await client.copyObject({
        ...getLocation(key),
        CopySource: `${bucket}/${validateKey(sourceKey)}`,
      });
    },

    async getObject(key, range) {
      const { client } = await getConnection();
      try {
        const Range = range && `bytes=${range.start}-${range.end}`;
        return (await client.getObject({ ...getLocation(key), Range })).Body as Readable;
      } catch (error) {
        throw hasHttpStatus(error, 404) ? new ObjectNotFoundError(key) : error;
      }
    },

    async statObject(key) {
      const { client } = await getConnection();
      try {
        return { key, bytes: (await client.headObject(getLocation(key))).ContentLength ?? 0 };
      } catch (error) {
        if (hasHttpStatus(error, 404)) return null;
        throw error;
      }
    },

    withLocalFile: (key, body) =>
      withTemporaryDirectory(async (directory) => {
        const filePath = path.join(directory, 'object');
        const content = await storage.getObject(key);
        await writeFile(filePath, content).finally(() => content.destroy());
        return body(filePath);
      }),

    async *listObjects(prefix) {
      for await (const objects of listPages(prefix)) yield* objects;
    },

    async deleteObjects(prefix) {
      const { client } = await getConnection();
      for await (const objects of listPages(prefix)) {
        if (objects.length === 0) continue;
        const Delete = { Objects: objects.map(({ key }) => ({ Key: key })), Quiet: true };
        const { Errors: [failure] = [] } = await client.deleteObjects({ Bucket: bucket, Delete });
        if (failure) throw new Error(`Deleting key ${failure.Key} failed with ${failure.Code}`);
      }
    },

    async purgeIncompleteWrites(beforeMs) {
      const { client } = await getConnection();
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: bucket });
      for (const { Key, UploadId, Initiated } of Uploads) {
        const upload = { Bucket: bucket, Key, UploadId };
        // SeaweedFS omits Initiated.
        const startedAt = Initiated ?? (await client.listParts(upload)).Parts?.[0]?.LastModified;
        if (startedAt && startedAt.getTime() < beforeMs) await client.abortMultipartUpload(upload);
      }
    },
  };
  return storage;
}
