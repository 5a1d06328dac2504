import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '../../platform';
import { useServices } from '../../shell';

/** Receives the files dropped on the browser window while this screen is focused. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void) {
  const { subscribeToDrops } = useServices().filePicker;
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const handleDrop = useEffectEvent(onDrop);
  useEffect(() => {
    if (!isFocused) return;
    return subscribeToDrops?.({
      onDragChange: setIsDragging,
      onDrop: (files) => handleDrop(files),
    });
  }, [subscribeToDrops, isFocused]);
  return { isDragging, isDropSupported: subscribeToDrops !== null };
}
