import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { File, Paths } from './fake-file-system';
import { AUDIO_BYTES, buildRecordingFile } from './recording-files';

// expo-audio, with the faults that its sources and its issue tracker show.

const EMPTY_FILE = buildRecordingFile(Buffer.alloc(0));

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };
export const audioDevice = {
  mode: {},
  hasNotificationPermission: true,
  isInCall: false,
  recorder: null,
  player: null,
};

/** Omitted fields are reset. */
export async function setAudioModeAsync(mode) {
  audioDevice.mode = mode;
}

export async function requestNotificationPermissionsAsync() {
  if (Platform.OS !== 'android') throw new Error('Only available on Android');
  return { granted: audioDevice.hasNotificationPermission };
}

class SharedObject {
  listeners = new Set();
  isReleased = false;

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emitStatus(status) {
    for (const listener of this.listeners) listener(status);
  }
  release() {
    this.isReleased = true;
  }
}

class AudioRecorder extends SharedObject {
  /** What the system's recorder does. `getStatus` reports `isStarted`, the module's own state. */
  isRecording = false;
  isStarted = false;
  isSilenced = audioDevice.isInCall;
  durationMillis = 0;

  constructor(options) {
    super();
    this.options = options;
    audioDevice.recorder = this;
  }
  async prepareToRecordAsync() {
    const { mode, hasNotificationPermission } = audioDevice;
    if (this.uri) throw new Error('AudioRecorder has already been prepared');
    if (Platform.OS === 'android' && mode.allowsBackgroundRecording && !hasNotificationPermission) {
      throw new Error('POST_NOTIFICATIONS has not been granted');
    }
    if (Platform.OS === 'ios' && audioDevice.isInCall)
      throw new Error('Failed to configure audio session');
    const { directory = 'cache', extension } = this.options;
    const subdirectory = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    const file = new File(Paths[directory], subdirectory, `recording-${randomUUID()}${extension}`);
    file.parentDirectory.create();
    file.write(EMPTY_FILE);
    this.uri = file.uri;
  }
  record() {
    const { allowsRecording, playsInSilentMode } = audioDevice.mode;
    if (!allowsRecording || !playsInSilentMode) throw new Error('Recording is not allowed');
    if (this.isStarted) throw new Error('IllegalStateException');
    Object.assign(this, { isStarted: true, isRecording: true });
  }
  getStatus() {
    if (this.isReleased) throw new Error('The shared object was already released');
    const metering = this.isSilenced ? -160 : -30;
    return { isRecording: this.isStarted, durationMillis: this.durationMillis, metering };
  }
  /** Reports no error, even when the file is empty. */
  async stop() {
    const { path } = new File(this.uri);
    writeFileSync(path, buildRecordingFile(readFileSync(path).subarray(EMPTY_FILE.length)));
    Object.assign(this, { isStarted: false, isRecording: false, durationMillis: 0 });
    this.emitStatus({ isFinished: true, hasError: false });
  }
  /** Appends AUDIO_BYTES, or the first `byteCount` of them, and leaves the header as it is. */
  captureAudio(byteCount) {
    appendFileSync(new File(this.uri).path, AUDIO_BYTES.subarray(0, byteCount));
    this.durationMillis += 3_100;
  }
}

export const AudioModule = { AudioRecorder };

/** Without an event, iOS pauses the recorder and Android replaces its input with zeros. */
export function beginCall() {
  audioDevice.isInCall = true;
  if (Platform.OS === 'ios') audioDevice.recorder.isRecording = false;
  else audioDevice.recorder.isSilenced = true;
}

/**
 * On iOS the module resumes a recorder that was not stopped, which starts its file again. On
 * Android 12 the recorder stays silenced.
 */
export function endCall() {
  const { recorder } = audioDevice;
  audioDevice.isInCall = false;
  if (Platform.OS !== 'ios' || !recorder.isStarted) return;
  new File(recorder.uri).write(EMPTY_FILE);
  recorder.isRecording = true;
}

class AudioPlayer extends SharedObject {
  isLoaded = false;
  playing = false;
  currentTime = 0;
  duration = 0;

  play() {
    this.isPlayRequested = true;
    this.updateStatus({ playing: this.isLoaded });
  }
  pause() {
    this.isPlayRequested = false;
    this.updateStatus({ playing: false });
  }
  /** A seek before the file has loaded is lost. */
  async seekTo(currentTime) {
    if (this.isLoaded) this.updateStatus({ currentTime });
  }
  setActiveForLockScreen(isActive) {
    this.hasLockScreenControls = isActive;
  }
  clearLockScreenControls() {
    this.hasLockScreenControls = false;
  }
  remove() {
    this.isRemoved = true;
  }
  finishLoading(duration) {
    this.updateStatus({ isLoaded: true, duration, playing: this.isPlayRequested });
  }
  /** `transientFields` appear in this one event only. */
  updateStatus(fields, transientFields) {
    this.emitStatus({ ...Object.assign(this, fields), ...transientFields });
  }
}

export function createAudioPlayer() {
  return (audioDevice.player = new AudioPlayer());
}
