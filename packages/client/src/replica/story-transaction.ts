import type { Change, Role } from '@storytelling/domain';
import type { Transaction } from '../storage';
import { writeConfirmedRows } from './confirmed-rows';
import {
  listAffectedRows,
  sortEntries,
  type AccountTables,
  type OutboxEntry,
  type RowKey,
  type StoryRecord,
} from './records';
import { replayEntries } from './replay';
import { applyRowChanges, type RowMaps } from './row-maps';

export interface StoryRows {
  confirmed: RowMaps;
  /** `confirmed` with the outbox replayed over it. */
  view: RowMaps;
}

interface StoryTransactionOptions {
  transaction: Transaction;
  tables: AccountTables;
  storyId: string;
  userId: string;
  /** The device time, corrected by its offset from the server. */
  serverTimeMs: number;
}

export type StoryTransaction = ReturnType<typeof createStoryTransaction>;

export function createStoryRecord(id: string, initialRole: Role): StoryRecord {
  return {
    id,
    initialRole,
    checkpoint: null,
    isComplete: false,
    hasStaleRows: false,
    visitedAt: null,
    summary: null,
  };
}

/** Writes to one story's rows and outbox, and replays only the rows that the writes affect. */
export function createStoryTransaction(options: StoryTransactionOptions, initialRows: StoryRows) {
  const { transaction, tables, storyId, userId } = options;
  let { confirmed, view } = initialRows;
  let dirtyKeys: RowKey[] = [];
  const affectedIds = new Set<string>();

  function markDirty(keys: readonly RowKey[]): void {
    for (const key of keys) {
      dirtyKeys.push(key);
      affectedIds.add(key.id);
    }
  }

  function getRows(): StoryRows {
    if (dirtyKeys.length > 0) {
      const entries = sortEntries(
        new Set(dirtyKeys.flatMap(({ id }) => [...tables.findRowEntries(id)])),
      );
      view = applyRowChanges(view, replayEntries(confirmed, entries, dirtyKeys, userId));
      dirtyKeys = [];
    }
    return { confirmed, view };
  }

  const getRecord = () => tables.stories.records.get(storyId);

  return {
    ...options,
    /** The view as the user saw it before this transaction. */
    initialView: initialRows.view,
    /** The rows that this transaction may have changed. */
    affectedIds,
    getRows,
    getRecord,
    updateRecord: (fields: Partial<StoryRecord>): void => {
      const record = getRecord();
      if (!record) return;
      const updatedRecord = { ...record, ...fields };
      if (JSON.stringify(updatedRecord) === JSON.stringify(record)) return;
      tables.stories.put(transaction, storyId, updatedRecord);
    },
    putEntry: (entry: OutboxEntry): void => {
      const { mutation } = entry;
      if (tables.outbox.records.get(mutation.id)?.mutation !== mutation) {
        markDirty(listAffectedRows(entry));
      }
      tables.outbox.put(transaction, mutation.id, entry);
    },
    deleteEntry: (entry: OutboxEntry): void => {
      markDirty(listAffectedRows(entry));
      tables.outbox.delete(transaction, entry.mutation.id);
    },
    deleteOwnFile: (mediaId: string): void => {
      tables.uploads.delete(transaction, mediaId);
      tables.uploadedFiles.delete(transaction, mediaId);
    },
    /** Rows of an entity that only a later app version knows are stored, but not loaded. */
    confirmChanges: async (changes: readonly Change[]): Promise<void> => {
      await writeConfirmedRows(transaction, storyId, changes);
      const knownChanges = changes.filter(({ entity }) => entity in confirmed);
      confirmed = applyRowChanges(confirmed, knownChanges);
      markDirty(knownChanges);
    },
  };
}
