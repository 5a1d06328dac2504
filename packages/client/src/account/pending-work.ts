import { findBlockedEntries, planCancellation } from '../outbox';
import { listQueuedUploads, listUnacknowledgedEntries, type AccountTables } from '../replica';
import type { SyncEngine } from '../sync';
import type { SyncState, SyncStatus } from '../types';

/** An item shows the highest-ranked state of its parts. */
const STATE_RANKS: Record<SyncState, number> = { synced: 0, local: 1, uploading: 2, failed: 3 };

/** Derives each row's `SyncState`, and the counts of `SyncStatus`, from the two queues. */
export function summarizePendingWork(
  tables: AccountTables,
  { itemRetries, uploadQueue }: SyncEngine,
) {
  const statesByStoryId = new Map<string, Map<string, SyncState>>();
  const pendingItemIds = new Set<string>();
  const failedItemIds = new Set<string>();
  const heldItemIds = new Set<string>();

  function addRow(storyId: string, rowId: string, itemId: string, state: SyncState): void {
    const states = statesByStoryId.get(storyId);
    for (const id of [rowId, itemId]) {
      if (STATE_RANKS[state] > STATE_RANKS[states?.get(id) ?? 'synced']) states?.set(id, state);
    }
    pendingItemIds.add(itemId);
    if (state === 'failed') failedItemIds.add(itemId);
  }

  for (const storyId of tables.stories.records.keys()) {
    statesByStoryId.set(storyId, new Map());
    const entries = listUnacknowledgedEntries(tables, storyId);
    const heldEntries = findBlockedEntries(entries, ({ isHeld }) => isHeld);
    const cancelledEntries = planCancellation([...heldEntries]).removed;
    for (const entry of entries) {
      if (cancelledEntries.has(entry)) continue;
      const { mutation, item } = entry;
      addRow(
        storyId,
        mutation.entityId,
        item.id,
        itemRetries.isExhausted(item.id) ? 'failed' : 'local',
      );
      if (heldEntries.has(entry)) heldItemIds.add(item.id);
    }
  }

  const uploads = listQueuedUploads(tables);
  let storageProblem: SyncStatus['storageProblem'] = null;
  for (const { storyId, mediaId, item } of uploads) {
    addRow(storyId, mediaId, item.id, uploadQueue.getSyncState(mediaId));
    storageProblem ??= uploadQueue.getStorageProblem(mediaId);
  }

  return {
    statesByStoryId,
    storageProblem,
    queuedUploadCount: uploads.length,
    itemCounts: {
      pendingItemCount: pendingItemIds.size,
      failedItemCount: failedItemIds.size,
      heldItemCount: heldItemIds.size,
    },
  };
}
