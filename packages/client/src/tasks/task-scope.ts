import { NetworkError } from '../errors';
import type { ClientServices } from '../services';

export type TaskScope = ReturnType<typeof createTaskScope>;

/** Owns timers and requests, so that `close` ends all background work at once. */
export function createTaskScope({ scheduler, reportError }: ClientServices) {
  const cancellations = new Set<() => void>();
  let isClosed = false;

  function schedule(callback: () => void, delayMs: number): () => void {
    if (isClosed) return () => undefined;
    const cancelTimer = scheduler.schedule(() => {
      cancellations.delete(cancelTimer);
      callback();
    }, delayMs);
    cancellations.add(cancelTimer);
    return () => {
      cancellations.delete(cancelTimer);
      cancelTimer();
    };
  }

  /** Aborts `request` and rejects with `NetworkError` on timeout, on `signal` and on close. */
  function runRequest<T>(
    request: (signal: AbortSignal) => Promise<T>,
    { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const abort = (message: string) => {
        reject(new NetworkError(message));
        controller.abort();
      };
      const cancel = () => abort('Request was aborted');
      if (isClosed || signal?.aborted) return cancel();

      const cancelTimer = schedule(() => abort(`Request exceeded ${timeoutMs} ms`), timeoutMs);
      cancellations.add(cancel);
      signal?.addEventListener('abort', cancel);
      request(controller.signal)
        .finally(() => {
          cancelTimer();
          cancellations.delete(cancel);
          signal?.removeEventListener('abort', cancel);
        })
        .then(resolve, reject);
    });
  }

  return {
    schedule,
    runRequest,
    isClosed: () => isClosed,
    runInBackground: (task: Promise<unknown>): void => {
      task.catch((error: unknown) => {
        if (!isClosed) reportError(error);
      });
    },
    close: (): void => {
      isClosed = true;
      for (const cancel of cancellations) cancel();
      cancellations.clear();
    },
  };
}
