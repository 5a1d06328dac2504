import { toTimestamp, type Clock } from '@storytelling/domain';
import { createStore } from 'zustand/vanilla';
import type { Draft, DraftStore } from '../types';
import type { Database } from './database';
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
  table.subscribe(() => drafts.setState(new Map(table.records), true));
  const latestDrafts = new Map<string, Draft>();

  return {
    drafts,
    createFilePath: files.createFilePath,
    importFile: files.importFile,
    // Each queued transaction stores the latest value, so all but the first write nothing.
    saveDraft(input) {
      const draft = { ...input, updatedAt: toTimestamp(clock.now()) };
      latestDrafts.set(draft.key, draft);
      return database.transact((transaction) => {
        const latestDraft = latestDrafts.get(draft.key) ?? draft;
        if (latestDraft === draft) latestDrafts.delete(draft.key);
        table.put(transaction, draft.key, latestDraft);
      });
    },
    async deleteDraft(key) {
      const paths = await database.transact((transaction) => {
        const filePaths = table.records.get(key)?.filePaths ?? [];
        table.delete(transaction, key);
        return filePaths;
      });
      await files.deleteUnretainedFiles(paths);
    },
  };
}
