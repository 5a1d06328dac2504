export { LocalVoicePlayer, VoicePlayer } from './voice-player';
