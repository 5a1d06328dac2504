import {
  MAX_STORY_TEXT_BYTES,
  parseMutation,
  type MutationResult,
  type Role,
} from '@storytelling/domain';
import { defineStatement, type Connection, type TransactionBoundaries } from '../../database';
import { createStoryNotFoundError } from '../../http';
import {
  executeMutation,
  FORBIDDEN,
  listRequiredRows,
  rejectAsInvalid,
  type BatchState,
  type Rejection,
} from './execute-mutation';
import { createStoryRows } from './story-rows';
import { createTextQuota } from './text-quota';

interface StoryLock {
  epoch: string;
  role: Role | null;
  isStoryIdAvailable: boolean;
  storedBytes: number;
  textBytes: number;
  processedSequences: Record<string, number>;
}

const lockStoryStatement = defineStatement<{ lock: StoryLock }>(
  'SELECT lock_story_for_mutations($1, $2) AS lock',
);
const recordProcessedStatement = defineStatement<{ sequence: number }>(
  'SELECT record_processed_mutations($1, $2, $3) AS sequence',
);

interface UnparsedMutation {
  id: string;
  entity?: unknown;
  operation?: unknown;
}

interface MutationBatch {
  storyId: string;
  userId: string;
  hasWriteAccess: boolean;
  /** The server's time. */
  timestamp: string;
  mutations: readonly UnparsedMutation[];
}

function isStoryCreation({ entity, operation }: UnparsedMutation): boolean {
  return entity === 'story' && operation === 'create';
}

/**
 * Executes the mutations in order. `transaction` must run as `userId`. With `boundaries` it commits
 * too, and most batches take two round trips: one that locks and reads, and one that writes.
 */
export async function executeBatch(
  transaction: Connection,
  { mutations, ...context }: MutationBatch,
  boundaries?: TransactionBoundaries,
) {
  const { storyId } = context;
  const rows = createStoryRows(transaction, storyId);
  const entries = mutations.map((input) => ({
    input,
    parsed: parseMutation(input),
    rejection: null as Rejection | null,
  }));
  const [{ lock }] = await Promise.all([
    transaction.executeOne(lockStoryStatement, [storyId, mutations.map(({ id }) => id)]),
    rows.loadRows(
      entries.flatMap(({ parsed }) => (parsed.ok ? listRequiredRows(parsed.mutation) : [])),
    ),
    boundaries?.begun,
  ]);
  // The duplicate check precedes authorization, so a retry succeeds even after a removal.
  const isProcessed = ({ id }: UnparsedMutation) => id in lock.processedSequences;
  const isNewStory = lock.isStoryIdAvailable && mutations.slice(0, 1).some(isStoryCreation);
  const role = isNewStory ? 'owner' : lock.role;
  if (role === null && !mutations.some(isProcessed)) throw createStoryNotFoundError();

  // An imported story has no estimate yet, so it counts as full until it is measured.
  const textBytes = isNewStory ? 0 : lock.textBytes || MAX_STORY_TEXT_BYTES;
  const textQuota = createTextQuota(transaction, rows, { storyId, textBytes });
  const batch: BatchState | null = role && {
    ...context,
    role,
    transaction,
    rows,
    textQuota,
    storedBytes: lock.storedBytes,
  };

  const appliedIds = new Set<string>();
  for (const entry of entries) {
    const { input, parsed } = entry;
    if (isProcessed(input) || appliedIds.has(input.id)) continue;
    const storyRejection = isNewStory ? entries[0]?.rejection : null;
    if (storyRejection) entry.rejection = storyRejection;
    else if (!batch || input.entity === 'membership') entry.rejection = FORBIDDEN;
    else
      entry.rejection = parsed.ok
        ? await executeMutation(batch, parsed.mutation)
        : rejectAsInvalid(parsed.detail);
    if (!entry.rejection) appliedIds.add(input.id);
  }

  const [, recorded] = await Promise.all([
    rows.flushWrites(),
    appliedIds.size > 0
      ? transaction.executeOne(recordProcessedStatement, [
          storyId,
          [...appliedIds],
          textQuota.getUsedBytes(),
        ])
      : undefined,
    boundaries?.commit(),
  ]);
  const results = entries.map(({ input: { id }, rejection }): MutationResult =>
    rejection
      ? { id, ...rejection }
      : { id, status: 200, sequence: lock.processedSequences[id] ?? recorded?.sequence },
  );
  return { results, epoch: lock.epoch };
}
