import { toTimestamp, type Clock } from '@storytelling/domain';
import { createStore } from 'zustand/vanilla';
import type { Draft, DraftStore } from '../types';
import type { Database, Transaction } from './database';
import type { FileDirectory } from './file-directory';
import type { RecordTable } from './record-table';

interface DraftStoreOptions {
  database: Database;
  table: RecordTable<Draft>;
  files: FileDirectory;
  clock: Clock;
}

export function listDraftPaths(table: RecordTable<Draft>): string[] {
  return [...table.records.values()].flatMap((draft) => draft.filePaths);
}

export function createDraftStore({ database, table, files, clock }: DraftStoreOptions): DraftStore {
  const drafts = createStore<ReadonlyMap<string, Draft>>(() => new Map(table.records));
  /** The latest write to each key that is not yet durable. Null is a deletion. */
  const pendingWrites = new Map<string, Draft | null>();

  function publishDrafts(): void {
    const visibleDrafts = new Map(table.records);
    for (const [key, draft] of pendingWrites) {
      if (draft) visibleDrafts.set(key, draft);
      else visibleDrafts.delete(key);
    }
    drafts.setState(visibleDrafts, true);
  }

  /** Shows `draft` at once, for an editor that opens again while the database is busy. */
  function writeDraft<T>(key: string, draft: Draft | null, work: (transaction: Transaction) => T) {
    pendingWrites.set(key, draft);
    publishDrafts();
    return database.transact(work).finally(() => {
      if (pendingWrites.get(key) !== draft) return;
      pendingWrites.delete(key);
      publishDrafts();
    });
  }

  table.subscribe(publishDrafts);

  return {
    drafts,
    createFilePath: files.createFilePath,
    importFile: files.importFile,
    // Each queued transaction stores the latest value, so all but the first write nothing.
    saveDraft(input) {
      const draft = { ...input, updatedAt: toTimestamp(clock.now()) };
      return writeDraft(draft.key, draft, (transaction) =>
        table.put(transaction, draft.key, pendingWrites.get(draft.key) ?? draft),
      );
    },
    saveDrafts: (inputs) =>
      database.transact((transaction) => {
        const updatedAt = toTimestamp(clock.now());
        for (const input of inputs) table.put(transaction, input.key, { ...input, updatedAt });
      }),
    async deleteDraft(key, options) {
      const paths = await writeDraft(key, null, (transaction) => {
        const filePaths = table.records.get(key)?.filePaths ?? [];
        table.delete(transaction, key);
        return filePaths;
      });
      if (!options?.keepsFiles) await files.deleteUnretainedFiles(paths);
    },
  };
}
