import { NetworkError } from '@storytelling/client';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../shell';
import { useKeepRowMounted } from '../../ui';

type UriStatus = 'idle' | 'loading' | 'offline' | 'failed';

export interface PlaybackSource {
  id: string;
  durationSec: number | null;
  /** Called on each play, since a signed URL expires. Resolves to null for a missing file. */
  getUri: () => Promise<string | null>;
}

/** The state and the commands of one track of the app's single player. */
export function usePlayback({ id, durationSec, getUri }: PlaybackSource) {
  const { player, reportError } = useServices();
  const trackState = useStore(player.state, (state) => (state.trackId === id ? state : null));
  // A recycled list row keeps this state when its `id` changes.
  const [uriState, setUriState] = useState<{ id: string; status: UriStatus }>();
  if (uriState && uriState.id !== id) setUriState(undefined);
  const uriStatus = uriState?.status ?? 'idle';
  const setUriStatus = (status: UriStatus) => setUriState({ id, status });
  const latestRequestRef = useRef<object | null>(null);

  useEffect(
    () => () => {
      latestRequestRef.current = null;
      if (player.state.getState().trackId === id) player.pausePlayback();
    },
    [player, id],
  );

  async function playFrom(startSec?: number) {
    const request = (latestRequestRef.current = {});
    setUriStatus('loading');
    try {
      const uri = await getUri();
      if (latestRequestRef.current !== request) return;
      setUriStatus(uri === null ? 'failed' : 'idle');
      if (uri !== null) player.playTrack({ id, uri, durationSec }, startSec);
    } catch (error) {
      setUriStatus(error instanceof NetworkError ? 'offline' : 'failed');
      if (!(error instanceof NetworkError)) reportError(error);
    }
  }

  const status = uriStatus === 'idle' ? (trackState?.status ?? 'idle') : uriStatus;
  const isPlaying = status === 'playing' || status === 'loading';
  const isPlayingOffscreen = useKeepRowMounted(isPlaying);
  return {
    status,
    isPlaying,
    isPlayingOffscreen,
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
