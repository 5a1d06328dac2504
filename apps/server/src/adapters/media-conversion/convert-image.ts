import { availableParallelism } from 'node:os';
import { MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { createProcessClient } from '../../child-process';
import type { ImageInput, ImageVariants } from './create-image-variants';
import type { Rejection } from './rejection';

/** Decoders run in a child process, where they can neither crash the API nor occupy its threads. */
const createImageConverter = ({
  threadCount,
  ...options
}: {
  threadCount: number;
  idleTimeoutMs: number;
  isLowPriority?: boolean;
}) =>
  createProcessClient<ImageInput, ImageVariants | Rejection>('adapters/media-conversion/image', {
    ...options,
    callTimeoutMs: 10 * MINUTE_MS,
    environment: {
      UV_THREADPOOL_SIZE: String(threadCount),
      // With an arena per thread, glibc keeps every thread's freed bitmaps.
      MALLOC_ARENA_MAX: '1',
    },
  });

export const convertImage = createImageConverter({
  threadCount: Math.max(4, availableParallelism()),
  idleTimeoutMs: MINUTE_MS,
});

/** Uses a process of its own, so that an import's thousands of images delay no request or upload. */
export const convertImageAtLowPriority = createImageConverter({
  // Whatever its priority, a running thread delays the wake-up of a request, so some cores stay free.
  threadCount: Math.ceil(availableParallelism() / 2),
  idleTimeoutMs: 5 * SECOND_MS,
  isLowPriority: true,
});
