import { expose } from 'comlink';
import { createObjectUrl, replaceBlob } from './browser-blobs';

interface Download {
  status: number;
  bytes: number;
  headBytes?: Uint8Array;
  objectUrl?: string | null;
}

const controllersByPath = new Map<string, AbortController>();

async function downloadBlob(url: string, path: string, headByteCount: number): Promise<Download> {
  const controller = new AbortController();
  controllersByPath.set(path, controller);
  try {
    // A copy in the HTTP cache would outlive sign-out.
    const response = await fetch(url, { signal: controller.signal, cache: 'no-store' });
    if (response.status !== 200) return { status: response.status, bytes: 0 };
    const blob = await response.blob();
    // A download can be repeated, so it does not wait for a flush.
    await replaceBlob(path, blob, 'relaxed');
    const [head, objectUrl] = await Promise.all([
      blob.slice(0, headByteCount).arrayBuffer(),
      createObjectUrl(path),
    ]);
    return { status: 200, bytes: blob.size, headBytes: new Uint8Array(head), objectUrl };
  } finally {
    if (controllersByPath.get(path) === controller) controllersByPath.delete(path);
  }
}

const fileWorkerApi = {
  downloadBlob,
  abortDownload: (path: string) => controllersByPath.get(path)?.abort(),
  createObjectUrl,
};

export type FileWorkerApi = typeof fileWorkerApi;

expose(fileWorkerApi);
