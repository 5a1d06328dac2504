import { z } from 'zod';
import { localFileSchema } from '../../shell';

/** A recording or an imported audio file inside a draft's value. The draft must retain `path`. */
export const audioInputSchema = z.object({
  path: z.string(),
  /** Null until the recording at `path` has ended and been read back. */
  file: localFileSchema.nullable(),
  durationSec: z.number().nullable(),
  peaks: z.array(z.number()).nullable(),
});
export type AudioInput = z.infer<typeof audioInputSchema>;
