import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@storytelling/domain';
import { createProcessClient } from '../../child-process';
import type { ImageInput, ImageVariants } from './create-image-variants';
import type { Rejection } from './rejection';

/** Decoders run in a child process, where they can neither crash the API nor occupy its threads. */
export const convertImage = createProcessClient<ImageInput, ImageVariants | Rejection>(
  'adapters/media-conversion/image',
  {
    idleTimeoutMs: MINUTE_MS,
    callTimeoutMs: 10 * MINUTE_MS,
    environment: {
      UV_THREADPOOL_SIZE: String(Math.max(4, availableParallelism())),
      // With an arena per thread, glibc keeps every thread's freed bitmaps.
      MALLOC_ARENA_MAX: '1',
    },
  },
);
