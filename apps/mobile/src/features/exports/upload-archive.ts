import {
  ApiError,
  NetworkError,
  type AccountClient,
  type ClientServices,
} from '@storytelling/client';
import {
  archiveImportsApi,
  countArchiveParts,
  getArchivePartRange,
  problemSchema,
  SECOND_MS,
} from '@storytelling/domain';
import type { PickedFile } from '../../platform';

const RETRY_DELAY_MS = 3 * SECOND_MS;

export interface UploadProgress {
  percent: number;
  isRetrying: boolean;
}

interface UploadContext extends Pick<ClientServices, 'fetch' | 'scheduler'> {
  api: AccountClient['api'];
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

async function putPart(
  { fetch, signal }: UploadContext,
  url: string,
  body: Uint8Array<ArrayBuffer>,
) {
  const headers = { 'content-type': 'application/octet-stream' };
  const response = await fetch(url, { method: 'PUT', headers, body, signal }).catch(() => null);
  if (response?.status === 204) return;
  const { data: problem } = problemSchema.safeParse(await response?.json().catch(() => null));
  if (!problem) throw new NetworkError('The part received no response from the API');
  throw new ApiError(problem.status, problem.code as ApiError['code'], problem.detail);
}

/** Uploads `file` in parts and starts its import. It retries without a connection until `signal` aborts. */
export async function uploadArchive(context: UploadContext, file: PickedFile): Promise<void> {
  const { api, scheduler, signal, onProgress } = context;

  async function retryUntilSent(percent: number, sendRequest: () => Promise<unknown>) {
    for (let isRetrying = false; ; isRetrying = true) {
      onProgress({ percent, isRetrying });
      try {
        return await sendRequest();
      } catch (error) {
        const isTransient =
          error instanceof NetworkError ||
          (error instanceof ApiError && error.code === 'unavailable');
        if (signal.aborted || !isTransient) throw error;
      }
      await new Promise<void>((resolve) => scheduler.schedule(resolve, RETRY_DELAY_MS));
    }
  }

  const { id, uploadUrl } = await api.call(archiveImportsApi.createImport, {
    body: { bytes: file.size },
  });
  const request = { params: { importId: id } };
  try {
    for (let partIndex = 0; partIndex < countArchiveParts(file.size); partIndex += 1) {
      const { start, end } = getArchivePartRange(file.size, partIndex);
      const part = await file.readBytes(start, end);
      await retryUntilSent(Math.floor((100 * start) / file.size), () =>
        putPart(context, `${uploadUrl}&partIndex=${partIndex}`, part),
      );
    }
    await retryUntilSent(100, () =>
      api.call(archiveImportsApi.completeUpload, request, { signal }),
    );
  } catch (error) {
    // The server also deletes an abandoned upload by itself.
    await api.call(archiveImportsApi.deleteImport, request).catch(() => undefined);
    if (!signal.aborted) throw error;
  }
}
