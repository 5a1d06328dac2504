import { router } from 'expo-router';
import { useCallback } from 'react';
import { routes, useStoryId } from '../../shell';
import type { ViewerQuery } from './slides';

export function useOpenViewer(): (memoryId: string, query?: ViewerQuery) => void {
  const storyId = useStoryId();
  return useCallback(
    (memoryId, query) =>
      router.navigate({ pathname: `${routes.memory(storyId, memoryId)}/viewer`, params: query }),
    [storyId],
  );
}
