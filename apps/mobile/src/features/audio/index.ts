export { audioInputSchema } from './audio-input';
export { LiveWaveform } from './live-waveform';
export { PlaybackObserver } from './playback-observer';
export { RecorderControls } from './recorder-controls';
export { RecorderDisplay, RecorderNotices } from './recorder-display';
export { RecordingPreview } from './recording-preview';
export { useVoiceRecorder } from './use-voice-recorder';
export { LocalVoicePlayer, VoicePlayer } from './voice-player';
