import type { MediaFile } from '@storytelling/domain';
import { createStore } from 'zustand';

export interface Track {
  id: string;
  title: string;
  /** The file of a saved memo, which plays on without its controls. A preview has none. */
  file?: MediaFile;
}

interface PlaybackState {
  /** The track that was started last. */
  track: Track | null;
  /** The playing track can have a Pause button in every mounted tab and screen. */
  visibleButtonCount: number;
}

export const playbackStore = createStore<PlaybackState>(() => ({
  track: null,
  visibleButtonCount: 0,
}));

/** Counts a Pause button as visible until the returned function is called. */
export function registerVisibleButton(): () => void {
  const addToCount = (delta: number) =>
    playbackStore.setState((state) => ({ visibleButtonCount: state.visibleButtonCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
