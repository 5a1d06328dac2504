import { router } from 'expo-router';
import { useCallback } from 'react';
import { routes, useStoryId } from '../../shell';

export function useOpenMemory(): (memoryId: string) => void {
  const storyId = useStoryId();
  return useCallback((memoryId) => router.navigate(routes.memory(storyId, memoryId)), [storyId]);
}
