import { selectMemoryFiles, selectTimeline, type StoryState } from '@storytelling/client';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../shell';

/** Reads and indexes `storyId` while the screen has the focus, so that opening it only renders. */
export function usePreloadedStory(storyId: string | undefined): void {
  const account = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (storyId === undefined) return;
      const unsubscribe = account.getStoryStore(storyId).subscribe((state: StoryState) => {
        if (state.status !== 'ready' || !state.isComplete) return;
        unsubscribe();
        const [memoryId = ''] = state.view.tables.memory.keys();
        selectTimeline(state.view);
        selectMemoryFiles(state.view, memoryId);
      });
      const releaseStory = account.retainStory(storyId);
      return () => {
        unsubscribe();
        releaseStory();
      };
    }, [account, storyId]),
  );
}
