import { setAudioModeAsync } from 'expo-audio';

/** The only caller of `setAudioModeAsync`, which resets every field that a call omits. */
export function setAudioMode(
  mode: 'playback' | 'foregroundRecording' | 'backgroundRecording',
): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode !== 'playback',
    allowsBackgroundRecording: mode === 'backgroundRecording',
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  });
}
