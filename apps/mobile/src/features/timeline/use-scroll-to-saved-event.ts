import { useIsFocused, useLocalSearchParams, router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ListRef } from '../../ui/layout/list';
import type { TimelineRow } from './timeline-rows';

/** Scrolls once to the event that the editor names in `savedEventId`. Returns the list's ref. */
export function useScrollToSavedEvent(rows: readonly TimelineRow[]) {
  const listRef = useRef<ListRef>(null);
  const isFocused = useIsFocused();
  const { savedEventId } = useLocalSearchParams<{ savedEventId?: string }>();
  const index = isFocused && savedEventId ? rows.findIndex((row) => row.key === savedEventId) : -1;
  useEffect(() => {
    if (index === -1) return;
    router.setParams({ savedEventId: undefined });
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }, [index]);
  return listRef;
}
