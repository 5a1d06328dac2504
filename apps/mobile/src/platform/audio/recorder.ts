import { createEmitter, StorageFullError, type FileStore } from '@storytelling/client';
import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { createStore } from 'zustand/vanilla';
import { reportError } from '../report-error';
import type {
  Recorder,
  RecorderState,
  Recording,
  RecordingResult,
  RecordingStopReason,
} from '../types';
import { STATUS_INTERVAL_MS, type AudioCapture, type CaptureSession } from './audio-drivers';
import { keepScreenAwake } from './keep-awake';

const SILENCE_LEVEL_DB = -60;
const IDLE_STATE: RecorderState = { status: 'idle', path: null, durationSec: 0, level: 0 };

interface ActiveRecording {
  path: string;
  session: CaptureSession;
  isPausedByUser: boolean;
  pollTimer: ReturnType<typeof setInterval>;
  releaseWakeLock: () => void;
  /** Set from the first request to stop. */
  result?: Promise<RecordingResult>;
}

export function createRecorder(capture: AudioCapture, fileStore: FileStore): Recorder {
  const state = createStore(() => IDLE_STATE);
  const results = createEmitter<RecordingResult>();
  let active: ActiveRecording | null = null;
  let pendingStart = Promise.resolve();

  async function readRecording(path: string): Promise<Recording | null> {
    const durationSec = await capture.finalizeRecording(path);
    const digest = durationSec > 0 ? await fileStore.digestFile(path) : null;
    return digest && { ...digest, path, mime: capture.getFileMime(path), durationSec };
  }

  // The system pauses and resumes without an event, so the state always comes from a poll.
  function updateSession(command?: (recording: ActiveRecording) => void): void {
    if (!active || active.result) return;
    try {
      command?.(active);
      const { isCapturing, isSilenced, durationSec, levelDb } = active.session.getStatus();
      // Checked on every poll, since in a browser the end of a call undoes the user's pause.
      if (isCapturing && active.isPausedByUser) active.session.pause();
      const captureStatus = isSilenced ? 'silenced' : 'recording';
      const status = active.isPausedByUser ? 'paused' : isCapturing ? captureStatus : 'interrupted';
      const level = Math.min(1, Math.max(0, 1 - levelDb / SILENCE_LEVEL_DB));
      state.setState({ status, durationSec, level: status === 'recording' ? level : 0 });
      if (durationSec >= MAX_RECORDING_DURATION_SEC) void stopRecording('durationLimit');
    } catch (error) {
      reportError(error);
      void stopRecording('interrupted');
    }
  }

  async function openSession(path: string): Promise<void> {
    try {
      active = {
        path,
        session: await capture.startCapture(path, (reason) => void stopRecording(reason)),
        isPausedByUser: false,
        pollTimer: setInterval(() => updateSession(), STATUS_INTERVAL_MS),
        releaseWakeLock: keepScreenAwake(),
      };
      state.setState({ status: 'recording' });
    } catch (error) {
      state.setState(IDLE_STATE);
      throw error;
    }
  }

  async function closeSession(
    { path, session, pollTimer, releaseWakeLock }: ActiveRecording,
    reason: RecordingStopReason,
  ): Promise<RecordingResult> {
    const result: RecordingResult = { path, reason, recording: null };
    const handleFailure = (error: unknown) => {
      result.reason = error instanceof StorageFullError ? 'storageFull' : 'writeFailed';
      if (result.reason === 'writeFailed') reportError(error);
      return null;
    };
    clearInterval(pollTimer);
    releaseWakeLock();
    await session.stop().catch(handleFailure);
    result.recording = await readRecording(path).catch(handleFailure);
    active = null;
    state.setState(IDLE_STATE);
    results.emit(result);
    return result;
  }

  async function stopRecording(reason: RecordingStopReason = 'requested') {
    await Promise.allSettled([pendingStart]);
    if (!active) return null;
    const result = (active.result ??= closeSession(active, reason));
    state.setState({ status: 'stopping', level: 0 });
    return result;
  }

  return {
    mime: capture.mime,
    state,
    async startRecording(path) {
      const { status } = state.getState();
      if (status !== 'idle') throw new Error(`Cannot start a recording while status is ${status}`);
      state.setState({ status: 'starting', path });
      pendingStart = openSession(path);
      await pendingStart;
    },
    pauseRecording: () =>
      updateSession((recording) => {
        recording.isPausedByUser = true;
      }),
    resumeRecording: () =>
      updateSession((recording) => {
        recording.isPausedByUser = false;
        if (!recording.session.getStatus().isCapturing) recording.session.resume();
      }),
    stopRecording,
    subscribeToResults: results.subscribe,
    async recoverRecording(path) {
      // The digest of a file that is still growing would not match its upload.
      if (state.getState().path === path) await stopRecording('interrupted');
      return readRecording(path);
    },
  };
}
