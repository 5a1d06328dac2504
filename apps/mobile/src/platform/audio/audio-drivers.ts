import type { PlayerState, RecordingStopReason } from '../types';

export const RECORDING_BITS_PER_SECOND = 96_000;
export const STATUS_INTERVAL_MS = 100;

export interface CaptureStatus {
  isCapturing: boolean;
  /** The capture goes on, but the system replaces the microphone's samples with zeros. */
  isSilenced?: boolean;
  durationSec: number;
  /** Relative to full scale. */
  levelDb: number;
}

export interface CaptureSession {
  getStatus: () => CaptureStatus;
  pause: () => void;
  resume: () => void;
  /** Releases the microphone. Rejects if a part of the audio could not be stored. */
  stop: () => Promise<void>;
}

/** The platform's part of the recorder. */
export interface AudioCapture {
  /** Of a new recording. */
  mime: string;
  getFileMime: (path: string) => string;
  /** `onEnd` reports that the session cannot go on. The caller still calls `stop`. */
  startCapture: (
    path: string,
    onEnd: (reason: RecordingStopReason) => void,
  ) => Promise<CaptureSession>;
  /** Completes the file at `path`, and resolves to its seconds of audio: 0 if it is missing. */
  finalizeRecording: (path: string) => Promise<number>;
}

export interface Playback {
  play: () => void;
  pause: () => void;
  /** Can be called before the file has loaded. */
  seekTo: (positionSec: number) => void;
  release: () => void;
}

/** The platform's part of the player. `onUpdate` is not called after `release`. */
export type OpenPlayback = (
  uri: string,
  onUpdate: (update: Partial<Omit<PlayerState, 'trackId'>>) => void,
) => Playback;
