import { StorageFullError } from '@storytelling/client';
import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { reportError } from '../report-error';
import { getStoredFile, hasSpaceFor } from '../storage/phone-files';
import type { RecordingStopReason } from '../types';
import { measureAdtsDuration } from './adts';
import { RECORDING_BITS_PER_SECOND, type AudioCapture } from './audio-drivers';
import { setAudioMode } from './audio-mode';
import { markPendingRecording, storePendingRecordings } from './pending-recordings';

const FULL_RECORDING_BYTES = (MAX_RECORDING_DURATION_SEC * RECORDING_BITS_PER_SECOND) / 8;

// ADTS needs no finalization, so the file of a killed app plays. An .m4a file would not.
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SECOND,
  isMeteringEnabled: true,
  android: {
    outputFormat: 'aac_adts',
    audioEncoder: 'aac',
    // Enforces the duration limit in the background, where JavaScript timers do not run.
    maxFileSize: Math.round(FULL_RECORDING_BYTES * 1.05),
  },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** From Android 13 on, background recording throws without the notification permission. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

function getEndReason(outputFile: File): RecordingStopReason {
  if (!hasSpaceFor(0)) return 'storageFull';
  return outputFile.size >= FULL_RECORDING_BYTES ? 'durationLimit' : 'interrupted';
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioMode('playback').catch(reportError);
}

async function startRecorder(recorder: AudioRecorder, path: string): Promise<File> {
  try {
    await recorder.prepareToRecordAsync();
    if (!recorder.uri) throw new Error('The prepared recorder has no uri');
    const outputFile = new File(recorder.uri);
    markPendingRecording(outputFile, path);
    recorder.record();
    return outputFile;
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

const startCapture: AudioCapture['startCapture'] = async (path, onEnd) => {
  if (!hasSpaceFor(0)) throw new StorageFullError(`No space to record to path ${path}`);
  const isBackgroundAllowed = await requestBackgroundRecording();
  await setAudioMode(isBackgroundAllowed ? 'backgroundRecording' : 'foregroundRecording');
  // `useAudioRecorder` would release the recorder when its component unmounts. Unlike that hook,
  // the constructor reads the platform's options from the top level.
  const platformOptions = RECORDING_OPTIONS[Platform.OS === 'ios' ? 'ios' : 'android'];
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  const outputFile = await startRecorder(recorder, path);
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onEnd(getEndReason(outputFile));
  });
  return {
    getStatus() {
      const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
      // On iOS the status holds the last command, also when the system has refused or undone it.
      // `record` has no effect until a `pause` corrects that.
      const isCapturing = recorder.isRecording;
      if (isRecording && !isCapturing) recorder.pause();
      return { isCapturing, durationSec: durationMillis / 1_000, levelDb: metering };
    },
    pause: () => recorder.pause(),
    // Preparing again would start a new file.
    resume: () => recorder.record(),
    async stop() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
};

export function createAudioCapture(): AudioCapture {
  setAudioMode('playback').catch(reportError);
  try {
    storePendingRecordings();
  } catch (error) {
    // The marker remains, and `measureDuration` tries again.
    reportError(error);
  }
  return {
    mime: 'audio/aac',
    startCapture,
    async measureDuration(path) {
      storePendingRecordings(path);
      const file = getStoredFile(path);
      return file.exists ? measureAdtsDuration(await file.bytes()) : 0;
    },
  };
}
