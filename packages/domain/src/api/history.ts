import { z } from 'zod';
import { MEMORY_TYPES, ROTATION_DEGREES } from '../entities';
import { idSchema, timestampSchema } from '../scalars';
import { defineEndpoint, storyParamsSchema } from './endpoint';

const deletedItemSchema = z.object({
  /** A `mediaFile` is a page or a recording that was removed from a memory that still exists. */
  entity: z.enum(['memory', 'event', 'album', 'comment', 'mediaFile']),
  id: idSchema,
  /** Of the memory itself, or of the memory that the item belongs to. */
  memoryType: z.enum(MEMORY_TYPES).nullable(),
  /** The start of the item's title, name or text. */
  excerpt: z.string().nullable(),
  /** The prompt that the memory answers, which names an item without an `excerpt`. */
  promptId: z.string().nullable(),
  /** The item's first image. No URL is issued for it, but a device may have it cached. */
  image: z
    .object({ id: idSchema, thumbHash: z.string(), rotationDegrees: z.literal(ROTATION_DEGREES) })
    .nullable(),
  authorId: idSchema.nullable(),
  createdAt: timestampSchema,
  deletedAt: timestampSchema,
});
export type DeletedItem = z.infer<typeof deletedItemSchema>;

const revisionSchema = z.object({
  id: z.int(),
  field: z.string(),
  text: z.string(),
  /** When the text was superseded. */
  createdAt: timestampSchema,
});
export type Revision = z.infer<typeof revisionSchema>;

export const historyApi = {
  listDeletedItems: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/deleted-items',
    summary: 'List the items that the caller can restore or purge, latest deletion first',
    access: 'member',
    params: storyParamsSchema,
    response: z.object({ items: z.array(deletedItemSchema) }),
  }),
  listRevisions: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/revisions/:entity/:entityId',
    summary: 'List the earlier texts of an item that the caller can edit, newest first',
    access: 'member',
    params: storyParamsSchema.extend({
      entity: z.enum(['story', 'memory', 'event', 'album', 'place', 'comment']),
      entityId: idSchema,
    }),
    query: z.object({ beforeId: z.coerce.number<number>().int().optional() }),
    response: z.object({ revisions: z.array(revisionSchema), hasMore: z.boolean() }),
  }),
};
