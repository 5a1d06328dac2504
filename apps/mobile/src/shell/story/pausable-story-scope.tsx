import { useMemo, type ReactNode } from 'react';
import { usePausableStore } from '../use-pausable-store';
import { StoryContext, useStoryContext } from './story-context';

interface PausableStoryScopeProps {
  isPaused: boolean;
  children: ReactNode;
}

/** While `isPaused`, a change of the story runs no selector of `children` and renders none of them. */
export function PausableStoryScope({ isPaused, children }: PausableStoryScopeProps) {
  const { storyId, store: liveStore } = useStoryContext();
  const store = usePausableStore(liveStore, isPaused);
  const context = useMemo(() => ({ storyId, store }), [storyId, store]);
  return <StoryContext value={context}>{children}</StoryContext>;
}
