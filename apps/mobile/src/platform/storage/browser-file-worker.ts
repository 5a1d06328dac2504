import { wrap, type Remote } from 'comlink';
import type { FileWorkerApi } from './file-worker';

let workerApi: Remote<FileWorkerApi> | null = null;
const pendingRejections = new Set<(error: Error) => void>();

function startWorker(): Remote<FileWorkerApi> {
  const worker = new Worker(new URL('./file-worker', window.location.href));
  worker.onerror = () => {
    workerApi = null;
    for (const reject of pendingRejections) reject(new Error('The file worker failed to start'));
    pendingRejections.clear();
  };
  return wrap(worker);
}

/**
 * Fetching, storing and reading a blob take several milliseconds of the calling thread, which
 * drops frames in a list. The worker is never terminated, since its object URLs would end with it.
 */
export function callFileWorker<T>(call: (api: Remote<FileWorkerApi>) => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    pendingRejections.add(reject);
    call((workerApi ??= startWorker()))
      .finally(() => pendingRejections.delete(reject))
      .then(resolve, reject);
  });
}
