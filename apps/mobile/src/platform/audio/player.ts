import { createStore } from 'zustand/vanilla';
import type { Player, PlayerState } from '../types';
import type { OpenPlayback, Playback } from './audio-drivers';

const IDLE_STATE: PlayerState = {
  trackId: null,
  status: 'idle',
  positionSec: 0,
  durationSec: null,
};

export function createPlayer(openPlayback: OpenPlayback): Player {
  const state = createStore(() => IDLE_STATE);
  let current: { uri: string; playback: Playback } | null = null;

  function seekTo(requestedSec: number): void {
    if (!current) return;
    const { status, durationSec } = state.getState();
    const positionSec = Math.max(0, Math.min(requestedSec, durationSec ?? Infinity));
    state.setState({ positionSec, status: status === 'ended' ? 'paused' : status });
    current.playback.seekTo(positionSec);
  }

  return {
    state,
    playTrack({ id, uri, durationSec }, startSec) {
      const previous = state.getState();
      const isSameTrack = previous.trackId === id;
      const resumeSec = isSameTrack && previous.status !== 'ended' ? previous.positionSec : 0;
      // A track's URI changes when its signed URL is renewed or its download completes.
      if (!isSameTrack || current?.uri !== uri || previous.status === 'failed') {
        current?.playback.release();
        state.setState({ trackId: id, status: 'loading', positionSec: 0, durationSec });
        current = { uri, playback: openPlayback(uri, state.setState) };
      }
      const positionSec = startSec ?? resumeSec;
      if (positionSec !== state.getState().positionSec) seekTo(positionSec);
      current.playback.play();
    },
    pausePlayback() {
      const { status } = state.getState();
      current?.playback.pause();
      if (status === 'playing' || status === 'loading') state.setState({ status: 'paused' });
    },
    seekTo,
    stopPlayback() {
      current?.playback.release();
      current = null;
      state.setState(IDLE_STATE);
    },
  };
}
