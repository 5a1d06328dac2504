import { z } from 'zod';
import { ENTITY_NAMES, type AnyRow, type EntityName } from '../entities';
import { MAX_MUTATIONS_PER_REQUEST } from '../limits';
import { OPERATIONS } from '../mutations';
import { idSchema } from '../scalars';
import { defineEndpoint, storyParamsSchema } from './endpoint';

// `parseMutation` validates each mutation separately, so that an invalid one fails alone. Only an
// invalid `id` fails the request, since no result could name that mutation.
const unparsedMutationSchema = z.object({
  id: idSchema,
  entity: z
    .unknown()
    .optional()
    .meta({ type: 'string', enum: [...ENTITY_NAMES] }),
  entityId: z.unknown().optional().meta({ type: 'string', format: 'uuid' }),
  operation: z
    .unknown()
    .optional()
    .meta({ type: 'string', enum: [...OPERATIONS] }),
  fields: z.unknown().optional().meta({ type: 'object' }),
  updatedAt: z.unknown().optional().meta({ type: 'string', format: 'date-time' }),
});

const mutationResultSchema = z.object({
  id: idSchema,
  status: z.literal([200, 402, 403, 410, 422]),
  code: z.string().optional(),
  detail: z.string().optional(),
  /** A pull that reaches this sequence includes the mutation's effects. */
  sequence: z.int().optional(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export interface Change {
  entity: EntityName;
  id: string;
  /** Null for a tombstone. */
  row: AnyRow | null;
  /** Set on the tombstone of a row that can no longer be restored. */
  isPurged?: true;
}

const changeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  id: idSchema,
  row: z.record(z.string(), z.unknown()).nullable(),
  isPurged: z.literal(true).optional(),
}) as unknown as z.ZodType<Change>;

// Both routes check the membership inside their own transaction.
export const syncApi = {
  pushMutations: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/mutations',
    summary: 'Apply mutations to a story, in order',
    access: 'session',
    params: storyParamsSchema,
    body: z.object({ mutations: z.array(unparsedMutationSchema).max(MAX_MUTATIONS_PER_REQUEST) }),
    response: z.object({ results: z.array(mutationResultSchema), epoch: idSchema }),
  }),
  pullChanges: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/changes',
    summary: 'Get the rows that changed after a cursor',
    access: 'session',
    params: storyParamsSchema,
    /** An absent or empty cursor, or one from another epoch, starts at the beginning. */
    query: z.object({ cursor: z.string().max(100).optional() }),
    response: z.object({
      changes: z.array(changeSchema),
      cursor: z.string(),
      hasMore: z.boolean(),
      /** The sequence that `cursor` has reached: the story's head when `hasMore` is false. */
      sequence: z.int(),
      epoch: idSchema,
    }),
  }),
};

export const REALTIME_PATH = '/realtime';
/** The WebSocket close code for a missing, invalid or revoked session. */
export const REALTIME_UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The first message of a WebSocket. `hasControlMessages` opts in to `RealtimeControlMessage`. */
export const realtimeHandshakeSchema = z.object({
  token: z.string(),
  hasControlMessages: z.boolean().default(false),
});

export interface ChangeNotification {
  storyId: string;
  sequence: number;
  entityTypes: EntityName[];
}

/**
 * `ready` confirms the subscription. `account` says that `GET /account` has changed, as after a
 * removal. `heartbeat` arrives every 30 s, so that the device can detect a dead connection.
 */
export interface RealtimeControlMessage {
  type: 'ready' | 'account' | 'heartbeat';
}
