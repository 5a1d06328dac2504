import { findBlockedEntries, planCancellation } from '../outbox';
import { listUnacknowledgedEntries, type AccountTables, type OutboxEntry } from '../replica';
import type { SyncEngine } from '../sync';
import type { SyncState, SyncStatus } from '../types';

/** An item shows the highest-ranked state of its parts. */
const STATE_RANKS: Record<SyncState, number> = { synced: 0, local: 1, uploading: 2, failed: 3 };
const NO_STATES: ReadonlyMap<string, SyncState> = new Map();

interface PendingItem {
  storyId: string;
  rowStates: Map<string, SyncState>;
  isHeld: boolean;
  uploadCount: number;
}

/** Lists the entries that a 402 holds, with whether the user has deleted their item since. */
function computeHolds(tables: AccountTables): Map<OutboxEntry, { isCancelled: boolean }> {
  const holds = new Map<OutboxEntry, { isCancelled: boolean }>();
  for (const storyId of tables.stories.records.keys()) {
    const [firstHeldEntry] = tables.findHeldEntries(storyId);
    if (!firstHeldEntry) continue;
    const entries = findBlockedEntries(
      listUnacknowledgedEntries(tables, storyId),
      (entry) => entry.isHeld,
    );
    const { removed } = planCancellation([...entries]);
    for (const entry of entries) holds.set(entry, { isCancelled: removed.has(entry) });
  }
  return holds;
}

/** Derives each row's `SyncState` and the counts of `SyncStatus`, for the items that changed. */
export function createPendingWork(
  tables: AccountTables,
  { itemRetries, uploadQueue }: SyncEngine,
  onChange: () => void,
) {
  const items = new Map<string, PendingItem>();
  const statesByStoryId = new Map<string, Map<string, SyncState>>();
  const storageProblems = new Map<string, SyncStatus['storageProblem']>();
  const counts = { pendingItemCount: 0, failedItemCount: 0, heldItemCount: 0, uploadCount: 0 };
  const dirtyItemIds = new Set<string>();
  let holds = computeHolds(tables);

  function markDirty(itemId: string | undefined): void {
    if (itemId !== undefined) dirtyItemIds.add(itemId);
    onChange();
  }

  function computeItem(itemId: string): PendingItem | undefined {
    const item: PendingItem = { storyId: '', rowStates: new Map(), isHeld: false, uploadCount: 0 };
    function addRow(storyId: string, rowId: string, state: SyncState): void {
      item.storyId = storyId;
      for (const id of [rowId, itemId]) {
        const rank = STATE_RANKS[item.rowStates.get(id) ?? 'synced'];
        if (STATE_RANKS[state] > rank) item.rowStates.set(id, state);
      }
    }
    for (const entry of tables.findItemEntries(itemId)) {
      if (entry.acknowledgement || holds.get(entry)?.isCancelled) continue;
      const state = itemRetries.isExhausted(itemId) ? 'failed' : 'local';
      addRow(entry.storyId, entry.mutation.entityId, state);
      item.isHeld ||= holds.has(entry);
    }
    storageProblems.delete(itemId);
    for (const { storyId, mediaId, retainedSinceMs } of tables.findRowUploads(itemId)) {
      if (retainedSinceMs !== null) continue;
      addRow(storyId, mediaId, uploadQueue.getSyncState(mediaId));
      item.uploadCount += 1;
      const storageProblem = uploadQueue.getStorageProblem(mediaId);
      if (storageProblem) storageProblems.set(itemId, storageProblem);
    }
    return item.rowStates.size > 0 ? item : undefined;
  }

  function addToCounts(itemId: string, item: PendingItem | undefined, sign: 1 | -1): void {
    if (!item) return;
    counts.pendingItemCount += sign;
    counts.uploadCount += sign * item.uploadCount;
    if (item.isHeld) counts.heldItemCount += sign;
    if (item.rowStates.get(itemId) === 'failed') counts.failedItemCount += sign;
  }

  /** Call it between transactions. A story's map of states is replaced only when a state changes. */
  function updateItems(): void {
    const copiedStoryIds = new Set<string>();
    function setState(storyId: string, rowId: string, state: SyncState | undefined): void {
      const states = statesByStoryId.get(storyId);
      if (states?.get(rowId) === state) return;
      if (!copiedStoryIds.has(storyId)) statesByStoryId.set(storyId, new Map(states));
      copiedStoryIds.add(storyId);
      if (state) statesByStoryId.get(storyId)?.set(rowId, state);
      else statesByStoryId.get(storyId)?.delete(rowId);
    }

    for (const itemId of dirtyItemIds) {
      const [previous, next] = [items.get(itemId), computeItem(itemId)];
      addToCounts(itemId, previous, -1);
      addToCounts(itemId, next, 1);
      for (const item of [previous, next]) {
        item?.rowStates.forEach((_state, id) =>
          setState(item.storyId, id, next?.rowStates.get(id)),
        );
      }
      if (next) items.set(itemId, next);
      else items.delete(itemId);
    }
    dirtyItemIds.clear();
  }

  for (const table of [tables.outbox, tables.uploads]) {
    for (const { item } of table.records.values()) dirtyItemIds.add(item.id);
    table.subscribeToWrites(({ previous, next }) => markDirty((next ?? previous)?.item.id));
  }
  tables.outbox.subscribe(() => {
    const previousHolds = holds;
    holds = computeHolds(tables);
    for (const entry of [...previousHolds.keys(), ...holds.keys()]) {
      if (previousHolds.get(entry)?.isCancelled !== holds.get(entry)?.isCancelled)
        markDirty(entry.item.id);
    }
  });
  itemRetries.subscribeToChangedKeys(markDirty);
  uploadQueue.subscribe((mediaId) => markDirty(tables.uploads.records.get(mediaId)?.item.id));
  updateItems();

  return {
    counts,
    updateItems,
    getSyncStates: (storyId: string) => statesByStoryId.get(storyId) ?? NO_STATES,
    getStorageProblem: () => storageProblems.values().next().value ?? null,
  };
}
