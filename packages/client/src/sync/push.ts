import { MAX_MUTATIONS_PER_REQUEST, syncApi, type EndpointResponse } from '@storytelling/domain';
import { ApiError } from '../errors';
import {
  findBlockedEntries,
  isFileCreate,
  planRemoval,
  removeConfirmedEntries,
  removeEntries,
} from '../outbox';
import {
  listUnacknowledgedEntries,
  type AccountContext,
  type OutboxEntry,
  type StoryTransaction,
} from '../replica';
import type { RetrySchedule } from '../tasks';
import type { UnsavedReason } from '../types';
import { recordUnsavedItems } from '../unsaved';
import { deleteEmptyMemories, reconcileUploads, restartRetention } from '../uploads';

const MAX_BATCH_BYTES = 256_000;
const REASONS_BY_STATUS = { 403: 'forbidden', 410: 'removed', 422: 'invalid' } as const;
/** These concern the session or the story, and use no attempt of an item. */
const ACCOUNT_PROBLEM_CODES = ['unauthenticated', 'story_not_found', 'rate_limited'];

/** An item that failed before is sent alone, so that it cannot fail its neighbours again. */
function selectBatch(entries: readonly OutboxEntry[], retries: RetrySchedule): OutboxEntry[] {
  const blocked = findBlockedEntries(
    entries,
    ({ isHeld, item }) => isHeld || !retries.isDue(item.id),
  );
  const encoder = new TextEncoder();
  const batch: OutboxEntry[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    if (blocked.has(entry)) continue;
    byteCount += encoder.encode(JSON.stringify(entry.mutation)).length;
    const itemIds = [...new Set([entry.item.id, (batch[0] ?? entry).item.id])];
    if (itemIds.length > 1 && itemIds.some(retries.hasFailures)) break;
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTES) break;
    if (batch.push(entry) === MAX_MUTATIONS_PER_REQUEST) break;
  }
  return batch;
}

/** Returns the reasons of the rollbacks. */
function applyResults(
  story: StoryTransaction,
  { results, epoch }: EndpointResponse<typeof syncApi.pushMutations>,
): Set<UnsavedReason> {
  const reasons = new Map<OutboxEntry, UnsavedReason>();
  for (const { id, status, sequence = 0 } of results) {
    const entry = story.tables.outbox.records.get(id);
    if (!entry) continue;
    if (entry.mutation.operation === 'delete') restartRetention(story, entry.mutation.entityId);
    if (status === 200) story.putEntry({ ...entry, acknowledgement: { sequence, epoch } });
    else if (status === 402) story.putEntry({ ...entry, isHeld: true });
    else reasons.set(entry, REASONS_BY_STATUS[status]);
  }
  removeConfirmedEntries(story);

  const entries = listUnacknowledgedEntries(story.tables, story.storyId);
  // A dependant of a held mutation failed only because its row does not exist yet.
  for (const entry of findBlockedEntries(entries, ({ isHeld }) => isHeld)) reasons.delete(entry);
  const plan = planRemoval(entries, new Set(reasons.keys()));
  const failures = [...plan.removed].map(([entry, root]) => ({
    entry,
    item: entry.item,
    reason: reasons.get(root) ?? 'invalid',
  }));
  recordUnsavedItems(story, failures);
  removeEntries(story, plan);
  deleteEmptyMemories(
    story,
    failures.filter(({ entry }) => isFileCreate(entry.mutation)).map(({ item }) => item),
  );
  recordUnsavedItems(
    story,
    reconcileUploads(story).map(({ item }) => ({ item, reason: 'removed' })),
  );
  return new Set(failures.map(({ reason }) => reason));
}

/** Sends the next batch of the outbox of `storyId`. Resolves to false when nothing is sendable. */
export async function pushBatch(
  { connection, database, tables, replica, rejections }: AccountContext,
  storyId: string,
  retries: RetrySchedule,
): Promise<boolean> {
  // The transaction keeps entries that are not yet durable out of the batch.
  const batch = await database.transact(() =>
    selectBatch(listUnacknowledgedEntries(tables, storyId), retries),
  );
  if (batch.length === 0) return false;
  const itemIds = new Set(batch.map(({ item }) => item.id));
  try {
    const response = await connection.api.call(syncApi.pushMutations, {
      params: { storyId },
      body: { mutations: batch.map(({ mutation }) => mutation) },
    });
    itemIds.forEach(retries.reset);
    const reasons = await replica.updateStory(storyId, (story) => applyResults(story, response));
    reasons.forEach(rejections.emit);
  } catch (error) {
    if (!(error instanceof ApiError) || ACCOUNT_PROBLEM_CODES.includes(error.code)) throw error;
    itemIds.forEach(retries.recordFailure);
  }
  return true;
}
