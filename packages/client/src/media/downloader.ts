import { detectMediaType, type MediaFile, type MediaVariant } from '@storytelling/domain';
import { Semaphore } from 'async-mutex';
import { getTransferTimeoutMs } from '../api';
import { NetworkError, StorageFullError } from '../errors';
import type { AccountContext } from '../replica';
import { createUrlLoader } from './download-urls';

const MAX_PARALLEL_DOWNLOADS = 4;

interface Download {
  /** One per caller. A download that has not started is skipped once all are aborted. */
  signals: (AbortSignal | undefined)[];
  completion: Promise<void>;
}

export function createDownloader(
  { services, scope, connection }: AccountContext,
  onStored: (path: string, file: MediaFile, bytes: number) => Promise<void>,
) {
  const loadUrl = createUrlLoader(connection.api);
  const semaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  const downloads = new Map<string, Download>();

  /** Resolves to the response status. A file for which no URL was issued counts as a 404. */
  async function fetchFile(file: MediaFile, url: string | null, path: string): Promise<number> {
    if (url === null) return 404;
    const { status, bytes, headBytes } = await scope.runRequest(
      (signal) =>
        services.fileStore.downloadFile(url, path, signal).catch((cause: unknown) => {
          if (cause instanceof StorageFullError) throw cause;
          throw new NetworkError(`Download of mediaId ${file.id} did not complete`, { cause });
        }),
      { timeoutMs: getTransferTimeoutMs(file.bytes) },
    );
    if (!headBytes) return status;
    // A captive portal answers 200 with a page of its own.
    if (detectMediaType(headBytes) === null) {
      await services.fileStore.deleteFile(path);
      throw new NetworkError(`Download of mediaId ${file.id} is not in a media format`);
    }
    await onStored(path, file, bytes);
    return status;
  }

  /** Stores the variant at `path`, unless the server no longer has the file. */
  function downloadVariant(
    file: MediaFile,
    variant: MediaVariant,
    path: string,
    signal?: AbortSignal,
  ) {
    const activeDownload = downloads.get(path);
    if (activeDownload) {
      activeDownload.signals.push(signal);
      return activeDownload.completion;
    }
    const signals = [signal];
    const transferFile = async (url: string | null) => {
      if (signals.every((callerSignal) => callerSignal?.aborted)) return;
      let status = await fetchFile(file, url, path);
      // The URL can expire while the download is queued.
      if (status === 403) status = await fetchFile(file, await loadUrl(file, variant), path);
      if (![200, 404, 410].includes(status)) {
        throw new NetworkError(`Download of mediaId ${file.id} has status ${status}`);
      }
    };
    // What the user opened goes before the thumbnails of a list.
    const priority = variant === 'thumbnail' ? 0 : 1;
    const completion = loadUrl(file, variant)
      .then((url) => semaphore.runExclusive(() => transferFile(url), 1, priority))
      .finally(() => downloads.delete(path));
    downloads.set(path, { signals, completion });
    return completion;
  }

  return { loadUrl, downloadVariant };
}
