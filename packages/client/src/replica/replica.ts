import type { Database, Transaction } from '../storage';
import { createEmitter } from '../tasks';
import { readConfirmedRows } from './confirmed-rows';
import { listAffectedRows, listEntries, type AccountTables } from './records';
import { replayEntries } from './replay';
import { applyRowChanges, toStoryTables } from './row-maps';
import { summarizeStory } from './story-summary';
import { createStoryTransaction, type StoryRows, type StoryTransaction } from './story-transaction';

const MAX_UNRETAINED_STORIES = 2;

interface ReplicaOptions {
  database: Database;
  tables: AccountTables;
  userId: string;
  getServerTime: () => number;
}

export type Replica = ReturnType<typeof createReplica>;

/** Holds in memory the rows of the retained and of the most recently used stories. */
export function createReplica({ database, tables, userId, getServerTime }: ReplicaOptions) {
  /** Least recently used first. */
  const loadedStories = new Map<string, StoryRows>();
  const retainCounts = new Map<string, number>();
  const changedStoryIds = createEmitter<string>();

  function evictStories(): void {
    const unretainedIds = [...loadedStories.keys()].filter((id) => !retainCounts.get(id));
    for (const storyId of unretainedIds.slice(0, -MAX_UNRETAINED_STORIES)) {
      loadedStories.delete(storyId);
      changedStoryIds.emit(storyId);
    }
  }

  async function readRows(transaction: Transaction, storyId: string): Promise<StoryRows> {
    const confirmed = await readConfirmedRows(transaction, storyId);
    const entries = listEntries(tables, storyId);
    const changes = replayEntries(confirmed, entries, entries.flatMap(listAffectedRows), userId);
    return { confirmed, view: applyRowChanges(confirmed, changes) };
  }

  /** Loads the story if needed and runs `work`. The result becomes visible once it is durable. */
  function updateStory<T>(storyId: string, work: (story: StoryTransaction) => T | Promise<T>) {
    return database.transact(async (transaction) => {
      const story = createStoryTransaction(
        { transaction, tables, storyId, userId, serverTimeMs: getServerTime() },
        loadedStories.get(storyId) ?? (await readRows(transaction, storyId)),
      );
      const initialRecord = story.getRecord();
      const result = await work(story);
      const rows = story.getRows();
      const record = story.getRecord();
      if (record && (record !== initialRecord || rows.view !== story.initialView)) {
        story.updateRecord({ summary: summarizeStory(toStoryTables(rows.view), record, userId) });
      }
      transaction.afterCommit(() => {
        loadedStories.delete(storyId);
        if (record) loadedStories.set(storyId, rows);
        changedStoryIds.emit(storyId);
        evictStories();
      });
      return result;
    });
  }

  /** Prevents the eviction of `storyId` until the returned function is called. */
  function retainStory(storyId: string): () => void {
    const addToCount = (delta: number) =>
      retainCounts.set(storyId, (retainCounts.get(storyId) ?? 0) + delta);
    let isReleased = false;
    addToCount(1);
    return () => {
      if (!isReleased) addToCount(-1);
      isReleased = true;
    };
  }

  return {
    updateStory,
    retainStory,
    subscribe: changedStoryIds.subscribe,
    findView: (storyId: string) => loadedStories.get(storyId)?.view,
  };
}
