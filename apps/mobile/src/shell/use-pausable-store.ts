import type { ReadonlyStore } from '@storytelling/client';
import { useLayoutEffect, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

/** Mirrors `store`, except while `isPaused`, so that a hidden screen does no work for a change. */
export function usePausableStore<State>(
  store: ReadonlyStore<State>,
  isPaused: boolean,
): ReadonlyStore<State> {
  const mirrorStore = useMemo(() => createStore(() => store.getState()), [store]);
  useLayoutEffect(() => {
    if (isPaused) return;
    const copyState = () => mirrorStore.setState(store.getState(), true);
    copyState();
    return store.subscribe(copyState);
  }, [store, mirrorStore, isPaused]);
  return mirrorStore;
}
