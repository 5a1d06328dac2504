import { NetworkError } from '@storytelling/client';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../shell';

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
  const [uriStatus, setUriStatus] = useState<'idle' | 'loading' | 'offline' | 'failed'>('idle');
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
  return {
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
