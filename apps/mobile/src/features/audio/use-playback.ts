import { NetworkError } from '@storytelling/client';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../shell';
import { useIsScrolledOut, useIsUnderDialog, useKeepRowMounted } from '../../ui';
import { playbackStore, registerVisibleButton, type Track } from './playback-store';

type UriStatus = 'idle' | 'loading' | 'offline' | 'failed';

export interface PlaybackSource extends Track {
  durationSec: number | null;
  /** Called on each play, since a signed URL expires. Resolves to null for a missing file. */
  getUri: () => Promise<string | null>;
}

/** The state and the commands of one track of the app's single player. */
export function usePlayback({ id, title, file, durationSec, getUri }: PlaybackSource) {
  const { player, recorder, reportError } = useServices();
  const trackState = useStore(player.state, (state) => (state.trackId === id ? state : null));
  // A recycled list row keeps this state when its `id` changes.
  const [uriState, setUriState] = useState<{ id: string; status: UriStatus }>();
  if (uriState && uriState.id !== id) setUriState(undefined);
  const uriStatus = uriState?.status ?? 'idle';
  const setUriStatus = (status: UriStatus) => setUriState({ id, status });
  const latestRequestRef = useRef<object | null>(null);

  const isPreview = file === undefined;
  useEffect(
    () => () => {
      latestRequestRef.current = null;
      if (isPreview && player.state.getState().trackId === id) player.stopPlayback();
    },
    [player, id, isPreview],
  );

  async function playFrom(startSec?: number) {
    const request = (latestRequestRef.current = {});
    setUriStatus('loading');
    try {
      const uri = await getUri();
      if (latestRequestRef.current !== request) return;
      setUriStatus(uri === null ? 'failed' : 'idle');
      // A recording can have started during the request.
      if (uri === null || ['starting', 'recording'].includes(recorder.state.getState().status))
        return;
      playbackStore.setState({ track: { id, title, file } });
      player.playTrack({ id, uri, durationSec }, startSec);
    } catch (error) {
      setUriStatus(error instanceof NetworkError ? 'offline' : 'failed');
      if (!(error instanceof NetworkError)) reportError(error);
    }
  }

  const status = uriStatus === 'idle' ? (trackState?.status ?? 'idle') : uriStatus;
  const isPlaying = status === 'playing' || status === 'loading';
  useKeepRowMounted(isPlaying);
  const buttonRef = useRef<View>(null);
  const isScrolledOut = useIsScrolledOut(buttonRef, isPlaying);
  const isUnderDialog = useIsUnderDialog(isPlaying);
  const isPauseVisible = useIsFocused() && isPlaying && !isScrolledOut && !isUnderDialog;
  useEffect(() => (isPauseVisible ? registerVisibleButton() : undefined), [isPauseVisible]);
  return {
    /** For the Pause button's parent. While it is not visible, a toast offers Pause. */
    buttonRef,
    status,
    isPlaying,
    positionSec: status === 'ended' ? 0 : (trackState?.positionSec ?? 0),
    durationSec: trackState?.durationSec ?? durationSec,
    togglePlayback: () => {
      if (!isPlaying) return void playFrom();
      latestRequestRef.current = null;
      setUriStatus('idle');
      if (trackState) player.pausePlayback();
    },
    seekTo: (positionSec: number) => {
      if (trackState && status !== 'failed') player.seekTo(positionSec);
      else void playFrom(positionSec);
    },
  };
}
