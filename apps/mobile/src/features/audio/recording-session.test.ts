import { StorageFullError } from '@storytelling/client';
import { createStore } from 'zustand/vanilla';
import { createRecordingSession } from './recording-session';

const PENDING_AUDIO = { path: 'new.aac', file: null, durationSec: null, peaks: null };
const FINISHED_AUDIO = { path: 'old.aac', file: { path: 'old.aac' }, durationSec: 9, peaks: null };

function createFixture(audio, recorderOverrides = {}) {
  const store = createStore(() => ({ audio }));
  const draft = { getValue: store.getState, update: store.setState, flush: jest.fn() };
  const recorder = {
    state: createStore(() => ({ path: null })),
    subscribeToResults: () => jest.fn(),
    startRecording: jest.fn(),
    ...recorderOverrides,
  };
  const draftStore = { createFilePath: () => PENDING_AUDIO.path, evictDownloads: jest.fn() };
  const session = createRecordingSession({ recorder, draftStore, draft });
  return { draft, draftStore, recorder, session, detachRecorder: session.attachRecorder() };
}

test('the recorder starts only once its path is durable in the draft', async () => {
  const { draft, recorder, session } = createFixture(null);
  let resolveFlush;
  draft.flush.mockReturnValue(new Promise((resolve) => (resolveFlush = resolve)));
  const start = session.startRecording();
  expect(draft.getValue().audio).toEqual(PENDING_AUDIO);
  expect(recorder.startRecording).not.toHaveBeenCalled();
  resolveFlush();
  await start;
  expect(recorder.startRecording).toHaveBeenCalledWith(PENDING_AUDIO.path);
});

test('downloads yield their space to a recording', async () => {
  const { draftStore, recorder, session } = createFixture(null);
  recorder.startRecording.mockRejectedValue(new StorageFullError());
  draftStore.evictDownloads.mockImplementation(() => recorder.startRecording.mockResolvedValue());
  expect(await session.startRecording()).toBe(true);
  expect(recorder.startRecording).toHaveBeenCalledTimes(2);
});

test('nothing is recorded when the draft cannot be stored', async () => {
  const { draft, recorder, session } = createFixture(null);
  draft.flush.mockRejectedValue(new StorageFullError());
  await expect(session.startRecording()).rejects.toThrow(StorageFullError);
  expect(recorder.startRecording).not.toHaveBeenCalled();
});

test('the previous recording stays when the microphone does not open for its replacement', async () => {
  const { draft, recorder, session } = createFixture(FINISHED_AUDIO);
  recorder.startRecording.mockRejectedValue(new Error('NotReadableError'));
  expect(await session.startRecording()).toBe(false);
  expect(draft.getValue().audio).toBe(FINISHED_AUDIO);
});

test('a recording that cannot be read back stays in the draft for a retry', async () => {
  const recoverRecording = jest.fn().mockRejectedValue(new Error('EIO'));
  const { draft, session } = createFixture(PENDING_AUDIO, { recoverRecording });
  await session.recoverRecording();
  expect(draft.getValue().audio).toBe(PENDING_AUDIO);
  recoverRecording.mockResolvedValue({ path: PENDING_AUDIO.path, durationSec: 7 });
  await session.recoverRecording();
  expect(draft.getValue().audio).toMatchObject({
    file: { path: PENDING_AUDIO.path },
    durationSec: 7,
  });
});

test('the microphone does not open after the screen has closed', async () => {
  const { recorder, session, detachRecorder } = createFixture(null);
  const start = session.startRecording();
  detachRecorder();
  await start;
  expect(recorder.startRecording).not.toHaveBeenCalled();
});
