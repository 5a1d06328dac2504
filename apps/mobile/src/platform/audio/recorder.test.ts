import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { StorageFullError } from '@storytelling/client';
import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { audioDevice } from '../../../test/device/fake-audio';
import { getSha256 } from '../../../test/device/fake-crypto';
import { disk, moveContainer, Paths, setUpContainer } from '../../../test/device/fake-file-system';
import { readFixture } from '../../../test/device/fixtures';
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

const PATH = 'account/drafts/memo.aac';
const FIXTURE_BYTES = readFixture('audio/adts.aac');
const EXPECTED_RECORDING = {
  path: PATH,
  mime: 'audio/aac',
  bytes: FIXTURE_BYTES.length,
  sha256: getSha256(FIXTURE_BYTES),
  durationSec: expect.closeTo(3.15, 0.7),
};

const launchApp = () => createRecorder(createAudioCapture(), createFileStore());
const pollStatus = () => jest.advanceTimersByTime(STATUS_INTERVAL_MS);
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
  pollStatus();
}

test('records ADTS to the path with the screen on, and then releases the device', async () => {
  await recordAudio();

  expect(recorder.state.getState()).toEqual({
    status: 'recording',
    path: PATH,
    durationSec: 3.1,
    level: 0.5,
  });
  expect(audioDevice.recorder.options).toMatchObject({
    extension: '.aac',
    ...Platform.select({
      ios: { outputFormat: 'aac ' },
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

test('does not show a recording in progress when the system refuses to resume it', async () => {
  await recordAudio();
  audioDevice.recorder.pause();
  audioDevice.isInCall = true;
  recorder.resumeRecording();
  expect(recorder.state.getState().status).toBe('interrupted');

  audioDevice.isInCall = false;
  recorder.resumeRecording();
  expect(recorder.state.getState().status).toBe('recording');
  expect(audioDevice.recorder.isRecording).toBe(true);
});

test('follows a call that pauses without an event, and resumes into the same file', async () => {
  await recordAudio();
  audioDevice.recorder.pause();
  pollStatus();
  expect(recorder.state.getState()).toMatchObject({ status: 'interrupted', level: 0 });

  recorder.resumeRecording();
  recorder.resumeRecording();
  audioDevice.recorder.captureAudio();

  expect(recorder.state.getState().status).toBe('recording');
  expect(await recorder.stopRecording()).toMatchObject({
    reason: 'requested',
    recording: { bytes: 2 * FIXTURE_BYTES.length },
  });
});

test("keeps the user's pause when the system resumes by itself", async () => {
  await recordAudio();
  recorder.pauseRecording();
  audioDevice.recorder.record();
  pollStatus();

  expect(recorder.state.getState().status).toBe('paused');
  expect(audioDevice.recorder.isRecording).toBe(false);
});

test('stops at the duration limit, does not count pauses, and keeps an overrun whole', async () => {
  await recordAudio();
  recorder.pauseRecording();
  jest.advanceTimersByTime(MAX_RECORDING_DURATION_SEC * 1_000);
  recorder.resumeRecording();
  await jest.advanceTimersByTimeAsync(STATUS_INTERVAL_MS);
  expect(recorder.state.getState().status).toBe('recording');

  for (let index = 1; index < 300; index += 1) audioDevice.recorder.captureAudio();
  pollStatus();

  const { reason, recording } = await waitForResult();
  expect(reason).toBe('durationLimit');
  expect(recording.bytes).toBe(300 * FIXTURE_BYTES.length);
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
  pollStatus();

  expect(await waitForResult()).toMatchObject({
    reason: 'interrupted',
    recording: EXPECTED_RECORDING,
  });
});

test.each([0, 10])('gives no recording for a file of %i bytes', async (byteCount) => {
  await recordAudio(byteCount);

  expect((await recorder.stopRecording()).recording).toBeNull();
});

test('recovers a truncated recording after a kill, a cache purge and an app update', async () => {
  await recordAudio(FIXTURE_BYTES.length - 5);
  deleteIfExists(Paths.cache);
  moveContainer();

  const relaunchedRecorder = launchApp();

  expect(await createFileStore().listFiles('account')).toEqual([PATH]);
  expect(await relaunchedRecorder.recoverRecording(PATH)).toMatchObject({
    bytes: FIXTURE_BYTES.length - 5,
    durationSec: EXPECTED_RECORDING.durationSec,
  });
  expect(await relaunchedRecorder.recoverRecording('account/missing.aac')).toBeNull();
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

  await expect(recorder.startRecording('other.aac')).rejects.toThrow('status is recording');
  expect((await recorder.stopRecording()).recording).toEqual(EXPECTED_RECORDING);
});

test('refuses to start on a full disk', async () => {
  disk.availableBytes = 0;

  await expect(recorder.startRecording(PATH)).rejects.toThrow(StorageFullError);
  expect(recorder.state.getState().status).toBe('idle');
});
