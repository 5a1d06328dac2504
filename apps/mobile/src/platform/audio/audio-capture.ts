import { StorageFullError } from '@storytelling/client';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { reportError } from '../report-error';
import { getStoredFile, hasSpaceFor } from '../storage/phone-files';
import { detectStorageFull } from '../storage/storage-full';
import type { AudioCapture } from './audio-drivers';
import { enterPlaybackMode, enterRecordingMode } from './audio-mode';
import { storePendingSegments } from './pending-segments';
import { getStoredFormat, RECORDING_FORMAT } from './recording-format';
import { startSegment, ZERO_AMPLITUDE_DB, type Segment } from './start-segment';

const SILENCE_TIMEOUT_SEC = 3;

function finalizeRecording(path: string): Promise<number> {
  return detectStorageFull(async () => {
    storePendingSegments(path);
    const file = getStoredFile(path);
    return file.exists ? getStoredFormat(path).finalizeFile(file) : 0;
  });
}

/**
 * Each pause ends a segment, and no native recorder is ever resumed: after a call, the one of iOS
 * can start its file again and erase the audio in it.
 */
const startCapture: AudioCapture['startCapture'] = async (path, onEnd) => {
  if (!hasSpaceFor(0)) throw new StorageFullError(`No space to record to path ${path}`);
  await enterRecordingMode();
  let segment: Segment | null = await startSegment(path, onEnd).catch(async (error: unknown) => {
    await enterPlaybackMode();
    throw error;
  });
  const transitionMutex = new Mutex();
  let isResuming = false;
  let isSilenced = false;
  let hasStoreFailed = false;
  let storedDurationSec = 0;
  let durationSec = 0;

  async function storeSegment({ stop }: Segment): Promise<void> {
    try {
      await stop();
      durationSec = storedDurationSec = await finalizeRecording(path);
    } catch (error) {
      hasStoreFailed = true;
      onEnd(error instanceof StorageFullError ? 'storageFull' : 'writeFailed');
    }
  }

  function pause(): void {
    const endedSegment = segment;
    segment = null;
    if (endedSegment) void transitionMutex.runExclusive(() => storeSegment(endedSegment));
  }

  function resume(): void {
    isResuming = true;
    void transitionMutex.runExclusive(async () => {
      // During a call the start fails on iOS, and the session stays paused.
      if (!hasStoreFailed) segment ??= await startSegment(path, onEnd).catch(() => null);
      isResuming = false;
    });
  }

  return {
    getStatus() {
      const status = segment?.getStatus();
      if (!status?.isCapturing) {
        // expo-audio would resume a recorder that the system has paused.
        pause();
        return { isCapturing: isResuming, isSilenced, durationSec, levelDb: -Infinity };
      }
      const { levelDb, silenceDurationSec } = status;
      durationSec = storedDurationSec + status.durationSec;
      if (levelDb > ZERO_AMPLITUDE_DB) isSilenced = false;
      // Android silences a recorder during a call, and some versions leave it silenced afterwards.
      if (Platform.OS === 'android' && silenceDurationSec >= SILENCE_TIMEOUT_SEC) {
        isSilenced = true;
        pause();
        resume();
      }
      return { isCapturing: true, isSilenced, durationSec, levelDb };
    },
    pause,
    resume,
    stop: () =>
      transitionMutex.runExclusive(async () => segment?.stop()).finally(enterPlaybackMode),
  };
};

export function createAudioCapture(): AudioCapture {
  void enterPlaybackMode();
  try {
    storePendingSegments();
  } catch (error) {
    // The marker remains, and `finalizeRecording` tries again.
    reportError(error);
  }
  return {
    mime: RECORDING_FORMAT.mime,
    getFileMime: (path) => getStoredFormat(path).mime,
    startCapture,
    finalizeRecording,
  };
}
