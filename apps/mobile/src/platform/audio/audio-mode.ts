import { requestNotificationPermissionsAsync, setAudioModeAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';
import { reportError } from '../report-error';

// `setAudioModeAsync` resets every field that a call omits.
const PLAYBACK_MODE: AudioMode = {
  allowsRecording: false,
  allowsBackgroundRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
};

/** From Android 13 on, background recording throws without the notification permission. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

export async function enterRecordingMode(): Promise<void> {
  const allowsBackgroundRecording = await requestBackgroundRecording();
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording });
}

export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK_MODE).catch(reportError);
}
