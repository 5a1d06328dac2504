import type { ReadonlyStore, StoryState } from '@storytelling/client';
import { useEffect } from 'react';
import { useClient, useServices } from '../services';

// A paused track stays loaded, and the lock screen or a media key can resume it.

export function useReleasePlaybackOnAccountChange(): void {
  const { session } = useClient();
  const { player } = useServices();
  useEffect(
    () =>
      session.subscribe((state, previousState) => {
        if (previousState.status === 'signedOut') return;
        if (state.status === 'signedOut' || state.account !== previousState.account)
          player.stopPlayback();
      }),
    [session, player],
  );
}

/** Releases a track of the story when it or the story is removed, and on unmount. */
export function useReleaseStoryPlayback(storyStore: ReadonlyStore<StoryState>): void {
  const { player } = useServices();
  useEffect(() => {
    const hasCurrentTrack = (state: StoryState) =>
      state.status === 'ready' &&
      state.view.tables.mediaFile.has(player.state.getState().trackId ?? '');
    const unsubscribe = storyStore.subscribe((state, previousState) => {
      if (hasCurrentTrack(previousState) && !hasCurrentTrack(state)) player.stopPlayback();
    });
    return () => {
      unsubscribe();
      if (hasCurrentTrack(storyStore.getState())) player.stopPlayback();
    };
  }, [storyStore, player]);
}
