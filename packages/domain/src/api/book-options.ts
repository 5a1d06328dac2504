import { z } from 'zod';
import { MAX_MEMORY_TITLE_LENGTH } from '../limits';
import { createNullableTextSchema } from '../text';

/** Every option has a default, since a request may leave out `book`. */
export const bookOptionsSchema = z.object({
  title: createNullableTextSchema(MAX_MEMORY_TITLE_LENGTH).default(null),
});
export type BookOptions = z.infer<typeof bookOptionsSchema>;
