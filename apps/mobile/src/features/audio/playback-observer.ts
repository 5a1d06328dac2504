import type { StoryState } from '@storytelling/client';
import type { MediaFile } from '@storytelling/domain';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useServices, useSession } from '../../shell';
import { usePersistentToast } from '../../ui';
import { messages } from './messages';
import { playbackStore } from './playback-store';

/** The row of `file` outlives its memory until the server has the deletion. */
function hasFile(state: StoryState, file: MediaFile): boolean {
  if (state.status !== 'ready' || file.memoryId === null) return false;
  const { memory, mediaFile } = state.view.tables;
  return memory.has(file.memoryId) && mediaFile.has(file.id);
}

/** Stops the player once `file`, its story or the account has left the device. */
function useStopOnRemoval(file: MediaFile | undefined): void {
  const { player } = useServices();
  const session = useSession();
  const account = session.status === 'signedOut' ? null : session.account;
  useEffect(() => {
    if (!file) return;
    if (!account) return player.stopPlayback();
    const releaseStory = account.retainStory(file.storyId);
    const unsubscribe = account.getStoryStore(file.storyId).subscribe((state) => {
      if (!hasFile(state, file)) player.stopPlayback();
    });
    return () => {
      unsubscribe();
      releaseStory();
    };
  }, [player, account, file]);
}

/** Follows playback across screens, and offers Pause in a toast while no player is visible. */
export function PlaybackObserver() {
  const t = useMessages(messages);
  const { player } = useServices();
  const { track, visibleButtonCount } = useStore(playbackStore);
  const status = useStore(player.state, (state) =>
    state.trackId === track?.id ? state.status : 'idle',
  );
  // A paused track counts too, since the lock screen or a media key can resume it.
  useStopOnRemoval(status === 'idle' ? undefined : track?.file);
  const isToastNeeded = (status === 'playing' || status === 'loading') && visibleButtonCount === 0;
  const toast = useMemo(
    () =>
      track && {
        message: t('playing', { title: track.title }),
        action: { label: t('pause'), icon: Pause, onPress: player.pausePlayback },
      },
    [t, player, track],
  );
  usePersistentToast(isToastNeeded ? toast : null);
  return null;
}
