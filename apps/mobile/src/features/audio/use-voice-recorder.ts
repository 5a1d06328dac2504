import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDescribeError } from '../../i18n';
import { useAction, useServices } from '../../shell';
import { usePermission } from '../capture';
import type { AudioInput } from './audio-input';
import { createRecordingSession, type RecordingSessionOptions } from './recording-session';

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

/**
 * Records into the `audio` field of `draft`, and on mount recovers a recording that was cut off.
 * It needs no account. Await `stopRecording` before discarding the draft.
 */
export function useVoiceRecorder(
  draftStore: RecordingSessionOptions['draftStore'],
  draft: RecordingSessionOptions['draft'] & { value: { audio: AudioInput | null } },
) {
  const { recorder } = useServices();
  const describeError = useDescribeError();
  const permission = usePermission('microphone');
  const [session] = useState(() => createRecordingSession({ recorder, draftStore, draft }));
  useEffect(() => session.attachRecorder(), [session]);
  const { notice, error } = useStore(session.state);
  const { audio } = draft.value;
  const recorderStatus = useStore(recorder.state, (state) =>
    state.path === audio?.path ? state.status : 'idle',
  );

  const start = useAction(async () => {
    // An unread recording must not be replaced, so Record retries its recovery.
    if (draft.getValue().audio?.file === null) return session.recoverRecording();
    if (!(await permission.requestAccess())) return;
    if (!(await session.startRecording())) permission.setStatus('unavailable');
  });

  const isRecovering = audio?.file === null && error === null;
  const inactiveStatus = start.isPending ? 'starting' : isRecovering ? 'stopping' : 'idle';
  return {
    audio,
    status: recorderStatus === 'idle' ? inactiveStatus : recorderStatus,
    notice,
    errorMessage: start.errorMessage ?? (error === null ? null : describeError(error)),
    permission,
    startRecording: start.run,
    pauseRecording: recorder.pauseRecording,
    resumeRecording: recorder.resumeRecording,
    stopRecording: () => recorder.stopRecording(),
  } as const;
}
