import { mediaApi, SECOND_MS } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import { getTransferTimeoutMs, hasProblemCode, parseErrorResponse } from '../api';
import { ApiError, NetworkError } from '../errors';
import type { AccountContext, OwnFile } from '../replica';

const URL_BATCH_SIZE = 50;
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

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

  /** A connection from before an outage can hang silently, so it must then show progress. */
  function transferFile({ mediaId, file }: OwnFile, url: string) {
    const controller = new AbortController();
    let cancelStallTimer: (() => void) | undefined;
    const resetStallTimer = () => cancelStallTimer?.();
    const unsubscribe = connection.state.subscribe(({ isOnline }) => {
      resetStallTimer();
      if (isOnline) cancelStallTimer = scope.schedule(() => controller.abort(), STALL_TIMEOUT_MS);
    });
    const sendContent = (signal: AbortSignal) =>
      services.fileStore
        .uploadFile(file.path, url, { mime: file.mime, signal, onProgress: resetStallTimer })
        .catch((cause: unknown) => {
          throw new NetworkError(`Upload of mediaId ${mediaId} received no response`, { cause });
        });
    const timeoutMs = getTransferTimeoutMs(file.bytes);
    return scope.runRequest(sendContent, { timeoutMs, signal: controller.signal }).finally(() => {
      unsubscribe();
      resetStallTimer();
    });
  }

  async function putFile(upload: OwnFile, { needsNewUrl }: { needsNewUrl: boolean }) {
    const { mediaId } = upload;
    await urlMutex.runExclusive(async () => {
      if (needsNewUrl) unusedUrls.delete(mediaId);
      if (!unusedUrls.has(mediaId)) await requestUrls(upload);
    });
    const url = unusedUrls.get(mediaId);
    if (url === undefined) {
      throw new ApiError(410, 'item_removed', `No upload URL was issued for mediaId ${mediaId}`);
    }
    const { status, body } = await transferFile(upload, url);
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
