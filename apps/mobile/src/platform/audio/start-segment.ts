import { AudioModule } from 'expo-audio';
import { File } from 'expo-file-system';
import { getFileSize } from '../storage/phone-file-access';
import { getStoredFile, hasSpaceFor } from '../storage/phone-files';
import type { RecordingStopReason } from '../types';
import type { CaptureSession, CaptureStatus } from './audio-drivers';
import { markPendingSegment, storePendingSegments } from './pending-segments';
import { FULL_RECORDING_BYTES, RECORDING_FORMAT } from './recording-format';

/** Enforces the duration limit on Android, where JavaScript timers stop in the background. */
const MAX_RECORDING_BYTES = Math.round(FULL_RECORDING_BYTES * 1.05);
/** The `metering` of expo-audio when every sample since the previous status is zero. */
export const ZERO_AMPLITUDE_DB = -160;

/** The audio between two pauses, with a native recorder and a file of its own. */
export interface Segment extends Pick<CaptureSession, 'stop'> {
  /** `silenceDurationSec` is the time since the last sample that was not zero. */
  getStatus: () => CaptureStatus & { silenceDurationSec: number };
}

function getEndReason(recordedBytes: number): RecordingStopReason {
  if (!hasSpaceFor(0)) return 'storageFull';
  return recordedBytes >= FULL_RECORDING_BYTES ? 'durationLimit' : 'interrupted';
}

/** Every earlier segment of `path` must be stopped first. */
export async function startSegment(
  path: string,
  onEnd: (reason: RecordingStopReason) => void,
): Promise<Segment> {
  // A failed start leaves a marker with the same offset, whose empty file could replace this one.
  storePendingSegments(path);
  const offset = getFileSize(getStoredFile(path));
  const options = {
    ...RECORDING_FORMAT.recorderOptions,
    directory: 'document' as const,
    numberOfChannels: 1,
    isMeteringEnabled: true,
    maxFileSize: MAX_RECORDING_BYTES - offset,
  };
  // `useAudioRecorder` would release the recorder when its component unmounts.
  const recorder = new AudioModule.AudioRecorder(options);
  let segmentFile: File;
  try {
    await recorder.prepareToRecordAsync();
    if (!recorder.uri) throw new Error('The prepared recorder has no uri');
    segmentFile = new File(recorder.uri);
    markPendingSegment(segmentFile, path, offset);
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onEnd(getEndReason(offset + getFileSize(segmentFile)));
  });
  let lastSignalSec = 0;
  return {
    getStatus() {
      const { durationMillis, metering = -Infinity } = recorder.getStatus();
      // On iOS the status's `isRecording` holds the last command, even if the system has undone it.
      const isCapturing = recorder.isRecording;
      const durationSec = durationMillis / 1_000;
      if (metering > ZERO_AMPLITUDE_DB) lastSignalSec = durationSec;
      const silenceDurationSec = durationSec - lastSignalSec;
      return { isCapturing, durationSec, silenceDurationSec, levelDb: metering };
    },
    async stop() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}
