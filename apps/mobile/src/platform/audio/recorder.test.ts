import { StorageFullError } from '@storytelling/client';
import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { audioDevice, beginCall, endCall } from '../../../test/device/fake-audio';
import { getSha256 } from '../../../test/device/fake-crypto';
import {
  disk,
  File,
  moveContainer,
  Paths,
  setUpContainer,
} from '../../../test/device/fake-file-system';
import { readFixture } from '../../../test/device/fixtures';
import { AUDIO_BYTES, buildRecordingFile } from '../../../test/device/recording-files';
import { createFileStore } from '../storage/file-store';
import { deleteIfExists } from '../storage/phone-files';
import { createAudioCapture } from './audio-capture';
import { STATUS_INTERVAL_MS } from './audio-drivers';
import { createRecorder } from './recorder';

jest.mock('expo-audio', () => jest.requireActual('../../../test/device/fake-audio'));
jest.mock('expo-crypto', () => jest.requireActual('../../../test/device/fake-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/device/fake-file-system'));
jest.mock('expo-keep-awake');
jest.mock('../report-error');

const PATH = `account/drafts/memo.${Platform.select({ ios: 'wav', android: 'aac' })}`;

/** Describes the file that holds AUDIO_BYTES `repeatCount` times. */
function describeRecording(repeatCount) {
  const content = buildRecordingFile(Buffer.concat(Array(repeatCount).fill(AUDIO_BYTES)));
  return {
    path: PATH,
    mime: Platform.select({ ios: 'audio/wav', android: 'audio/aac' }),
    bytes: content.length,
    sha256: getSha256(content),
    durationSec: expect.closeTo(3.13 * repeatCount, 0.7),
  };
}

const EXPECTED_RECORDING = describeRecording(1);

const launchApp = () => createRecorder(createAudioCapture(), createFileStore());
const pollStatus = () => jest.advanceTimersByTimeAsync(STATUS_INTERVAL_MS);
const waitForResult = () => new Promise((resolve) => recorder.subscribeToResults(resolve));

let recorder;

setUpContainer();
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  Object.assign(audioDevice, { hasNotificationPermission: true, isInCall: false });
  recorder = launchApp();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

async function recordAudio(byteCount) {
  await recorder.startRecording(PATH);
  audioDevice.recorder.captureAudio(byteCount);
  await pollStatus();
}

async function resumeAndRecordAudio() {
  recorder.resumeRecording();
  await pollStatus();
  audioDevice.recorder.captureAudio();
  await pollStatus();
}

test('records to the path with the screen on, and then releases the device', async () => {
  await recordAudio();

  expect(recorder.state.getState()).toEqual({
    status: 'recording',
    path: PATH,
    durationSec: 3.1,
    level: 0.5,
  });
  expect(audioDevice.recorder.options).toMatchObject({
    numberOfChannels: 1,
    ...Platform.select({
      ios: { extension: '.wav', outputFormat: 'lpcm', sampleRate: 24_000, linearPCMBitDepth: 16 },
      android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: 11_340_000 },
    }),
  });
  expect(audioDevice.mode).toEqual({
    allowsRecording: true,
    allowsBackgroundRecording: true,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  expect(await recorder.stopRecording()).toEqual({
    path: PATH,
    reason: 'requested',
    recording: EXPECTED_RECORDING,
  });
  expect(audioDevice.recorder.isReleased).toBe(true);
  expect(audioDevice.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('records when notifications are denied', async () => {
  audioDevice.hasNotificationPermission = false;
  await recordAudio();

  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
});

if (Platform.OS === 'ios') {
  test('keeps the audio from before a call, and resumes only after the call', async () => {
    await recordAudio();
    beginCall();
    await pollStatus();
    expect(recorder.state.getState()).toMatchObject({ status: 'interrupted', level: 0 });
    recorder.resumeRecording();
    await pollStatus();
    expect(recorder.state.getState().status).toBe('interrupted');

    endCall();
    await resumeAndRecordAudio();

    expect(recorder.state.getState()).toMatchObject({
      status: 'recording',
      durationSec: describeRecording(2).durationSec,
    });
    expect((await recorder.stopRecording()).recording).toEqual(describeRecording(2));
  });
} else {
  test('reports the silence of a call, and replaces the silenced recorder after it', async () => {
    const captureNextInterval = async () => {
      audioDevice.recorder.captureAudio();
      await pollStatus();
      await pollStatus();
    };
    await recordAudio();
    beginCall();
    await pollStatus();
    expect(recorder.state.getState().status).toBe('recording');
    await captureNextInterval();
    expect(recorder.state.getState()).toMatchObject({ status: 'silenced', level: 0 });

    endCall();
    await captureNextInterval();
    expect(recorder.state.getState()).toMatchObject({ status: 'recording', level: 0.5 });
    const nativeRecorder = audioDevice.recorder;
    await captureNextInterval();

    expect(audioDevice.recorder).toBe(nativeRecorder);
    expect((await recorder.stopRecording()).recording).toEqual(describeRecording(4));
  });
}

test('the empty file of a failed start does not replace a later segment', async () => {
  await recordAudio(0);
  recorder.pauseRecording();
  // Markers are listed in the order of their random names.
  audioDevice.mode.allowsRecording = false;
  for (let attemptIndex = 0; attemptIndex < 30; attemptIndex += 1) {
    recorder.resumeRecording();
    await pollStatus();
  }
  audioDevice.mode.allowsRecording = true;
  await resumeAndRecordAudio();

  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
});

test("keeps the user's pause through a call", async () => {
  await recordAudio();
  recorder.pauseRecording();
  beginCall();
  await pollStatus();
  endCall();
  await pollStatus();

  expect(recorder.state.getState().status).toBe('paused');
  expect(audioDevice.recorder.isRecording).toBe(false);
  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
});

test('releases the microphone after commands that do not wait for each other', async () => {
  await recordAudio();
  recorder.pauseRecording();
  recorder.resumeRecording();
  recorder.pauseRecording();
  recorder.resumeRecording();

  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
  expect(audioDevice.recorder.isReleased).toBe(true);
});

test('stops at the duration limit, does not count pauses, and keeps an overrun whole', async () => {
  await recordAudio();
  recorder.pauseRecording();
  jest.advanceTimersByTime(MAX_RECORDING_DURATION_SEC * 1_000);
  await resumeAndRecordAudio();
  expect(recorder.state.getState().status).toBe('recording');

  for (let index = 2; index < 300; index += 1) audioDevice.recorder.captureAudio();
  const [{ reason, recording }] = await Promise.all([waitForResult(), pollStatus()]);

  expect(reason).toBe('durationLimit');
  expect(recording.sha256).toBe(describeRecording(300).sha256);
  expect(recording.durationSec).toBeGreaterThan(MAX_RECORDING_DURATION_SEC);
});

test.each([
  ['interrupted', Infinity],
  ['storageFull', 0],
])('keeps a recording that the system stops, with reason %s', async (reason, availableBytes) => {
  await recordAudio();
  disk.availableBytes = availableBytes;
  void audioDevice.recorder.stop();

  expect(await waitForResult()).toEqual({ path: PATH, reason, recording: EXPECTED_RECORDING });
});

test('keeps the audio when polling a released recorder throws', async () => {
  await recordAudio();
  audioDevice.recorder.release();
  const [result] = await Promise.all([waitForResult(), pollStatus()]);

  expect(result).toMatchObject({ reason: 'interrupted', recording: EXPECTED_RECORDING });
});

test.each([0, Platform.select({ ios: 1, android: 10 })])(
  'gives no recording for %i bytes, less than a frame',
  async (byteCount) => {
    await recordAudio(byteCount);

    expect((await recorder.stopRecording()).recording).toBeNull();
  },
);

test.each([1, 2])(
  'recovers %i segments after a kill, a cache purge and an app update',
  async (segmentCount) => {
    await recordAudio();
    if (segmentCount === 2) {
      recorder.pauseRecording();
      await resumeAndRecordAudio();
    }
    deleteIfExists(Paths.cache);
    moveContainer();

    const relaunchedRecorder = launchApp();

    expect(await createFileStore().listFiles('account')).toEqual([PATH]);
    expect(await relaunchedRecorder.recoverRecording(PATH)).toEqual(
      describeRecording(segmentCount),
    );
    expect(await relaunchedRecorder.recoverRecording('account/missing')).toBeNull();
  },
);

test('recovers the unfinished AAC recording of an earlier app version', async () => {
  const [path, content] = ['account/drafts/earlier.aac', readFixture('audio/adts.aac')];
  for (const [directoryName, fileContent] of [
    ['ExpoAudio', content],
    ['pending-recordings', `ExpoAudio\n${path}`],
  ]) {
    const file = new File(Paths.document, directoryName, 'recording.aac');
    file.parentDirectory.create();
    file.write(fileContent);
  }

  expect(await launchApp().recoverRecording(path)).toMatchObject({
    mime: 'audio/aac',
    sha256: getSha256(content),
    durationSec: EXPECTED_RECORDING.durationSec,
  });
});

test('recovers a file that ends inside a frame', async () => {
  await recordAudio(AUDIO_BYTES.length - 5);

  expect(await launchApp().recoverRecording(PATH)).toMatchObject({
    bytes: EXPECTED_RECORDING.bytes - 5,
    durationSec: EXPECTED_RECORDING.durationSec,
  });
});

test('completes the copy of a segment that a full disk interrupted', async () => {
  await recordAudio();
  recorder.pauseRecording();
  await resumeAndRecordAudio();
  disk.availableBytes = 5_000;
  recorder.pauseRecording();
  recorder.resumeRecording();
  expect(await waitForResult()).toEqual({ path: PATH, reason: 'storageFull', recording: null });
  await expect(recorder.recoverRecording(PATH)).rejects.toThrow(StorageFullError);

  disk.availableBytes = Infinity;

  expect(await recorder.recoverRecording(PATH)).toEqual(describeRecording(2));
});

test('ends once when it is stopped twice during the start', async () => {
  const listener = jest.fn();
  recorder.subscribeToResults(listener);

  await Promise.all([
    recorder.startRecording(PATH),
    recorder.stopRecording(),
    recorder.stopRecording(),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(recorder.state.getState().status).toBe('idle');
  expect(audioDevice.recorder.isReleased).toBe(true);
});

test('refuses a second start without ending the first recording', async () => {
  await recordAudio();

  await expect(recorder.startRecording('account/other')).rejects.toThrow('status is recording');
  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
});

test('refuses to start on a full disk', async () => {
  disk.availableBytes = 0;

  await expect(recorder.startRecording(PATH)).rejects.toThrow(StorageFullError);
  expect(recorder.state.getState().status).toBe('idle');
});
