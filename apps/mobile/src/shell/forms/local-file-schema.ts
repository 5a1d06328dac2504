import type { LocalFile } from '@storytelling/client';
import { z } from 'zod';

/** A `LocalFile` inside a draft's value. */
export const localFileSchema: z.ZodType<LocalFile> = z.object({
  path: z.string(),
  mime: z.string(),
  bytes: z.number(),
  sha256: z.string(),
});
