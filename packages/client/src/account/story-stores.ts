import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { toStoryTables, type AccountContext } from '../replica';
import type { SyncEngine } from '../sync';
import type { StoryState, SyncState } from '../types';

type SyncStates = ReadonlyMap<string, SyncState>;

/** Returns `previous` when it is shallowly equal to `next`, so that subscribers see no change. */
export function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

export function createStoryStores(
  { scope, connection, tables, replica, userId }: AccountContext,
  engine: SyncEngine,
  requestPublish: () => void,
) {
  const stores = new Map<string, StoreApi<StoryState>>();
  /** Stories whose absence from the device means that the user is no member. */
  const resolvedStoryIds = new Set<string>();
  /** Stories whose lookup failed. It is repeated after the next successful account fetch. */
  const undiscoveredStoryIds = new Set<string>();

  function getStoryStore(storyId: string): StoreApi<StoryState> {
    const store = stores.get(storyId) ?? createStore<StoryState>(() => ({ status: 'loading' }));
    stores.set(storyId, store);
    return store;
  }

  function getStoryState(
    storyId: string,
    previous: StoryState,
    syncStates: SyncStates,
  ): StoryState {
    const record = tables.stories.records.get(storyId);
    if (record) resolvedStoryIds.add(storyId);
    else if (resolvedStoryIds.has(storyId)) return { status: 'notFound' };
    if (!record?.summary) {
      const { isOnline, isExpired } = connection.state.getState();
      return { status: isOnline && !isExpired ? 'loading' : 'unavailable' };
    }
    const rowMaps = replica.findView(storyId);
    if (!rowMaps) return { status: 'loading' };

    const previousView = previous.status === 'ready' ? previous.view : undefined;
    const view = reuseIfEqual(previousView, {
      story: toStoryTables(rowMaps).story.get(storyId) ?? record.summary.story,
      actor: reuseIfEqual(previousView?.actor, { userId, role: record.summary.role }),
      tables: toStoryTables(rowMaps),
      syncStates,
    });
    // A story that was created on this device is whole before its first pull.
    const isComplete = record.isComplete || record.checkpoint === null;
    return { status: 'ready', view, isComplete, pulledSequence: record.checkpoint?.sequence ?? 0 };
  }

  async function loadStory(storyId: string): Promise<void> {
    if (tables.stories.records.has(storyId)) return replica.updateStory(storyId, () => undefined);
    resolvedStoryIds.delete(storyId);
    requestPublish();
    if (await engine.discoverStory(storyId)) resolvedStoryIds.add(storyId);
    else undiscoveredStoryIds.add(storyId);
    requestPublish();
  }

  tables.accounts.subscribe(() => {
    for (const storyId of undiscoveredStoryIds) scope.runInBackground(loadStory(storyId));
    undiscoveredStoryIds.clear();
  });

  return {
    getStoryStore,
    retainStory: (storyId: string): (() => void) => {
      getStoryStore(storyId);
      scope.runInBackground(loadStory(storyId));
      return replica.retainStory(storyId);
    },
    publishStories: (getSyncStates: (storyId: string) => SyncStates): void => {
      for (const [storyId, store] of stores) {
        const previous = store.getState();
        const next = getStoryState(storyId, previous, getSyncStates(storyId));
        store.setState(reuseIfEqual(previous, next), true);
      }
    },
  };
}
