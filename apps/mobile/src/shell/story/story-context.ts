import type { CommitInput, ReadonlyStore, StoryState, StoryView } from '@storytelling/client';
import { isAddedBy } from '@storytelling/domain';
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccount, useUser } from '../account/account-context';

interface StoryContextValue {
  storyId: string;
  store: ReadonlyStore<StoryState>;
}

export const StoryContext = createContext<StoryContextValue | null>(null);

/** The server time of the user's previous visit to the open story, or null on the first. */
export const PreviousVisitContext = createContext<string | null>(null);

export function useStoryContext(): StoryContextValue {
  const context = use(StoryContext);
  if (!context) throw new Error('useStory requires a StoryProvider ancestor');
  return context;
}

export function useStoryId(): string {
  return useStoryContext().storyId;
}

/** Runs `selector` once per view, and keeps its result while the provider unmounts the story. */
function createSnapshotReader<Selection>(
  store: ReadonlyStore<StoryState>,
  selector: (view: StoryView) => Selection,
) {
  let snapshot: { view: StoryView; selection: Selection } | undefined;
  return () => {
    const state = store.getState();
    if (state.status === 'ready' && state.view !== snapshot?.view) {
      snapshot = { view: state.view, selection: selector(state.view) };
    }
    if (!snapshot) throw new Error(`useStory was called while the story status is ${state.status}`);
    return snapshot.selection;
  };
}

/** Reads the open story, and renders again when the identity of `selector`'s result changes. */
export function useStory<Selection>(selector: (view: StoryView) => Selection): Selection {
  const { store } = useStoryContext();
  const readSnapshot = useMemo(() => createSnapshotReader(store, selector), [store, selector]);
  return useSyncExternalStore(store.subscribe, readSnapshot);
}

/** Returns a function that reads the open story in a handler, without a render at each change. */
export function useViewGetter(): () => StoryView {
  const { store } = useStoryContext();
  return useMemo(() => createSnapshotReader(store, (view) => view), [store]);
}

/** False during the first download: an empty list or a missing row may then still be arriving. */
export function useIsStoryComplete(): boolean {
  const { store } = useStoryContext();
  return useSyncExternalStore(store.subscribe, () => {
    const state = store.getState();
    return state.status === 'ready' && state.isComplete;
  });
}

/** Returns `account.commit` for the open story. */
export function useCommit(): (input: CommitInput) => Promise<void> {
  const account = useAccount();
  const storyId = useStoryId();
  return useCallback((input) => account.commit(storyId, input), [account, storyId]);
}

/** Whether someone else added `item` after the user's previous visit to the open story. */
export function useIsNew(item: {
  authorId: string | null;
  createdAt: string;
  isLinkAnswer?: boolean;
}): boolean {
  const previousVisitAt = use(PreviousVisitContext);
  const { id: userId } = useUser();
  return previousVisitAt !== null && !isAddedBy(item, userId) && item.createdAt > previousVisitAt;
}
