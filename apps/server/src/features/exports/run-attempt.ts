import { StorageFullError } from '../../adapters/media-storage';
import type { ServerServices } from '../../services';

const MAX_ATTEMPTS = 3;
const PROGRESS_INTERVAL_MS = 500;

export interface AttemptContext {
  /** Aborts on shutdown, and when the result is no longer needed. */
  signal: AbortSignal;
  /** Takes the completed fraction, from 0 to 1. It only sets a variable, so it can be called often. */
  reportProgress: (fraction: number) => void;
}

interface Attempt {
  run: (context: AttemptContext) => Promise<unknown>;
  /** Resolves to false when the job's row was deleted or belongs to a later attempt. */
  saveProgress: (progressPercent: number) => Promise<boolean>;
  saveFailure: (reason: 'storage_full' | 'internal_error') => Promise<unknown>;
}

/** Runs one attempt of a job that a user waits for, and so is retried only a few times. */
export async function runAttempt(
  { logger }: ServerServices,
  job: { signal: AbortSignal; attemptCount: number },
  { run, saveProgress, saveFailure }: Attempt,
): Promise<void> {
  const cancellation = new AbortController();
  let progressPercent = 0;
  const timer = setInterval(() => {
    saveProgress(progressPercent).then(
      (isCurrent) => isCurrent || cancellation.abort(),
      (error: unknown) => logger.warn({ err: error }, 'Saving job progress failed'),
    );
  }, PROGRESS_INTERVAL_MS);
  try {
    if (job.attemptCount > MAX_ATTEMPTS) {
      throw new Error(`attemptCount ${job.attemptCount} exceeds MAX_ATTEMPTS (${MAX_ATTEMPTS})`);
    }
    await run({
      signal: AbortSignal.any([job.signal, cancellation.signal]),
      reportProgress(fraction) {
        progressPercent = Math.max(progressPercent, Math.min(99, Math.floor(fraction * 100) || 0));
      },
    });
  } catch (error) {
    if (cancellation.signal.aborted) return;
    const isStorageFull = error instanceof StorageFullError;
    if (!isStorageFull && job.attemptCount < MAX_ATTEMPTS) throw error;
    logger.error({ err: error }, 'Job failed and will not be retried');
    await saveFailure(isStorageFull ? 'storage_full' : 'internal_error');
  } finally {
    clearInterval(timer);
  }
}
