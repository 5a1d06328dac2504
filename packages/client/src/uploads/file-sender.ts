import { mediaApi } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import { getTransferTimeoutMs, hasProblemCode, parseErrorResponse } from '../api';
import { ApiError, NetworkError } from '../errors';
import type { AccountContext, OwnFile } from '../replica';

const URL_BATCH_SIZE = 50;

/**
 * Returns a function that makes one attempt to upload a file, and rejects with `ApiError` or
 * `NetworkError`. A URL request also covers the next files of `listNextUploads`.
 */
export function createFileSender(
  { services, scope, connection }: AccountContext,
  listNextUploads: (maxCount: number) => readonly OwnFile[],
) {
  const urlMutex = new Mutex();
  const unusedUrls = new Map<string, string>();

  async function requestUrls({ storyId, mediaId }: OwnFile): Promise<void> {
    const nextIds = listNextUploads(URL_BATCH_SIZE)
      .filter((upload) => upload.storyId === storyId)
      .map((upload) => upload.mediaId);
    const { urls } = await connection.api.call(mediaApi.createUploadUrls, {
      params: { storyId },
      body: { mediaIds: [...new Set([mediaId, ...nextIds])] },
    });
    for (const [id, url] of Object.entries(urls)) unusedUrls.set(id, url);
  }

  async function putFile(upload: OwnFile, { needsNewUrl }: { needsNewUrl: boolean }) {
    const { mediaId, file } = upload;
    await urlMutex.runExclusive(async () => {
      if (needsNewUrl) unusedUrls.delete(mediaId);
      if (!unusedUrls.has(mediaId)) await requestUrls(upload);
    });
    const url = unusedUrls.get(mediaId);
    if (url === undefined) {
      throw new ApiError(410, 'item_removed', `No upload URL was issued for mediaId ${mediaId}`);
    }
    const { status, body } = await scope.runRequest(
      (signal) =>
        services.fileStore
          .uploadFile(file.path, url, { mime: file.mime, signal, onProgress: () => undefined })
          .catch((cause: unknown) => {
            throw new NetworkError(`Upload of mediaId ${mediaId} received no response`, { cause });
          }),
      { timeoutMs: getTransferTimeoutMs(file.bytes) },
    );
    if (status !== 204) throw parseErrorResponse(status, body);
  }

  return async (upload: OwnFile): Promise<void> => {
    try {
      await putFile(upload, { needsNewUrl: false });
    } catch (error) {
      if (!hasProblemCode(error, 'url_expired')) throw error;
      await putFile(upload, { needsNewUrl: true });
    } finally {
      unusedUrls.delete(upload.mediaId);
    }
  };
}
