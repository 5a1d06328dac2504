import { StorageFullError, type AccountClient, type DraftStore } from '@storytelling/client';
import { WAVEFORM_PEAK_COUNT } from '@storytelling/domain';
import { createStore } from 'zustand/vanilla';
import type { Recorder, RecordingResult, RecordingStopReason } from '../../platform';
import type { AudioInput } from './audio-input';
import { convertLevelToPeak, resamplePeaks } from './peaks';

type EndReason = RecordingStopReason | 'recovered';

interface RecordingSessionState {
  /** Why the last recording ended, unless the user stopped it. */
  notice: Exclude<EndReason, 'requested'> | 'empty' | null;
  error: unknown;
}

export interface RecordingSessionOptions {
  recorder: Recorder;
  draftStore: Pick<DraftStore, 'createFilePath'> & Partial<Pick<AccountClient, 'evictDownloads'>>;
  /** As `useDraft` returns it, for a value with an `audio` field. */
  draft: {
    getValue: () => { audio: AudioInput | null };
    update: (changes: { audio: AudioInput | null }) => void;
    flush: () => Promise<void>;
  };
}

/** Keeps a draft's `audio` in step with the recorder, so that no recorded byte is unreferenced. */
export function createRecordingSession({ recorder, draftStore, draft }: RecordingSessionOptions) {
  const state = createStore<RecordingSessionState>(() => ({ notice: null, error: null }));
  let isAttached = false;
  let livePeaks: number[] = [];
  /** Put back when the recording that replaces it holds no audio. */
  let replacedAudio: AudioInput | null = null;

  const isPendingPath = (path: string | null) => {
    const { audio } = draft.getValue();
    return audio?.path === path && audio.file === null;
  };

  function storeResult({ path, recording }: Omit<RecordingResult, 'reason'>, reason: EndReason) {
    if (!isPendingPath(path)) return;
    if (!recording) {
      draft.update({ audio: replacedAudio });
      state.setState(
        reason === 'storageFull' ? { error: new StorageFullError() } : { notice: 'empty' },
      );
      return;
    }
    const { durationSec, ...file } = recording;
    const peaks = livePeaks.length > 0 ? resamplePeaks(livePeaks, WAVEFORM_PEAK_COUNT) : null;
    draft.update({ audio: { path, file, durationSec, peaks } });
    state.setState({ notice: reason === 'requested' ? null : reason });
  }

  /** Reads back an unfinished recording. After a failure its path stays in the draft. */
  async function recoverRecording(reason: EndReason = 'recovered'): Promise<void> {
    const path = draft.getValue().audio?.path ?? null;
    if (path === null || !isPendingPath(path)) return;
    state.setState({ error: null });
    try {
      storeResult({ path, recording: await recorder.recoverRecording(path) }, reason);
    } catch (error) {
      state.setState({ error });
    }
  }

  async function startRecorder(path: string): Promise<void> {
    try {
      await recorder.startRecording(path);
    } catch (error) {
      if (!(error instanceof StorageFullError) || !draftStore.evictDownloads) throw error;
      await draftStore.evictDownloads();
      if (isAttached) await recorder.startRecording(path);
    }
  }

  /** Resolves to false when the microphone cannot be opened. */
  async function startRecording(): Promise<boolean> {
    // The screen can close while the permission prompt is open.
    if (!isAttached) return true;
    const path = draftStore.createFilePath(recorder.mime);
    replacedAudio = draft.getValue().audio;
    livePeaks = [];
    state.setState({ notice: null, error: null });
    draft.update({ audio: { path, file: null, durationSec: null, peaks: null } });
    let isPathDurable = false;
    try {
      await draft.flush();
      isPathDurable = true;
      if (isAttached) await startRecorder(path);
      return true;
    } catch (error) {
      draft.update({ audio: replacedAudio });
      if (!isPathDurable || error instanceof StorageFullError) throw error;
      return false;
    }
  }

  /** Follows the recorder until the returned function is called, which also stops it. */
  function attachRecorder(): () => void {
    isAttached = true;
    const unsubscribeFromState = recorder.state.subscribe(({ status, level }) => {
      if (status === 'recording' || status === 'silenced')
        livePeaks.push(convertLevelToPeak(level));
    });
    const unsubscribeFromResults = recorder.subscribeToResults((result) => {
      if (result.recording) storeResult(result, result.reason);
      else void recoverRecording(result.reason);
    });
    void recoverRecording();
    return () => {
      isAttached = false;
      unsubscribeFromState();
      unsubscribeFromResults();
      if (isPendingPath(recorder.state.getState().path)) void recorder.stopRecording('interrupted');
    };
  }

  return { state, startRecording, recoverRecording, attachRecorder };
}
