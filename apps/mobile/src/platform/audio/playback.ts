import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { reportError } from '../report-error';
import type { PlayerState } from '../types';
import { STATUS_INTERVAL_MS, type OpenPlayback } from './audio-drivers';

export const openPlayback: OpenPlayback = (uri, onUpdate) => {
  const player = createAudioPlayer(
    { uri },
    // On iOS a player that deactivates the audio session would also stop a recording.
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let pendingSeekSec: number | null = null;
  let isPlayRequested = false;
  // The end and an error are each reported in one status only.
  let finalStatus: 'ended' | 'failed' | null = null;

  function seekTo(positionSec: number) {
    if (finalStatus === 'ended') finalStatus = null;
    pendingSeekSec = player.isLoaded ? null : positionSec;
    if (pendingSeekSec === null) player.seekTo(positionSec, 0, 0).catch(reportError);
  }

  function pause() {
    isPlayRequested = false;
    player.pause();
  }

  function getStatus({ playing, isLoaded, isBuffering }: AudioStatus): PlayerState['status'] {
    if (finalStatus) return finalStatus;
    if (playing) return 'playing';
    return isPlayRequested && (!isLoaded || isBuffering) ? 'loading' : 'paused';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.isLoaded && pendingSeekSec !== null) return seekTo(pendingSeekSec);
    if (status.playing) finalStatus = null;
    if (status.error) finalStatus = 'failed';
    if (status.didJustFinish) {
      finalStatus = 'ended';
      // Android would start playing again at the next seek.
      pause();
    }
    onUpdate({
      status: getStatus(status),
      ...(status.isLoaded && { positionSec: status.currentTime }),
      ...(status.duration > 0 && { durationSec: status.duration }),
    });
  });

  return {
    play() {
      isPlayRequested = true;
      // Android ends background playback that has no lock screen controls.
      player.setActiveForLockScreen(true);
      player.play();
    },
    pause,
    seekTo,
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
};
